import { memoize } from 'es-toolkit/function';

import { DAY_MINUTES, DAY_MS } from './duration';

/** A date without a zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

/** A wall-clock time, as `HH:mm`. */
export type ClockTime = string;

/** Returns the number of days since 1970-01-01. Both conversions are cached, because `Date` is slow at them. */
export const toDayIndex = memoize((date: CalendarDate) => Date.parse(date) / DAY_MS);

export const fromDayIndex = memoize((dayIndex: number): CalendarDate =>
  new Date(dayIndex * DAY_MS).toISOString().slice(0, 10),
);

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayIndex(toDayIndex(date) + dayCount);
}

export function getDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return toDayIndex(end) - toDayIndex(start);
}

/** Returns the minutes since midnight. */
export function parseClockTime(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Maps any minute count into the range 0 to 1439. */
export function wrapMinuteOfDay(minutes: number): number {
  return ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;
}

export function toClockTime(minuteOfDay: number): ClockTime {
  const minutes = wrapMinuteOfDay(Math.round(minuteOfDay));
  return `${String(Math.floor(minutes / 60)).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;
}
