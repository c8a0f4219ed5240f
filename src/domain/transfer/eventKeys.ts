import { getEventTime, type EventContent } from '../events/event';
import { getMinutesBetween, MINUTE_MS } from '../time/duration';
import { getOffsetMs } from '../time/zonedTime';

// A key identifies an event across files and babies. A typed event's key is its id. An imported event's id
// wraps its key with the baby's id, because the outbox holds the events of all babies by id alone.

export const IMPORTED_ID_PREFIX = 'import-';
const BABY_SEPARATOR = '--';
const MAX_KEY_LENGTH = 48;

export function createImportedId(key: string, babyId: string): string {
  return IMPORTED_ID_PREFIX + key + BABY_SEPARATOR + babyId;
}

export function getEventKey(eventId: string): string {
  if (!eventId.startsWith(IMPORTED_ID_PREFIX)) return eventId;
  return eventId.slice(IMPORTED_ID_PREFIX.length, eventId.indexOf(BABY_SEPARATOR));
}

export function isValidKey(text: string): boolean {
  return text.length <= MAX_KEY_LENGTH && /^[A-Za-z0-9]+(-[A-Za-z0-9]+)*$/.test(text);
}

/**
 * Describes an event by its local time, kind and size. It leaves out the seconds, which spreadsheets drop, and
 * the UTC offset, so that a file gives the same keys after the baby's time zone has changed.
 */
export function getFingerprint(content: EventContent, timeZone: string): string {
  const time = getEventTime(content);
  const localMinute = Math.floor((time + getOffsetMs(time, timeZone)) / MINUTE_MS);
  switch (content.type) {
    case 'sleep':
      return `${localMinute}-sleep-${content.end === null ? 'open' : getMinutesBetween(time, content.end)}`;
    case 'feeding':
      return `${localMinute}-${content.kind}-${content.amountMl ?? content.durationMin ?? 0}`;
    case 'diaper':
      return `${localMinute}-${content.kind}`;
  }
}
