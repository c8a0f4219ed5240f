import type { Entitlement } from '../../domain/premium/entitlement';
import type { Offer, Plan } from '../../domain/premium/plans';
import type { Observer, Unsubscribe } from '../subscription';

interface EntitlementCheck {
  entitlement: Entitlement;
  serverTime: number;
}

/** `pending` awaits approval or payment in the store. `unconfirmed` is paid but has not reached the server. */
export type IncompleteOutcome = 'pending' | 'unconfirmed' | 'cancelled' | 'nothingToRestore';

export type BillingResult = { outcome: 'active'; entitlement: Entitlement } | { outcome: IncompleteOutcome };

export interface BillingService {
  /** Returns at least one offer, longest plan first. */
  getOffers(): Promise<Offer[]>;
  purchase(plan: Plan): Promise<BillingResult>;
  /** May ask the user to sign in to the store, so it must follow a tap. */
  restore(): Promise<BillingResult>;
  /** Asks the server, never a cache. */
  getEntitlement(): Promise<EntitlementCheck>;
  /** Reports null while the account has had neither a trial nor a purchase. */
  subscribeToEntitlement(userId: string, observer: Observer<Entitlement | null>): Unsubscribe;
  /** Sends the server each of the phone's purchases that it has not answered since the app started. */
  syncPurchases(userId: string): Promise<void>;
  /** Calls `listener` when `syncPurchases` has something new to send. */
  subscribeToPurchaseChanges(listener: () => void): Unsubscribe;
}
