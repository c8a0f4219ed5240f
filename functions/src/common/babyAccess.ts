import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod/v3';

import type { Baby } from '../../../src/domain/baby/baby';
import { AppError } from '../../../src/domain/errors';
import { idSchema } from '../../../src/domain/validation';
import { getBabies } from './database';

export const babyTargetSchema = z.object({ babyId: idSchema });

export async function requireBaby(transaction: Transaction, babyId: string): Promise<Baby> {
  const baby = (await transaction.get(getBabies().doc(babyId))).data();
  if (!baby || baby.deletedAt !== null) throw new AppError('babyNotFound', `baby ${babyId} does not exist`);
  return baby;
}

export async function requireOwnedBaby(
  transaction: Transaction,
  babyId: string,
  userId: string,
): Promise<Baby> {
  const baby = await requireBaby(transaction, babyId);
  if (baby.ownerId !== userId)
    throw new AppError('ownerRequired', `user ${userId} does not own baby ${babyId}`);
  return baby;
}
