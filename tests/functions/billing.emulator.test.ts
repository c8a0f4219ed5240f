import { randomUUID } from 'node:crypto';

import { doc, getDoc, setDoc, setLogLevel } from 'firebase/firestore';

import { seedBaby, seedUser } from '../../dev/seed/seedDatabase';
import { getAccountToken, getEntitlement } from '../../functions/src/billing/accountCallables';
import { recordSubscription } from '../../functions/src/billing/recordSubscription';
import { releasePurchases } from '../../functions/src/billing/releasePurchases';
import {
  defineAppStoreNotifications,
  definePlayNotifications,
  defineVerifyPurchase,
} from '../../functions/src/billing/storeFunctions';
import { getBabies, getCollection, getUsers } from '../../functions/src/common/database';
import { closeEmulatorClients, createSignedInClient } from '../support/emulatorClient';
import { startAppStoreMock } from '../support/stores/appStoreMock';
import { startPlayStoreMock } from '../support/stores/playStoreMock';

// The production functions run in this process, with the real store clients pointed at loopback mocks.
jest.mock('firebase-functions/logger');
setLogLevel('error');

const TRIAL_END = Date.parse('2026-01-01');
const PAST = Date.parse('2026-02-01');
const PERIOD_END = Date.parse('2045-04-01');

let appStore, playStore;
const loadClient = async (store) => (store === 'appStore' ? appStore : playStore).client;

beforeEach(async () => {
  [appStore, playStore] = await Promise.all([startAppStoreMock(), startPlayStoreMock()]);
});
afterEach(() => Promise.all([appStore.server.stopServer(), playStore.server.stopServer()]));
afterAll(closeEmulatorClients);

/** Creates an owner whose trial has ended. */
async function createAccount() {
  const user = await seedUser({ email: `${randomUUID()}@example.com`, displayName: 'Alex' });
  const baby = await seedBaby(user, { name: 'Mila', birthDate: '2025-12-01', premiumExpiresAt: TRIAL_END });
  const runCallable = (callable, data) =>
    callable.run({ auth: { uid: user.id, token: {} }, data: { requestId: 'test', ...data } });
  return {
    userId: user.id,
    accountToken: await runCallable(getAccountToken),
    runCallable,
    verifyPurchase: (store, purchaseToken) =>
      runCallable(defineVerifyPurchase(loadClient), { store, purchaseToken }),
    readEntitlement: async () => (await runCallable(getEntitlement)).entitlement,
    readBabyExpiry: async () => (await getBabies().doc(baby.id).get()).data().premiumExpiresAt,
  };
}

async function createPlaySubscriber() {
  const account = await createAccount();
  const purchaseToken = playStore.setSubscription({ accountToken: account.accountToken });
  await account.verifyPurchase('playStore', purchaseToken);
  return { ...account, purchaseToken };
}

/** Resolves to the HTTP status. */
const sendAppStoreNotification = (body) =>
  new Promise((sendStatus) => defineAppStoreNotifications(loadClient)({ body, headers: {} }, { sendStatus }));

const sendPlayNotification = (purchaseToken) =>
  definePlayNotifications(loadClient).run({
    data: { message: { json: { subscriptionNotification: { purchaseToken } } } },
  });

describe('verifyPurchase', () => {
  it('writes the entitlement of an App Store purchase', async () => {
    const { accountToken, verifyPurchase } = await createAccount();
    const { purchaseToken } = appStore.setSubscription({ transaction: { appAccountToken: accountToken } });

    expect(await verifyPurchase('appStore', purchaseToken)).toMatchObject({
      status: 'active',
      plan: 'm3',
      expiresAt: PERIOD_END,
      trialEndsAt: TRIAL_END,
    });
  });

  it('covers the owner’s baby until 3 days after the renewal date', async () => {
    const { readBabyExpiry } = await createPlaySubscriber();

    expect(await readBabyExpiry()).toBe(Date.parse('2045-04-04'));
  });

  it('acknowledges a Google Play purchase', async () => {
    const { purchaseToken } = await createPlaySubscriber();

    expect(playStore.wasAcknowledged(purchaseToken)).toBe(true);
  });

  it.each(['appStore', 'playStore'])('grants nothing for a forged %s purchase', async (store) => {
    const { verifyPurchase, readBabyExpiry } = await createAccount();

    await expect(verifyPurchase(store, 'forged')).rejects.toMatchObject({
      details: { code: 'purchaseInvalid' },
    });
    expect(await readBabyExpiry()).toBe(TRIAL_END);
  });

  it('grants nothing for a pending purchase', async () => {
    const { accountToken, verifyPurchase } = await createAccount();
    const purchaseToken = playStore.setSubscription({ accountToken, state: 'PENDING' });

    await expect(verifyPurchase('playStore', purchaseToken)).rejects.toMatchObject({
      details: { code: 'purchaseInvalid' },
    });
  });

  it('adds no time for a replayed purchase', async () => {
    const { purchaseToken, verifyPurchase } = await createPlaySubscriber();

    expect(await verifyPurchase('playStore', purchaseToken)).toMatchObject({ expiresAt: PERIOD_END });
  });

  it('grants nothing for a purchase that is replayed after its refund', async () => {
    const { verifyPurchase } = await createAccount();
    const { id, purchaseToken } = appStore.setSubscription();
    appStore.setSubscription({ status: 5, transaction: { revocationDate: PAST } }, id);

    expect(await verifyPurchase('appStore', purchaseToken)).toMatchObject({ status: 'expired' });
  });

  it('grants nothing for another account’s purchase, even when it arrives first', async () => {
    const [buyer, other] = await Promise.all([createAccount(), createAccount()]);
    const purchaseToken = playStore.setSubscription({ accountToken: buyer.accountToken });

    await expect(other.verifyPurchase('playStore', purchaseToken)).rejects.toMatchObject({
      details: { code: 'purchaseOwnedByOtherAccount' },
    });
    expect(await other.readBabyExpiry()).toBe(TRIAL_END);
  });

  it('binds a purchase without an account token to one of two simultaneous callers', async () => {
    const accounts = await Promise.all([createAccount(), createAccount()]);
    const { purchaseToken } = appStore.setSubscription();

    const results = await Promise.allSettled(
      accounts.map((account) => account.verifyPurchase('appStore', purchaseToken)),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('takes a subscription from its first account when the Apple account resubscribes under a second', async () => {
    const [first, second] = await Promise.all([createAccount(), createAccount()]);
    const original = appStore.setSubscription({ transaction: { appAccountToken: first.accountToken } });
    await first.verifyPurchase('appStore', original.purchaseToken);
    const { purchaseToken } = appStore.setSubscription(
      { transaction: { appAccountToken: second.accountToken } },
      original.id,
    );

    await second.verifyPurchase('appStore', purchaseToken);

    expect(await first.readBabyExpiry()).toBe(TRIAL_END);
  });

  it('ignores a token that a plan change replaced', async () => {
    const { purchaseToken: linkedPurchaseToken, verifyPurchase } = await createPlaySubscriber();
    await verifyPurchase(
      'playStore',
      playStore.setSubscription({
        linkedPurchaseToken,
        basePlanId: 'premium1m',
        expiryTime: '2045-02-01T00:00:00Z',
      }),
    );

    expect(await verifyPurchase('playStore', linkedPurchaseToken)).toMatchObject({ plan: 'm1' });
  });

  it('refuses a token over 20,000 characters', async () => {
    const { verifyPurchase } = await createAccount();

    await expect(verifyPurchase('playStore', 'x'.repeat(20_001))).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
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
    ['refund', { status: 5, transaction: { revocationDate: PAST } }, '2026-02-01'],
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

describe('releasePurchases', () => {
  it('lets another account restore the subscription', async () => {
    const [subscriber, other] = await Promise.all([createPlaySubscriber(), createAccount()]);

    await releasePurchases(subscriber.userId);

    expect(await other.verifyPurchase('playStore', subscriber.purchaseToken)).toMatchObject({
      status: 'active',
    });
  });

  it.each(['entitlements', 'billingAccounts'])('deletes the user’s document in %s', async (collection) => {
    const { userId } = await createPlaySubscriber();

    await releasePurchases(userId);

    expect((await getCollection(collection).doc(userId).get()).exists).toBe(false);
  });

  it('does not let a deleted account claim the subscription again', async () => {
    const { userId, purchaseToken, verifyPurchase } = await createPlaySubscriber();
    await Promise.all([releasePurchases(userId), getUsers().doc(userId).delete()]);

    await expect(verifyPurchase('playStore', purchaseToken)).rejects.toMatchObject({
      details: { code: 'purchaseInvalid' },
    });
  });
});

it('keeps one account token per account', async () => {
  const { accountToken, runCallable } = await createAccount();

  expect(await runCallable(getAccountToken)).toBe(accountToken);
});

it.each(['purchases', 'billingAccounts'])('gives clients no access to %s', async (collection) => {
  const { client, user } = await createSignedInClient();
  const reference = doc(client.firestore, collection, user.id);

  await expect(getDoc(reference)).rejects.toMatchObject({ code: 'permission-denied' });
  await expect(setDoc(reference, { userId: user.id })).rejects.toMatchObject({ code: 'permission-denied' });
});
