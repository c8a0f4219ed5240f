import type { AgeRule } from '../age/ageRule';
import type { ClassifiedSleep } from '../events/sleep';
import { floorToMinute, getMinutesBetween, type Interval } from '../time/duration';

const MAX_FRAGMENT_GAP_MINUTES = 15;

/** A shorter nap restarts the wake window without using up one of the day's naps. */
export const MIN_COUNTED_NAP_MINUTES = 20;

/** Sleeps of one kind at most 15 minutes apart, as one sleep on whole minutes. */
export type SleepBlock = Pick<
  ClassifiedSleep,
  'start' | 'end' | 'kind' | 'isMorningWake' | 'isAwakeGapConfirmed'
> & { lastFragmentStart: number };

/** Joins fragments and omits forgotten timers. `sleeps` must be sorted by start. */
export function getSleepBlocks(sleeps: readonly ClassifiedSleep[]): SleepBlock[] {
  const blocks: SleepBlock[] = [];
  for (const { start, end, kind, isMorningWake, isAwakeGapConfirmed, isForgotten } of sleeps) {
    if (isForgotten) continue;
    const previous = blocks.at(-1);
    const isFragment =
      previous?.kind === kind &&
      previous.end !== null &&
      getMinutesBetween(previous.end, start) <= MAX_FRAGMENT_GAP_MINUTES;
    if (isFragment) blocks.pop();
    blocks.push({
      start: isFragment ? previous.start : floorToMinute(start),
      lastFragmentStart: floorToMinute(start),
      end: end === null ? null : floorToMinute(end),
      kind,
      isMorningWake,
      isAwakeGapConfirmed,
    });
  }
  return blocks;
}

/** A gap of over twice `wakeWindowMax` probably contains a sleep that nobody logged. */
export function isUnloggedSleepLikely(gap: Interval, rule: AgeRule): boolean {
  return getMinutesBetween(gap.start, gap.end) > 2 * rule.wakeWindowMax;
}
