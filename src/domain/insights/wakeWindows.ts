import type { ClassifiedSleep } from '../events/sleep';
import { isBedtimeBlock } from '../schedule/planContext';
import type { ScheduleDay } from '../schedule/scheduleDay';
import { getSleepBlocks, type SleepBlock } from '../schedule/sleepBlocks';
import { getOverlapMinutes, type Interval } from '../time/duration';

function isSameNight(first: SleepBlock, second: SleepBlock, day: ScheduleDay): boolean {
  return (
    first.kind === 'night' &&
    second.kind === 'night' &&
    isBedtimeBlock(first, day) === isBedtimeBlock(second, day)
  );
}

/** Returns the gaps between `sleeps`, without night wakings and `logGaps`, which may contain an unlogged sleep. */
export function findWakeWindows(
  sleeps: readonly ClassifiedSleep[],
  day: ScheduleDay,
  logGaps: readonly Interval[],
): Interval[] {
  const blocks = getSleepBlocks(sleeps);
  const forgottenSleeps = sleeps.filter((sleep) => sleep.isForgotten);
  return blocks.flatMap((block, index) => {
    const next = blocks[index + 1];
    if (!next || block.end === null || isSameNight(block, next, day)) return [];
    const gap = { start: block.end, end: next.start };
    if (forgottenSleeps.some(({ start }) => gap.start <= start && start < gap.end)) return [];
    return logGaps.some((logGap) => getOverlapMinutes(logGap, gap) > 0) ? [] : [gap];
  });
}
