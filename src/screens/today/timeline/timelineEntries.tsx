import type { Sleep } from '../../../domain/events/sleep';
import type { DayPlan, PastNap } from '../../../domain/schedule/plan';
import { floorToMinute } from '../../../domain/time/duration';
import { toPlannedEntry, type TimelineEntry } from './DayTimeline';
import { LoggedSleepRow, MorningWakeRow, UnloggedNapRow } from './LoggedRows';
import type { TimelineData } from './timelineData';

function getLoggedEntries(
  data: TimelineData,
  isListed: (sleep: Sleep) => boolean,
  nap?: PastNap,
): TimelineEntry[] {
  return data.sleeps
    .filter((sleep) => !sleep.isForgotten && isListed(sleep))
    .map((sleep) => ({
      key: sleep.id,
      start: sleep.start,
      end: sleep.end ?? nap?.end ?? sleep.start,
      row: <LoggedSleepRow sleep={sleep} nap={nap} data={data} />,
    }));
}

/** A nap made of several fragments gets a row for each, so that every logged sleep can be edited. */
function getPastNapEntries(nap: PastNap, data: TimelineData): TimelineEntry[] {
  if (nap.status === 'notLogged')
    return [
      { key: `notLogged-${nap.napIndex}`, start: nap.start, end: nap.end, row: <UnloggedNapRow nap={nap} /> },
    ];
  const isFragment = ({ kind, start }: Sleep) =>
    kind === 'nap' && start >= nap.start && floorToMinute(start) <= nap.end;
  return getLoggedEntries(data, isFragment, nap);
}

function getPlanEntries(plan: DayPlan, data: TimelineData): TimelineEntry[] {
  const { morningWake, pastNaps, loggedBedtime, naps, extraNap, bedtime, nextSleep } = plan;
  const plannedSleeps = extraNap ? [extraNap, bedtime] : [...naps, bedtime];
  const remainingEntries =
    loggedBedtime === null
      ? plannedSleeps.map((sleep) =>
          toPlannedEntry(sleep, sleep === nextSleep && plan.state.type !== 'napping'),
        )
      : getLoggedEntries(data, (sleep) => sleep.start >= loggedBedtime);
  return [
    {
      key: 'morningWake',
      start: morningWake.time,
      end: morningWake.time,
      row: <MorningWakeRow plan={plan} data={data} />,
    },
    ...pastNaps.flatMap((nap) => getPastNapEntries(nap, data)),
    ...remainingEntries,
  ];
}

/** Advice has no plan, so its timeline lists only the day's logged sleeps. */
export function getTimelineEntries(data: TimelineData): TimelineEntry[] {
  const { schedule } = data;
  if (schedule.type === 'plan') return getPlanEntries(schedule, data);
  return getLoggedEntries(data, (sleep) => (sleep.end ?? Infinity) >= schedule.day.start);
}
