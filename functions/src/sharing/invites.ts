import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_VALIDITY_DAYS,
  joinInputSchema,
  type Invite,
} from '../../../src/domain/sharing/invite';
import { DAY_MS } from '../../../src/domain/time/duration';
import { babyTargetSchema, requireOwnedBaby } from '../common/babyAccess';
import { defineCallable } from '../common/callable';
import { getInvites } from '../common/database';
import { runIdempotentTransaction } from '../common/idempotency';
import { checkMemberLimit } from './memberLimit';

const inviteTargetSchema = babyTargetSchema.extend(joinInputSchema.shape);

async function generateUnusedCode(transaction: Transaction): Promise<string> {
  const pickCharacter = () => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  const code = Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
  const { exists } = await transaction.get(getInvites().doc(code));
  return exists ? generateUnusedCode(transaction) : code;
}

export const createInvite = defineCallable(
  () => babyTargetSchema,
  ({ babyId }, context) =>
    runIdempotentTransaction(`createInvite_${babyId}`, context, async (transaction) => {
      const { userId, now } = context;
      const { premiumExpiresAt } = await requireOwnedBaby(transaction, babyId, userId);
      if (premiumExpiresAt === null || premiumExpiresAt <= now) {
        throw new AppError('premiumRequired', `premiumExpiresAt of baby ${babyId} is ${premiumExpiresAt}`);
      }
      await checkMemberLimit(transaction, babyId);
      const invite: Invite = {
        code: await generateUnusedCode(transaction),
        babyId,
        createdBy: userId,
        expiresAt: now + INVITE_VALIDITY_DAYS * DAY_MS,
        usedBy: null,
        revoked: false,
      };

      transaction.create(getInvites().doc(invite.code), invite);
      return invite;
    }),
);

export const revokeInvite = defineCallable(
  () => inviteTargetSchema,
  ({ babyId, code }, context) =>
    runIdempotentTransaction(`revokeInvite_${code}`, context, async (transaction) => {
      await requireOwnedBaby(transaction, babyId, context.userId);
      const reference = getInvites().doc(code);
      const invite = (await transaction.get(reference)).data();
      if (invite?.babyId !== babyId)
        throw new AppError('codeUnknown', `baby ${babyId} has no invite ${code}`);
      if (invite.usedBy !== null) throw new AppError('codeUsed', `invite ${code} is used`);

      transaction.update(reference, { revoked: true });
      return null;
    }),
);
