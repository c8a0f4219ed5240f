import { buildDayPlan } from '../../domain/schedule/dayPlan';
import { isEveningNapRunning } from '../../domain/schedule/eveningNap';
import type { DayPlan } from '../../domain/schedule/plan';
import { createBabySelector } from '../selectorCreators';
import { selectPlanInput, selectSchedule } from './scheduleSelectors';

type LogPrompts = Pick<DayPlan, 'unconfirmedMorningWake' | 'unloggedGap' | 'pastNaps'>;

/** Returns what Today can ask to complete the log, on either tier. Null for a newborn, who has no set day. */
export const selectLogPrompts = createBabySelector(
  [selectSchedule, selectPlanInput],
  (schedule, input): LogPrompts | null => {
    if (schedule.type === 'plan') return schedule;
    return schedule.ageGroup === 'older' ? buildDayPlan(input) : null;
  },
);

export const selectIsEveningNapRunning = createBabySelector([selectPlanInput], isEveningNapRunning);
