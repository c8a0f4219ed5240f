import { doc } from 'firebase/firestore';

import type { Entitlement } from '../../domain/premium/entitlement';
import type { Store } from '../../domain/premium/plans';
import { callFunction, type FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToDocument } from '../firebase/serverSnapshots';
import type { BillingService } from './billingService';

export interface BillingServer extends Pick<BillingService, 'getEntitlement' | 'subscribeToEntitlement'> {
  getAccountToken(): Promise<string>;
  verifyPurchase(store: Store, purchaseToken: string): Promise<Entitlement>;
}

/** The billing functions are idempotent, so they need no distinct `requestId` to recognize a retry. */
const ENVELOPE = { requestId: 'billing' };

export function createBillingServer(client: FirebaseClient): BillingServer {
  return {
    getAccountToken: () => callFunction(client, 'getAccountToken', ENVELOPE),
    getEntitlement: () => callFunction(client, 'getEntitlement', ENVELOPE),
    verifyPurchase: (store, purchaseToken) =>
      callFunction(client, 'verifyPurchase', { ...ENVELOPE, store, purchaseToken }),
    subscribeToEntitlement: (userId, observer) =>
      subscribeToDocument(doc(client.firestore, 'entitlements', userId), observer),
  };
}
