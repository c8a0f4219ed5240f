import {
  disableNetwork,
  enableNetwork,
  getDocsFromServer,
  waitForPendingWrites,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { toAppError } from './firebaseErrors';

export interface FirestoreConnection {
  /** Returns the server's result, even if `resetConnection` is called in the meantime. */
  fetchDocuments(query: Query): Promise<QueryDocumentSnapshot[]>;
  resetConnection(): Promise<void>;
}

/** Create one per `firestore`, because it orders all resets and queries. */
export function createFirestoreConnection(firestore: Firestore): FirestoreConnection {
  let lastReset = Promise.resolve();

  async function fetchDocuments(query: Query): Promise<QueryDocumentSnapshot[]> {
    const precedingReset = lastReset;
    try {
      await precedingReset;
      const { docs, metadata } = await getDocsFromServer(query);
      if (!metadata.hasPendingWrites) return docs;
      // The SDK lays this device's unacknowledged writes over the result, so the query is repeated after them.
      await waitForPendingWrites(firestore);
    } catch (error) {
      // `resetConnection` aborts a query in flight, which is then repeated.
      if (lastReset === precedingReset) throw toAppError(error);
    }
    return fetchDocuments(query);
  }

  // Resets run in turn: two `enableNetwork` calls in a row open each stream twice, which crashes the SDK permanently.
  function resetConnection(): Promise<void> {
    lastReset = lastReset.then(() => disableNetwork(firestore)).then(() => enableNetwork(firestore));
    return lastReset;
  }

  return { fetchDocuments, resetConnection };
}
