import { addMinutes, getMinutesBetween, type Interval } from '../time/duration';
import type { DayPlan, PastNap } from './plan';
import { isBedtimeBlock, isMorningBlock, type PlanContext } from './planContext';
import { getWakeAfterNap, projectDay, type ProjectionContext } from './projection';
import { isUnloggedSleepLikely, MIN_COUNTED_NAP_MINUTES, type SleepBlock } from './sleepBlocks';
import type { Wake } from './sleepModel';

type DayContext = PlanContext & ProjectionContext;

/** The part of a day that has already happened. */
interface DayLog extends Pick<DayPlan, 'morningWake' | 'pastNaps' | 'loggedBedtime' | 'unloggedGap'> {
  /** The wake from which the rest of the day is planned. */
  lastWake: Wake;
}

/** Counts the naps that would have ended by `gapEnd` as taken but not logged. */
function addUnloggedNaps(log: DayLog, context: DayContext, gapEnd: number): DayLog {
  const naps = projectDay(context, log.lastWake).naps.filter((nap) => nap.end <= gapEnd);
  const lastNap = naps.at(-1);
  const pastNaps = naps.map(({ start, end, napIndex }): PastNap => ({
    start,
    end,
    napIndex,
    status: 'notLogged',
  }));
  return {
    ...log,
    pastNaps: [...log.pastNaps, ...pastNaps],
    lastWake: lastNap ? getWakeAfterNap(lastNap) : log.lastWake,
  };
}

function addGap(log: DayLog, context: DayContext, previous: SleepBlock | undefined, gapEnd: number): DayLog {
  const gap: Interval = { start: log.lastWake.time, end: gapEnd };
  if (previous?.isAwakeGapConfirmed || !isUnloggedSleepLikely(gap, context.rule)) return log;
  return { ...addUnloggedNaps(log, context, gapEnd), unloggedGap: gap };
}

function addLoggedNap(
  log: DayLog,
  { day, model, now }: DayContext,
  { start, end: loggedEnd }: SleepBlock,
): DayLog {
  const { napIndex } = log.lastWake;
  const getPlannedEnd = () =>
    Math.min(addMinutes(start, model.getNapMinutes(start, napIndex)), day.bedWindowEnd);
  const end = loggedEnd ?? Math.max(getPlannedEnd(), start, now);
  const minutes = getMinutesBetween(start, end);
  const isCounted = minutes >= MIN_COUNTED_NAP_MINUTES;
  const status = loggedEnd === null ? 'running' : 'logged';
  return {
    ...log,
    pastNaps: [...log.pastNaps, { start, end, status, napIndex: isCounted ? napIndex : null }],
    lastWake: { time: end, napIndex: isCounted ? napIndex + 1 : napIndex, previousNapMinutes: minutes },
  };
}

export function readDayLog(context: DayContext): DayLog {
  const { day, blocks, state, now } = context;
  const loggedBedtime = blocks.find((block) => isBedtimeBlock(block, day))?.start ?? null;
  const isLastNightRunning = state.type === 'nightSleep' && loggedBedtime === null;
  const morningBlock = isLastNightRunning
    ? undefined
    : blocks.findLast((block) => isMorningBlock(block, day));
  const earliestNapEnd = isLastNightRunning ? now : (morningBlock?.end ?? day.start);
  const naps = blocks.filter(
    ({ kind, start, end }) =>
      kind === 'nap' && (end ?? Infinity) >= earliestNapEnd && start < (loggedBedtime ?? Infinity),
  );

  const assumedWake = isLastNightRunning ? Math.max(day.wakeTime, now) : day.wakeTime;
  const wakeTime = morningBlock?.end ?? Math.min(assumedWake, naps[0]?.start ?? Infinity);
  let log: DayLog = {
    morningWake: { time: wakeTime, isLogged: morningBlock !== undefined },
    pastNaps: [],
    loggedBedtime,
    unloggedGap: null,
    lastWake: { time: wakeTime, napIndex: 0, previousNapMinutes: null },
  };

  let previous = morningBlock;
  for (const nap of naps) {
    log = addLoggedNap(addGap(log, context, previous, nap.start), context, nap);
    previous = nap;
  }
  const logEnd = loggedBedtime ?? now;
  return previous ? addGap(log, context, previous, logEnd) : addUnloggedNaps(log, context, logEnd);
}
