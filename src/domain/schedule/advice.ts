import { createProjectionContext } from './dayPlan';
import { createPlanContext, type PlanContext, type PlanInput, type SleepState } from './planContext';
import type { ScheduleDay } from './scheduleDay';
import { getAge } from '../age/age';
import { isNewbornRule, type AgeRule } from '../age/ageRule';
import { findRunningSleep } from '../events/sleep';
import { addMinutes, getMinutesBetween, type Interval } from '../time/duration';

const FEEDING_GUIDANCE_MAX_WEEKS = 4;
const FEEDING_GUIDANCE_SLEEP_MINUTES = 4 * 60;

export type AdvicePhase = 'unknown' | 'asleep' | 'night' | 'before' | 'during' | 'past';

/** A range for the next sleep: the schedule of a newborn, and of an older baby on the free tier. */
export interface Advice {
  type: 'advice';
  day: ScheduleDay;
  rule: AgeRule;
  state: SleepState;
  phase: AdvicePhase;
  /** Null unless the baby is known to be awake. */
  range: Interval | null;
  shouldShowFeedingGuidance: boolean;
}

function getRange(context: PlanContext): Interval | null {
  const { state, day, rule } = context;
  if (state.type !== 'awake' && state.type !== 'nightWaking') return null;
  const { minMinutes, maxMinutes } = createProjectionContext(context, day).model.getWindowRange(state.since);
  const range = { start: addMinutes(state.since, minMinutes), end: addMinutes(state.since, maxMinutes) };
  if (isNewbornRule(rule) || range.end <= day.bedWindowEnd) return range;
  // From 13 weeks the range keeps its length but never ends after the bed window.
  const start = Math.max(state.since, addMinutes(day.bedWindowEnd, minMinutes - maxMinutes));
  return { start, end: Math.max(start, day.bedWindowEnd) };
}

function isNight({ state, day, rule, now }: PlanContext): boolean {
  if (now >= day.bedWindowEnd) return true;
  // Newborns have no fixed bedtime, so their evening wakes get a range until the bed window ends.
  return state.type === 'nightWaking' && (!isNewbornRule(rule) || state.since < day.start);
}

function getPhase(context: PlanContext, range: Interval | null): AdvicePhase {
  const { state, now } = context;
  if (state.type === 'napping' || state.type === 'nightSleep') return 'asleep';
  if (isNight(context)) return 'night';
  if (range === null) return 'unknown';
  if (now < range.start) return 'before';
  return now <= range.end ? 'during' : 'past';
}

export function buildAdvice(input: PlanInput): Advice {
  const context = createPlanContext(input);
  const { settings, sleeps, day, rule, state, now } = context;
  const range = getRange(context);
  const runningSleep = findRunningSleep(sleeps);
  const shouldShowFeedingGuidance =
    runningSleep !== undefined &&
    getMinutesBetween(runningSleep.start, now) >= FEEDING_GUIDANCE_SLEEP_MINUTES &&
    getAge(settings, day.date).weeks < FEEDING_GUIDANCE_MAX_WEEKS;
  return {
    type: 'advice',
    day,
    rule,
    state,
    phase: getPhase(context, range),
    range,
    shouldShowFeedingGuidance,
  };
}
