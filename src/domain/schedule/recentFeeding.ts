import type { FeedingContent } from '../events/event';
import { getMinutesBetween } from '../time/duration';

const MAX_FEEDING_INTERVAL_MINUTES = 4 * 60;

/** `feedings` must be sorted oldest first. */
export function hasRecentFeeding(feedings: readonly FeedingContent[], now: number): boolean {
  const lastFeeding = feedings.at(-1);
  return lastFeeding !== undefined && getMinutesBetween(lastFeeding.time, now) < MAX_FEEDING_INTERVAL_MINUTES;
}
