import { areSleepsOverlapping, mergeSleepContents } from './combineSleeps';
import type { SleepContent } from './event';
import type { Sleep } from './sleep';

type SleepConflict = { type: 'alreadyRunning' } | { type: 'overlap'; sleeps: [Sleep, ...Sleep[]] };

/** Checks `sleep` against the rest of the log, which must not contain the sleep being edited. */
export function findSleepConflict(sleep: SleepContent, otherSleeps: readonly Sleep[]): SleepConflict | null {
  if (sleep.end === null && otherSleeps.some((other) => other.end === null))
    return { type: 'alreadyRunning' };
  // The end of a forgotten timer is unknown, so it overlaps nothing.
  const [first, ...rest] = otherSleeps.filter(
    (other) => !other.isForgotten && areSleepsOverlapping(sleep, other),
  );
  return first ? { type: 'overlap', sleeps: [first, ...rest] } : null;
}

/** Returns the union that the user confirmed. It keeps running if any of its parts is running. */
export function mergeOverlappingSleeps(
  sleep: SleepContent,
  overlapping: readonly SleepContent[],
): SleepContent {
  const parts = [...overlapping, sleep];
  const merged = parts.reduce(mergeSleepContents);
  return parts.some((part) => part.end === null) ? { ...merged, end: null } : merged;
}
