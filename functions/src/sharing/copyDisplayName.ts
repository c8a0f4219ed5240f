import { onDocumentUpdated } from 'firebase-functions/firestore';

import { getDatabase, getMemberships, getUsers } from '../common/database';

/** Copies a changed name to the user's memberships, because other caregivers cannot read the profile. */
export const copyDisplayName = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  async ({ data, params: { userId } }) => {
    if (data?.before.get('displayName') === data?.after.get('displayName')) return;
    await getDatabase().runTransaction(async (transaction) => {
      // Events arrive in any order, so the name comes from the stored profile.
      const profile = (await transaction.get(getUsers().doc(userId))).data();
      if (!profile) return;
      const memberships = await transaction.get(getMemberships().where('userId', '==', userId));
      for (const { ref } of memberships.docs) transaction.update(ref, { displayName: profile.displayName });
    });
  },
);
