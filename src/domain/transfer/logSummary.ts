import { getEventTime, type EventContent, type EventType } from '../events/event';

export interface LogSummary {
  counts: Record<EventType, number>;
  totalCount: number;
  firstTime: number;
  lastTime: number;
}

/** Returns null when there are no events. */
export function summarizeEvents(events: readonly EventContent[]): LogSummary | null {
  if (events.length === 0) return null;
  const counts = { sleep: 0, feeding: 0, diaper: 0 };
  let firstTime = Infinity;
  let lastTime = -Infinity;
  for (const event of events) {
    counts[event.type]++;
    firstTime = Math.min(firstTime, getEventTime(event));
    lastTime = Math.max(lastTime, getEventTime(event));
  }
  return { counts, totalCount: events.length, firstTime, lastTime };
}
