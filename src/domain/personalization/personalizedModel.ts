import { memoize } from 'es-toolkit/function';

import { getAge } from '../age/age';
import type { AgeRule } from '../age/ageRule';
import type { SleepKind } from '../events/event';
import type { Reason } from '../schedule/plan';
import type { PlanInput } from '../schedule/planContext';
import { MIN_COUNTED_NAP_MINUTES } from '../schedule/sleepBlocks';
import { createAgeBasedModel, type SleepModel, type Wake } from '../schedule/sleepModel';
import { wrapMinuteOfDay } from '../time/calendar';
import { DAY_MINUTES, DAY_MS, getMinutesBetween } from '../time/duration';
import { getCalendarDate, getMinuteOfDay } from '../time/zonedTime';
import { readRecentLog } from './wakeSamples';
import { getWeightedQuantile, sumWeights, type WeightedValue } from './weightedQuantile';

const HISTORY_DAYS = 28;
const HALF_LIFE_DAYS = 7;
const CLOCK_SIGMA_MINUTES = 45;
const MAX_CLOCK_OFFSET_MINUTES = 3 * CLOCK_SIGMA_MINUTES;
const MAX_COMPARED_SLEEP_MINUTES = 240;

/** The age rule counts as one more sample of this weight, so it decides when similar wakes are missing. */
const AGE_RULE_WEIGHT = 0.1;

/** Older babies sleep by the clock: a late wake shortens the next window by up to this share of the delay. */
const MAX_CLOCK_SHARE = 0.6;
const MAX_CLOCK_SHARE_WEEKS = 60;

const MIN_WINDOW_MINUTES = 30;
const MIN_RANGE_MARGIN_MINUTES = 10;

interface WeightedWindow extends WeightedValue {
  nextKind: SleepKind;
}

function getGaussianWeight(distance: number, sigma: number): number {
  return Math.exp(-0.5 * (distance / sigma) ** 2);
}

/** Returns the signed distance between two clock times, the short way around midnight. */
function getClockOffset(minuteOfDay: number, referenceMinute: number): number {
  return wrapMinuteOfDay(minuteOfDay - referenceMinute + DAY_MINUTES / 2) - DAY_MINUTES / 2;
}

/** Compares by ratio, so 20 and 40 minutes differ as much as 1 and 2 hours. */
function getLengthWeight(firstMinutes: number, secondMinutes: number): number {
  const limitLength = (minutes: number) => Math.min(Math.max(minutes, 1), MAX_COMPARED_SLEEP_MINUTES);
  return getGaussianWeight(Math.log(limitLength(firstMinutes) / limitLength(secondMinutes)), 1);
}

function estimateMinutes(values: WeightedValue[], ageRuleMinutes: number, quantile = 0.5): number {
  return Math.round(
    getWeightedQuantile([...values, { value: ageRuleMinutes, weight: AGE_RULE_WEIGHT }], quantile),
  );
}

/** Estimates each duration as a weighted median of what followed similar wakes on recent days. */
export function createPersonalizedModel(input: PlanInput, rule: AgeRule): SleepModel {
  const { settings, now } = input;
  const ageBased = createAgeBasedModel(rule);
  const { blocks, samples } = readRecentLog(input, rule, HISTORY_DAYS);
  const ageWeeks = getAge(settings, getCalendarDate(now, settings.timeZone)).weeks;
  const clockShare = MAX_CLOCK_SHARE * Math.min(1, ageWeeks / MAX_CLOCK_SHARE_WEEKS);

  function getSampleWeight(sampleTime: number, clockOffset: number): number {
    return (
      getGaussianWeight(clockOffset, CLOCK_SIGMA_MINUTES) *
      0.5 ** ((now - sampleTime) / DAY_MS / HALF_LIFE_DAYS)
    );
  }

  const getSimilarWindows = memoize((wakeTime: number): WeightedWindow[] => {
    const minuteOfDay = getMinuteOfDay(wakeTime, settings.timeZone);
    const previousSleep = blocks.slice(-2).find((block) => block.end === wakeTime);
    const windows: WeightedWindow[] = [];
    for (const sample of samples) {
      const clockOffset = getClockOffset(sample.minuteOfDay, minuteOfDay);
      if (Math.abs(clockOffset) > MAX_CLOCK_OFFSET_MINUTES) continue;
      const lengthWeight = previousSleep
        ? getLengthWeight(sample.previousSleepMinutes, getMinutesBetween(previousSleep.start, wakeTime))
        : 1;
      windows.push({
        value: Math.max(MIN_WINDOW_MINUTES, sample.windowMinutes + clockShare * clockOffset),
        weight: getSampleWeight(sample.time, clockOffset) * lengthWeight,
        nextKind: sample.nextSleep.kind,
      });
    }
    return windows;
  });

  const getWindowsBefore = (kind: SleepKind, wake: Wake) =>
    getSimilarWindows(wake.time).filter(({ nextKind }) => nextKind === kind);

  function estimateWindow(windows: WeightedWindow[], ageReason: Reason): Reason {
    if (sumWeights(windows) <= AGE_RULE_WEIGHT) return ageReason;
    const windowMinutes = estimateMinutes(windows, ageReason.windowMinutes);
    return { type: 'personalized', windowMinutes, shiftMinutes: windowMinutes - ageReason.windowMinutes };
  }

  return {
    hasNapAfter(wake) {
      const ageRuleVote = ageBased.hasNapAfter(wake) ? AGE_RULE_WEIGHT : -AGE_RULE_WEIGHT;
      return (
        sumWeights(getWindowsBefore('nap', wake)) + ageRuleVote > sumWeights(getWindowsBefore('night', wake))
      );
    },

    getNapWindow: (wake) => estimateWindow(getWindowsBefore('nap', wake), ageBased.getNapWindow(wake)),

    getBedtimeWindow: (wake) =>
      estimateWindow(getWindowsBefore('night', wake), ageBased.getBedtimeWindow(wake)),

    getNapMinutes(start, napIndex) {
      const minuteOfDay = getMinuteOfDay(start, settings.timeZone);
      const lengths: WeightedValue[] = [];
      for (const { time, minuteOfDay: wakeMinute, windowMinutes, nextSleep } of samples) {
        const clockOffset = getClockOffset(wakeMinute + windowMinutes, minuteOfDay);
        if (
          nextSleep.kind !== 'nap' ||
          nextSleep.end === null ||
          Math.abs(clockOffset) > MAX_CLOCK_OFFSET_MINUTES
        )
          continue;
        lengths.push({
          value: getMinutesBetween(nextSleep.start, nextSleep.end),
          weight: getSampleWeight(time, clockOffset),
        });
      }
      return Math.max(
        MIN_COUNTED_NAP_MINUTES,
        estimateMinutes(lengths, ageBased.getNapMinutes(start, napIndex)),
      );
    },

    getWindowRange(wakeTime) {
      const windows = getSimilarWindows(wakeTime);
      if (sumWeights(windows) <= AGE_RULE_WEIGHT) return ageBased.getWindowRange(wakeTime);
      const ageMargin = (rule.wakeWindowMax - rule.wakeWindowMin) / 2;
      const estimateQuantile = (quantile: number) =>
        estimateMinutes(windows, rule.wakeWindowMin + ageMargin, quantile);
      const spread = (estimateQuantile(0.75) - estimateQuantile(0.25)) / 2;
      const margin = Math.round(Math.max(MIN_RANGE_MARGIN_MINUTES, Math.min(spread, ageMargin)));
      const median = estimateQuantile(0.5);
      return { minMinutes: median - margin, maxMinutes: median + margin };
    },
  };
}
