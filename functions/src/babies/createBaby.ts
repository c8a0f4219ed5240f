import type { Baby } from '../../../src/domain/baby/baby';
import { createBabyInputSchema } from '../../../src/domain/baby/babySchema';
import { getPremiumExpiry, TRIAL_DAYS, type Entitlement } from '../../../src/domain/premium/entitlement';
import { DAY_MS } from '../../../src/domain/time/duration';
import { defineCallable, type CallContext } from '../common/callable';
import { getBabies, getEntitlements } from '../common/database';
import { runIdempotentTransaction } from '../common/idempotency';
import { getMembershipReference, prepareMembership } from '../common/membership';

/** Starts the trial unless the account has already had one. */
function applyTrial(current: Entitlement | undefined, { userId, now }: CallContext): Entitlement {
  if (current?.trialEndsAt) return current;
  return {
    userId,
    plan: null,
    expiresAt: null,
    ...current,
    status: current?.status === 'active' ? 'active' : 'trial',
    trialEndsAt: now + TRIAL_DAYS * DAY_MS,
  };
}

export const createBaby = defineCallable(createBabyInputSchema, (input, context) =>
  runIdempotentTransaction('createBaby', context, async (transaction) => {
    const { userId, now } = context;
    const babyReference = getBabies().doc();
    const entitlementReference = getEntitlements().doc(userId);
    const membership = await prepareMembership(transaction, context, {
      babyId: babyReference.id,
      role: 'owner',
    });
    const entitlement = applyTrial((await transaction.get(entitlementReference)).data(), context);
    const baby: Baby = {
      ...input,
      id: babyReference.id,
      ownerId: userId,
      scheduleMode: 'ageBased',
      napCountOverride: null,
      premiumExpiresAt: getPremiumExpiry(entitlement),
      createdAt: now,
      deletedAt: null,
    };

    transaction.create(babyReference, baby);
    transaction.create(getMembershipReference(baby.id, userId), membership);
    transaction.set(entitlementReference, entitlement);
    return baby;
  }),
);
