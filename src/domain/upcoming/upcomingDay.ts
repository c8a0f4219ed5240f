import { getScheduleRule, isNewbornRule, type AgeRule } from '../age/ageRule';
import { listDatesUntil } from '../amount/calendarDays';
import type { ScheduleSettings } from '../baby/baby';
import { findStageChange, getStage, type StageChange } from '../growth/stage';
import { projectDate } from '../schedule/dayPlan';
import type { Projection } from '../schedule/plan';
import type { PlanInput } from '../schedule/planContext';
import { addDays, type CalendarDate } from '../time/calendar';
import { addMinutes, type Interval } from '../time/duration';
import { getInstant } from '../time/zonedTime';
import type { AverageWake } from './averageWake';

const UPCOMING_DAY_COUNT = 14;
export const WIND_DOWN_MINUTES = 30;

export interface UpcomingDay {
  date: CalendarDate;
  rule: AgeRule;
  /** Set on the first date of a stage. */
  stageChange: StageChange | null;
}

interface AwakeStretch extends Interval {
  /** The number of naps before the stretch. */
  previousNapCount: number;
}

export interface DayEstimate extends Projection {
  morningWake: number;
  /** The longest time awake between the morning wake and the bedtime wind-down. */
  longestStretch: AwakeStretch;
}

/** Returns the 14 days that follow `date`. */
export function listUpcomingDays(settings: ScheduleSettings, date: CalendarDate): UpcomingDay[] {
  return listDatesUntil(addDays(date, UPCOMING_DAY_COUNT), UPCOMING_DAY_COUNT).map((upcomingDate) => ({
    date: upcomingDate,
    rule: getScheduleRule(settings, upcomingDate),
    stageChange: findStageChange(
      settings,
      getStage(settings, addDays(upcomingDate, -1)).minWeeks,
      upcomingDate,
    ),
  }));
}

function getLongestStretch({ naps, bedtime }: Projection, morningWake: number): AwakeStretch {
  const windDown = addMinutes(bedtime.start, -WIND_DOWN_MINUTES);
  return [morningWake, ...naps.map((nap) => nap.end)]
    .map((start, index) => ({
      start,
      end: naps[index]?.start ?? Math.max(start, windDown),
      previousNapCount: index,
    }))
    .reduce((longest, stretch) =>
      stretch.end - stretch.start > longest.end - longest.start ? stretch : longest,
    );
}

/** Returns null under 13 weeks, when sleep follows no clock times. */
export function estimateDay(
  input: PlanInput,
  { date, rule }: UpcomingDay,
  wake: AverageWake,
): DayEstimate | null {
  if (isNewbornRule(rule)) return null;
  const morningWake = getInstant(date, wake.minuteOfDay, input.settings.timeZone);
  const projection = projectDate(input, date, morningWake);
  return { ...projection, morningWake, longestStretch: getLongestStretch(projection, morningWake) };
}
