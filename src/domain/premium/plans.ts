/** Longest first, as the Premium screen lists them. */
export const PLANS = ['m12', 'm3', 'm1'] as const;
export type Plan = (typeof PLANS)[number];

export const MONTH_COUNT_BY_PLAN: Record<Plan, number> = { m1: 1, m3: 3, m12: 12 };

/** Each id names a product in the App Store and a base plan in Google Play. */
export const PRODUCT_ID_BY_PLAN: Record<Plan, string> = {
  m1: 'premium1m',
  m3: 'premium3m',
  m12: 'premium12m',
};

export const STORES = ['appStore', 'playStore'] as const;
export type Store = (typeof STORES)[number];

export interface Offer {
  plan: Plan;
  /** The price of one period, as the store formats it. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

export function findPlan(productId: string | null | undefined): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_ID_BY_PLAN[plan] === productId);
}

export function getMonthlyPrice({ plan, price }: Offer): number {
  return price / MONTH_COUNT_BY_PLAN[plan];
}

/** Returns the whole percentage that `offer` saves over the monthly plan in `offers`, or 0. */
export function getSavingPercent(offer: Offer, offers: readonly Offer[]): number {
  const monthlyOffer = offers.find(({ plan }) => plan === 'm1');
  if (!monthlyOffer) return 0;
  return Math.max(0, Math.round(100 * (1 - getMonthlyPrice(offer) / monthlyOffer.price)));
}
