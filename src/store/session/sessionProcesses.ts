import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { startSync } from '../sync/startSync';
import type { SessionContext } from '../types';

/** Starts everything that runs for as long as a user is signed in. */
export function startSessionProcesses(context: SessionContext): Unsubscribe {
  return combineSubscriptions([startSync(context)]);
}
