import {
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  Timestamp,
  where,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { BabyEvent } from '../../domain/events/event';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { toAppError } from '../firebase/firebaseErrors';
import type { FirestoreConnection } from '../firebase/firestoreConnection';
import type { Observer, Unsubscribe } from '../subscription';
import type { EventCollection, EventService, RevisionBatch } from './eventService';
import { getCollectionReference, toRevision, toRevisionWrite } from './revisionDocuments';

function getTimeField({ type }: EventCollection): string {
  return type === 'sleep' ? 'start' : 'time';
}

function getCursor(snapshots: QueryDocumentSnapshot[]): number {
  return snapshots.reduce(
    (cursor, snapshot) => Math.max(cursor, (snapshot.get('syncedAt') as Timestamp).toMillis()),
    0,
  );
}

function subscribeToRevisions(revisionQuery: Query, observer: Observer<RevisionBatch>): Unsubscribe {
  let confirmed: QueryDocumentSnapshot[] = [];
  return onSnapshot(
    revisionQuery,
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const change of snapshot.docChanges({ includeMetadataChanges: true })) {
        // A removal is the server deleting a superseded revision, not the event.
        if (change.type !== 'removed' && !change.doc.metadata.hasPendingWrites) confirmed.push(change.doc);
      }
      // A cached snapshot may lack older writes, so it must not advance the cursor.
      if (snapshot.metadata.fromCache) return;
      observer.onValue({ revisions: confirmed.map(toRevision), cursor: getCursor(confirmed) });
      confirmed = [];
    },
    (error) => observer.onError(toAppError(error)),
  );
}

export function createFirestoreEventService(
  { firestore }: FirebaseClient,
  connection: FirestoreConnection,
): EventService {
  const createQuery = (events: EventCollection, ...constraints: QueryConstraint[]) =>
    query(getCollectionReference(firestore, events), ...constraints);

  const fetchDocuments = (events: EventCollection, ...constraints: QueryConstraint[]) =>
    connection.fetchDocuments(createQuery(events, ...constraints));

  async function fetchCursor(events: EventCollection, source: BabyEvent['source']): Promise<number> {
    return getCursor(
      await fetchDocuments(events, where('source', '==', source), orderBy('syncedAt', 'desc'), limit(1)),
    );
  }

  async function fetchMatching(events: EventCollection, ...constraints: QueryConstraint[]) {
    return (await fetchDocuments(events, ...constraints)).map(toRevision);
  }

  return {
    async writeRevision(revision) {
      try {
        const { reference, data } = toRevisionWrite(firestore, revision);
        await setDoc(reference, data);
      } catch (error) {
        throw toAppError(error);
      }
    },

    fetchRevisions: (events, eventId) => fetchMatching(events, where('id', '==', eventId)),

    fetchRange(events, { start, end }) {
      const field = getTimeField(events);
      return fetchMatching(events, where(field, '>=', start), where(field, '<', end));
    },

    fetchPage(events, end, pageSize) {
      const field = getTimeField(events);
      return fetchMatching(events, where(field, '<', end), orderBy(field, 'desc'), limit(pageSize));
    },

    async fetchInitial(events, start) {
      // The cursors are read first, so that the listeners receive any write made during the range query.
      const [cursor, importCursor] = await Promise.all([
        fetchCursor(events, 'app'),
        fetchCursor(events, 'import'),
      ]);
      const [recent, open] = await Promise.all([
        fetchMatching(events, where(getTimeField(events), '>=', start)),
        events.type === 'sleep'
          ? fetchMatching(events, where('deleted', '==', false), where('end', '==', null))
          : [],
      ]);
      return { revisions: [...recent, ...open], cursor, importCursor };
    },

    subscribeToChanges(events, cursor, observer) {
      const changeQuery = createQuery(
        events,
        where('source', '==', 'app'),
        where('syncedAt', '>', Timestamp.fromMillis(cursor)),
        orderBy('syncedAt', 'desc'),
      );
      return subscribeToRevisions(changeQuery, observer);
    },

    subscribeToImports(events, { cursor, start }, observer) {
      const importQuery = createQuery(
        events,
        where('source', '==', 'import'),
        where(getTimeField(events), '>=', start),
        where('syncedAt', '>', Timestamp.fromMillis(cursor)),
        orderBy(getTimeField(events)),
        orderBy('syncedAt'),
      );
      return subscribeToRevisions(importQuery, observer);
    },

    // The profile has a listener already, and the SDK shares it, so this one costs no read.
    subscribeToConnection: (userId, observer) =>
      onSnapshot(
        doc(firestore, 'users', userId),
        { includeMetadataChanges: true },
        (snapshot) => observer.onValue(!snapshot.metadata.fromCache),
        (error) => observer.onError(toAppError(error)),
      ),

    resetConnection: connection.resetConnection,
  };
}
