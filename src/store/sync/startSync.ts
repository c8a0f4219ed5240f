import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { observeStore } from '../observeStore';
import { selectIsOnline } from '../runtime/runtimeSlice';
import type { SessionContext } from '../types';
import { startBabySync } from './babySync';
import { startOutboxSync } from './outboxSync';
import { startProfileSync } from './profileSync';

function startReconnection({ store, services }: SessionContext): Unsubscribe {
  let wasOnline = true;
  return combineSubscriptions([
    observeStore(store, selectIsOnline, (isOnline) => {
      if (isOnline && !wasOnline) void services.events.resetConnection();
      wasOnline = isOnline;
    }),
    services.device.subscribeToAppState((isForeground) => {
      if (isForeground) void services.events.resetConnection();
    }),
  ]);
}

export function startSync(context: SessionContext): Unsubscribe {
  return combineSubscriptions([
    startReconnection(context),
    startProfileSync(context),
    startBabySync(context),
    startOutboxSync(context),
  ]);
}
