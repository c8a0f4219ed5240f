import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { z } from 'zod/v3';

import { AppError } from '../../../src/domain/errors';
import { MINUTE_MS } from '../../../src/domain/time/duration';
import { releasePurchases } from '../billing/releasePurchases';
import { defineCallable } from '../common/callable';
import { deleteDocuments, getAdminApp, getDatabase, getMemberships, getUsers } from '../common/database';
import { getRequests } from '../common/idempotency';
import { getJoinAttempts } from '../sharing/joinAttempts';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** One transaction, so that a concurrent transfer cannot leave a baby without an owner. */
function deleteMemberships(userId: string): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    const { docs } = await transaction.get(getMemberships().where('userId', '==', userId));
    const ownedCount = docs.filter((membership) => membership.data().role === 'owner').length;
    if (ownedCount > 0) throw new AppError('ownsBabies', `user ${userId} owns ${ownedCount} babies`);
    for (const membership of docs) transaction.delete(membership.ref);
  });
}

async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await getAuth(getAdminApp()).deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}

/** Every step is idempotent and the Auth user goes last, so the user can retry after any failure. */
export const deleteAccount = defineCallable(
  () => z.object({}),
  async (_input, { userId, authenticatedAt, now }) => {
    const signInAgeMs = now - authenticatedAt;
    if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
      throw new AppError(
        'recentLoginRequired',
        `sign-in age must be at most ${MAX_SIGN_IN_AGE_MS} ms, received ${signInAgeMs}`,
      );
    }
    await deleteMemberships(userId);
    await releasePurchases(userId);
    await Promise.all([
      getJoinAttempts().doc(userId).delete(),
      deleteDocuments(getRequests().where('userId', '==', userId)),
    ]);
    await getDatabase().recursiveDelete(getUsers().doc(userId));
    await deleteAuthUser(userId);
  },
);
