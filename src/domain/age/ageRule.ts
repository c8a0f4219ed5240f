import ageRules from '../../data/ageRules.json';
import type { ScheduleSettings } from '../baby/baby';
import type { CalendarDate } from '../time/calendar';
import { getAge } from './age';

/** From this age the baby gets a full day plan in place of next-nap advice. */
export const FULL_SCHEDULE_MIN_WEEKS = 13;

/** One stage of the age table. Weeks are inclusive, wake windows are minutes and `…H` fields are hours. */
export interface AgeRule {
  minWeeks: number;
  maxWeeks: number;
  naps: number;
  wakeWindowMin: number;
  wakeWindowMax: number;
  totalSleepMinH: number;
  totalSleepMaxH: number;
  daySleepTargetH: number;
  daySleepMaxH: number;
}

export const AGE_RULES: readonly AgeRule[] = ageRules;

/** Ages past the end of the table keep its last row. */
export function getAgeRule(ageWeeks: number): AgeRule {
  const rule = AGE_RULES.findLast((candidate) => candidate.minWeeks <= ageWeeks);
  if (!rule) throw new RangeError(`ageWeeks must be at least 0, received ${ageWeeks}`);
  return rule;
}

/** Returns the row closest in age to `rule` that has `napCount` naps. */
export function findNeighbourRule(rule: AgeRule, napCount: number): AgeRule | undefined {
  const hasNapCount = (candidate: AgeRule) => candidate.naps === napCount;
  return napCount > rule.naps ? AGE_RULES.findLast(hasNapCount) : AGE_RULES.find(hasNapCount);
}

/** Returns the rule for the baby's age on `date`, with the naps and windows of any `napCountOverride`. */
export function getScheduleRule(settings: ScheduleSettings, date: CalendarDate): AgeRule {
  const rule = getAgeRule(getAge(settings, date).weeks);
  const override = settings.napCountOverride;
  const neighbour = override?.ageRuleNaps === rule.naps ? findNeighbourRule(rule, override.naps) : undefined;
  if (!neighbour) return rule;
  const { naps, wakeWindowMin, wakeWindowMax, daySleepTargetH } = neighbour;
  return { ...rule, naps, wakeWindowMin, wakeWindowMax, daySleepTargetH };
}

export function isNewbornRule(rule: AgeRule): boolean {
  return rule.minWeeks < FULL_SCHEDULE_MIN_WEEKS;
}
