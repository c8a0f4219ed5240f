import { getSleepTotals, type SleepTotals } from './sleepTotals';
import { getScheduleRule, type AgeRule } from '../age/ageRule';
import type { ClassifiedSleep } from '../events/sleep';
import type { PlanInput } from '../schedule/planContext';
import { getScheduleDayAt } from '../schedule/scheduleDay';
import { isUnloggedSleepLikely } from '../schedule/sleepBlocks';
import { DAY_MS, type Interval } from '../time/duration';

/** `incomplete` replaces `under` when the log may be missing sleep. */
export type AmountStatus = 'incomplete' | 'under' | 'onTarget' | 'over';

export interface SleepAmount extends SleepTotals {
  rule: AgeRule;
  status: AmountStatus;
  isDaySleepHigh: boolean;
}

function isLogComplete(sleeps: readonly ClassifiedSleep[], interval: Interval, rule: AgeRule): boolean {
  const firstIndex = sleeps.findLastIndex((sleep) => sleep.start <= interval.start);
  if (firstIndex === -1) return false;
  const covering = sleeps.slice(firstIndex);
  return covering.every((sleep, index) => {
    const gap = { start: sleep.end ?? interval.end, end: covering[index + 1]?.start ?? interval.end };
    return !sleep.isForgotten && (sleep.isAwakeGapConfirmed || !isUnloggedSleepLikely(gap, rule));
  });
}

export function compareWithTarget(totalMinutes: number, rule: AgeRule): Exclude<AmountStatus, 'incomplete'> {
  if (totalMinutes < rule.totalSleepMinH * 60) return 'under';
  return totalMinutes > rule.totalSleepMaxH * 60 ? 'over' : 'onTarget';
}

/** Compares the sleep of the last 24 hours with the age rule's target. */
export function getSleepAmount({ settings, sleeps, now }: PlanInput): SleepAmount {
  const rule = getScheduleRule(settings, getScheduleDayAt(settings, now).date);
  const interval = { start: now - DAY_MS, end: now };
  const totals = getSleepTotals(sleeps, interval, now);
  const verdict = compareWithTarget(totals.totalMinutes, rule);
  const isReliable =
    verdict !== 'under' || (totals.nightMinutes > 0 && isLogComplete(sleeps, interval, rule));
  return {
    ...totals,
    rule,
    status: isReliable ? verdict : 'incomplete',
    isDaySleepHigh: totals.napMinutes > rule.daySleepMaxH * 60,
  };
}
