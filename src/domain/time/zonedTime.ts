import { memoize } from 'es-toolkit/function';
import { IANAZone } from 'luxon';

import { fromDayIndex, toDayIndex, wrapMinuteOfDay, type CalendarDate } from './calendar';
import { DAY_MINUTES, DAY_MS, MINUTE_MS, type Interval } from './duration';

function readOffsetMs(instant: number, timeZone: string): number {
  return IANAZone.create(timeZone).offset(instant) * MINUTE_MS;
}

/** Each zone lookup calls `Intl`, which is slow on Hermes, so offsets are cached per zone and UTC day. */
const getOffsetLookup = memoize((timeZone: string) =>
  memoize((dayIndex: number) => readOffsetMs(dayIndex * DAY_MS, timeZone)),
);

export function getOffsetMs(instant: number, timeZone: string): number {
  const getDayStartOffsetMs = getOffsetLookup(timeZone);
  const dayIndex = Math.floor(instant / DAY_MS);
  const offsetMs = getDayStartOffsetMs(dayIndex);
  const hasTransition = offsetMs !== getDayStartOffsetMs(dayIndex + 1);
  return hasTransition ? readOffsetMs(instant, timeZone) : offsetMs;
}

export function isValidTimeZone(timeZone: string): boolean {
  return IANAZone.isValidZone(timeZone);
}

export function getCalendarDate(instant: number, timeZone: string): CalendarDate {
  return fromDayIndex(Math.floor((instant + getOffsetMs(instant, timeZone)) / DAY_MS));
}

export function getMinuteOfDay(instant: number, timeZone: string): number {
  return wrapMinuteOfDay(Math.floor((instant + getOffsetMs(instant, timeZone)) / MINUTE_MS));
}

/**
 * Returns every instant at which the wall clock shows `minuteOfDay` on `date`: two in a repeated hour.
 * A time in a skipped hour moves forward. `minuteOfDay` outside 0 to 1439 reaches into adjacent dates.
 */
export function getInstantCandidates(
  date: CalendarDate,
  minuteOfDay: number,
  timeZone: string,
): [number, ...number[]] {
  const wallClockMs = toDayIndex(date) * DAY_MS + minuteOfDay * MINUTE_MS;
  const beforeTransition = wallClockMs - getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const afterTransition = wallClockMs - getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const isMatch = (instant: number) => instant + getOffsetMs(instant, timeZone) === wallClockMs;
  if (beforeTransition === afterTransition || !isMatch(afterTransition)) return [beforeTransition];
  return isMatch(beforeTransition) ? [beforeTransition, afterTransition] : [afterTransition];
}

/** Returns the first of `getInstantCandidates`. */
export function getInstant(date: CalendarDate, minuteOfDay: number, timeZone: string): number {
  return getInstantCandidates(date, minuteOfDay, timeZone)[0];
}

/** Returns midnight to midnight, which is 23 or 25 hours on the date of a clock change. */
export function getCalendarDayInterval(date: CalendarDate, timeZone: string): Interval {
  return { start: getInstant(date, 0, timeZone), end: getInstant(date, DAY_MINUTES, timeZone) };
}

/** Returns "Los Angeles" for `America/Los_Angeles`. */
export function getZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
