import { onDocumentUpdated } from 'firebase-functions/firestore';

import { babyTargetSchema, requireOwnedBaby } from '../common/babyAccess';
import { defineCallable } from '../common/callable';
import { deleteDocuments, getBabies, getDatabase, getInvites, getMemberships } from '../common/database';
import { getRequests, runIdempotentTransaction } from '../common/idempotency';

/** Ends every caregiver's access atomically. `purgeDeletedBaby` then deletes the data. */
export const deleteBaby = defineCallable(
  () => babyTargetSchema,
  ({ babyId }, context) =>
    runIdempotentTransaction(`deleteBaby_${babyId}`, context, async (transaction) => {
      await requireOwnedBaby(transaction, babyId, context.userId);
      const memberships = await transaction.get(getMemberships().where('babyId', '==', babyId));

      for (const membership of memberships.docs) transaction.delete(membership.ref);
      transaction.update(getBabies().doc(babyId), { deletedAt: context.now });
      return null;
    }),
);

/** The client no longer sees the baby and cannot retry, so the platform's `retry` resumes a failed purge. */
export const purgeDeletedBaby = onDocumentUpdated(
  { document: 'babies/{babyId}', retry: true, timeoutSeconds: 540 },
  async ({ data, params: { babyId } }) => {
    if (!data?.after.get('deletedAt')) return;
    const babyReference = getBabies().doc(babyId);
    for (const collection of await babyReference.listCollections())
      await getDatabase().recursiveDelete(collection);
    await deleteDocuments(getInvites().where('babyId', '==', babyId));
    // The stored results of `createBaby` and `joinWithCode` are copies of the profile.
    await deleteDocuments(getRequests().where('result.id', '==', babyId));
    await babyReference.delete();
  },
);
