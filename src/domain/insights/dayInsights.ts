import { groupBy } from 'es-toolkit/array';

import { getCalendarDays, type CalendarDay } from '../amount/calendarDays';
import { getNightBefore } from '../amount/night';
import { sliceSleeps } from '../amount/sliceSleeps';
import type { DiaperEvent, FeedingEvent, SleepKind } from '../events/event';
import type { ClassifiedSleep, Sleep } from '../events/sleep';
import { convertToMl, type VolumeUnit } from '../events/volume';
import { getSleepsSinceZoneChange } from '../events/zoneChange';
import { summarizeDay } from '../history/daySummary';
import type { PlanInput } from '../schedule/planContext';
import type { CalendarDate } from '../time/calendar';
import { DAY_MINUTES, DAY_MS, getMinutesBetween, type Interval } from '../time/duration';
import { getCalendarDate, getMinuteOfDay } from '../time/zonedTime';
import { findWakeWindows } from './wakeWindows';

export interface InsightsInput extends PlanInput {
  sleeps: readonly Sleep[];
  feedings: readonly FeedingEvent[];
  diapers: readonly DiaperEvent[];
  /** Bottles are summed in this unit, so that five of 4 oz make 20 oz. */
  volumeUnit: VolumeUnit;
}

/** The part of a sleep that lies on one date, in wall-clock minutes since midnight. */
export interface SleepSegment {
  kind: SleepKind;
  startMinute: number;
  endMinute: number;
}

export interface DayInsights extends CalendarDay {
  segments: SleepSegment[];
  napCount: number;
  /** The length of each wake window that starts on this date. */
  wakeWindowMinutes: number[];
  /** The longest unbroken sleep that ends on this date, from its start. Null when the night is not logged. */
  longestStretchMinutes: number | null;
  /** Wakings in the night that ends on this date. */
  nightWakingCount: number | null;
  feedingCount: number;
  bottleMl: number;
  diaperCount: number;
  wetDiaperCount: number;
}

function getSegments(
  sleeps: readonly ClassifiedSleep[],
  interval: Interval,
  { settings, now }: PlanInput,
): SleepSegment[] {
  return sleeps.flatMap((sleep) => {
    const start = Math.max(sleep.start, interval.start);
    const end = Math.min(sleep.end ?? now, interval.end);
    if (sleep.isForgotten || end <= start) return [];
    const startMinute = getMinuteOfDay(start, settings.timeZone);
    const endMinute = end === interval.end ? DAY_MINUTES : getMinuteOfDay(end, settings.timeZone);
    // In the repeated hour of a clock change, a sleep can end at an earlier wall-clock time than it starts.
    return [{ kind: sleep.kind, startMinute, endMinute: Math.max(startMinute, endMinute) }];
  });
}

function getLongestStretchMinutes(sleeps: readonly ClassifiedSleep[], interval: Interval): number | null {
  const durations = sleeps.flatMap(({ start, end }) =>
    end !== null && interval.start < end && end <= interval.end ? [getMinutesBetween(start, end)] : [],
  );
  return durations.length === 0 ? null : Math.max(...durations);
}

function getDayInsights(
  input: InsightsInput,
  day: CalendarDay,
  entries: (FeedingEvent | DiaperEvent)[],
): DayInsights {
  const { settings, now, volumeUnit } = input;
  const { date, interval, gaps } = day;
  // The slice reaches back to the previous noon, so that it holds the whole night before `date`.
  const sleeps = sliceSleeps(input.sleeps, { start: interval.start - DAY_MS / 2, end: interval.end });
  const nightBefore = getNightBefore(sleeps, settings, date, now);
  const wakeWindows = findWakeWindows(getSleepsSinceZoneChange(sleeps, settings), nightBefore, gaps).filter(
    ({ start }) => interval.start <= start && start < interval.end,
  );
  const summary = summarizeDay({ type: 'day', date, ...interval, entries, sleeps }, now, volumeUnit);
  return {
    ...day,
    segments: getSegments(sleeps, interval, input),
    napCount: summary.napCount,
    wakeWindowMinutes: wakeWindows.map(({ start, end }) => getMinutesBetween(start, end)),
    longestStretchMinutes: nightBefore && getLongestStretchMinutes(sleeps, interval),
    nightWakingCount: nightBefore?.wakingCount ?? null,
    feedingCount: summary.feedingCount,
    bottleMl: convertToMl(summary.bottleAmount, volumeUnit),
    diaperCount: summary.diaperCount,
    wetDiaperCount: summary.wetCount,
  };
}

/** Returns one entry per date, in the order of `dates`. */
export function listDayInsights(input: InsightsInput, dates: readonly CalendarDate[]): DayInsights[] {
  const entriesByDate = groupBy([...input.feedings, ...input.diapers], ({ time }) =>
    getCalendarDate(time, input.settings.timeZone),
  );
  return getCalendarDays(input, dates).map((day) =>
    getDayInsights(input, day, entriesByDate[day.date] ?? []),
  );
}
