import { difference, uniq } from 'es-toolkit/array';

import type { Membership } from '../../domain/baby/baby';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { receiveMemberBabyIds, removeBaby } from '../babies/babiesSlice';
import { getCachedBabyIds } from '../events/eventCacheSlice';
import { selectOutboxEntries } from '../events/eventSelectors';
import { observeStore } from '../observeStore';
import type { RootState, SessionContext } from '../types';
import { subscribeWithRetry } from './retry';

/** Returns every baby of which this device holds data. The rows are written separately, so they can disagree. */
function selectStoredBabyIds(state: RootState): string[] {
  return uniq([
    ...Object.keys(state.babies.babiesById),
    ...getCachedBabyIds(state.eventCache),
    ...selectOutboxEntries(state).map(({ revision }) => revision.babyId),
  ]);
}

/** Returns a baby that a callable has returned and that no membership snapshot has listed yet. */
function selectUnlistedBabyId({ babies }: RootState): string | undefined {
  return Object.keys(babies.babiesById).findLast((babyId) => !babies.memberBabyIds?.includes(babyId));
}

/**
 * `permission-denied` has other causes too, so only a server snapshot that lacks a baby wipes it. That snapshot
 * must be newer than the baby's arrival: the baby was stored before the subscription, or listed during it.
 */
function subscribeToMemberships({ store, services, userId }: SessionContext): Unsubscribe {
  let expectedIds = selectStoredBabyIds(store.getState());
  return subscribeWithRetry<Membership[]>(
    (observer) => services.babies.subscribeToMemberships(userId, observer),
    (memberships) => {
      const babyIds = memberships.map((membership) => membership.babyId);
      const revokedIds = difference(expectedIds, babyIds);
      expectedIds = babyIds;
      for (const babyId of revokedIds) store.dispatch(removeBaby({ babyId, isRevoked: true }));
      store.dispatch(receiveMemberBabyIds(babyIds));
    },
  );
}

/** Follows the user's memberships, and wipes each baby that they have lost access to. */
export function startMembershipSync(context: SessionContext): Unsubscribe {
  let unsubscribe = subscribeToMemberships(context);
  const stopObserving = observeStore(context.store, selectUnlistedBabyId, (babyId) => {
    if (babyId === undefined) return;
    unsubscribe();
    unsubscribe = subscribeToMemberships(context);
  });
  return combineSubscriptions([stopObserving, () => unsubscribe()]);
}
