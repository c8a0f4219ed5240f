import type { SleepContent, SleepEvent } from './event';

/** One real sleep. It has several `sourceEvents` when offline devices logged it independently. */
export interface CombinedSleep extends SleepContent {
  /** The smallest id among `sourceEvents`. */
  id: string;
  sourceEvents: SleepEvent[];
}

/** A sleep whose `kind` follows the nap-or-night rule. */
export interface ClassifiedSleep extends SleepContent {
  /** True for an open sleep that cannot still be running. It stays out of plans and totals. */
  isForgotten: boolean;
}

/** The read model that every screen uses. */
export type Sleep = CombinedSleep & ClassifiedSleep;

export function findRunningSleep<T extends ClassifiedSleep>(sleeps: readonly T[]): T | undefined {
  return sleeps.findLast((sleep) => sleep.end === null && !sleep.isForgotten);
}

/** Copies the content fields alone, without the derived fields of a `Sleep`. */
export function pickSleepContent(sleep: SleepContent): SleepContent {
  const { type, start, end, kind, isKindOverridden, isMorningWake, isAwakeGapConfirmed, note } = sleep;
  return { type, start, end, kind, isKindOverridden, isMorningWake, isAwakeGapConfirmed, note };
}
