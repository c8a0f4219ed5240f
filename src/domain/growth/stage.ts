import { getAge, getAgeOrigin, type BirthDates } from '../age/age';
import { AGE_RULES, getAgeRule, getScheduleRule, isNewbornRule, type AgeRule } from '../age/ageRule';
import type { ScheduleSettings } from '../baby/baby';
import { addDays, getDaysBetween, type CalendarDate } from '../time/calendar';

const NAP_DROP_NOTICE_DAYS = 7;

type StageChangeType = 'fullSchedule' | 'napDrop' | 'newStage';

/** The schedule's rules, with any `napCountOverride`, before and after the baby enters a stage. */
export interface StageChange {
  type: StageChangeType;
  /** The first schedule day of `after`. */
  date: CalendarDate;
  before: AgeRule;
  after: AgeRule;
}

/** Returns the row of the age table for `date`, without any `napCountOverride`. */
export function getStage(dates: BirthDates, date: CalendarDate): AgeRule {
  return getAgeRule(getAge(dates, date).weeks);
}

export function getDateAtAge(dates: BirthDates, ageWeeks: number): CalendarDate {
  return addDays(getAgeOrigin(dates), ageWeeks * 7);
}

function getChangeType({ scheduleMode }: ScheduleSettings, before: AgeRule, after: AgeRule): StageChangeType {
  if (isNewbornRule(after)) return 'newStage';
  if (isNewbornRule(before)) return 'fullSchedule';
  // In personalized mode the log, not the date, decides when a nap is dropped.
  return scheduleMode === 'ageBased' && after.naps < before.naps ? 'napDrop' : 'newStage';
}

/** Returns the change from the stage that starts at `previousMinWeeks` to the stage of `date`, if that is later. */
export function findStageChange(
  settings: ScheduleSettings,
  previousMinWeeks: number,
  date: CalendarDate,
): StageChange | null {
  const after = getScheduleRule(settings, date);
  if (after.minWeeks <= previousMinWeeks) return null;
  const before = getScheduleRule(settings, getDateAtAge(settings, previousMinWeeks));
  return {
    type: getChangeType(settings, before, after),
    date: getDateAtAge(settings, after.minWeeks),
    before,
    after,
  };
}

/** Returns null in the last stage. */
export function findNextStageChange(settings: ScheduleSettings, date: CalendarDate): StageChange | null {
  const { minWeeks } = getStage(settings, date);
  const nextStage = AGE_RULES.find((rule) => rule.minWeeks > minWeeks);
  return nextStage ? findStageChange(settings, minWeeks, getDateAtAge(settings, nextStage.minWeeks)) : null;
}

/** Returns a nap drop that is at most a week after `date`. */
export function findUpcomingNapDrop(settings: ScheduleSettings, date: CalendarDate): StageChange | null {
  const change = findNextStageChange(settings, date);
  return change?.type === 'napDrop' && getDaysBetween(date, change.date) <= NAP_DROP_NOTICE_DAYS
    ? change
    : null;
}

/**
 * Returns the value for `acknowledgedStages`. A baby without one starts at the current stage, and a birth
 * date corrected to a younger age lowers it, so that the card appears when the stage is really reached.
 */
export function reconcileAcknowledgedStage(
  dates: BirthDates,
  acknowledgedMinWeeks: number | undefined,
  date: CalendarDate,
): number {
  // An early morning wake or a changed `wakeTime` can put the acknowledged stage one day ahead of `date`.
  const isValid =
    acknowledgedMinWeeks !== undefined && acknowledgedMinWeeks <= getStage(dates, addDays(date, 1)).minWeeks;
  return isValid ? acknowledgedMinWeeks : getStage(dates, date).minWeeks;
}
