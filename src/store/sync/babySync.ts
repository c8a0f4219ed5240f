import type { Baby, Membership } from '../../domain/baby/baby';
import { EVENT_TYPES } from '../../domain/events/event';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { receiveBaby, receiveMemberBabyIds, receiveMembers, removeBaby } from '../babies/babiesSlice';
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

/** Follows the user's memberships, and each member baby's profile, members and events. */
export function startBabySync(context: SessionContext): Unsubscribe {
  const { store, services, userId } = context;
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

  // `permission-denied` has other causes too, so only a server snapshot that lacks a baby wipes it.
  function handleMemberships(memberships: Membership[]) {
    const babyIds = memberships.map((membership) => membership.babyId);
    const previousIds = store.getState().babies.memberBabyIds ?? [];
    for (const babyId of previousIds.filter((id) => !babyIds.includes(id))) {
      store.dispatch(removeBaby({ babyId, isRevoked: true }));
    }
    store.dispatch(receiveMemberBabyIds(babyIds));
  }

  return combineSubscriptions([
    observeStore(store, (state) => state.babies.memberBabyIds, updateSubscriptions),
    subscribeWithRetry(
      (observer) => services.babies.subscribeToMemberships(userId, observer),
      handleMemberships,
    ),
    () => updateSubscriptions(null),
  ]);
}
