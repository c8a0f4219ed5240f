import { difference } from 'es-toolkit/array';

import { memoizeByReference } from '../memoizeByReference';
import { getMinutesBetween, getOverlapMinutes } from '../time/duration';
import type { SleepContent, SleepEvent } from './event';
import { MAX_MERGED_NOTE_LENGTH } from './eventSchema';
import { truncateNote } from './note';
import { pickSleepContent, type CombinedSleep } from './sleep';

/** An open sleep duplicates another only when their starts are at most this far apart. */
const DUPLICATE_START_MINUTES = 30;

/** Compares at minute precision, and treats an open sleep as unbounded. */
export function areSleepsOverlapping(first: SleepContent, second: SleepContent): boolean {
  const toInterval = ({ start, end }: SleepContent) => ({ start, end: end ?? Infinity });
  return getOverlapMinutes(toInterval(first), toInterval(second)) > 0;
}

/** Skips the lines of `second` that `first` has, because both may come from merges of the same sleep. */
function mergeNotes(first: string | null, second: string | null): string | null {
  if (first === null || second === null) return first ?? second;
  const newLines = difference(second.split('\n'), first.split('\n'));
  return truncateNote([first, ...newLines].join('\n'), MAX_MERGED_NOTE_LENGTH);
}

/** Returns the union of two sleeps with both notes. The result is open only when both are open. */
export function mergeSleepContents(first: SleepContent, second: SleepContent): SleepContent {
  const lastEnded = (second.end ?? 0) > (first.end ?? 0) ? second : first;
  const kindSource = second.isKindOverridden && !first.isKindOverridden ? second : first;
  return {
    ...pickSleepContent(lastEnded),
    start: Math.min(first.start, second.start),
    kind: kindSource.kind,
    isKindOverridden: kindSource.isKindOverridden,
    note: mergeNotes(first.note, second.note),
  };
}

function isSameSleep(earlier: SleepContent, later: SleepContent): boolean {
  if (!areSleepsOverlapping(earlier, later)) return false;
  const areBothFinished = earlier.end !== null && later.end !== null;
  return areBothFinished || getMinutesBetween(earlier.start, later.start) <= DUPLICATE_START_MINUTES;
}

/** Searches back to the last finished sleep: a separate open one can start between two that overlap. */
function findSameSleepIndex(sleeps: readonly CombinedSleep[], event: SleepEvent): number {
  const index = sleeps.findLastIndex((sleep) => sleep.end !== null || isSameSleep(sleep, event));
  const candidate = sleeps[index];
  return candidate && isSameSleep(candidate, event) ? index : -1;
}

/** An unchanged event gives the same object, so that selectors and list rows can skip it. */
const toSingleEventSleep = memoizeByReference((event: SleepEvent): CombinedSleep => ({
  ...pickSleepContent(event),
  id: event.id,
  sourceEvents: [event],
}));

/** Combines the events that describe one sleep. `events` must be sorted by start and have no tombstones. */
export function combineSleeps(events: readonly SleepEvent[]): CombinedSleep[] {
  const sleeps: CombinedSleep[] = [];
  for (const event of events) {
    const index = findSameSleepIndex(sleeps, event);
    const previous = sleeps[index];
    if (previous) {
      sleeps[index] = {
        ...mergeSleepContents(previous, event),
        id: event.id < previous.id ? event.id : previous.id,
        sourceEvents: [...previous.sourceEvents, event],
      };
    } else {
      sleeps.push(toSingleEventSleep(event));
    }
  }
  return sleeps;
}
