import { onSnapshot, type DocumentReference, type Query, type SnapshotMetadata } from 'firebase/firestore';

import type { Observer, Unsubscribe } from '../subscription';
import { toAppError } from './firebaseErrors';

/** Offline, a listener succeeds with no documents; such a snapshot must never be read as "does not exist". */
function isServerConfirmed({ fromCache, hasPendingWrites }: SnapshotMetadata): boolean {
  return !fromCache && !hasPendingWrites;
}

/** Reports the document's server-confirmed data, or null when the server says that it does not exist. */
export function subscribeToDocument<T>(
  reference: DocumentReference,
  observer: Observer<T | null>,
): Unsubscribe {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (isServerConfirmed(snapshot.metadata)) observer.onValue((snapshot.data() as T | undefined) ?? null);
    },
    (error) => observer.onError(toAppError(error)),
  );
}

/** Reports the server-confirmed data of every document that matches `query`. */
export function subscribeToQuery<T>(query: Query, observer: Observer<T[]>): Unsubscribe {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (isServerConfirmed(snapshot.metadata))
        observer.onValue(snapshot.docs.map((document) => document.data() as T));
    },
    (error) => observer.onError(toAppError(error)),
  );
}
