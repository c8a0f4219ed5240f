import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
  type Firestore,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { EventCollection, EventService } from './eventService';
import type { BabyEvent } from '../../domain/events/event';
import { getRevisionDocumentId } from '../../domain/events/revision';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsAppError, toAppError } from '../firebase/firebaseErrors';

function getReference(firestore: Firestore, { babyId, type }: EventCollection) {
  return collection(firestore, 'babies', babyId, type);
}

/** Returns the reference and data with which `revision` is stored. */
export function toRevisionWrite(firestore: Firestore, revision: BabyEvent) {
  return {
    reference: doc(getReference(firestore, revision), getRevisionDocumentId(revision)),
    data: { ...revision, syncedAt: serverTimestamp() },
  };
}

function getTimeField({ type }: EventCollection): string {
  return type === 'sleep' ? 'start' : 'time';
}

function toRevision(snapshot: QueryDocumentSnapshot): BabyEvent {
  const { syncedAt, ...revision } = snapshot.data();
  return revision as BabyEvent;
}

function getCursor(snapshots: QueryDocumentSnapshot[], initialCursor: number): number {
  return snapshots.reduce(
    (cursor, snapshot) => Math.max(cursor, (snapshot.get('syncedAt') as Timestamp).toMillis()),
    initialCursor,
  );
}

export function createFirestoreEventService({ firestore }: FirebaseClient): EventService {
  async function fetchDocuments(events: EventCollection, ...constraints: QueryConstraint[]) {
    const eventQuery = query(getReference(firestore, events), ...constraints);
    return (await getDocsFromServer(eventQuery).catch(rethrowAsAppError)).docs;
  }

  return {
    async writeRevision(revision) {
      const { reference, data } = toRevisionWrite(firestore, revision);
      await setDoc(reference, data).catch(rethrowAsAppError);
    },

    async fetchRange(events, { start, end }) {
      const field = getTimeField(events);
      return (await fetchDocuments(events, where(field, '>=', start), where(field, '<', end))).map(
        toRevision,
      );
    },

    async fetchPage(events, end, pageSize) {
      const field = getTimeField(events);
      const page = await fetchDocuments(
        events,
        where(field, '<', end),
        orderBy(field, 'desc'),
        limit(pageSize),
      );
      return page.map(toRevision);
    },

    async fetchInitial(events, start) {
      // The cursor is read first, so that the listener receives any write made during the range query.
      const newest = await fetchDocuments(events, orderBy('syncedAt', 'desc'), limit(1));
      const [recent, open] = await Promise.all([
        fetchDocuments(events, where(getTimeField(events), '>=', start)),
        events.type === 'sleep'
          ? fetchDocuments(events, where('end', '==', null), where('deleted', '==', false))
          : [],
      ]);
      return { revisions: [...recent, ...open].map(toRevision), cursor: getCursor(newest, 0) };
    },

    subscribeToChanges(events, cursor, observer) {
      let confirmed: QueryDocumentSnapshot[] = [];
      return onSnapshot(
        query(getReference(firestore, events), where('syncedAt', '>', Timestamp.fromMillis(cursor))),
        { includeMetadataChanges: true },
        (snapshot) => {
          for (const change of snapshot.docChanges({ includeMetadataChanges: true })) {
            // A removal is the server deleting a superseded revision, not the event.
            if (change.type !== 'removed' && !change.doc.metadata.hasPendingWrites)
              confirmed.push(change.doc);
          }
          // A cached snapshot may lack older writes, so it must not advance the cursor.
          if (snapshot.metadata.fromCache) return;
          observer.onValue({ revisions: confirmed.map(toRevision), cursor: getCursor(confirmed, cursor) });
          confirmed = [];
        },
        (error) => observer.onError(toAppError(error)),
      );
    },

    async resetConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
