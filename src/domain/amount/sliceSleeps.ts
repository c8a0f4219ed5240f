import { findLastIndexUpTo } from '../binarySearch';
import type { ClassifiedSleep } from '../events/sleep';
import type { Interval } from '../time/duration';

/**
 * Returns the sleeps that start inside `interval`, with the last finished one before and the first one after.
 * `sleeps` must be sorted by start.
 */
export function sliceSleeps<T extends ClassifiedSleep>(sleeps: readonly T[], interval: Interval): T[] {
  const findLastStartedIndex = (instant: number) => findLastIndexUpTo(sleeps, instant, ({ start }) => start);
  let firstIndex = Math.max(0, findLastStartedIndex(interval.start));
  while (firstIndex > 0 && sleeps[firstIndex]?.end === null) firstIndex -= 1;
  return sleeps.slice(firstIndex, findLastStartedIndex(interval.end) + 2);
}
