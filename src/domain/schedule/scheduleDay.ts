import { memoize } from 'es-toolkit/function';

import type { ScheduleSettings } from '../baby/baby';
import { memoizeByReference } from '../memoizeByReference';
import { addDays, parseClockTime, wrapMinuteOfDay, type CalendarDate } from '../time/calendar';
import { addMinutes, DAY_MINUTES, type Interval } from '../time/duration';
import { getCalendarDate, getInstant } from '../time/zonedTime';

const DAY_START_LEAD_MINUTES = 120;
const EARLY_BEDTIME_MINUTES = 30;

/** The baby's settings for one date as instants. The day runs from 2 h before `wakeTime` to the next. */
export interface ScheduleDay extends Interval {
  date: CalendarDate;
  wakeTime: number;
  /** Lower limit of bedtime after a dropped nap, and the time from which a sleep counts as night. */
  earliestBedtime: number;
  bedWindowStart: number;
  bedWindowEnd: number;
}

/** A bed window time that is earlier on the clock than the time before it falls on the next date. */
function createScheduleDay(settings: ScheduleSettings, date: CalendarDate): ScheduleDay {
  const toInstant = (minuteOfDay: number) => getInstant(date, minuteOfDay, settings.timeZone);
  const wakeMinute = parseClockTime(settings.wakeTime);
  const bedStartMinute = wakeMinute + wrapMinuteOfDay(parseClockTime(settings.bedWindowStart) - wakeMinute);
  const bedEndMinute =
    bedStartMinute + wrapMinuteOfDay(parseClockTime(settings.bedWindowEnd) - bedStartMinute);
  const bedWindowStart = toInstant(bedStartMinute);
  return {
    date,
    start: toInstant(wakeMinute - DAY_START_LEAD_MINUTES),
    end: toInstant(wakeMinute - DAY_START_LEAD_MINUTES + DAY_MINUTES),
    wakeTime: toInstant(wakeMinute),
    earliestBedtime: addMinutes(bedWindowStart, -EARLY_BEDTIME_MINUTES),
    bedWindowStart,
    // A start in a skipped hour moves forward and can pass the end.
    bedWindowEnd: Math.max(bedWindowStart, toInstant(bedEndMinute)),
  };
}

const getDayLookup = memoizeByReference((settings: ScheduleSettings) =>
  memoize((date: CalendarDate) => createScheduleDay(settings, date)),
);

/** Cached, because each change to the log classifies every day of it again. */
export function getScheduleDay(settings: ScheduleSettings, date: CalendarDate): ScheduleDay {
  return getDayLookup(settings)(date);
}

/** Returns the instant halfway from the wake time to the bed window, which separates one night from the next. */
export function getMidday({ wakeTime, bedWindowStart }: ScheduleDay): number {
  return (wakeTime + bedWindowStart) / 2;
}

export function getScheduleDayAt(settings: ScheduleSettings, instant: number): ScheduleDay {
  const day = getScheduleDay(settings, getCalendarDate(instant, settings.timeZone));
  if (instant < day.start) return getScheduleDay(settings, addDays(day.date, -1));
  return instant < day.end ? day : getScheduleDay(settings, addDays(day.date, 1));
}

/** Returns the day that a confirmed morning wake starts: the one whose `wakeTime` is within 12 h of it. */
export function getScheduleDayAfterWake(settings: ScheduleSettings, wake: number): ScheduleDay {
  return getScheduleDayAt(settings, addMinutes(wake, DAY_MINUTES / 2 - DAY_START_LEAD_MINUTES));
}
