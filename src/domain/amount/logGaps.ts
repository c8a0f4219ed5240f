import type { AgeRule } from '../age/ageRule';
import type { ScheduleSettings } from '../baby/baby';
import type { ClassifiedSleep } from '../events/sleep';
import { NIGHT_WAKING_MINUTES } from '../schedule/missingSleep';
import type { PlanInput } from '../schedule/planContext';
import { getScheduleDay, getScheduleDayAt } from '../schedule/scheduleDay';
import { isUnloggedSleepLikely } from '../schedule/sleepBlocks';
import { getTypicalNapMinutes } from '../schedule/sleepModel';
import { addDays } from '../time/calendar';
import {
  addMinutes,
  floorToMinute,
  getMinutesBetween,
  getOverlapMinutes,
  type Interval,
} from '../time/duration';

/** Twice a toddler's `wakeWindowMax` is the whole day, so the excess over `wakeWindowMax` is capped too. */
const MAX_EXCESS_MINUTES = 180;
/** Sleep is often logged after it ends, so the gap that lasts until now has a lower cap. */
const MAX_OPEN_EXCESS_MINUTES = 60;
/** Limits on awake time between `bedWindowEnd` and the next `wakeTime`. */
const MAX_NIGHT_AWAKE_MINUTES = 120;
const MAX_CONFIRMED_NIGHT_AWAKE_MINUTES = 300;

/** Time after a sleep that may contain a sleep that nobody logged. */
export interface LogGap extends Interval {
  /** False when the gap is too much of a night to be awake time, whatever `isAwakeGapConfirmed` says. */
  isConfirmable: boolean;
}

/** Returns the time from `bedWindowEnd` to `wakeTime` that follows or contains `instant`. */
function getCoreNight(settings: ScheduleSettings, instant: number): Interval {
  const day = getScheduleDayAt(settings, instant);
  return { start: day.bedWindowEnd, end: getScheduleDay(settings, addDays(day.date, 1)).wakeTime };
}

function findGapAfter(
  input: PlanInput,
  rule: AgeRule,
  sleep: ClassifiedSleep,
  nextSleep: ClassifiedSleep | undefined,
): LogGap | null {
  if (sleep.end === null) return null;
  const gap = { start: sleep.end, end: nextSleep?.start ?? input.now };
  const minutes = getMinutesBetween(gap.start, gap.end);
  if (minutes <= MAX_NIGHT_AWAKE_MINUTES) return null;

  const nightMinutes = getOverlapMinutes(gap, getCoreNight(input.settings, gap.start));
  const isConfirmable = nightMinutes <= MAX_CONFIRMED_NIGHT_AWAKE_MINUTES;
  if (isConfirmable && sleep.isAwakeGapConfirmed) return null;
  const isSuspect =
    isUnloggedSleepLikely(gap, rule) ||
    minutes - rule.wakeWindowMax > (nextSleep ? MAX_EXCESS_MINUTES : MAX_OPEN_EXCESS_MINUTES) ||
    (nightMinutes > MAX_NIGHT_AWAKE_MINUTES && !sleep.isMorningWake);
  return isSuspect ? { ...gap, isConfirmable } : null;
}

/** Returns the gaps that overlap `interval`, oldest first. `input.sleeps` is the result of `sliceSleeps`. */
export function findLogGaps(input: PlanInput, interval: Interval, rule: AgeRule): LogGap[] {
  return input.sleeps
    .flatMap((sleep, index) => findGapAfter(input, rule, sleep, input.sleeps[index + 1]) ?? [])
    .filter((gap) => getOverlapMinutes(gap, interval) > 0);
}

/** Returns likely times for the sleep that is missing from `gap`, to prefill the form. */
export function suggestGapSleep(settings: ScheduleSettings, gap: Interval, rule: AgeRule): Interval {
  const [gapStart, gapEnd] = [floorToMinute(gap.start), floorToMinute(gap.end)];
  const latestEnd = addMinutes(gapEnd, -NIGHT_WAKING_MINUTES);
  const night = getCoreNight(settings, gapStart);
  if (getOverlapMinutes(gap, night) > MAX_NIGHT_AWAKE_MINUTES) {
    const earliestStart = addMinutes(gapStart, NIGHT_WAKING_MINUTES);
    return { start: Math.max(earliestStart, night.start), end: Math.min(latestEnd, night.end) };
  }
  const start = addMinutes(gapStart, rule.wakeWindowMin);
  return { start, end: Math.min(latestEnd, addMinutes(start, getTypicalNapMinutes(rule))) };
}
