import { getAge, type Age } from '../age/age';
import { isNewbornRule, type AgeRule } from '../age/ageRule';
import { findRunningSleep } from '../events/sleep';
import { addMinutes, getMinutesBetween, type Interval } from '../time/duration';
import { createProjectionContext } from './dayPlan';
import {
  createPlanContext,
  isNewbornEvening,
  type PlanContext,
  type PlanInput,
  type SleepState,
} from './planContext';
import type { ScheduleDay } from './scheduleDay';
import type { WindowRange } from './sleepModel';

const FEEDING_GUIDANCE_MAX_WEEKS = 4;
const FEEDING_GUIDANCE_SLEEP_MINUTES = 4 * 60;
/** A newborn's night ends this long before `wakeTime`, so that a feed at dawn gets no countdown. */
const NEWBORN_MORNING_LEAD_MINUTES = 60;

type AdvicePhase = 'unknown' | 'asleep' | 'night' | 'before' | 'during' | 'past';

/** `preterm` lasts until the due date, `firstWeeks` until 4 weeks and `newborn` until 13 weeks. */
type AgeGroup = 'preterm' | 'firstWeeks' | 'newborn' | 'older';

/** A range for the next sleep: the schedule of a newborn, and of an older baby on the free tier. */
export interface Advice {
  type: 'advice';
  day: ScheduleDay;
  rule: AgeRule;
  state: SleepState;
  phase: AdvicePhase;
  ageGroup: AgeGroup;
  /** The awake time behind `range`. It differs from the window of `rule` only in personalized mode. */
  wakeWindow: WindowRange;
  /** Null unless the baby is known to be awake. */
  range: Interval | null;
  shouldShowFeedingGuidance: boolean;
}

function getAgeGroup(age: Age, rule: AgeRule): AgeGroup {
  if (age.isBeforeDueDate) return 'preterm';
  if (age.weeks < FEEDING_GUIDANCE_MAX_WEEKS) return 'firstWeeks';
  return isNewbornRule(rule) ? 'newborn' : 'older';
}

function getRange(
  { day, rule }: PlanContext,
  wake: number,
  { minMinutes, maxMinutes }: WindowRange,
): Interval {
  const range = { start: addMinutes(wake, minMinutes), end: addMinutes(wake, maxMinutes) };
  if (isNewbornRule(rule) || range.end <= day.bedWindowEnd) return range;
  // From 13 weeks the range keeps its length but never ends after the bed window.
  const start = Math.max(wake, addMinutes(day.bedWindowEnd, minMinutes - maxMinutes));
  return { start, end: Math.max(start, day.bedWindowEnd) };
}

function getNextSleep(context: PlanContext): Pick<Advice, 'wakeWindow' | 'range'> {
  const { state, day, rule } = context;
  if (state.type !== 'awake' && state.type !== 'nightWaking')
    return { wakeWindow: { minMinutes: rule.wakeWindowMin, maxMinutes: rule.wakeWindowMax }, range: null };
  const wakeWindow = createProjectionContext(context, day).model.getWindowRange(state.since);
  return { wakeWindow, range: getRange(context, state.since, wakeWindow) };
}

function isNight({ state, day, rule, now }: PlanContext): boolean {
  if (now >= day.bedWindowEnd) return true;
  if (!isNewbornRule(rule)) return state.type === 'nightWaking';
  const isBeforeMorning = getMinutesBetween(now, day.wakeTime) > NEWBORN_MORNING_LEAD_MINUTES;
  // Newborns have no fixed bedtime, so their evening wakes get a range until the bed window ends.
  return isBeforeMorning || (state.type === 'nightWaking' && state.since < day.start);
}

function getPhase(context: PlanContext, range: Interval | null): AdvicePhase {
  const { state, now } = context;
  if (state.type === 'napping' || state.type === 'nightSleep') return 'asleep';
  if (isNight(context)) return 'night';
  if (range === null) return 'unknown';
  if (now < range.start) return 'before';
  return now <= range.end ? 'during' : 'past';
}

function getState(context: PlanContext): SleepState {
  const { state, now } = context;
  return state.type === 'napping' && isNewbornEvening(context, now)
    ? { ...state, shouldConsiderWaking: false }
    : state;
}

export function buildAdvice(input: PlanInput): Advice {
  const context = createPlanContext(input);
  const { settings, sleeps, day, rule, now } = context;
  const age = getAge(settings, day.date);
  const { wakeWindow, range } = getNextSleep(context);
  const runningSleep = findRunningSleep(sleeps);
  const shouldShowFeedingGuidance =
    runningSleep !== undefined &&
    getMinutesBetween(runningSleep.start, now) >= FEEDING_GUIDANCE_SLEEP_MINUTES &&
    age.weeks < FEEDING_GUIDANCE_MAX_WEEKS;
  return {
    type: 'advice',
    day,
    rule,
    state: getState(context),
    phase: getPhase(context, range),
    ageGroup: getAgeGroup(age, rule),
    wakeWindow,
    range,
    shouldShowFeedingGuidance,
  };
}
