import { getDatabase, getEntitlements } from '../common/database';
import { getBillingAccounts, getPurchases } from './collections';

/** Deletes the user's billing data, after which another account can restore their subscription. */
export function releasePurchases(userId: string): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    const purchases = await transaction.get(getPurchases().where('userId', '==', userId));
    for (const purchase of purchases.docs) transaction.delete(purchase.ref);
    transaction.delete(getBillingAccounts().doc(userId));
    transaction.delete(getEntitlements().doc(userId));
  });
}
