import type { AgeRule } from '../age/ageRule';
import { addMinutes, getMinutesBetween } from '../time/duration';
import type { PlannedBedtime, PlannedNap, Projection, ReasonType } from './plan';
import type { ScheduleDay } from './scheduleDay';
import type { SleepModel, Wake } from './sleepModel';

const MAX_RESERVED_EVENING_MINUTES = 180;
const EXTRA_NAP_MINUTES = 30;
const EXTRA_NAP_THRESHOLD_MINUTES = 45;
const EXTRA_NAP_OFFER_MINUTES = 60;

export interface ProjectionContext {
  day: ScheduleDay;
  rule: AgeRule;
  model: SleepModel;
}

/** Returns the latest end at which a nap still leaves enough awake time before bed. */
export function getLatestNapEnd({ day, rule }: Pick<ProjectionContext, 'day' | 'rule'>): number {
  return addMinutes(day.bedWindowEnd, -Math.min(rule.wakeWindowMin, MAX_RESERVED_EVENING_MINUTES));
}

export function getWakeAfterNap(nap: PlannedNap): Wake {
  return { time: nap.end, napIndex: nap.napIndex + 1, previousNapMinutes: null };
}

function planNap({ model }: ProjectionContext, wake: Wake, earliestStart: number): PlannedNap {
  const reason = model.getNapWindow(wake);
  const dueAt = addMinutes(wake.time, reason.windowMinutes);
  const start = Math.max(dueAt, earliestStart);
  const end = addMinutes(start, model.getNapMinutes(start, wake.napIndex));
  return { kind: 'nap', dueAt, start, end, napIndex: wake.napIndex, reason };
}

function planBedtime(
  { day, model }: ProjectionContext,
  wake: Wake,
  earliestStart: number,
  hasDroppedNap: boolean,
): PlannedBedtime {
  const window = model.getBedtimeWindow(wake);
  const unclamped = addMinutes(wake.time, window.windowMinutes);
  const lowerLimit = hasDroppedNap ? day.earliestBedtime : day.bedWindowStart;
  const dueAt = Math.min(Math.max(unclamped, lowerLimit), day.bedWindowEnd);

  let type: ReasonType = window.type;
  if (dueAt !== unclamped) type = 'bedWindowClamp';
  if (hasDroppedNap) type = 'napDropped';
  const reason = {
    type,
    windowMinutes: Math.max(0, getMinutesBetween(wake.time, dueAt)),
    shiftMinutes: window.shiftMinutes + getMinutesBetween(unclamped, dueAt),
  };
  return { kind: 'bedtime', dueAt, start: Math.max(dueAt, earliestStart, wake.time), reason };
}

/** Plans the naps that still fit after `firstWake`, and bedtime. Overdue sleeps move to `earliestStart`. */
export function projectDay(
  context: ProjectionContext,
  firstWake: Wake,
  earliestStart = firstWake.time,
): Projection {
  const naps: PlannedNap[] = [];
  let wake = firstWake;
  let hasDroppedNap = false;
  while (context.model.hasNapAfter(wake)) {
    const nap = planNap(context, wake, earliestStart);
    hasDroppedNap = nap.end > getLatestNapEnd(context);
    if (hasDroppedNap) break;
    naps.push(nap);
    wake = getWakeAfterNap(nap);
  }
  return { naps, bedtime: planBedtime(context, wake, earliestStart, hasDroppedNap), hasDroppedNap };
}

/** Plans bedtime alone, for a day whose remaining nap is skipped. */
export function projectWithoutNap(context: ProjectionContext, wake: Wake, earliestStart: number): Projection {
  return { naps: [], bedtime: planBedtime(context, wake, earliestStart, true), hasDroppedNap: true };
}

/** Returns the bedtime that applies if the day has one nap fewer than `naps`. */
export function getBedtimeIfSkipped(
  context: ProjectionContext,
  firstWake: Wake,
  naps: readonly PlannedNap[],
  now: number,
): number {
  const lastKeptNap = naps.at(-2);
  return planBedtime(context, lastKeptNap ? getWakeAfterNap(lastKeptNap) : firstWake, now, true).start;
}

/** Offers a short nap when the bed window leaves the last wake window far above `wakeWindowMax`. */
export function planExtraNap(
  context: ProjectionContext,
  wake: Wake,
  bedtime: PlannedBedtime,
  now: number,
): PlannedNap | null {
  const { rule, model } = context;
  const excessMinutes = bedtime.reason.windowMinutes - model.getBedtimeWindow(wake).windowMinutes;
  if (excessMinutes <= EXTRA_NAP_THRESHOLD_MINUTES) return null;

  const dueAt = addMinutes(wake.time, rule.wakeWindowMin);
  const start = Math.max(dueAt, now);
  const end = addMinutes(start, EXTRA_NAP_MINUTES);
  const isExpired = getMinutesBetween(dueAt, now) >= EXTRA_NAP_OFFER_MINUTES;
  if (isExpired || end > Math.min(getLatestNapEnd(context), bedtime.dueAt)) return null;
  const reason = { type: 'extraNap', windowMinutes: rule.wakeWindowMin, shiftMinutes: 0 } as const;
  return { kind: 'extraNap', dueAt, start, end, napIndex: wake.napIndex, reason };
}
