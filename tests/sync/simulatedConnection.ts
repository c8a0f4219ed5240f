import { AppError } from '../../src/domain/errors';
import { getEventTime, type BabyEvent } from '../../src/domain/events/event';
import type { EventCollection, EventService, RevisionBatch } from '../../src/services/events/eventService';
import type { Observer } from '../../src/services/subscription';
import { createFakeEvents } from '../support/fakes/fakeEvents';
import { createEmitter } from '../support/fakes/fakePhone';
import { createFakeBabies, createFakeProfile } from '../support/fakes/fakeProfiles';
import type { FakeServer } from '../support/fakes/fakeServer';
import type { SimulatedDatabase, StoredRevision } from './simulatedDatabase';
import type { Connection } from './testDevice';

interface SimulatedServer {
  server: FakeServer;
  database: SimulatedDatabase;
  /** The number of revision documents sent to devices. */
  usage: { readCount: number };
}

const getCursor = (documents: StoredRevision[]) =>
  documents.reduce((cursor, { syncedAt }) => Math.max(cursor, syncedAt), 0);

const isOpenSleep = (event: BabyEvent) => event.type === 'sleep' && event.end === null && !event.deleted;

/** Models the SDK: while disconnected, writes stay pending, reads fail and listeners are silent. */
export function createSimulatedConnection(
  { server, database, usage }: SimulatedServer,
  userId: string,
): Connection {
  const connectivity = createEmitter(true);
  const pendingWrites: (() => void)[] = [];

  function subscribeToValue<T>(readValue: () => T, observer: Observer<T>) {
    return server.subscribeToValue(connectivity.getValue, {
      ...observer,
      onValue: (isConnected) => isConnected && observer.onValue(readValue()),
    });
  }

  function requireAccess({ babyId }: EventCollection) {
    if (!connectivity.getValue()) throw new AppError('offline', 'the connection is down');
    if (!server.memberships.some((member) => member.babyId === babyId && member.userId === userId)) {
      throw new AppError('permissionDenied', `user ${userId} is not a member of baby ${babyId}`);
    }
  }

  function sendDocuments(documents: StoredRevision[]): RevisionBatch {
    usage.readCount += documents.length;
    return { revisions: documents.map(({ revision }) => revision), cursor: getCursor(documents) };
  }

  function queryDocuments(collection: EventCollection, isMatch: (revision: BabyEvent) => boolean) {
    requireAccess(collection);
    return database.readDocuments(collection).filter(({ revision }) => isMatch(revision));
  }

  function subscribeToDocuments(
    collection: EventCollection,
    isMatch: (document: StoredRevision) => boolean,
    observer: Observer<RevisionBatch>,
  ) {
    const sentDocuments = new Set<StoredRevision>();
    return subscribeToValue(() => {
      const documents = database
        .readDocuments(collection)
        .filter((document) => isMatch(document) && !sentDocuments.has(document));
      documents.forEach((document) => sentDocuments.add(document));
      return sendDocuments(documents);
    }, observer);
  }

  const events: EventService = {
    ...createFakeEvents(server),
    async writeRevision(revision) {
      if (!connectivity.getValue()) await new Promise<void>((resolve) => pendingWrites.push(resolve));
      requireAccess(revision);
      await database.writeRevision(revision);
    },
    fetchRevisions: async (collection, eventId) =>
      sendDocuments(queryDocuments(collection, ({ id }) => id === eventId)).revisions,
    fetchInitial: async (collection, start) => ({
      ...sendDocuments(
        queryDocuments(collection, (event) => getEventTime(event) >= start || isOpenSleep(event)),
      ),
      cursor: getCursor(queryDocuments(collection, ({ source }) => source === 'app')),
      importCursor: getCursor(queryDocuments(collection, ({ source }) => source === 'import')),
    }),
    subscribeToChanges: (collection, cursor, observer) =>
      subscribeToDocuments(
        collection,
        ({ revision, syncedAt }) => revision.source === 'app' && syncedAt > cursor,
        observer,
      ),
    subscribeToImports: (collection, { cursor, start }, observer) =>
      subscribeToDocuments(
        collection,
        ({ revision, syncedAt }) =>
          revision.source === 'import' && syncedAt > cursor && getEventTime(revision) >= start,
        observer,
      ),
    subscribeToConnection: (_userId, observer) => {
      observer.onValue(connectivity.getValue());
      return connectivity.subscribeToChanges(observer.onValue);
    },
  };

  const connectedServer = { ...server, subscribeToValue };
  return {
    services: {
      events,
      babies: createFakeBabies(connectedServer, () => userId),
      profile: createFakeProfile(connectedServer),
    },
    async setIsConnected(isConnected) {
      connectivity.setValue(isConnected);
      if (!isConnected) return;
      pendingWrites.splice(0).forEach((resumeWrite) => resumeWrite());
      server.publishChanges();
    },
    terminate: async () => connectivity.setValue(false),
  };
}
