import { randomUUID } from 'node:crypto';

import { DateTime } from 'luxon';
import { z } from 'zod/v3';

import type { StoreClient, StoreSubscription } from '../../functions/src/billing/storeClient';
import { getCollection } from '../../functions/src/common/database';
import type { Subscription } from '../../src/domain/premium/entitlement';
import { MONTH_COUNT_BY_PLAN, type Plan } from '../../src/domain/premium/plans';
import { DAY_MS, floorToMinute } from '../../src/domain/time/duration';
import type { StoreEvent } from '../billingScript';

const GRACE_PERIOD_MS = 16 * DAY_MS;

const notificationSchema = z.object({ purchaseToken: z.string() });

/** The stand-in store's own records. A subscription's `id` is also its purchase token. */
export const getFakeSubscriptions = () => getCollection<StoreSubscription>('fakeStoreSubscriptions');

function addPeriod(start: number, plan: Plan): number {
  return DateTime.fromMillis(start, { zone: 'UTC' }).plus({ months: MONTH_COUNT_BY_PLAN[plan] }).toMillis();
}

/** Resolves to the purchase token. */
export async function createFakeSubscription(plan: Plan, accountToken: string): Promise<string> {
  const id = randomUUID();
  const expiresAt = addPeriod(Date.now(), plan);
  await getFakeSubscriptions()
    .doc(id)
    .set({ id, store: 'appStore', plan, accountToken, replacedId: null, expiresAt, renewalStatus: 'on' });
  return id;
}

export async function applyStoreEvent({ id, plan, expiresAt }: StoreSubscription, event: StoreEvent) {
  const now = floorToMinute(Date.now());
  const changesByEvent: Record<StoreEvent, Partial<Subscription>> = {
    renew: { expiresAt: addPeriod(Math.max(now, expiresAt), plan), renewalStatus: 'on' },
    cancel: { renewalStatus: 'off' },
    gracePeriod: { expiresAt: now + GRACE_PERIOD_MS, renewalStatus: 'paymentFailed' },
    hold: { expiresAt: now, renewalStatus: 'paymentFailed' },
    pause: { expiresAt: now, renewalStatus: 'paused' },
    refund: { expiresAt: now, renewalStatus: 'off' },
  };
  await getFakeSubscriptions().doc(id).update(changesByEvent[event]);
}

export const fakeStoreClient: StoreClient = {
  fetchSubscription: async (purchaseToken) =>
    (await getFakeSubscriptions().where('id', '==', purchaseToken).get()).docs[0]?.data() ?? null,
  readNotification: async (body) => notificationSchema.safeParse(body).data?.purchaseToken ?? null,
};
