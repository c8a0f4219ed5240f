import { withTimeout } from 'es-toolkit/promise';

import { SECOND_MS } from '../../domain/time/duration';
import { selectIsOnline } from '../runtime/runtimeSlice';
import type { AppThunk } from '../types';

const TIMEOUT_MS = 2 * SECOND_MS;

/**
 * Removes this device from the server while the user may still write there. It never rejects:
 * `startSignedOutCleanup` invalidates the token afterwards in any case.
 */
export function unregisterDevice(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { push }) => {
    if (selectIsOnline(getState()))
      await withTimeout(() => push.unregister(), TIMEOUT_MS).catch(console.warn);
  };
}
