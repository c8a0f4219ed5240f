import type { Transaction } from 'firebase-admin/firestore';

import { getMembershipId, MAX_BABIES_PER_ACCOUNT, type Membership } from '../../../src/domain/baby/baby';
import { AppError } from '../../../src/domain/errors';
import type { CallContext } from './callable';
import { getMemberships, getUsers } from './database';

export const getMembershipReference = (babyId: string, userId: string) =>
  getMemberships().doc(getMembershipId(babyId, userId));

/** Returns the caller's new membership without writing it, after checking their baby limit. */
export async function prepareMembership(
  transaction: Transaction,
  { userId, tokenName, now }: CallContext,
  { babyId, role }: Pick<Membership, 'babyId' | 'role'>,
): Promise<Membership> {
  const memberships = await transaction.get(getMemberships().where('userId', '==', userId));
  if (memberships.size >= MAX_BABIES_PER_ACCOUNT) {
    throw new AppError('babyLimitReached', `user ${userId} already has ${memberships.size} memberships`);
  }
  const profile = (await transaction.get(getUsers().doc(userId))).data();
  return { babyId, userId, role, displayName: profile?.displayName ?? tokenName ?? '', joinedAt: now };
}
