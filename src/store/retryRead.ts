import { retry } from 'es-toolkit/function';

import { getErrorCode } from '../domain/errors';
import { SECOND_MS } from '../domain/time/duration';

/**
 * Repeats a server read that fails as offline. Sync resets the connection on reconnect and on foreground, such as
 * the return from Android's file picker, and that fails any read in flight.
 */
export function retryRead<T>(readFromServer: () => Promise<T>): Promise<T> {
  return retry(readFromServer, {
    retries: 2,
    delay: SECOND_MS / 2,
    shouldRetry: (error) => getErrorCode(error) === 'offline',
  });
}
