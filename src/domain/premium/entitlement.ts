export const TRIAL_DAYS = 30;

export type Plan = 'm1' | 'm3' | 'm12';

export interface Entitlement {
  userId: string;
  status: 'none' | 'trial' | 'active' | 'expired';
  plan: Plan | null;
  trialEndsAt: number | null;
  expiresAt: number | null;
}

/** Returns the later of the trial's end and the subscription's end, or null when neither exists. */
export function getPremiumExpiry({ trialEndsAt, expiresAt }: Entitlement): number | null {
  return trialEndsAt === null && expiresAt === null ? null : Math.max(trialEndsAt ?? 0, expiresAt ?? 0);
}
