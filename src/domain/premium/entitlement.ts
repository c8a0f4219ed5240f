import { maxBy } from 'es-toolkit/array';

import { DAY_MS } from '../time/duration';
import type { Plan, Store } from './plans';

export const TRIAL_DAYS = 30;

/** How long the last known status holds while it cannot be confirmed. */
export const OFFLINE_ALLOWANCE_MS = 3 * DAY_MS;

/** With every status except `off`, the store will charge again. */
export type RenewalStatus = 'on' | 'off' | 'paymentFailed' | 'paused';

export interface Subscription {
  store: Store;
  plan: Plan;
  /** The end of the paid or grace period. A refund, hold or pause moves it into the past. */
  expiresAt: number;
  renewalStatus: RenewalStatus;
}

export interface Entitlement {
  userId: string;
  /** As of the last write. Access follows the dates, which stay correct as time passes. */
  status: 'none' | 'trial' | 'active' | 'expired';
  plan: Plan | null;
  trialEndsAt: number | null;
  expiresAt: number | null;
  /** Absent, like `renewalStatus`, until the first purchase. */
  store?: Store | null;
  renewalStatus?: RenewalStatus | null;
}

/**
 * Returns when Premium ends, or null without a trial or subscription. A renewing subscription outlasts its
 * period by `OFFLINE_ALLOWANCE_MS`, so that it does not lock before the renewal is known to every phone.
 */
export function getPremiumExpiry({ trialEndsAt, expiresAt, renewalStatus }: Entitlement): number | null {
  if (expiresAt === null) return trialEndsAt;
  return Math.max(trialEndsAt ?? 0, expiresAt + (renewalStatus === 'on' ? OFFLINE_ALLOWANCE_MS : 0));
}

export function isStoreBilling(entitlement: Entitlement | null): boolean {
  return (entitlement?.renewalStatus ?? 'off') !== 'off';
}

function getStatus(trialEndsAt: number | null, expiresAt: number | null, now: number): Entitlement['status'] {
  if (now < (expiresAt ?? 0)) return 'active';
  if (now < (trialEndsAt ?? 0)) return 'trial';
  return trialEndsAt === null && expiresAt === null ? 'none' : 'expired';
}

/** Builds an account's entitlement from its trial and from the subscription that ends last. */
export function buildEntitlement(
  { userId, trialEndsAt }: Pick<Entitlement, 'userId' | 'trialEndsAt'>,
  subscriptions: readonly Subscription[],
  now: number,
): Entitlement {
  const latest = maxBy(subscriptions, (subscription) => subscription.expiresAt);
  const expiresAt = latest?.expiresAt ?? null;
  return {
    userId,
    status: getStatus(trialEndsAt, expiresAt, now),
    plan: latest?.plan ?? null,
    trialEndsAt,
    expiresAt,
    store: latest?.store ?? null,
    renewalStatus: latest?.renewalStatus ?? null,
  };
}
