import type { ScheduleSettings } from '../baby/baby';
import type { ClassifiedSleep } from '../events/sleep';
import { isBedtimeBlock } from '../schedule/planContext';
import { getScheduleDay } from '../schedule/scheduleDay';
import { addDays, type CalendarDate } from '../time/calendar';
import type { Interval } from '../time/duration';
import { getSleepTotals } from './sleepTotals';

export interface Night extends Interval {
  sleepMinutes: number;
  wakingCount: number;
}

/** Returns the night that ends on the morning of `date`, or null when none of it is logged. */
export function getNightBefore(
  sleeps: readonly ClassifiedSleep[],
  settings: ScheduleSettings,
  date: CalendarDate,
  now: number,
): Night | null {
  const previousDay = getScheduleDay(settings, addDays(date, -1));
  const day = getScheduleDay(settings, date);
  const parts = sleeps.filter(
    (sleep) => !sleep.isForgotten && isBedtimeBlock(sleep, previousDay) && !isBedtimeBlock(sleep, day),
  );
  const [first, last] = [parts[0], parts.at(-1)];
  if (!first || !last) return null;
  const interval = { start: first.start, end: last.end ?? now };
  return {
    ...interval,
    sleepMinutes: getSleepTotals(parts, interval, now).totalMinutes,
    wakingCount: parts.length - 1,
  };
}
