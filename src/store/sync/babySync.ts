import type { Baby, Membership } from '../../domain/baby/baby';
import { EVENT_TYPES } from '../../domain/events/event';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { receiveBaby, receiveMembers } from '../babies/babiesSlice';
import { observeStore } from '../observeStore';
import type { SessionContext } from '../types';
import { startEventSync } from './eventSync';
import { subscribeWithRetry } from './retry';

function subscribeToBabyData(context: SessionContext, babyId: string): Unsubscribe {
  const { store, services } = context;
  return combineSubscriptions([
    subscribeWithRetry<Baby | null>(
      (observer) => services.babies.subscribeToBaby(babyId, observer),
      (baby) => baby && store.dispatch(receiveBaby(baby)),
    ),
    subscribeWithRetry<Membership[]>(
      (observer) => services.babies.subscribeToMembers(babyId, observer),
      (members) => store.dispatch(receiveMembers({ babyId, members })),
    ),
    ...EVENT_TYPES.map((type) => startEventSync(context, { babyId, type })),
  ]);
}

/** Follows the profile, members and events of each baby that the user is a member of. */
export function startBabySync(context: SessionContext): Unsubscribe {
  const subscriptionsByBabyId = new Map<string, Unsubscribe>();

  function updateSubscriptions(babyIds: string[] | null) {
    for (const [babyId, unsubscribe] of subscriptionsByBabyId) {
      if (babyIds?.includes(babyId)) continue;
      unsubscribe();
      subscriptionsByBabyId.delete(babyId);
    }
    for (const babyId of babyIds ?? []) {
      if (!subscriptionsByBabyId.has(babyId))
        subscriptionsByBabyId.set(babyId, subscribeToBabyData(context, babyId));
    }
  }

  return combineSubscriptions([
    observeStore(context.store, (state) => state.babies.memberBabyIds, updateSubscriptions),
    () => updateSubscriptions(null),
  ]);
}
