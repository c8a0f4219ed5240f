export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;

/** A span between two instants in epoch milliseconds; `end` is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

export function addMinutes(instant: number, minutes: number): number {
  return instant + minutes * MINUTE_MS;
}

export function floorToMinute(instant: number): number {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** Ignores seconds, so the result equals the difference between the two displayed clock times. */
export function getMinutesBetween(start: number, end: number): number {
  return Math.floor(end / MINUTE_MS) - Math.floor(start / MINUTE_MS);
}

export function getOverlapMinutes(first: Interval, second: Interval): number {
  return Math.max(0, getMinutesBetween(Math.max(first.start, second.start), Math.min(first.end, second.end)));
}
