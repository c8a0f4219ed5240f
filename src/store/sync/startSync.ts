import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import type { SessionContext } from '../types';
import { startBabySync } from './babySync';
import { startConnectionMonitor } from './connectionMonitor';
import { startMembershipSync } from './membershipSync';
import { startOutboxSync } from './outboxSync';
import { startProfileSync } from './profileSync';

export function startSync(context: SessionContext): Unsubscribe {
  return combineSubscriptions([
    startConnectionMonitor(context),
    startProfileSync(context),
    startMembershipSync(context),
    startBabySync(context),
    startOutboxSync(context),
  ]);
}
