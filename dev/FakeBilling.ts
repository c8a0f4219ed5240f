import { delay } from 'es-toolkit/promise';

import type { StoreBillingModule, StorePurchase } from '../modules/store-billing';
import { PLANS, PRODUCT_ID_BY_PLAN, type Plan } from '../src/domain/premium/plans';
import type { BillingService } from '../src/services/billing/billingService';
import { createStoreBillingService } from '../src/services/billing/storeBillingService';
import { callFunction, type FirebaseClient } from '../src/services/firebase/firebaseClient';
import { getBillingScript } from './billingScript';

const PRICE_BY_PLAN: Record<Plan, number> = { m1: 7.99, m3: 19.99, m12: 49.99 };

const PRODUCTS = PLANS.map((plan) => ({
  productId: PRODUCT_ID_BY_PLAN[plan],
  displayPrice: `$${PRICE_BY_PLAN[plan]}`,
  price: PRICE_BY_PLAN[plan],
  currencyCode: 'USD',
}));

async function contactStore() {
  await delay(getBillingScript().replyDelayMs);
  if (getBillingScript().outcome === 'unavailable') throw new Error('the scripted outcome is unavailable');
}

function createFakeStoreModule(client: FirebaseClient): StoreBillingModule {
  const purchases: StorePurchase[] = [];
  const listeners = new Set<() => void>();

  async function createPurchase(productId: string, accountToken: string): Promise<StorePurchase> {
    const id = await callFunction<string>(client, 'createFakePurchase', {
      requestId: 'dev',
      productId,
      accountToken,
    });
    const purchase = { id, purchaseToken: id };
    purchases.push(purchase);
    return purchase;
  }

  async function approvePurchaseLater(productId: string, accountToken: string) {
    await delay(getBillingScript().approvalDelayMs);
    await createPurchase(productId, accountToken);
    listeners.forEach((listener) => listener());
  }

  return {
    store: 'appStore',
    getProducts: () => contactStore().then(() => PRODUCTS),
    reloadPurchases: () => contactStore().then(() => true),
    getPurchases: async () => [...purchases],
    async purchaseProduct(productId, accountToken) {
      const { outcome, replyDelayMs } = getBillingScript();
      await delay(replyDelayMs);
      switch (outcome) {
        case 'purchased':
          return { status: 'purchased', purchase: await createPurchase(productId, accountToken) };
        case 'forged':
          return { status: 'purchased', purchase: { id: 'forged', purchaseToken: 'forged' } };
        case 'pending':
          void approvePurchaseLater(productId, accountToken);
          return { status: 'pending' };
        case 'failed':
          throw new Error('the scripted outcome is failed');
        default:
          return { status: outcome };
      }
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

/** The real billing service over a store that follows `billingScript`. Purchases go through `verifyPurchase`. */
export function createFakeBilling(client: FirebaseClient): BillingService {
  return createStoreBillingService(client, createFakeStoreModule(client));
}
