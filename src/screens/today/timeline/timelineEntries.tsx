import type { Sleep } from '../../../domain/events/sleep';
import type { DayPlan, PastNap } from '../../../domain/schedule/plan';
import type { Schedule } from '../../../domain/schedule/schedule';
import { floorToMinute } from '../../../domain/time/duration';
import { toPlannedEntry, type TimelineEntry } from './DayTimeline';
import { LoggedSleepRow, MorningWakeRow, UnloggedNapRow } from './LoggedRows';

function toLoggedEntry(sleep: Sleep, nap?: PastNap): TimelineEntry {
  return {
    key: sleep.id,
    start: sleep.start,
    end: sleep.end ?? nap?.end ?? sleep.start,
    row: <LoggedSleepRow sleep={sleep} nap={nap} />,
  };
}

/** A nap made of several fragments gets a row for each, so that every logged sleep can be edited. */
function getPastNapEntries(nap: PastNap, sleeps: readonly Sleep[]): TimelineEntry[] {
  if (nap.status === 'notLogged')
    return [
      { key: `notLogged-${nap.napIndex}`, start: nap.start, end: nap.end, row: <UnloggedNapRow nap={nap} /> },
    ];
  return sleeps
    .filter(
      (sleep) => sleep.kind === 'nap' && sleep.start >= nap.start && floorToMinute(sleep.start) <= nap.end,
    )
    .map((sleep) => toLoggedEntry(sleep, nap));
}

function getPlanEntries(plan: DayPlan, sleeps: readonly Sleep[]): TimelineEntry[] {
  const { morningWake, pastNaps, loggedBedtime, naps, extraNap, bedtime, nextSleep } = plan;
  const plannedSleeps = extraNap ? [extraNap, bedtime] : [...naps, bedtime];
  const remainingEntries =
    loggedBedtime === null
      ? plannedSleeps.map((sleep) =>
          toPlannedEntry(sleep, sleep === nextSleep && plan.state.type !== 'napping'),
        )
      : sleeps.filter((sleep) => sleep.start >= loggedBedtime).map((sleep) => toLoggedEntry(sleep));
  return [
    {
      key: 'morningWake',
      start: morningWake.time,
      end: morningWake.time,
      row: <MorningWakeRow plan={plan} />,
    },
    ...pastNaps.flatMap((nap) => getPastNapEntries(nap, sleeps)),
    ...remainingEntries,
  ];
}

/** Advice has no plan, so its timeline lists only the day's logged sleeps. */
export function getTimelineEntries(schedule: Schedule, allSleeps: readonly Sleep[]): TimelineEntry[] {
  const sleeps = allSleeps.filter((sleep) => !sleep.isForgotten);
  if (schedule.type === 'plan') return getPlanEntries(schedule, sleeps);
  return sleeps
    .filter((sleep) => (sleep.end ?? Infinity) >= schedule.day.start)
    .map((sleep) => toLoggedEntry(sleep));
}
