import { getScheduleRule, isNewbornRule } from '../age/ageRule';
import { classifySleeps } from '../events/classifySleeps';
import { findRunningSleep } from '../events/sleep';
import type { Advice } from '../schedule/advice';
import { createProjectionContext, projectDate } from '../schedule/dayPlan';
import type { DayPlan, Projection } from '../schedule/plan';
import {
  CONSIDER_WAKING_MINUTES,
  createPlanContext,
  getRecentSleeps,
  isNewbornEvening,
  type PlanContext,
  type PlanInput,
} from '../schedule/planContext';
import type { Schedule } from '../schedule/schedule';
import { getScheduleDay, type ScheduleDay } from '../schedule/scheduleDay';
import { addDays } from '../time/calendar';
import { addMinutes, type Interval } from '../time/duration';

/** What a reminder is about. `dueAt` is when that happens. */
type ReminderSubject = { dueAt: number } & (
  | { kind: 'nap' | 'bedtime' | 'considerWaking' }
  | { kind: 'extraNap'; bedtime: number }
  | { kind: 'range'; range: Interval }
  | { kind: 'morningRange'; range: Interval; assumedWake: number }
);

export type Reminder = ReminderSubject & { fireAt: number };

interface ReminderOptions {
  /** What Today shows on the user's tier. */
  schedule: Schedule;
  hasFullScheduleAt: (instant: number) => boolean;
  leadMinutes: number;
}

/** Reads `dueAt`, because the `start` of an overdue sleep moves with the clock. */
function getProjectionSubjects({ naps, bedtime }: Projection): ReminderSubject[] {
  return [
    ...naps.map(({ dueAt }): ReminderSubject => ({ kind: 'nap', dueAt })),
    { kind: 'bedtime', dueAt: bedtime.dueAt },
  ];
}

function getPlanSubjects(plan: DayPlan): ReminderSubject[] {
  const { loggedBedtime, extraNap, bedtime } = plan;
  if (loggedBedtime !== null) return [];
  if (!extraNap) return getProjectionSubjects(plan);
  return [
    { kind: 'extraNap', dueAt: extraNap.dueAt, bedtime: bedtime.dueAt },
    ...getProjectionSubjects(plan),
  ];
}

/** Advice needs a wake, so a day without one gets a single estimate from the usual wake time. */
function getMorningRange(input: PlanInput, day: ScheduleDay): ReminderSubject {
  const { minMinutes, maxMinutes } = createProjectionContext(input, day).model.getWindowRange(day.wakeTime);
  const range = { start: addMinutes(day.wakeTime, minMinutes), end: addMinutes(day.wakeTime, maxMinutes) };
  return { kind: 'morningRange', dueAt: range.start, range, assumedWake: day.wakeTime };
}

function getAdviceSubjects(input: PlanInput, { day, phase, range }: Advice): ReminderSubject[] {
  if (range === null || phase === 'night') return [getMorningRange(input, day)];
  return range.start < day.bedWindowEnd ? [{ kind: 'range', dueAt: range.start, range }] : [];
}

function getTomorrowSubjects(input: PlanInput, options: ReminderOptions): ReminderSubject[] {
  const day = getScheduleDay(input.settings, addDays(options.schedule.day.date, 1));
  const hasPlan =
    options.hasFullScheduleAt(day.wakeTime) && !isNewbornRule(getScheduleRule(input.settings, day.date));
  return hasPlan
    ? getProjectionSubjects(projectDate(input, day.date, day.wakeTime))
    : [getMorningRange(input, day)];
}

/** A nap that runs past the bed window has become night sleep, and gets none. */
function getWakingReminders(context: PlanContext): Reminder[] {
  const { state, blocks, day } = context;
  const nap = blocks.at(-1);
  if (!nap || state.type !== 'napping') return [];
  const dueAt = addMinutes(nap.start, CONSIDER_WAKING_MINUTES);
  if (dueAt > day.bedWindowEnd || isNewbornEvening(context, dueAt)) return [];
  return [{ kind: 'considerWaking', dueAt, fireAt: dueAt }];
}

/** A running sleep lasts until someone ends it or it counts as a forgotten timer. */
function isAsleepAt({ settings, sleeps, now }: PlanInput, instant: number): boolean {
  const recentSleeps = getRecentSleeps(sleeps, now);
  if (!findRunningSleep(recentSleeps)) return false;
  return findRunningSleep(classifySleeps(recentSleeps, settings, instant)) !== undefined;
}

/** Returns one baby's reminders from the current minute to tomorrow's bedtime, earliest first. */
export function planReminders(input: PlanInput, options: ReminderOptions): Reminder[] {
  const { schedule, leadMinutes } = options;
  const context = createPlanContext(input);
  const todaySubjects =
    schedule.type === 'plan' ? getPlanSubjects(schedule) : getAdviceSubjects(input, schedule);
  const sleepReminders = [...todaySubjects, ...getTomorrowSubjects(input, options)]
    .map((subject) => ({ ...subject, fireAt: addMinutes(subject.dueAt, -leadMinutes) }))
    .filter(({ fireAt }) => !isAsleepAt(input, fireAt));
  return [...getWakingReminders(context), ...sleepReminders].filter(({ fireAt }) => fireAt >= context.now);
}
