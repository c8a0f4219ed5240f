import { AppError } from '../../domain/errors';
import type { AppThunk } from '../types';
import { selectIsOnline } from './runtimeSlice';

/** Fails an action that needs the server at once, without waiting for a network timeout. */
export function requireConnection(): AppThunk {
  return (_dispatch, getState) => {
    if (!selectIsOnline(getState())) throw new AppError('offline', 'runtime.isOnline is false');
  };
}
