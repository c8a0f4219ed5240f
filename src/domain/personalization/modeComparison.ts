import { median } from 'es-toolkit/math';

import type { ScheduleMode } from '../baby/baby';
import { createPlanContext, type PlanInput } from '../schedule/planContext';
import { buildSchedule } from '../schedule/schedule';
import { getScheduleDayAt } from '../schedule/scheduleDay';
import { getMinutesBetween } from '../time/duration';
import { readRecentLog, type WakeSample } from './wakeSamples';

const REPLAY_DAYS = 7;
export const MIN_LOGGED_DAYS = 5;
const MIN_GAIN_MINUTES = 5;
const MIN_GAIN_SHARE = 0.2;

/** Each mode's distance from the logged start of a sleep, in minutes. */
export type ModeErrors = Record<ScheduleMode, number>;

/** Returns the start that Today headlines: a range's midpoint, or `now` when it says to go back to sleep. */
export function predictNextStart(input: PlanInput, scheduleMode: ScheduleMode): number {
  const schedule = buildSchedule({ ...input, settings: { ...input.settings, scheduleMode } });
  if (schedule.type === 'plan') return schedule.nextSleep?.start ?? input.now;
  return schedule.range ? (schedule.range.start + schedule.range.end) / 2 : input.now;
}

/** Returns last week's daytime wakes, or none when they cover fewer than `MIN_LOGGED_DAYS` days. */
export function getReplayWakes(input: PlanInput): WakeSample[] {
  const getDay = (wake: WakeSample) => getScheduleDayAt(input.settings, wake.time);
  const { samples } = readRecentLog(input, createPlanContext(input).rule, REPLAY_DAYS);
  const wakes = samples.filter((wake) => wake.time < getDay(wake).bedWindowStart);
  return new Set(wakes.map((wake) => getDay(wake).date)).size >= MIN_LOGGED_DAYS ? wakes : [];
}

/** Runs both modes on the log as it was at `wake`. */
export function replayWake({ settings, sleeps }: PlanInput, wake: WakeSample): ModeErrors {
  const input = { settings, sleeps: sleeps.filter((sleep) => sleep.start < wake.time), now: wake.time };
  const getError = (mode: ScheduleMode) =>
    Math.abs(getMinutesBetween(predictNextStart(input, mode), wake.nextSleep.start));
  return { ageBased: getError('ageBased'), personalized: getError('personalized') };
}

export function getMedianErrors(errors: readonly ModeErrors[]): ModeErrors | null {
  const getMedian = (mode: ScheduleMode) => Math.round(median(errors.map((error) => error[mode])));
  return errors.length === 0
    ? null
    : { ageBased: getMedian('ageBased'), personalized: getMedian('personalized') };
}

export function isPersonalizedClearlyCloser({ ageBased, personalized }: ModeErrors): boolean {
  return ageBased - personalized >= Math.max(MIN_GAIN_MINUTES, ageBased * MIN_GAIN_SHARE);
}
