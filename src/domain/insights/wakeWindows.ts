import type { Night } from '../amount/night';
import type { ClassifiedSleep } from '../events/sleep';
import { getSleepBlocks } from '../schedule/sleepBlocks';
import { floorToMinute, getOverlapMinutes, type Interval } from '../time/duration';

/** Returns the gaps between `sleeps`, without night wakings and `logGaps`, which may contain an unlogged sleep. */
export function findWakeWindows(
  sleeps: readonly ClassifiedSleep[],
  nightBefore: Night | null,
  logGaps: readonly Interval[],
): Interval[] {
  const blocks = getSleepBlocks(sleeps);
  const morningWake = nightBefore && floorToMinute(nightBefore.end);
  const forgottenSleeps = sleeps.filter((sleep) => sleep.isForgotten);
  return blocks.flatMap((block, index) => {
    const next = blocks[index + 1];
    if (!next || block.end === null) return [];
    const gap = { start: block.end, end: next.start };
    const isNightWaking = block.kind === 'night' && next.kind === 'night' && gap.start !== morningWake;
    const mayContainSleep =
      forgottenSleeps.some(({ start }) => gap.start <= start && start < gap.end) ||
      logGaps.some((logGap) => getOverlapMinutes(logGap, gap) > 0);
    return isNightWaking || mayContainSleep ? [] : [gap];
  });
}
