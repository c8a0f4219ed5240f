import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors';
import { getPremiumExpiry } from '../../../src/domain/premium/entitlement';
import { idSchema } from '../../../src/domain/validation';
import { babyTargetSchema, requireOwnedBaby } from '../common/babyAccess';
import { defineCallable } from '../common/callable';
import { getBabies, getEntitlements, getInvites } from '../common/database';
import { runIdempotentTransaction } from '../common/idempotency';
import { getMembershipReference } from '../common/membership';

const memberTargetSchema = babyTargetSchema.extend({ memberId: idSchema });

/** Succeeds when the membership is already gone. */
async function deleteMembership(transaction: Transaction, babyId: string, userId: string): Promise<null> {
  const reference = getMembershipReference(babyId, userId);
  const membership = (await transaction.get(reference)).data();
  if (membership?.role === 'owner')
    throw new AppError('ownerCannotLeave', `user ${userId} owns baby ${babyId}`);
  transaction.delete(reference);
  return null;
}

export const leaveBaby = defineCallable(
  () => babyTargetSchema,
  ({ babyId }, context) =>
    runIdempotentTransaction(`leaveBaby_${babyId}`, context, (transaction) =>
      deleteMembership(transaction, babyId, context.userId),
    ),
);

export const revokeMember = defineCallable(
  () => memberTargetSchema,
  ({ babyId, memberId }, context) =>
    runIdempotentTransaction(`revokeMember_${babyId}_${memberId}`, context, async (transaction) => {
      await requireOwnedBaby(transaction, babyId, context.userId);
      return deleteMembership(transaction, babyId, memberId);
    }),
);

export const transferBaby = defineCallable(
  () => memberTargetSchema,
  ({ babyId, memberId }, context) =>
    runIdempotentTransaction(`transferBaby_${babyId}_${memberId}`, context, async (transaction) => {
      await requireOwnedBaby(transaction, babyId, context.userId);
      const memberReference = getMembershipReference(babyId, memberId);
      if ((await transaction.get(memberReference)).data()?.role !== 'member') {
        throw new AppError('memberNotFound', `user ${memberId} has no member role for baby ${babyId}`);
      }
      const entitlement = (await transaction.get(getEntitlements().doc(memberId))).data();
      const unusedInvites = await transaction.get(
        getInvites().where('babyId', '==', babyId).where('usedBy', '==', null).where('revoked', '==', false),
      );

      transaction.update(getBabies().doc(babyId), {
        ownerId: memberId,
        premiumExpiresAt: entitlement ? getPremiumExpiry(entitlement) : null,
      });
      transaction.update(memberReference, { role: 'owner' });
      transaction.update(getMembershipReference(babyId, context.userId), { role: 'member' });
      // The previous owner knows these codes, and could rejoin with one after being removed.
      for (const invite of unusedInvites.docs) transaction.update(invite.ref, { revoked: true });
      return null;
    }),
);
