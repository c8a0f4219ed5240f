import { createPlayError, startPlayStoreMock } from '../../../tests/support/stores/playStoreMock';

jest.mock('firebase-functions/logger');

const FUTURE = Date.parse('2045-04-01');

let store;
beforeEach(async () => {
  store = await startPlayStoreMock();
});
afterEach(() => store.server.stopServer());

const fetchSubscription = (fields) => store.client.fetchSubscription(store.setSubscription(fields));

it('reads an active subscription', async () => {
  const purchaseToken = store.setSubscription({ accountToken: 'ab-12', basePlanId: 'premium12m' });

  expect(await store.client.fetchSubscription(purchaseToken)).toMatchObject({
    store: 'playStore',
    id: purchaseToken,
    replacedId: null,
    accountToken: 'ab-12',
    plan: 'm12',
    expiresAt: FUTURE,
    renewalStatus: 'on',
  });
});

it.each([
  ['CANCELED', 'off'],
  ['IN_GRACE_PERIOD', 'paymentFailed'],
])('keeps access until the expiry time in state %s', async (state, renewalStatus) => {
  expect(await fetchSubscription({ state })).toMatchObject({ expiresAt: FUTURE, renewalStatus });
});

it.each([
  ['ON_HOLD', 'paymentFailed'],
  ['PAUSED', 'paused'],
  ['EXPIRED', 'off'],
])('ends access at once in state %s', async (state, renewalStatus) => {
  const subscription = await fetchSubscription({ state });

  expect(subscription.expiresAt).toBeLessThanOrEqual(Date.now());
  expect(subscription.renewalStatus).toBe(renewalStatus);
});

it.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])('finds no subscription in state %s', async (state) => {
  expect(await fetchSubscription({ state })).toBeNull();
});

it('refuses a purchase of another base plan', async () => {
  expect(await fetchSubscription({ basePlanId: 'other' })).toBeNull();
});

it('reads which subscription a plan change replaced', async () => {
  expect(await fetchSubscription({ linkedPurchaseToken: 'old' })).toMatchObject({ replacedId: 'old' });
});

it('reads the account of a resubscription that was made in the Play Store app', async () => {
  const outOfAppPurchaseContext = {
    expiredPurchaseToken: 'old',
    expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'ab-12' },
  };

  expect(await fetchSubscription({ outOfAppPurchaseContext })).toMatchObject({
    replacedId: 'old',
    accountToken: 'ab-12',
  });
});

it('acknowledges a new purchase', async () => {
  const subscription = await fetchSubscription();

  await subscription.acknowledgePurchase();

  expect(store.wasAcknowledged(subscription.id)).toBe(true);
});

it('offers no second acknowledgement', async () => {
  const subscription = await fetchSubscription({
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  });

  expect(subscription.acknowledgePurchase).toBeUndefined();
});

it('reports a failed acknowledgement', async () => {
  const subscription = await fetchSubscription();
  store.server.failure = createPlayError(503, 'The service is currently unavailable.');

  await expect(subscription.acknowledgePurchase()).rejects.toMatchObject({ code: 'storeUnavailable' });
});

it.each([400, 404, 410])('finds no subscription on HTTP %i', async (status) => {
  store.server.failure = createPlayError(status, 'The purchase token is not valid.');

  expect(await fetchSubscription()).toBeNull();
});

it.each([401, 403, 429, 503])('reports the store as unavailable on HTTP %i', async (status) => {
  store.server.failure = createPlayError(status, 'The request failed.');

  await expect(fetchSubscription()).rejects.toMatchObject({ code: 'storeUnavailable' });
});

it('keeps a token with slashes within one path segment', async () => {
  await store.client.fetchSubscription('a/../b');

  expect(store.server.requests[0].path).toMatch(/\/tokens\/a%2F\.\.%2Fb$/);
});

it.each([
  [{ subscriptionNotification: { notificationType: 2, purchaseToken: 'token' } }, 'token'],
  [{ voidedPurchaseNotification: { productType: 1, purchaseToken: 'token' } }, 'token'],
  [{ testNotification: { version: '1.0' } }, null],
])('reads the purchase token in %j', async (event, expected) => {
  expect(await store.client.readNotification({ packageName: 'app.naptide', ...event })).toBe(expected);
});
