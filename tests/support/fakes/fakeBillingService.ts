import { buildEntitlement, type Subscription } from '../../../src/domain/premium/entitlement';
import { MONTH_COUNT_BY_PLAN, type Offer } from '../../../src/domain/premium/plans';
import { DAY_MS } from '../../../src/domain/time/duration';
import type { BillingService } from '../../../src/services/billing/billingService';
import type { FakeContext } from './fakeServices';

const OFFERS: Offer[] = [
  { plan: 'm12', displayPrice: '£49.99', price: 49.99, currencyCode: 'GBP' },
  { plan: 'm3', displayPrice: '£19.99', price: 19.99, currencyCode: 'GBP' },
  { plan: 'm1', displayPrice: '£7.99', price: 7.99, currencyCode: 'GBP' },
];

/** An owner's trial ends at the earliest `premiumExpiresAt` of their babies. A purchased month has 30 days. */
export function createFakeBillingService({ server, clock, getUserId }: FakeContext) {
  const subscriptionsByUserId = new Map<string, Subscription[]>();

  function readEntitlement(userId = getUserId()) {
    const trialEnds = [...server.babies.values()]
      .filter((baby) => baby.ownerId === userId)
      .map((baby) => baby.premiumExpiresAt ?? 0);
    const trialEndsAt = trialEnds.length > 0 ? Math.min(...trialEnds) : null;
    return buildEntitlement({ userId, trialEndsAt }, subscriptionsByUserId.get(userId) ?? [], clock.getNow());
  }

  function setSubscription(fields: Partial<Subscription> & Pick<Subscription, 'expiresAt'>) {
    subscriptionsByUserId.set(getUserId(), [
      { store: 'appStore', plan: 'm3', renewalStatus: 'on', ...fields },
    ]);
    server.publishChanges();
  }

  const service: BillingService = {
    getOffers: async () => OFFERS,
    async purchase(plan) {
      setSubscription({ plan, expiresAt: clock.getNow() + MONTH_COUNT_BY_PLAN[plan] * 30 * DAY_MS });
      return { outcome: 'active', entitlement: readEntitlement() };
    },
    restore: async () => ({ outcome: 'nothingToRestore' }),
    getEntitlement: async () => ({ entitlement: readEntitlement(), serverTime: clock.getNow() }),
    subscribeToEntitlement: (userId, observer) =>
      server.subscribeToValue(() => readEntitlement(userId), observer),
    syncPurchases: async () => {},
    subscribeToPurchaseChanges: () => () => {},
  };
  return { ...service, setSubscription };
}
