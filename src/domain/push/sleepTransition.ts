import type { SleepEvent } from '../events/event';
import { HOUR_MS } from '../time/duration';

/** An older transition sends no message, and an undelivered message expires after this long. */
export const PUSH_LIFETIME_MS = HOUR_MS;

export type SleepTransition = 'started' | 'ended';

function isRecent(instant: number, now: number): boolean {
  return Math.abs(now - instant) <= PUSH_LIFETIME_MS;
}

export function getSleepTransition(sleep: SleepEvent): SleepTransition {
  return sleep.end === null ? 'started' : 'ended';
}

/** Returns the id of the caregiver who started or ended `sleep`. */
export function getTransitionAuthorId(sleep: SleepEvent): string {
  return sleep.end === null ? sleep.loggedBy : sleep.updatedBy;
}

/** False for a removal, a renewed `syncedAt`, a replay, an import and an edit that was made long ago. */
export function isRecentEdit(
  before: SleepEvent | undefined,
  after: SleepEvent | undefined,
  now: number,
): after is SleepEvent {
  return after?.source === 'app' && after.revisionId !== before?.revisionId && isRecent(after.updatedAt, now);
}

/** `lastTransition` is the one that the server last recorded for this sleep. */
export function shouldAnnounceSleep(
  latest: SleepEvent,
  lastTransition: SleepTransition | undefined,
  now: number,
): boolean {
  return (
    !latest.deleted &&
    getSleepTransition(latest) !== lastTransition &&
    isRecent(latest.end ?? latest.start, now)
  );
}
