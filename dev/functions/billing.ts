import { z } from 'zod/v3';

import { getBillingAccounts } from '../../functions/src/billing/collections';
import { readAccount, writeEntitlement } from '../../functions/src/billing/entitlementWriter';
import {
  defineAppStoreNotifications,
  defineVerifyPurchase,
  refreshPurchase,
} from '../../functions/src/billing/storeFunctions';
import { defineCallable } from '../../functions/src/common/callable';
import { getDatabase } from '../../functions/src/common/database';
import { AppError } from '../../src/domain/errors';
import { buildEntitlement } from '../../src/domain/premium/entitlement';
import { findPlan } from '../../src/domain/premium/plans';
import { DAY_MS, floorToMinute } from '../../src/domain/time/duration';
import { STORE_EVENTS } from '../billingScript';
import { applyStoreEvent, createFakeSubscription, fakeStoreClient, getFakeSubscriptions } from './fakeStore';

const loadFakeClient = async () => fakeStoreClient;

// `handlePlayNotification` is left out, because it would need the Pub/Sub emulator.
export { getAccountToken, getEntitlement } from '../../functions/src/billing/accountCallables';
export const verifyPurchase = defineVerifyPurchase(loadFakeClient);
export const handleAppStoreNotification = defineAppStoreNotifications(loadFakeClient);

/** The stand-in store's payment sheet. It grants nothing until `verifyPurchase` is called. */
export const createFakePurchase = defineCallable(
  () => z.object({ productId: z.string(), accountToken: z.string().uuid() }),
  ({ productId, accountToken }) => {
    const plan = findPlan(productId);
    if (!plan) throw new AppError('invalidInput', `productId ${productId} is not a plan`);
    return createFakeSubscription(plan, accountToken);
  },
);

/** Changes the caller's subscriptions in the stand-in store, and refreshes them as a notification would. */
export const sendFakeStoreEvent = defineCallable(
  () => z.object({ event: z.enum(STORE_EVENTS) }),
  async ({ event }, { userId }) => {
    const accountToken = (await getBillingAccounts().doc(userId).get()).data()?.accountToken ?? '';
    const subscriptions = await getFakeSubscriptions().where('accountToken', '==', accountToken).get();
    for (const document of subscriptions.docs) {
      await applyStoreEvent(document.data(), event);
      await refreshPurchase(fakeStoreClient, document.id);
    }
  },
);

export const setFakeTrial = defineCallable(
  () => z.object({ daysLeft: z.number().int() }),
  ({ daysLeft }, { userId, now }) =>
    getDatabase().runTransaction(async (transaction) => {
      const account = await readAccount(transaction, userId);
      const trialEndsAt = floorToMinute(now) + daysLeft * DAY_MS;
      writeEntitlement(
        transaction,
        account,
        buildEntitlement({ userId, trialEndsAt }, account.purchases, now),
      );
    }),
);
