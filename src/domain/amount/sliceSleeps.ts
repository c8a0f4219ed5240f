import type { ClassifiedSleep } from '../events/sleep';
import type { Interval } from '../time/duration';

/** Binary search for the number of sleeps that start at or before `instant`. */
function countStartedSleeps(sleeps: readonly ClassifiedSleep[], instant: number): number {
  let low = 0;
  let high = sleeps.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sleeps[middle]?.start ?? Infinity) <= instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Returns the sleeps that start inside `interval`, with the last finished one before and the first one after.
 * `sleeps` must be sorted by start.
 */
export function sliceSleeps<T extends ClassifiedSleep>(sleeps: readonly T[], interval: Interval): T[] {
  let firstIndex = Math.max(0, countStartedSleeps(sleeps, interval.start) - 1);
  while (firstIndex > 0 && sleeps[firstIndex]?.end === null) firstIndex -= 1;
  return sleeps.slice(firstIndex, countStartedSleeps(sleeps, interval.end) + 1);
}
