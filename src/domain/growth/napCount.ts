import { getAge } from '../age/age';
import { findNeighbourRule, getScheduleRule, isNewbornRule, type AgeRule } from '../age/ageRule';
import { getCalendarDays, listDatesUntil } from '../amount/calendarDays';
import { sliceSleeps } from '../amount/sliceSleeps';
import type { NapCountOverride, ScheduleSettings } from '../baby/baby';
import type { PlanInput } from '../schedule/planContext';
import { getSleepBlocks, MIN_COUNTED_NAP_MINUTES } from '../schedule/sleepBlocks';
import { addDays, type CalendarDate } from '../time/calendar';
import { getMinutesBetween, type Interval } from '../time/duration';
import { getStage } from './stage';

const REVIEWED_DAY_COUNT = 7;
const MIN_PATTERN_DAY_COUNT = 5;
/** Each nap drop commonly begins up to this long before the age table's. */
const MAX_SUGGESTED_ADVANCE_WEEKS = 9;

export interface NapCountOption {
  type: 'hold' | 'byAge' | 'advance';
  /** The row whose naps and wake windows apply. */
  rule: AgeRule;
  /** The value of `napCountOverride` that selects this option. */
  override: NapCountOverride | null;
}

export interface NapCountSuggestion {
  option: NapCountOption;
  direction: 'fewer' | 'more';
  /** The number of reviewed days whose nap count differed from the plan in `direction`. */
  dayCount: number;
}

/** Returns the nap counts that the owner can choose on `date`, most naps first. A newborn has none. */
export function getNapCountOptions(settings: ScheduleSettings, date: CalendarDate): NapCountOption[] {
  const stage = getStage(settings, date);
  if (isNewbornRule(stage)) return [];
  function getNeighbourOptions(type: NapCountOption['type'], naps: number): NapCountOption[] {
    const rule = findNeighbourRule(stage, naps);
    return rule ? [{ type, rule, override: { naps, ageRuleNaps: stage.naps } }] : [];
  }
  return [
    ...getNeighbourOptions('hold', stage.naps + 1),
    { type: 'byAge', rule: stage, override: null },
    ...getNeighbourOptions('advance', stage.naps - 1),
  ];
}

function countNaps({ sleeps }: PlanInput, interval: Interval): number {
  return getSleepBlocks(sliceSleeps(sleeps, interval)).filter(
    ({ kind, start, end }) =>
      kind === 'nap' &&
      start >= interval.start &&
      start < interval.end &&
      getMinutesBetween(start, end ?? start) >= MIN_COUNTED_NAP_MINUTES,
  ).length;
}

/** Omits days with a hole in the log, and days planned with another count, which only echo that plan. */
function getRecentNapCounts(input: PlanInput, date: CalendarDate, plannedCount: number): number[] {
  return getCalendarDays(input, listDatesUntil(addDays(date, -1), REVIEWED_DAY_COUNT))
    .filter((day) => day.isFullyLogged && day.gaps.length === 0 && !day.hasForgottenSleep)
    .filter((day) => day.rule.naps === plannedCount)
    .map((day) => countNaps(input, day.interval));
}

/** Returns the neighbouring nap count that the week before `date` points to, if any. */
export function suggestNapCount(input: PlanInput, date: CalendarDate): NapCountSuggestion | null {
  const { settings } = input;
  // Personalized mode takes the nap count from the log by itself.
  if (settings.scheduleMode === 'personalized') return null;
  const plannedCount = getScheduleRule(settings, date).naps;
  const napCounts = getRecentNapCounts(input, date, plannedCount);
  const maxStageWeeks = getAge(settings, date).weeks + MAX_SUGGESTED_ADVANCE_WEEKS;

  for (const option of getNapCountOptions(settings, date)) {
    const difference = option.rule.naps - plannedCount;
    if (Math.abs(difference) !== 1 || option.rule.minWeeks > maxStageWeeks) continue;
    const dayCount = napCounts.filter((count) => Math.sign(count - plannedCount) === difference).length;
    if (dayCount >= MIN_PATTERN_DAY_COUNT)
      return { option, direction: difference < 0 ? 'fewer' : 'more', dayCount };
  }
  return null;
}
