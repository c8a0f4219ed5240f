import { mean } from 'es-toolkit/math';

import type { AgeRule } from '../age/ageRule';
import { listDatesUntil } from '../amount/calendarDays';
import { addDays } from '../time/calendar';
import { getCalendarDate } from '../time/zonedTime';
import { listDayInsights, type DayInsights, type InsightsInput } from './dayInsights';

export const WEEK_DAY_COUNT = 7;
export const MONTH_DAY_COUNT = 30;

/** Means over the fully logged days. Null means that none of them has that figure. */
export interface DailyAverages {
  totalMinutes: number | null;
  napCount: number | null;
  /** The mean of all wake windows, not of daily means. */
  wakeWindowMinutes: number | null;
  longestStretchMinutes: number | null;
  nightWakingCount: number | null;
  feedingCount: number | null;
  bottleMl: number | null;
  diaperCount: number | null;
  wetDiaperCount: number | null;
}

export interface Insights {
  /** Oldest first, ending yesterday. */
  days: DayInsights[];
  loggedDayCount: number;
  /** The logged days that have a verdict: a low total with a gap in the log has none. */
  judgedDayCount: number;
  onTargetDayCount: number;
  /** The rule of the last fully logged day. */
  rule: AgeRule;
  averages: DailyAverages;
  bestStretchMinutes: number;
  /** The change since the week before. Null for a month, because the cache does not hold the month before. */
  wakeWindowChangeMinutes: number | null;
}

/** Ignores null values, and returns null when no other value remains. */
export function getMean(values: readonly (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length === 0 ? null : mean(numbers);
}

function getDailyAverages(allDays: readonly DayInsights[]): DailyAverages {
  const days = allDays.filter((day) => day.isFullyLogged);
  // A day without any feeding or diaper is one on which they were not logged.
  const feedingDays = days.filter((day) => day.feedingCount > 0);
  const diaperDays = days.filter((day) => day.diaperCount > 0);
  return {
    totalMinutes: getMean(days.map((day) => day.totalMinutes)),
    napCount: getMean(days.map((day) => day.napCount)),
    wakeWindowMinutes: getMean(days.flatMap((day) => day.wakeWindowMinutes)),
    longestStretchMinutes: getMean(days.map((day) => day.longestStretchMinutes)),
    nightWakingCount: getMean(days.map((day) => day.nightWakingCount)),
    feedingCount: getMean(feedingDays.map((day) => day.feedingCount)),
    bottleMl: getMean(feedingDays.map((day) => day.bottleMl)),
    diaperCount: getMean(diaperDays.map((day) => day.diaperCount)),
    wetDiaperCount: getMean(diaperDays.map((day) => day.wetDiaperCount)),
  };
}

function getDifference(current: number | null, previous: number | null): number | null {
  return current === null || previous === null ? null : Math.round(current) - Math.round(previous);
}

/** Summarizes the `dayCount` finished days before `now`, or returns null when none of them is fully logged. */
export function buildInsights(input: InsightsInput, dayCount: number): Insights | null {
  const yesterday = addDays(getCalendarDate(input.now, input.settings.timeZone), -1);
  const days = listDayInsights(input, listDatesUntil(yesterday, dayCount));
  const loggedDays = days.filter((day) => day.isFullyLogged);
  const lastLoggedDay = loggedDays.at(-1);
  if (!lastLoggedDay) return null;

  const averages = getDailyAverages(days);
  const previousDates =
    dayCount === WEEK_DAY_COUNT ? listDatesUntil(addDays(yesterday, -dayCount), dayCount) : [];
  const previousAverages = getDailyAverages(listDayInsights(input, previousDates));
  return {
    days,
    loggedDayCount: loggedDays.length,
    judgedDayCount: loggedDays.filter((day) => day.status !== 'incomplete').length,
    onTargetDayCount: loggedDays.filter((day) => day.status === 'onTarget').length,
    rule: lastLoggedDay.rule,
    averages,
    bestStretchMinutes: Math.max(...loggedDays.map((day) => day.longestStretchMinutes ?? 0)),
    wakeWindowChangeMinutes: getDifference(averages.wakeWindowMinutes, previousAverages.wakeWindowMinutes),
  };
}
