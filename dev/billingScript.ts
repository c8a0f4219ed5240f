export const PURCHASE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
  'forged',
  'unavailable',
] as const;

/** What the stand-in store can do to a subscription. */
export const STORE_EVENTS = ['renew', 'cancel', 'gracePeriod', 'hold', 'pause', 'refund'] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

export interface BillingScript {
  /** `pending` completes after `approvalDelayMs`. `unavailable` also fails the prices and the restore. */
  outcome: (typeof PURCHASE_OUTCOMES)[number];
  replyDelayMs: number;
  approvalDelayMs: number;
}

let script: BillingScript = { outcome: 'purchased', replyDelayMs: 300, approvalDelayMs: 60_000 };

export const getBillingScript = () => script;

export function updateBillingScript(changes: Partial<BillingScript>): BillingScript {
  script = { ...script, ...changes };
  return script;
}
