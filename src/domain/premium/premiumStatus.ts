import { DAY_MS } from '../time/duration';
import { hasFeature, type AccessInput } from './access';
import { getPremiumExpiry, TRIAL_DAYS, type Entitlement } from './entitlement';

/** What the app tells the user about their Premium. */
export type PremiumStatus =
  | { type: 'trial'; endsAt: number; daysLeft: number }
  | { type: 'renewing' | 'cancelled' | 'gracePeriod' | 'shared' | 'trialEnded' | 'expired'; endsAt: number }
  | { type: 'onHold' | 'paused' | 'unverified' | 'free'; endsAt: null };

const SUBSCRIBER_STATUS_TYPES: readonly PremiumStatus['type'][] = [
  'renewing',
  'cancelled',
  'gracePeriod',
  'onHold',
  'paused',
];

/** True while the store holds a subscription, which the user must manage there instead of buying another. */
export function hasSubscription({ type }: PremiumStatus): boolean {
  return SUBSCRIBER_STATUS_TYPES.includes(type);
}

function getSubscriptionStatus(entitlement: Entitlement, now: number): PremiumStatus | null {
  const { expiresAt: endsAt, renewalStatus } = entitlement;
  if (endsAt === null) return null;
  if (renewalStatus === 'paused') return { type: 'paused', endsAt: null };
  if (renewalStatus === 'paymentFailed')
    return now < endsAt ? { type: 'gracePeriod', endsAt } : { type: 'onHold', endsAt: null };
  if (renewalStatus === 'on' && now < (getPremiumExpiry(entitlement) ?? 0))
    return { type: 'renewing', endsAt };
  return now < endsAt ? { type: 'cancelled', endsAt } : null;
}

export function getPremiumStatus(input: AccessInput): PremiumStatus {
  const { baby, entitlement, hasAllowanceExpired, now } = input;
  if (hasAllowanceExpired) {
    const wouldHavePremium = hasFeature('fullSchedule', { ...input, hasAllowanceExpired: false });
    if (wouldHavePremium || entitlement?.renewalStatus === 'on') return { type: 'unverified', endsAt: null };
  }
  const subscriptionStatus = entitlement && getSubscriptionStatus(entitlement, now);
  if (subscriptionStatus) return subscriptionStatus;

  const trialEndsAt = entitlement?.trialEndsAt ?? 0;
  const expiresAt = entitlement?.expiresAt ?? 0;
  const sharedEndsAt = baby.premiumExpiresAt ?? 0;
  if (sharedEndsAt > Math.max(now, trialEndsAt)) return { type: 'shared', endsAt: sharedEndsAt };
  if (now < trialEndsAt) {
    // A phone's clock may be slightly behind the server's, which started the trial.
    const daysLeft = Math.min(TRIAL_DAYS, Math.ceil((trialEndsAt - now) / DAY_MS));
    return { type: 'trial', endsAt: trialEndsAt, daysLeft };
  }
  if (expiresAt > trialEndsAt) return { type: 'expired', endsAt: expiresAt };
  return trialEndsAt > 0 ? { type: 'trialEnded', endsAt: trialEndsAt } : { type: 'free', endsAt: null };
}
