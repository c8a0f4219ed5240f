import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { startStageTracking } from '../growth/startStageTracking';
import { startNotifications } from '../notifications/startNotifications';
import { startModeComparison } from '../personalization/startModeComparison';
import { startPremiumSync } from '../premium/startPremiumSync';
import { startSync } from '../sync/startSync';
import type { SessionContext } from '../types';

/** Starts everything that runs for as long as a user is signed in. */
export function startSessionProcesses(context: SessionContext): Unsubscribe {
  return combineSubscriptions([
    startSync(context),
    startPremiumSync(context),
    startNotifications(context),
    startStageTracking(context),
    startModeComparison(context),
  ]);
}
