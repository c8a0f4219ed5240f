import type { FakeServer } from './fakeServer';
import { compareEvents, getEventTime } from '../../../src/domain/events/event';
import type { EventCollection, EventService } from '../../../src/services/events/eventService';

export function createFakeEvents(server: FakeServer): EventService {
  const readRange = ({ babyId, type }: EventCollection, start = 0, end = Infinity) =>
    server.revisions.filter(
      (event) =>
        event.babyId === babyId &&
        event.type === type &&
        getEventTime(event) >= start &&
        getEventTime(event) < end,
    );
  const readBatch = (collection: EventCollection, start?: number) => ({
    revisions: readRange(collection, start),
    cursor: server.revisions.length,
  });

  return {
    async writeRevision(revision) {
      server.revisions.push(revision);
      server.publishChanges();
    },
    fetchRange: async (collection, { start, end }) => readRange(collection, start, end),
    fetchPage: async (collection, end, limit) =>
      readRange(collection, 0, end).sort(compareEvents).reverse().slice(0, limit),
    fetchInitial: async (collection, start) => readBatch(collection, start),
    subscribeToChanges: (collection, _cursor, observer) =>
      server.subscribeToValue(() => readBatch(collection), observer),
    resetConnection: async () => {},
  };
}
