import { createSelector } from '@reduxjs/toolkit';

import type { Baby, Membership } from '../../domain/baby/baby';
import { getCalendarDate } from '../../domain/time/zonedTime';
import { selectNow, selectUserId } from '../runtime/runtimeSlice';
import type { RootState } from '../types';

const NO_MEMBERS: Membership[] = [];

export const selectBabies = createSelector([(state: RootState) => state.babies.babiesById], (babiesById) =>
  Object.values(babiesById).sort((first, second) => first.createdAt - second.createdAt),
);

export function selectActiveBaby(state: RootState): Baby | undefined {
  const babies = selectBabies(state);
  return babies.find((baby) => baby.id === state.babies.activeBabyId) ?? babies[0];
}

/** True only once the server has confirmed it; an empty offline result does not count. */
export function selectHasNoBaby(state: RootState): boolean {
  return state.babies.memberBabyIds?.length === 0 && selectBabies(state).length === 0;
}

export const selectRevokedBabyNames = (state: RootState) => state.babies.revokedBabyNames;

export function selectMembers(state: RootState, baby: Baby): Membership[] {
  return state.babies.membersByBabyId[baby.id] ?? NO_MEMBERS;
}

export function selectIsOwner(state: RootState, baby: Baby): boolean {
  return baby.ownerId === selectUserId(state);
}

export const selectOwnedBabies = createSelector([selectBabies, selectUserId], (babies, userId) =>
  babies.filter((baby) => baby.ownerId === userId),
);

/** Returns the calendar date in the baby's zone. */
export function selectToday(state: RootState, baby: Baby): string {
  return getCalendarDate(selectNow(state), baby.timeZone);
}

/** Input selector for the `baby` argument of a per-baby selector. */
export const selectBabyArgument = (_state: RootState, baby: Baby) => baby;
