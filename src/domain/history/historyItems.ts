import { sliceSleeps } from '../amount/sliceSleeps';
import {
  EVENT_TYPES,
  getEventTime,
  type DiaperEvent,
  type EventType,
  type FeedingEvent,
} from '../events/event';
import type { Sleep } from '../events/sleep';
import type { CalendarDate } from '../time/calendar';
import type { Interval } from '../time/duration';
import { getCalendarDate, getCalendarDayInterval } from '../time/zonedTime';

/** The number of calendar days, today included, that History shows without Premium. */
export const FREE_HISTORY_DAYS = 7;

export type HistoryFilter = EventType | 'all';

export type HistoryEntry = Sleep | FeedingEvent | DiaperEvent;

export interface HistoryDay extends Interval {
  type: 'day';
  date: CalendarDate;
  /** The entries that start on `date`, newest first. */
  entries: HistoryEntry[];
  /** Includes every sleep that overlaps the day, oldest first. */
  sleeps: Sleep[];
}

export type HistoryItem = HistoryDay | HistoryEntry;

export function getFilteredTypes(filter: HistoryFilter): readonly EventType[] {
  return filter === 'all' ? EVENT_TYPES : [filter];
}

/**
 * Returns the `entries` that start inside `interval`, newest first, with each day ahead of its entries.
 * The sleeps among `entries` must be sorted by start.
 */
export function buildHistoryItems(
  entries: readonly HistoryEntry[],
  interval: Interval,
  timeZone: string,
): HistoryItem[] {
  const sleeps = entries.filter((entry) => entry.type === 'sleep');
  const newestFirst = entries
    .map((entry) => ({ entry, time: getEventTime(entry) }))
    .filter(({ time }) => time >= interval.start && time < interval.end)
    .sort((first, second) => second.time - first.time);

  const items: HistoryItem[] = [];
  let day: HistoryDay | undefined;
  for (const { entry, time } of newestFirst) {
    if (!day || time < day.start) {
      const date = getCalendarDate(time, timeZone);
      const dayInterval = getCalendarDayInterval(date, timeZone);
      day = { type: 'day', date, ...dayInterval, entries: [], sleeps: sliceSleeps(sleeps, dayInterval) };
      items.push(day);
    }
    day.entries.push(entry);
    items.push(entry);
  }
  return items;
}
