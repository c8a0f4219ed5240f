import type { AgeRule } from '../age/ageRule';
import type { ClassifiedSleep } from '../events/sleep';
import type { PlanInput } from '../schedule/planContext';
import { getScheduleDay, getScheduleDayAt } from '../schedule/scheduleDay';
import { isUnloggedSleepLikely } from '../schedule/sleepBlocks';
import { addDays } from '../time/calendar';
import { getMinutesBetween, getOverlapMinutes, type Interval } from '../time/duration';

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

function getNightMinutes({ settings }: PlanInput, gap: Interval): number {
  const day = getScheduleDayAt(settings, gap.start);
  const nextDay = getScheduleDay(settings, addDays(day.date, 1));
  return getOverlapMinutes(gap, { start: day.bedWindowEnd, end: nextDay.wakeTime });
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

  const nightMinutes = getNightMinutes(input, gap);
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
