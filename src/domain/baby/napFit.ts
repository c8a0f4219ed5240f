import { getScheduleRule, isNewbornRule } from '../age/ageRule';
import { projectDay } from '../schedule/projection';
import { getScheduleDay } from '../schedule/scheduleDay';
import { createAgeBasedModel } from '../schedule/sleepModel';
import type { CalendarDate } from '../time/calendar';
import type { ScheduleSettings } from './baby';

/** Returns how many of the age's naps do not fit between the wake time and the bed window. A newborn has no plan. */
export function countDroppedNaps(settings: ScheduleSettings, date: CalendarDate): number {
  const rule = getScheduleRule(settings, date);
  if (isNewbornRule(rule)) return 0;
  const day = getScheduleDay(settings, date);
  const morningWake = { time: day.wakeTime, napIndex: 0, previousNapMinutes: null };
  return rule.naps - projectDay({ day, rule, model: createAgeBasedModel(rule) }, morningWake).naps.length;
}
