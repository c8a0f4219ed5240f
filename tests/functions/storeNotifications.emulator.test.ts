import { recordSubscription } from '../../functions/src/billing/recordSubscription';
import {
  defineAppStoreNotifications,
  definePlayNotifications,
} from '../../functions/src/billing/storeFunctions';
import { appStore, createAccount, createPlaySubscriber, loadClient, playStore } from './billingEnvironment';

jest.mock('firebase-functions/logger');

/** Resolves to the HTTP status. */
const sendAppStoreNotification = (body) =>
  new Promise((sendStatus) => defineAppStoreNotifications(loadClient)({ body, headers: {} }, { sendStatus }));

const sendPlayNotification = (purchaseToken) =>
  definePlayNotifications(loadClient).run({
    data: { message: { json: { subscriptionNotification: { purchaseToken } } } },
  });

describe('store notifications', () => {
  it.each([
    ['renewal', { transaction: { expiresDate: Date.parse('2045-07-01') } }, '2045-07-04'],
    ['cancellation', { renewal: { autoRenewStatus: 0 } }, '2045-04-01'],
    [
      'grace period',
      { status: 4, renewal: { gracePeriodExpiresDate: Date.parse('2045-04-17') } },
      '2045-04-17',
    ],
    ['refund', { status: 5, transaction: { revocationDate: Date.parse('2026-02-01') } }, '2026-02-01'],
  ])('apply an App Store %s', async (_name, fields, expectedExpiry) => {
    const { verifyPurchase, readBabyExpiry } = await createAccount();
    const { id, purchaseToken } = appStore.setSubscription();
    await verifyPurchase('appStore', purchaseToken);

    await sendAppStoreNotification(appStore.setSubscription(fields, id).notification);

    expect(await readBabyExpiry()).toBe(Date.parse(expectedExpiry));
  });

  it.each([
    ['CANCELED', 'active'],
    ['IN_GRACE_PERIOD', 'active'],
    ['ON_HOLD', 'expired'],
    ['PAUSED', 'expired'],
    ['EXPIRED', 'expired'],
  ])('apply the Google Play state %s', async (state, status) => {
    const { purchaseToken, readEntitlement } = await createPlaySubscriber();

    await sendPlayNotification(playStore.setSubscription({ state }, purchaseToken));

    expect(await readEntitlement()).toMatchObject({ status });
  });

  it('deliver a purchase that the app never sent', async () => {
    const { accountToken, readEntitlement } = await createAccount();

    await sendPlayNotification(playStore.setSubscription({ accountToken }));

    expect(await readEntitlement()).toMatchObject({ status: 'active' });
  });

  it('do not acknowledge a purchase that belongs to no account', async () => {
    const purchaseToken = playStore.setSubscription();

    await sendPlayNotification(purchaseToken);

    expect(playStore.wasAcknowledged(purchaseToken)).toBe(false);
  });

  it('ask Apple to retry while its API fails', async () => {
    appStore.server.failure = { status: 500 };

    expect(await sendAppStoreNotification(appStore.setSubscription().notification)).toBe(503);
  });

  it('keep a refund when an earlier fetch is recorded after it', async () => {
    const { purchaseToken, readEntitlement } = await createPlaySubscriber();
    const fetchedAt = Date.now() - 1;
    const staleSubscription = await playStore.client.fetchSubscription(purchaseToken);
    await sendPlayNotification(playStore.setSubscription({ state: 'EXPIRED' }, purchaseToken));

    await recordSubscription(staleSubscription, { fetchedAt });

    expect(await readEntitlement()).toMatchObject({ status: 'expired' });
  });
});
