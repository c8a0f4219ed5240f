import type { AppThunk } from '../types';

export function unregisterDevice(): AppThunk<Promise<void>> {
  return async () => {};
}
