import { getCalendarDays, listDatesUntil } from '../../domain/amount/calendarDays';
import { getNextStep } from '../../domain/amount/nextStep';
import type { PlanInput } from '../../domain/schedule/planContext';
import { addDays } from '../../domain/time/calendar';
import { getInstant } from '../../domain/time/zonedTime';
import { selectBabyArgument, selectToday } from '../babies/babySelectors';
import { selectSleeps } from '../events/eventSelectors';
import { selectSchedule, selectSleepAmount } from '../schedule/scheduleSelectors';
import { createBabySelector } from '../selectorCreators';

const RECENT_DAY_COUNT = 7;

/** The input for finished days. Its `now` is the last midnight, so it does not change every minute. */
export const selectFinishedDaysInput = createBabySelector(
  [selectBabyArgument, selectSleeps, selectToday],
  (settings, sleeps, today): PlanInput => ({
    settings,
    sleeps,
    now: getInstant(today, 0, settings.timeZone),
  }),
);

/** Returns the 7 days before today, oldest first. */
export const selectRecentDays = createBabySelector([selectFinishedDaysInput, selectToday], (input, today) =>
  getCalendarDays(input, listDatesUntil(addDays(today, -1), RECENT_DAY_COUNT)),
);

export const selectNextStep = createBabySelector([selectSleepAmount, selectSchedule], getNextStep);
