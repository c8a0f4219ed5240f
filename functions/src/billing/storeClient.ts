import { error as logError } from 'firebase-functions/logger';

import { AppError } from '../../../src/domain/errors';
import type { Subscription } from '../../../src/domain/premium/entitlement';
import type { Store } from '../../../src/domain/premium/plans';
import { SECOND_MS } from '../../../src/domain/time/duration';

export const STORE_TIMEOUT_MS = 20 * SECOND_MS;

/** A subscription's current state, as its store reports it. */
export interface StoreSubscription extends Subscription {
  /** Stays the same across renewals: Apple's original transaction id, or Google's purchase token. */
  id: string;
  /** The `id` of the subscription that this one continues after a plan change or a resubscription. */
  replacedId: string | null;
  /** Null for a purchase that was made outside the app, such as a redeemed code. */
  accountToken: string | null;
  /** Present while the store awaits confirmation that the purchase was delivered. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreClient {
  /** Resolves to null for a forged, unknown or unpaid purchase. Rejects when the store cannot answer. */
  fetchSubscription(purchaseToken: string): Promise<StoreSubscription | null>;
  /** Returns the purchase token in a server notification, or null when `body` is forged or has none. */
  readNotification(body: unknown): Promise<string | null>;
}

export type LoadStoreClient = (store: Store) => Promise<StoreClient>;

/** Logs the failure, since its cause may be a wrong key or permission that only an operator can correct. */
export function throwStoreUnavailable(message: string): never {
  logError(message);
  throw new AppError('storeUnavailable', message);
}
