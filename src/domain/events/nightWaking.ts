import { addMinutes, floorToMinute, getMinutesBetween, type Interval } from '../time/duration';
import type { SleepContent } from './event';
import type { EventChange } from './revision';
import { pickSleepContent, type CombinedSleep } from './sleep';
import { getSleepChanges } from './sleepChanges';

const SUGGESTED_WAKING_MINUTES = 15;

export interface WakingIssue {
  field: keyof Interval;
  reason: 'outsideNight' | 'endBeforeStart';
}

/** Returns a short waking in the middle of `night`. */
export function suggestNightWaking(night: SleepContent, now: number): Interval {
  const nightMinutes = getMinutesBetween(night.start, night.end ?? now);
  const start = addMinutes(floorToMinute(night.start), Math.floor(nightMinutes / 2));
  return { start, end: addMinutes(start, Math.min(SUGGESTED_WAKING_MINUTES, Math.ceil(nightMinutes / 4))) };
}

/** A valid `waking` lasts at least a minute and leaves at least a minute of sleep on each side. */
export function findWakingIssue(night: SleepContent, waking: Interval, now: number): WakingIssue | null {
  // The second part of a running night may start in the current minute.
  const nightEnd = night.end ?? addMinutes(now, 1);
  const isInsideNight = (instant: number) =>
    getMinutesBetween(night.start, instant) > 0 && getMinutesBetween(instant, nightEnd) > 0;

  if (!isInsideNight(waking.start)) return { field: 'start', reason: 'outsideNight' };
  if (getMinutesBetween(waking.start, waking.end) <= 0) return { field: 'end', reason: 'endBeforeStart' };
  return isInsideNight(waking.end) ? null : { field: 'end', reason: 'outsideNight' };
}

/**
 * Returns the changes that split `night` around `waking`. The second part keeps the id, so a caregiver who
 * concurrently ends a running night leaves nothing running.
 */
export function splitNight(night: CombinedSleep, waking: Interval): EventChange[] {
  // Without the override, a long waking near either end would turn the shorter part into a nap.
  const content: SleepContent = { ...pickSleepContent(night), kind: 'night', isKindOverridden: true };
  const firstPart = { ...content, end: waking.start, isMorningWake: false, isAwakeGapConfirmed: false };
  const secondPart = { ...content, start: waking.end, note: null };
  return [{ operation: 'create', content: firstPart }, ...getSleepChanges(night.sourceEvents, secondPart)];
}
