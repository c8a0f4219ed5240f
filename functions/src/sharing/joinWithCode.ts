import type { Transaction } from 'firebase-admin/firestore';

import type { Baby } from '../../../src/domain/baby/baby';
import { AppError } from '../../../src/domain/errors';
import { getInviteStatus, joinInputSchema } from '../../../src/domain/sharing/invite';
import { requireBaby } from '../common/babyAccess';
import { defineCallable, type CallContext } from '../common/callable';
import { getInvites } from '../common/database';
import { runIdempotentTransaction } from '../common/idempotency';
import { getMembershipReference, prepareMembership } from '../common/membership';
import { runRateLimitedAttempt } from './joinAttempts';
import { checkMemberLimit } from './memberLimit';

const ERROR_CODE_BY_STATUS = { used: 'codeUsed', revoked: 'codeRevoked', expired: 'codeExpired' } as const;

async function redeemInvite(transaction: Transaction, code: string, context: CallContext): Promise<Baby> {
  const { userId, now } = context;
  const inviteReference = getInvites().doc(code);
  const invite = (await transaction.get(inviteReference)).data();
  if (!invite) throw new AppError('codeUnknown', `invite ${code} does not exist`);
  const status = getInviteStatus(invite, now);
  if (status !== 'open') throw new AppError(ERROR_CODE_BY_STATUS[status], `invite ${code} is ${status}`);

  const { babyId } = invite;
  const baby = await requireBaby(transaction, babyId);
  const membershipReference = getMembershipReference(babyId, userId);
  if ((await transaction.get(membershipReference)).exists) {
    throw new AppError('alreadyMember', `user ${userId} is a member of baby ${babyId}`);
  }
  await checkMemberLimit(transaction, babyId);
  const membership = await prepareMembership(transaction, context, { babyId, role: 'member' });

  transaction.create(membershipReference, membership);
  transaction.update(inviteReference, { usedBy: userId });
  return baby;
}

export const joinWithCode = defineCallable(
  () => joinInputSchema,
  ({ code }, context) =>
    runRateLimitedAttempt(context, () =>
      runIdempotentTransaction(`joinWithCode_${code}`, context, (transaction) =>
        redeemInvite(transaction, code, context),
      ),
    ),
);
