import { documentId, query, where, writeBatch } from 'firebase/firestore';

import { AppError } from '../../domain/errors';
import { SECOND_MS } from '../../domain/time/duration';
import { IMPORTED_ID_PREFIX } from '../../domain/transfer/eventKeys';
import { getCollectionReference, toRevision, toRevisionWrite } from '../events/revisionDocuments';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsAppError } from '../firebase/firebaseErrors';
import type { FirestoreConnection } from '../firebase/firestoreConnection';
import type { EventImportService } from './eventImportService';

const COMMIT_TIMEOUT_MS = 30 * SECOND_MS;

/** Without a connection a commit stays pending. It may still arrive later, which a retry tolerates. */
function waitForCommit(commit: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('offline', `batch was not acknowledged within ${COMMIT_TIMEOUT_MS} ms`)),
      COMMIT_TIMEOUT_MS,
    );
    void commit.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createFirestoreEventImportService(
  { firestore }: FirebaseClient,
  connection: FirestoreConnection,
): EventImportService {
  return {
    async fetchEditedImports(collection) {
      // The single-field index on `source` is ordered by document id, so this needs no composite index.
      const editsQuery = query(
        getCollectionReference(firestore, collection),
        where('source', '==', 'app'),
        where(documentId(), '>=', IMPORTED_ID_PREFIX),
        where(documentId(), '<', `${IMPORTED_ID_PREFIX}~`),
      );
      return (await connection.fetchDocuments(editsQuery)).map(toRevision);
    },

    async writeRevisions(revisions) {
      const batch = writeBatch(firestore);
      for (const revision of revisions) {
        const { reference, data } = toRevisionWrite(firestore, revision);
        batch.set(reference, data);
      }
      await waitForCommit(batch.commit()).catch(rethrowAsAppError);
    },
  };
}
