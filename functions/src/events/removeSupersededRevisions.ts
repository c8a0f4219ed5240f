import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { EVENT_TYPES, type BabyEvent } from '../../../src/domain/events/event';
import { getRevisionDocumentId, selectLatestRevision } from '../../../src/domain/events/revision';
import { getDatabase, getRevisions } from '../common/database';

const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/**
 * Keeps only the latest revision of an event. It reads the current data, so repeats and order do not matter.
 * The transaction is optimistic, because read locks would delay the caregivers' own writes.
 */
export async function compactEvent({ babyId, type, id }: Pick<BabyEvent, 'babyId' | 'type' | 'id'>) {
  const { docs } = await getRevisions(babyId, type).where('id', '==', id).get();
  if (docs.length < 2) return;
  const latestId = getRevisionDocumentId(selectLatestRevision(docs.map((document) => document.data())));

  const batch = getDatabase().batch();
  for (const { ref, updateTime: lastUpdateTime } of docs) {
    // A device may hold only a superseded revision, from a range query. The new `syncedAt` sends it the latest.
    if (ref.id === latestId)
      batch.update(ref, { syncedAt: FieldValue.serverTimestamp() }, { lastUpdateTime });
    else batch.delete(ref, { lastUpdateTime });
  }
  await batch.commit().catch((error: { code: GrpcStatus }) => {
    // The write that changed a document since the query starts its own run.
    if (!CONFLICT_CODES.includes(error.code)) throw error;
  });
}

export const removeSupersededRevisions = onDocumentWritten(
  { document: 'babies/{babyId}/{collectionId}/{documentId}', retry: true },
  async ({ data, params: { babyId, collectionId } }) => {
    const type = EVENT_TYPES.find((eventType) => eventType === collectionId);
    if (type && data?.after.exists) await compactEvent({ babyId, type, id: data.after.get('id') });
  },
);
