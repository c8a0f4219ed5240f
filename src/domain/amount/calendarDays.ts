import { getScheduleRule } from '../age/ageRule';
import type { PlanInput } from '../schedule/planContext';
import { getMidday, getScheduleDay } from '../schedule/scheduleDay';
import { addDays, type CalendarDate } from '../time/calendar';
import type { Interval } from '../time/duration';
import { getCalendarDayInterval } from '../time/zonedTime';
import { measureSleep, type SleepAmount } from './sleepAmount';
import { getSleepTotals } from './sleepTotals';
import { sliceSleeps } from './sliceSleeps';

/**
 * The sleep of one date, split at midnight. `status` is `incomplete` unless the day is fully logged,
 * and also for a total below the target when a gap suggests an unlogged sleep.
 */
export interface CalendarDay extends SleepAmount {
  date: CalendarDate;
  /** True for a finished day with night sleep logged at both its ends. Other days are gaps, not zeros. */
  isFullyLogged: boolean;
}

function hasNightSleep({ sleeps, now }: PlanInput, interval: Interval): boolean {
  return getSleepTotals(sliceSleeps(sleeps, interval), interval, now).nightMinutes > 0;
}

function getCalendarDay(input: PlanInput, date: CalendarDate): CalendarDay {
  const { settings, now } = input;
  const interval = getCalendarDayInterval(date, settings.timeZone);
  const day = getScheduleDay(settings, date);
  const midday = getMidday(day);
  const isFullyLogged =
    interval.end <= now &&
    hasNightSleep(input, { start: interval.start, end: midday }) &&
    // A bed window can end after midnight.
    hasNightSleep(input, { start: midday, end: Math.max(interval.end, day.bedWindowEnd) });
  const amount = measureSleep(input, interval, getScheduleRule(settings, date));
  return { ...amount, date, isFullyLogged, status: isFullyLogged ? amount.status : 'incomplete' };
}

/** Returns one entry per date, in the order of `dates`. */
export function getCalendarDays(input: PlanInput, dates: readonly CalendarDate[]): CalendarDay[] {
  return dates.map((date) => getCalendarDay(input, date));
}

/** Returns `dayCount` consecutive dates, oldest first, of which `lastDate` is the last. */
export function listDatesUntil(lastDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDate, index + 1 - dayCount));
}
