import { addDays } from '../time/calendar';
import { addMinutes, HOUR_MS } from '../time/duration';
import { getCalendarDate, getInstant, getInstantCandidates, getMinuteOfDay } from '../time/zonedTime';
import { MAX_FUTURE_MINUTES } from './eventSchema';

const MAX_INFERRED_SLEEP_MS = 18 * HOUR_MS;

function getOccurrencesAround(minuteOfDay: number, reference: number, timeZone: string): number[] {
  const date = getCalendarDate(reference, timeZone);
  return [-1, 0, 1].flatMap((dayOffset) =>
    getInstantCandidates(addDays(date, dayOffset), minuteOfDay, timeZone),
  );
}

function findNearest(instants: number[], reference: number): number {
  const getDistance = (instant: number) => Math.abs(instant - reference);
  return instants.reduce((nearest, instant) =>
    getDistance(instant) < getDistance(nearest) ? instant : nearest,
  );
}

/** Returns the occurrence of a picked clock time that is nearest to `reference` and not in the future. */
export function resolvePickedTime(
  minuteOfDay: number,
  reference: number,
  now: number,
  timeZone: string,
): number {
  const latest = addMinutes(now, MAX_FUTURE_MINUTES);
  const occurrences = getOccurrencesAround(minuteOfDay, Math.min(reference, now), timeZone);
  return findNearest(
    occurrences.filter((instant) => instant <= latest),
    reference,
  );
}

/**
 * Returns the first occurrence of a picked clock time after `start`. If that is over 18 hours later, the user
 * meant a time before `start`; that time is returned, so that validation can say so.
 */
export function resolvePickedEnd(minuteOfDay: number, start: number, timeZone: string): number {
  const occurrences = getOccurrencesAround(minuteOfDay, start, timeZone);
  const end = occurrences.find((instant) => instant > start && instant - start <= MAX_INFERRED_SLEEP_MS);
  return end ?? findNearest(occurrences, start);
}

/** Moves a `start` in a repeated hour to its first occurrence when only that one is before `end`. */
export function resolveRepeatedStart(start: number, end: number, timeZone: string): number {
  const first = getInstant(getCalendarDate(start, timeZone), getMinuteOfDay(start, timeZone), timeZone);
  return first < end && end <= start ? first : start;
}
