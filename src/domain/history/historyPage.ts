import type { ScheduleSettings } from '../baby/baby';
import { classifySleeps } from '../events/classifySleeps';
import { combineSleeps } from '../events/combineSleeps';
import {
  compareEvents,
  getEventTime,
  type BabyEvent,
  type EventContent,
  type EventType,
} from '../events/event';
import { isLaterRevision } from '../events/revision';
import type { Sleep } from '../events/sleep';
import { keepKindsBeforeZoneChange } from '../events/zoneChange';
import { addDays } from '../time/calendar';
import { DAY_MS, type Interval } from '../time/duration';
import { getCalendarDate, getInstant } from '../time/zonedTime';
import { buildHistoryItems, type HistoryItem } from './historyItems';

export const PAGE_DAYS = 14;

/** Combining, classifying and totalling a sleep depend on the sleeps within this time of it. */
export const SLEEP_CONTEXT_MS = 2 * DAY_MS;

/** Whole calendar days of the log, with all that is needed to list them without the adjacent pages. */
export interface HistoryPage extends Interval {
  /** The latest known revisions, including tombstones and events that have moved out of the page. */
  eventsById: Record<string, BabyEvent>;
}

/** Returns the first midnight of the `dayCount` calendar days whose last day contains `instant`. */
export function getStartOfDays(instant: number, dayCount: number, timeZone: string): number {
  return getInstant(addDays(getCalendarDate(instant, timeZone), 1 - dayCount), 0, timeZone);
}

/** Returns the interval whose events of `type` a page holds. */
export function getCoveredInterval({ start, end }: Interval, type: EventType): Interval {
  const marginMs = type === 'sleep' ? SLEEP_CONTEXT_MS : 0;
  return { start: start - marginMs, end: end + marginMs };
}

export function isCoveredByPage(content: EventContent, page: HistoryPage): boolean {
  const { start, end } = getCoveredInterval(page, content.type);
  const time = getEventTime(content);
  return time >= start && time < end;
}

/** Returns `page` itself when none of `revisions` changes it. */
export function mergeIntoPage(page: HistoryPage, revisions: readonly BabyEvent[]): HistoryPage {
  let merged = page;
  for (const revision of revisions) {
    const current = merged.eventsById[revision.id];
    const isChange = current ? isLaterRevision(revision, current) : isCoveredByPage(revision, page);
    if (!isChange) continue;
    if (merged === page) merged = { ...page, eventsById: { ...page.eventsById } };
    merged.eventsById[revision.id] = revision;
  }
  return merged;
}

/** Returns the sleeps among `events`, oldest first. `events` must have one revision per id. */
export function readSleeps(events: readonly BabyEvent[], settings: ScheduleSettings, now: number): Sleep[] {
  const sleepEvents = events.filter((event) => event.type === 'sleep').filter(({ deleted }) => !deleted);
  const sleeps = combineSleeps(sleepEvents.sort(compareEvents));
  return classifySleeps(keepKindsBeforeZoneChange(sleeps, settings), settings, now);
}

export function buildPageItems(page: HistoryPage, settings: ScheduleSettings): HistoryItem[] {
  const events = Object.values(page.eventsById);
  // A page is weeks old, so an open sleep in it is a forgotten timer at any current time.
  const sleeps = readSleeps(events, settings, Infinity);
  const careEvents = events.filter((event) => event.type !== 'sleep').filter(({ deleted }) => !deleted);
  return buildHistoryItems([...sleeps, ...careEvents], page, settings.timeZone);
}
