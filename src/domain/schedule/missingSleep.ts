import { addDays } from '../time/calendar';
import { addMinutes, floorToMinute, type Interval } from '../time/duration';
import type { PlanInput } from './planContext';
import type { Schedule } from './schedule';
import { getScheduleDay } from './scheduleDay';

const DEFAULT_SLEEP_MINUTES = 45;
/** The awake time left between a suggested sleep and a logged one. */
export const NIGHT_WAKING_MINUTES = 20;

/** Returns likely times for the unlogged part of the night before the schedule's day. */
export function suggestLastNight({ settings, sleeps, now }: PlanInput, { day }: Schedule): Interval {
  const previousDay = getScheduleDay(settings, addDays(day.date, -1));
  const usualBedtime = floorToMinute((previousDay.bedWindowStart + previousDay.bedWindowEnd) / 2);
  const afterLastWaking = addMinutes(
    sleeps.findLast((sleep) => sleep.start < day.start)?.end ?? 0,
    NIGHT_WAKING_MINUTES,
  );
  return { start: Math.max(usualBedtime, afterLastWaking), end: Math.min(day.wakeTime, now) };
}

/** Returns the times with which to prefill the form when the app asks when the baby last woke. */
export function suggestLastSleep(input: PlanInput, schedule: Schedule): Interval {
  if (schedule.type === 'plan') {
    const { start, end } =
      schedule.pastNaps.findLast((nap) => nap.status === 'notLogged') ?? suggestLastNight(input, schedule);
    if (start < end) return { start, end };
  }
  return { start: addMinutes(input.now, -DEFAULT_SLEEP_MINUTES), end: input.now };
}
