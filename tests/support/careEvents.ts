import type { DiaperContent, DiaperEvent, FeedingContent, FeedingEvent } from '../../src/domain/events/event';
import { createEvent, parseTime } from './fixtures';

/** A bottle with no amount, unless `fields` say otherwise. */
export function createFeeding(time: string, fields: Partial<FeedingEvent> = {}): FeedingEvent {
  return createEvent<FeedingContent>(
    { type: 'feeding', time: parseTime(time), kind: 'bottle', durationMin: null, amountMl: null, note: null },
    fields,
  );
}

export function createDiaper(time: string, fields: Partial<DiaperEvent> = {}): DiaperEvent {
  return createEvent<DiaperContent>(
    { type: 'diaper', time: parseTime(time), kind: 'wet', note: null },
    fields,
  );
}
