import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing';
import { AppError, getErrorCode, type ErrorCode } from '../../domain/errors';
import type { Entitlement } from '../../domain/premium/entitlement';
import { PLANS, PRODUCT_ID_BY_PLAN, type Offer, type Plan } from '../../domain/premium/plans';
import type { BillingServer } from './billingServer';
import type { BillingResult, BillingService } from './billingService';

function rethrowAs(code: ErrorCode) {
  return (cause: unknown): never => {
    throw new AppError(code, String(cause), { cause });
  };
}

/** True when the server answered, so that sending the purchase again would not help. */
function isRefusal(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'purchaseInvalid' || code === 'purchaseOwnedByOtherAccount';
}

export function createBillingService(server: BillingServer, storeModule: StoreBillingModule): BillingService {
  const syncedKeys = new Set<string>();
  const changeListeners = new Set<() => void>();

  /** Finishes `purchase` only after the server has recorded it, for this account or for the one that owns it. */
  async function verifyPurchase({ id, purchaseToken }: StorePurchase): Promise<Entitlement> {
    try {
      const entitlement = await server.verifyPurchase(storeModule.store, purchaseToken);
      await storeModule.finishPurchase?.(id);
      return entitlement;
    } catch (error) {
      if (getErrorCode(error) === 'purchaseOwnedByOtherAccount') await storeModule.finishPurchase?.(id);
      throw error;
    }
  }

  async function completePurchase(purchase: StorePurchase): Promise<BillingResult> {
    let entitlement: Entitlement;
    try {
      entitlement = await verifyPurchase(purchase);
    } catch (error) {
      if (isRefusal(error)) throw error;
      changeListeners.forEach((listener) => listener());
      return { outcome: 'unconfirmed' };
    }
    // StoreKit can answer a purchase with an unfinished transaction that has already expired.
    if (entitlement.status !== 'active')
      throw new AppError('purchaseFailed', `entitlement.status is ${entitlement.status} after the purchase`);
    return { outcome: 'active', entitlement };
  }

  async function getOffers(): Promise<Offer[]> {
    const products = await storeModule
      .getProducts(Object.values(PRODUCT_ID_BY_PLAN))
      .catch(rethrowAs('storeUnavailable'));
    if (products.length === 0) throw new AppError('storeUnavailable', 'getProducts returned no product');
    return PLANS.flatMap((plan) =>
      products
        .filter(({ productId }) => productId === PRODUCT_ID_BY_PLAN[plan])
        .map(({ displayPrice, price, currencyCode }) => ({ plan, displayPrice, price, currencyCode })),
    );
  }

  async function restorePurchases(): Promise<BillingResult> {
    const wasReloaded = await storeModule.reloadPurchases?.().catch(rethrowAs('storeUnavailable'));
    if (wasReloaded === false) return { outcome: 'cancelled' };
    const purchases = await storeModule.getPurchases().catch(rethrowAs('storeUnavailable'));
    const results = await Promise.allSettled(purchases.map(verifyPurchase));
    for (const result of results) {
      if (result.status === 'fulfilled' && result.value.status === 'active')
        return { outcome: 'active', entitlement: result.value };
    }
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    return { outcome: 'nothingToRestore' };
  }

  async function purchasePlan(plan: Plan): Promise<BillingResult> {
    const accountToken = await server.getAccountToken();
    const result = await storeModule
      .purchaseProduct(PRODUCT_ID_BY_PLAN[plan], accountToken)
      .catch(rethrowAs('purchaseFailed'));
    switch (result.status) {
      case 'purchased':
        return completePurchase(result.purchase);
      case 'alreadyOwned':
        return restorePurchases();
      case 'unavailable':
        throw new AppError('storeUnavailable', `the store cannot sell plan ${plan}`);
      default:
        return { outcome: result.status };
    }
  }

  return {
    getOffers,
    purchase: purchasePlan,
    restore: restorePurchases,
    getEntitlement: server.getEntitlement,
    subscribeToEntitlement: server.subscribeToEntitlement,

    async syncPurchases(userId) {
      for (const purchase of await storeModule.getPurchases()) {
        const key = `${userId}:${purchase.id}`;
        if (syncedKeys.has(key)) continue;
        await verifyPurchase(purchase).catch((error: unknown) => {
          if (!isRefusal(error)) throw error;
        });
        syncedKeys.add(key);
      }
    },

    subscribeToPurchaseChanges(listener) {
      changeListeners.add(listener);
      const subscription = storeModule.addListener('onPurchasesChanged', listener);
      return () => {
        changeListeners.delete(listener);
        subscription.remove();
      };
    },
  };
}
