import { maxBy } from 'es-toolkit/array';
import { median } from 'es-toolkit/math';

import { getScheduleRule, isNewbornRule } from '../age/ageRule';
import { sliceSleeps } from '../amount/sliceSleeps';
import type { DaySettings } from '../baby/baby';
import { getSleepsSinceZoneChange } from '../events/zoneChange';
import type { PlanInput } from '../schedule/planContext';
import { getScheduleDay, getScheduleDayAt, type ScheduleDay } from '../schedule/scheduleDay';
import { addDays, parseClockTime, toClockTime, type ClockTime } from '../time/calendar';
import { DAY_MS, getMinutesBetween, getOverlapMinutes, type Interval } from '../time/duration';

const NIGHT_COUNT = 7;
/** Reaches a day before the start of the oldest night. */
const LOOKBACK_MS = (NIGHT_COUNT + 3) * DAY_MS;
const MIN_NIGHT_COUNT = 5;
const MAX_NIGHT_WAKING_MINUTES = 60;
const MIN_NIGHT_MINUTES = 7 * 60;
const WAKE_TOLERANCE_MINUTES = 45;
const BED_WINDOW_MARGIN_MINUTES = 60;
const ROUNDING_MINUTES = 15;

/** Joins sleeps across short wakings. It ignores `kind`, which depends on the settings under review. */
function getSleepPeriods({ settings, sleeps, now }: PlanInput): Interval[] {
  const recentSleeps = sliceSleeps(sleeps, { start: now - LOOKBACK_MS, end: now });
  const periods: Interval[] = [];
  for (const { start, end } of getSleepsSinceZoneChange(recentSleeps, settings)) {
    if (end === null) continue;
    const previous = periods.at(-1);
    if (previous && getMinutesBetween(previous.end, start) <= MAX_NIGHT_WAKING_MINUTES) previous.end = end;
    else periods.push({ start, end });
  }
  return periods.filter(({ start, end }) => getMinutesBetween(start, end) >= MIN_NIGHT_MINUTES);
}

/** Returns each recent night's start and end as minutes after `bedWindowStart` and `wakeTime`. */
function getNightOffsets(input: PlanInput, today: ScheduleDay) {
  const periods = getSleepPeriods(input);
  return Array.from({ length: NIGHT_COUNT }, (_, index) => addDays(today.date, -index - 1)).flatMap(
    (date) => {
      const { bedWindowStart } = getScheduleDay(input.settings, addDays(date, -1));
      const { wakeTime } = getScheduleDay(input.settings, date);
      const getOverlap = (period: Interval) =>
        getOverlapMinutes(period, { start: bedWindowStart, end: wakeTime });
      const night = maxBy(periods, getOverlap);
      if (!night || getOverlap(night) === 0) return [];
      return {
        bedtime: getMinutesBetween(bedWindowStart, night.start),
        wake: getMinutesBetween(wakeTime, night.end),
      };
    },
  );
}

function shiftClockTime(time: ClockTime, minutes: number): ClockTime {
  return toClockTime(Math.round((parseClockTime(time) + minutes) / ROUNDING_MINUTES) * ROUNDING_MINUTES);
}

/** Returns settings that match last week's nights, or null when the current ones do. Newborns have no usual times. */
export function suggestDaySettings(input: PlanInput): DaySettings | null {
  const { settings, now } = input;
  const { wakeTime, bedWindowStart, bedWindowEnd } = settings;
  const today = getScheduleDayAt(settings, now);
  if (isNewbornRule(getScheduleRule(settings, today.date))) return null;
  const nights = getNightOffsets(input, today);
  if (nights.length < MIN_NIGHT_COUNT) return null;

  const wakeOffset = median(nights.map((night) => night.wake));
  const bedtimeOffset = median(nights.map((night) => night.bedtime));
  const isWakeOff = Math.abs(wakeOffset) > WAKE_TOLERANCE_MINUTES;
  const isBedtimeOff =
    bedtimeOffset < 0 || bedtimeOffset > getMinutesBetween(today.bedWindowStart, today.bedWindowEnd);
  if (!isWakeOff && !isBedtimeOff) return null;
  return {
    wakeTime: isWakeOff ? shiftClockTime(wakeTime, wakeOffset) : wakeTime,
    bedWindowStart: isBedtimeOff
      ? shiftClockTime(bedWindowStart, bedtimeOffset - BED_WINDOW_MARGIN_MINUTES)
      : bedWindowStart,
    bedWindowEnd: isBedtimeOff
      ? shiftClockTime(bedWindowStart, bedtimeOffset + BED_WINDOW_MARGIN_MINUTES)
      : bedWindowEnd,
  };
}
