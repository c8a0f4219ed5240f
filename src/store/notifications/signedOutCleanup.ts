import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../services/subscription';
import { observeStore } from '../observeStore';
import { selectIsOnline } from '../runtime/runtimeSlice';
import type { AppStore } from '../types';

/** Removes every pending and delivered notification, and invalidates the push token. */
export async function clearNotifications({ notifications, push }: Services): Promise<void> {
  await Promise.allSettled([
    notifications.replaceScheduled([]),
    notifications.dismissDelivered(),
    push.unregister(),
  ]);
}

/** Runs while nobody is signed in. It repeats on reconnection, because Android cannot drop its token offline. */
export function startSignedOutCleanup(store: AppStore, services: Services): Unsubscribe {
  return observeStore(store, selectIsOnline, () => void clearNotifications(services));
}
