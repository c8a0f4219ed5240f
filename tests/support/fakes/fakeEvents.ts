import { compareEvents, getEventTime, type BabyEvent } from '../../../src/domain/events/event';
import type { EventCollection, EventService } from '../../../src/services/events/eventService';
import type { FakeServer } from './fakeServer';

/** Accepts every write and ignores cursors. `tests/sync/simulatedDatabase.ts` models both. */
export function createFakeEvents(server: FakeServer): EventService {
  const readRange = ({ babyId, type }: EventCollection, start = 0, end = Infinity) =>
    server.revisions.filter(
      (event) =>
        event.babyId === babyId &&
        event.type === type &&
        getEventTime(event) >= start &&
        getEventTime(event) < end,
    );
  const readBatch = (collection: EventCollection, source: BabyEvent['source'], start?: number) => ({
    revisions: readRange(collection, start).filter((event) => event.source === source),
    cursor: 0,
  });

  return {
    async writeRevision(revision) {
      server.revisions.push(revision);
      server.publishChanges();
    },
    fetchRevisions: async (collection, eventId) => readRange(collection).filter(({ id }) => id === eventId),
    fetchRange: async (collection, { start, end }) => readRange(collection, start, end),
    fetchPage: async (collection, end, limit) =>
      readRange(collection, 0, end).sort(compareEvents).reverse().slice(0, limit),
    fetchInitial: async (collection, start) => ({
      revisions: readRange(collection, start),
      cursor: 0,
      importCursor: 0,
    }),
    subscribeToChanges: (collection, _cursor, observer) =>
      server.subscribeToValue(() => readBatch(collection, 'app'), observer),
    subscribeToImports: (collection, { start }, observer) =>
      server.subscribeToValue(() => readBatch(collection, 'import', start), observer),
    subscribeToConnection: (_userId, observer) => server.subscribeToValue(() => true, observer),
    resetConnection: async () => {},
  };
}
