import { getScheduleRule, isNewbornRule, type AgeRule } from '../age/ageRule';
import type { ScheduleSettings } from '../baby/baby';
import type { ClassifiedSleep } from '../events/sleep';
import { DAY_MS, floorToMinute, getMinutesBetween } from '../time/duration';
import { getMidday, getScheduleDayAfterWake, getScheduleDayAt, type ScheduleDay } from './scheduleDay';
import { getSleepBlocks, isUnloggedSleepLikely, type SleepBlock } from './sleepBlocks';

export const CONSIDER_WAKING_MINUTES = 120;

export interface PlanInput {
  settings: ScheduleSettings;
  /** The result of `classifySleeps`. */
  sleeps: readonly ClassifiedSleep[];
  now: number;
}

/** `unknown` means that the log is too old to tell whether the baby is awake. */
export type SleepState =
  | { type: 'unknown' }
  | { type: 'awake'; since: number }
  | { type: 'napping'; since: number; shouldConsiderWaking: boolean }
  | { type: 'nightSleep'; since: number }
  | { type: 'nightWaking'; since: number };

/** What the day plan and the next-sleep advice both derive from a `PlanInput`. */
export interface PlanContext extends PlanInput {
  day: ScheduleDay;
  rule: AgeRule;
  /** The sleep blocks of the last two days. */
  blocks: SleepBlock[];
  state: SleepState;
}

/** A confirmed morning wake starts the next day before its usual start. */
function getCurrentDay(
  settings: ScheduleSettings,
  lastBlock: SleepBlock | undefined,
  now: number,
): ScheduleDay {
  const day = getScheduleDayAt(settings, now);
  if (!lastBlock?.isMorningWake || lastBlock.end === null) return day;
  const confirmedDay = getScheduleDayAfterWake(settings, lastBlock.end);
  return confirmedDay.start > day.start ? confirmedDay : day;
}

function getSleepState(
  block: SleepBlock | undefined,
  day: ScheduleDay,
  rule: AgeRule,
  now: number,
): SleepState {
  if (!block) return { type: 'unknown' };
  const { start, lastFragmentStart, end, kind } = block;
  if (end === null) {
    if (kind === 'night') return { type: 'nightSleep', since: lastFragmentStart };
    const shouldConsiderWaking = getMinutesBetween(start, now) >= CONSIDER_WAKING_MINUTES;
    return { type: 'napping', since: lastFragmentStart, shouldConsiderWaking };
  }

  const isGapConfirmed = block.isAwakeGapConfirmed && (end >= day.start || isMorningBlock(block, day));
  if (!isGapConfirmed && isUnloggedSleepLikely({ start: end, end: now }, rule)) return { type: 'unknown' };
  if (isMorningBlock(block, day) || (kind === 'nap' && end >= day.start))
    return { type: 'awake', since: end };
  const isNightOver = end < day.start && now >= day.wakeTime;
  return kind === 'night' && !isNightOver ? { type: 'nightWaking', since: end } : { type: 'unknown' };
}

/** Returns true for night sleep that belongs to the night at the end of `day`. */
export function isBedtimeBlock(block: Pick<SleepBlock, 'kind' | 'start' | 'end'>, day: ScheduleDay): boolean {
  return block.kind === 'night' && (block.start >= getMidday(day) || (block.end ?? 0) > day.bedWindowEnd);
}

/** Returns true for finished night sleep whose end can be the morning wake of `day`. */
export function isMorningBlock(block: SleepBlock, day: ScheduleDay): boolean {
  if (block.kind !== 'night' || block.end === null || isBedtimeBlock(block, day)) return false;
  return block.end >= (block.isMorningWake ? day.wakeTime - DAY_MS / 2 : day.start);
}

/** A newborn's long nap that reaches the evening may be the start of the night, so waking is not suggested. */
export function isNewbornEvening({ day, rule }: PlanContext, instant: number): boolean {
  return isNewbornRule(rule) && instant >= day.earliestBedtime;
}

/** Returns the sleeps that started in the last two days. `sleeps` must be sorted by start. */
export function getRecentSleeps(sleeps: readonly ClassifiedSleep[], now: number): ClassifiedSleep[] {
  return sleeps.slice(sleeps.findLastIndex((sleep) => sleep.start < now - 2 * DAY_MS) + 1);
}

export function createPlanContext({ settings, sleeps, now: exactNow }: PlanInput): PlanContext {
  const now = floorToMinute(exactNow);
  const blocks = getSleepBlocks(getRecentSleeps(sleeps, now));
  const day = getCurrentDay(settings, blocks.at(-1), now);
  const rule = getScheduleRule(settings, day.date);
  return { settings, sleeps, now, day, rule, blocks, state: getSleepState(blocks.at(-1), day, rule, now) };
}
