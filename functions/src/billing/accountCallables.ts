import { randomUUID } from 'node:crypto';

import { z } from 'zod/v3';

import { buildEntitlement, type Entitlement } from '../../../src/domain/premium/entitlement';
import { defineCallable, type CallContext } from '../common/callable';
import { getDatabase, getEntitlements } from '../common/database';
import { getBillingAccounts } from './collections';

const createEmptySchema = () => z.object({});

export async function readEntitlement({ userId, now }: CallContext): Promise<Entitlement> {
  const stored = (await getEntitlements().doc(userId).get()).data();
  return stored ?? buildEntitlement({ userId, trialEndsAt: null }, [], now);
}

export const getEntitlement = defineCallable(createEmptySchema, async (_input, context) => ({
  entitlement: await readEntitlement(context),
  serverTime: context.now,
}));

/** Returns the UUID that the app attaches to the caller's purchases. */
export const getAccountToken = defineCallable(createEmptySchema, (_input, { userId }) =>
  getDatabase().runTransaction(async (transaction) => {
    const reference = getBillingAccounts().doc(userId);
    const account = (await transaction.get(reference)).data();
    if (account) return account.accountToken;
    const accountToken = randomUUID();
    transaction.create(reference, { accountToken });
    return accountToken;
  }),
);
