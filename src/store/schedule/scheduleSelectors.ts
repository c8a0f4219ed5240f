import { getSleepAmount } from '../../domain/amount/sleepAmount';
import type { Baby } from '../../domain/baby/baby';
import { suggestDaySettings } from '../../domain/personalization/usualTimes';
import { buildAdvice } from '../../domain/schedule/advice';
import type { DayPlan } from '../../domain/schedule/plan';
import type { PlanInput } from '../../domain/schedule/planContext';
import { buildSchedule } from '../../domain/schedule/schedule';
import { selectBabyArgument } from '../babies/babySelectors';
import { selectSleeps } from '../events/eventSelectors';
import { selectHasFeature } from '../premium/premiumSelectors';
import { selectNow } from '../runtime/runtimeSlice';
import { createBabySelector } from '../selectorCreators';
import type { RootState } from '../types';

export const selectPlanInput = createBabySelector(
  [selectBabyArgument, selectSleeps, selectNow],
  (settings, sleeps, now): PlanInput => ({ settings, sleeps, now }),
);

const selectHasFullSchedule = (state: RootState, baby: Baby) => selectHasFeature(state, baby, 'fullSchedule');

/** Returns what the user's tier shows: without Premium, advice at every age. */
export const selectSchedule = createBabySelector(
  [selectPlanInput, selectHasFullSchedule],
  (input, hasFullSchedule) => (hasFullSchedule ? buildSchedule(input) : buildAdvice(input)),
);

export const selectSuggestedDaySettings = createBabySelector([selectPlanInput], suggestDaySettings);

export const selectSleepAmount = createBabySelector([selectPlanInput], getSleepAmount);

/** True from bedtime, or a wake inside the bed window, to the morning wake. */
export function selectIsNight(state: RootState, baby: Baby): boolean {
  const { state: sleepState, day } = selectSchedule(state, baby);
  const now = selectNow(state);
  if (sleepState.type === 'nightSleep' || sleepState.type === 'nightWaking') return true;
  if (sleepState.type === 'awake' && sleepState.since >= day.bedWindowStart) return true;
  return now >= day.bedWindowEnd || (sleepState.type === 'unknown' && now < day.wakeTime);
}

/** Returns null while the baby gets advice in place of a plan. */
export function selectDayPlan(state: RootState, baby: Baby): DayPlan | null {
  const schedule = selectSchedule(state, baby);
  return schedule.type === 'plan' ? schedule : null;
}
