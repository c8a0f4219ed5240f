import type { AgeRule } from '../age/ageRule';
import { createPlanContext, type PlanInput } from '../schedule/planContext';
import { DAY_MS, type Interval } from '../time/duration';
import { findLogGaps, type LogGap } from './logGaps';
import { getSleepTotals, type SleepTotals } from './sleepTotals';
import { sliceSleeps } from './sliceSleeps';

/** The AASM gives no figure under 4 months. */
const AASM_MIN_WEEKS = 17;

/** `incomplete` replaces `under` when the log may be missing sleep. */
export type AmountStatus = 'incomplete' | 'under' | 'onTarget' | 'over';

export interface SleepAmount extends SleepTotals {
  interval: Interval;
  rule: AgeRule;
  status: AmountStatus;
  isDaySleepHigh: boolean;
  gaps: LogGap[];
  hasForgottenSleep: boolean;
}

function compareWithTarget(totalMinutes: number, rule: AgeRule): Exclude<AmountStatus, 'incomplete'> {
  if (totalMinutes < rule.totalSleepMinH * 60) return 'under';
  return totalMinutes > rule.totalSleepMaxH * 60 ? 'over' : 'onTarget';
}

export function getMinutesOffTarget(totalMinutes: number, rule: AgeRule): number {
  return Math.max(0, rule.totalSleepMinH * 60 - totalMinutes, totalMinutes - rule.totalSleepMaxH * 60);
}

export function getTargetSource(rule: AgeRule): 'who' | 'aasm' {
  return rule.minWeeks < AASM_MIN_WEEKS ? 'who' : 'aasm';
}

/** Compares the sleep inside `interval` with the target of `rule`. */
export function measureSleep(input: PlanInput, interval: Interval, rule: AgeRule): SleepAmount {
  const sleeps = sliceSleeps(input.sleeps, interval);
  const totals = getSleepTotals(sleeps, interval, input.now);
  const gaps = findLogGaps({ ...input, sleeps }, interval, rule);
  const hasForgottenSleep = sleeps.some(({ isForgotten, start }) => isForgotten && start < interval.end);
  const isCovered = sleeps.some((sleep) => sleep.start <= interval.start) && totals.nightMinutes > 0;
  const isLogComplete = isCovered && gaps.length === 0 && !hasForgottenSleep;
  const verdict = compareWithTarget(totals.totalMinutes, rule);
  return {
    ...totals,
    interval,
    rule,
    status: verdict === 'under' && !isLogComplete ? 'incomplete' : verdict,
    isDaySleepHigh: totals.napMinutes > rule.daySleepMaxH * 60,
    gaps,
    hasForgottenSleep,
  };
}

/** Compares the sleep of the last 24 hours with the age rule's target. */
export function getSleepAmount(input: PlanInput): SleepAmount {
  return measureSleep(input, { start: input.now - DAY_MS, end: input.now }, createPlanContext(input).rule);
}
