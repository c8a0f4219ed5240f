import {
  disableNetwork,
  enableNetwork,
  getDocsFromServer,
  queryEqual,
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
  const runningReads = new Set<{ query: Query; result: Promise<unknown> }>();
  let lastReset = Promise.resolve();

  async function readFromServer(query: Query): Promise<QueryDocumentSnapshot[]> {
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
    return readFromServer(query);
  }

  // Equal queries run in turn. Together they would keep one SDK view alive, whose stale `hasPendingWrites`
  // would make all of them repeat forever.
  function fetchDocuments(query: Query): Promise<QueryDocumentSnapshot[]> {
    const equalReads = [...runningReads].filter((other) => queryEqual(other.query, query));
    const result = Promise.allSettled(equalReads.map((other) => other.result)).then(() =>
      readFromServer(query),
    );
    const read = { query, result };
    runningReads.add(read);
    return result.finally(() => runningReads.delete(read));
  }

  // Resets run in turn: two `enableNetwork` calls in a row open each stream twice, which crashes the SDK permanently.
  function resetConnection(): Promise<void> {
    lastReset = lastReset.then(() => disableNetwork(firestore)).then(() => enableNetwork(firestore));
    return lastReset;
  }

  return { fetchDocuments, resetConnection };
}
