import type { Transaction } from 'firebase-admin/firestore';

import { MAX_MEMBER_COUNT } from '../../../src/domain/baby/baby';
import { AppError } from '../../../src/domain/errors';
import { getMemberships } from '../common/database';

/** Throws when the baby is full. The query is part of `transaction`, which serializes concurrent joins. */
export async function checkMemberLimit(transaction: Transaction, babyId: string): Promise<void> {
  const { size } = await transaction.get(getMemberships().where('babyId', '==', babyId));
  if (size >= MAX_MEMBER_COUNT)
    throw new AppError('memberLimitReached', `baby ${babyId} has ${size} members`);
}
