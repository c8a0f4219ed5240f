import type { Baby } from '../baby/baby';
import { getPremiumExpiry, type Entitlement } from './entitlement';

/** Everything that is not listed here is free. */
export type PremiumFeature =
  'fullSchedule' | 'upcoming' | 'monthlyInsights' | 'fullHistory' | 'allArticles' | 'invites';

export interface AccessInput {
  baby: Pick<Baby, 'premiumExpiresAt'>;
  /** The signed-in caregiver's own entitlement; null until the server has sent it. */
  entitlement: Entitlement | null;
  /** True after a check failed more than `OFFLINE_ALLOWANCE_MS` after the last successful one. */
  hasAllowanceExpired: boolean;
  now: number;
}

/** The owner's Premium covers every caregiver. A caregiver's own Premium covers everything except inviting. */
export function hasFeature(
  feature: PremiumFeature,
  { baby, entitlement, hasAllowanceExpired, now }: AccessInput,
): boolean {
  if (hasAllowanceExpired) return false;
  if (now < (baby.premiumExpiresAt ?? 0)) return true;
  return feature !== 'invites' && entitlement !== null && now < (getPremiumExpiry(entitlement) ?? 0);
}
