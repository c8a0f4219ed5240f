import { getScheduleRule } from '../age/ageRule';
import { createPersonalizedModel } from '../personalization/personalizedModel';
import { addDays, type CalendarDate } from '../time/calendar';
import { getMinutesBetween } from '../time/duration';
import { readDayLog } from './dayLog';
import type { DayPlan, Projection } from './plan';
import { createPlanContext, type PlanContext, type PlanInput } from './planContext';
import {
  getBedtimeIfSkipped,
  planExtraNap,
  projectDay,
  projectWithoutNap,
  type ProjectionContext,
} from './projection';
import { getScheduleDay, type ScheduleDay } from './scheduleDay';
import { isUnloggedSleepLikely } from './sleepBlocks';
import { createAgeBasedModel, type Wake } from './sleepModel';

const LONG_OVERDUE_MINUTES = 60;
const NEXT_DAY_PREVIEW_MINUTES = 120;
const MORNING_QUESTION_MINUTES = 180;

export function createProjectionContext(input: PlanInput, day: ScheduleDay): ProjectionContext {
  const rule = getScheduleRule(input.settings, day.date);
  const isPersonalized = input.settings.scheduleMode === 'personalized';
  return {
    day,
    rule,
    model: isPersonalized ? createPersonalizedModel(input, rule) : createAgeBasedModel(rule),
  };
}

/** Late at night with no recent log, the plan that matters is tomorrow's. */
function getPlannedDay({ settings, day, state, now }: PlanContext): ScheduleDay {
  const isDayOver = getMinutesBetween(day.bedWindowEnd, now) >= NEXT_DAY_PREVIEW_MINUTES;
  return state.type === 'unknown' && isDayOver ? getScheduleDay(settings, addDays(day.date, 1)) : day;
}

function findUnconfirmedMorningWake({ settings, day, rule, blocks, now }: PlanContext): number | null {
  const block = blocks.at(-1);
  if (block?.kind !== 'night' || block.end === null || block.isMorningWake) return null;
  const morningDay = block.end < day.start ? day : getScheduleDay(settings, addDays(day.date, 1));
  const isNearWakeTime = Math.abs(getMinutesBetween(now, morningDay.wakeTime)) <= MORNING_QUESTION_MINUTES;
  const isLongWaking = getMinutesBetween(block.end, now) >= rule.wakeWindowMin;
  const isLogCurrent = !isUnloggedSleepLikely({ start: block.end, end: now }, rule);
  return isNearWakeTime && isLongWaking && isLogCurrent ? block.end : null;
}

/** A caregiver skips a day's only nap by confirming that the baby stays awake after the last sleep. */
function isOnlyNapSkipped({ rule, model, blocks }: PlanContext & ProjectionContext, lastWake: Wake): boolean {
  const isOnlyNapNext = rule.naps === 1 && lastWake.napIndex === 0 && model.hasNapAfter(lastWake);
  return isOnlyNapNext && blocks.at(-1)?.isAwakeGapConfirmed === true;
}

/** Returns the current day: what was logged, and the naps and bedtime that follow from it. */
export function buildDayPlan(input: PlanInput): DayPlan {
  const planContext = createPlanContext(input);
  const context = { ...planContext, ...createProjectionContext(input, getPlannedDay(planContext)) };
  const { day, rule, state, now } = context;
  const { lastWake, ...log } = readDayLog(context);

  const isDaytime = (state.type === 'awake' || state.type === 'napping') && log.loggedBedtime === null;
  const isNight = state.type === 'nightSleep' || state.type === 'nightWaking';
  const earliestStart = isDaytime ? now : lastWake.time;
  const isNapSkipped = isDaytime && isOnlyNapSkipped(context, lastWake);
  const projection = isNapSkipped
    ? projectWithoutNap(context, lastWake, earliestStart)
    : projectDay(context, lastWake, earliestStart);
  const naps = log.loggedBedtime === null ? projection.naps : [];
  const [nextNap] = naps;
  const extraNap =
    isDaytime && !nextNap && !isNapSkipped ? planExtraNap(context, lastWake, projection.bedtime, now) : null;
  const isLongOverdue = isDaytime && nextNap && getMinutesBetween(nextNap.dueAt, now) >= LONG_OVERDUE_MINUTES;

  return {
    type: 'plan',
    day,
    rule,
    state,
    ...log,
    ...projection,
    naps,
    extraNap,
    nextSleep: isNight ? null : (nextNap ?? extraNap ?? projection.bedtime),
    bedtimeIfSkipped: isLongOverdue ? getBedtimeIfSkipped(context, lastWake, naps, now) : null,
    unconfirmedMorningWake: findUnconfirmedMorningWake(planContext),
  };
}

/** Plans all of `date` from `morningWake`, as if every nap went to plan. */
export function projectDate(input: PlanInput, date: CalendarDate, morningWake: number): Projection {
  const context = createProjectionContext(input, getScheduleDay(input.settings, date));
  return projectDay(context, { time: morningWake, napIndex: 0, previousNapMinutes: null });
}
