import { isNewbornRule, type AgeRule } from '../age/ageRule';
import { getSleepsSinceZoneChange } from '../events/zoneChange';
import type { PlanInput } from '../schedule/planContext';
import { getSleepBlocks, isUnloggedSleepLikely, type SleepBlock } from '../schedule/sleepBlocks';
import { DAY_MS, getMinutesBetween } from '../time/duration';
import { getMinuteOfDay } from '../time/zonedTime';

/** One logged wake and the sleep that followed it. */
export interface WakeSample {
  time: number;
  minuteOfDay: number;
  previousSleepMinutes: number;
  windowMinutes: number;
  nextSleep: SleepBlock;
}

interface RecentLog {
  blocks: SleepBlock[];
  samples: WakeSample[];
}

/**
 * Returns the last `dayCount` days' wakes that can be learned from. It omits gaps that suggest an unlogged
 * sleep or contain a forgotten timer, and night wakings from 13 weeks.
 */
export function readRecentLog(
  { settings, sleeps, now }: PlanInput,
  rule: AgeRule,
  dayCount: number,
): RecentLog {
  const recentSleeps = getSleepsSinceZoneChange(sleeps, settings).filter(
    (sleep) => (sleep.end ?? now) >= now - dayCount * DAY_MS,
  );
  const forgottenSleeps = recentSleeps.filter((sleep) => sleep.isForgotten);
  const blocks = getSleepBlocks(recentSleeps);
  const samples: WakeSample[] = [];

  blocks.forEach(({ start, end, kind, isAwakeGapConfirmed }, index) => {
    const nextSleep = blocks[index + 1];
    if (end === null || !nextSleep || nextSleep.start <= end) return;
    const isNightWaking = kind === 'night' && nextSleep.kind === 'night' && !isAwakeGapConfirmed;
    if (isNightWaking && !isNewbornRule(rule)) return;
    if (!isAwakeGapConfirmed && isUnloggedSleepLikely({ start: end, end: nextSleep.start }, rule)) return;
    if (forgottenSleeps.some((sleep) => sleep.start >= end && sleep.start < nextSleep.start)) return;
    samples.push({
      time: end,
      minuteOfDay: getMinuteOfDay(end, settings.timeZone),
      previousSleepMinutes: getMinutesBetween(start, end),
      windowMinutes: getMinutesBetween(end, nextSleep.start),
      nextSleep,
    });
  });
  return { blocks, samples };
}
