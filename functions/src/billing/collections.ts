import { createHash } from 'node:crypto';

import type { Subscription } from '../../../src/domain/premium/entitlement';
import type { Store } from '../../../src/domain/premium/plans';
import { getCollection } from '../common/database';

export interface PurchaseRecord extends Subscription {
  id: string;
  userId: string;
  /** The `id` of the record that this one replaced. */
  replacedId: string | null;
  /** When the request that returned this state was sent to the store. */
  fetchedAt: number;
}

export const getPurchases = () => getCollection<PurchaseRecord>('purchases');

/** Keyed by user id. `accountToken` ties a store purchase to the account without revealing who it is. */
export const getBillingAccounts = () => getCollection<{ accountToken: string }>('billingAccounts');

/** Hashes `subscriptionId`, because a Google Play token is not always a valid document id. */
export function getPurchaseId(store: Store, subscriptionId: string): string {
  return `${store}_${createHash('sha256').update(subscriptionId).digest('hex')}`;
}
