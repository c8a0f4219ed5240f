import { isNewbornRule } from '../age/ageRule';
import type { Schedule } from '../schedule/schedule';
import { addMinutes, getMinutesBetween } from '../time/duration';
import type { LogGap } from './logGaps';
import type { SleepAmount } from './sleepAmount';

const NAP_WIND_DOWN_MINUTES = 15;
const EARLIER_BEDTIME_MINUTES = 20;

/** The one thing to do about the amount of sleep. */
export type NextStep =
  | { type: 'fillGap'; gap: LogGap }
  | { type: 'offerSleep' | 'prepareNap' | 'earlierBedtime' | 'keepBedtime' | 'keepWakeTime'; time: number }
  | { type: 'limitNap'; minutes: number }
  | { type: 'endTimer' | 'addNight' | 'keepLogging' }
  | { type: 'letSleep' | 'resettle' | 'settleNow' | 'endNap' | 'checkFeeds' | 'followCues' };

function getLoggingStep({ hasForgottenSleep, gaps, nightMinutes }: SleepAmount): NextStep {
  if (hasForgottenSleep) return { type: 'endTimer' };
  if (nightMinutes === 0) return { type: 'addNight' };
  const gap = gaps.at(-1);
  return gap ? { type: 'fillGap', gap } : { type: 'keepLogging' };
}

function getCatchUpStep(schedule: Schedule, now: number): NextStep {
  const createStep = (type: 'offerSleep' | 'prepareNap' | 'earlierBedtime', time: number): NextStep =>
    time > now ? { type, time } : { type: 'settleNow' };
  if (schedule.state.type === 'napping') return { type: 'letSleep' };
  if (schedule.type === 'advice') return createStep('offerSleep', schedule.range?.start ?? now);
  const { nextSleep, bedtime, day } = schedule;
  if (nextSleep && nextSleep.kind !== 'bedtime')
    return createStep('prepareNap', addMinutes(nextSleep.dueAt, -NAP_WIND_DOWN_MINUTES));
  const earlierBedtime = addMinutes(bedtime.dueAt, -EARLIER_BEDTIME_MINUTES);
  return createStep('earlierBedtime', Math.max(day.earliestBedtime, earlierBedtime));
}

function getSteadyStep(schedule: Schedule, now: number): NextStep {
  if (schedule.type === 'advice') return { type: 'followCues' };
  const time = schedule.bedtime.dueAt;
  return time > now ? { type: 'keepBedtime', time } : { type: 'settleNow' };
}

/** No step shortens a newborn's sleep or keeps any baby awake at night. */
export function getNextStep(amount: SleepAmount, schedule: Schedule): NextStep {
  const { status, rule, isDaySleepHigh, interval } = amount;
  const { state, day } = schedule;
  const isNewborn = isNewbornRule(rule);
  if (schedule.type === 'advice' && schedule.shouldShowFeedingGuidance) return { type: 'checkFeeds' };
  if (status === 'incomplete' || amount.hasForgottenSleep) return getLoggingStep(amount);
  if (isNewborn && (status === 'over' || isDaySleepHigh)) return { type: 'checkFeeds' };
  if (state.type === 'nightSleep') return { type: 'letSleep' };
  if (state.type === 'nightWaking' || (schedule.type === 'advice' && schedule.phase === 'night'))
    return { type: 'resettle' };

  if (!isNewborn && state.type === 'napping' && state.shouldConsiderWaking) return { type: 'endNap' };
  const nextNap = schedule.type === 'plan' ? schedule.naps[0] : undefined;
  if (isDaySleepHigh && nextNap)
    return { type: 'limitNap', minutes: getMinutesBetween(nextNap.start, nextNap.end) };
  if (status === 'under') return getCatchUpStep(schedule, interval.end);
  return status === 'over'
    ? { type: 'keepWakeTime', time: day.wakeTime }
    : getSteadyStep(schedule, interval.end);
}
