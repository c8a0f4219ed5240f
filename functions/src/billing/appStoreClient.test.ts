import { createAppleSigner, encodeSegment } from '../../../tests/support/stores/appleSigner';
import { startAppStoreMock } from '../../../tests/support/stores/appStoreMock';

jest.mock('firebase-functions/logger');

const PAST = Date.parse('2026-01-01');
const FUTURE = Date.parse('2045-04-01');

let store;
beforeEach(async () => {
  store = await startAppStoreMock();
});
afterEach(() => store.server.stopServer());

const fetchSubscription = (fields) =>
  store.client.fetchSubscription(store.setSubscription(fields).purchaseToken);
const readPayload = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());

it('reads an active subscription', async () => {
  const { id, purchaseToken } = store.setSubscription({ transaction: { appAccountToken: 'AB-12' } });

  expect(await store.client.fetchSubscription(purchaseToken)).toEqual({
    store: 'appStore',
    id,
    replacedId: null,
    accountToken: 'ab-12',
    plan: 'm3',
    expiresAt: FUTURE,
    renewalStatus: 'on',
  });
});

it.each([
  ['cancelled', { status: 1, renewal: { autoRenewStatus: 0 } }, FUTURE, 'off'],
  ['expired', { status: 2, transaction: { expiresDate: PAST } }, PAST, 'off'],
  ['in billing retry', { status: 3, transaction: { expiresDate: PAST } }, PAST, 'paymentFailed'],
  [
    'in its grace period',
    { status: 4, transaction: { expiresDate: PAST }, renewal: { gracePeriodExpiresDate: FUTURE } },
    FUTURE,
    'paymentFailed',
  ],
  ['refunded', { status: 5, transaction: { revocationDate: PAST } }, PAST, 'off'],
])('reads a subscription that is %s', async (_name, fields, expiresAt, renewalStatus) => {
  expect(await fetchSubscription(fields)).toMatchObject({ expiresAt, renewalStatus });
});

it('takes the state from the store, not from the token', async () => {
  const { id, purchaseToken } = store.setSubscription();
  store.setSubscription({ status: 5, transaction: { revocationDate: PAST } }, id);

  expect(await store.client.fetchSubscription(purchaseToken)).toMatchObject({ expiresAt: PAST });
});

it('asks the sandbox about a sandbox purchase', async () => {
  await fetchSubscription({ environment: 'Sandbox' });

  expect(store.server.requests).toMatchObject([{ path: expect.stringMatching(/^\/Sandbox\//) }]);
});

it('refuses a transaction that is signed under another root certificate', async () => {
  const payload = readPayload(store.setSubscription().purchaseToken);

  expect(await store.client.fetchSubscription(createAppleSigner().signPayload(payload))).toBeNull();
});

it('refuses a transaction whose payload was changed', async () => {
  const [header, , signature] = store.setSubscription().purchaseToken.split('.');
  const otherPayload = encodeSegment(readPayload(store.setSubscription().purchaseToken));

  expect(await store.client.fetchSubscription(`${header}.${otherPayload}.${signature}`)).toBeNull();
});

it('refuses a bare transaction id', async () => {
  expect(await store.client.fetchSubscription(store.setSubscription().id)).toBeNull();
});

it.each([
  ['app', { bundleId: 'app.other' }],
  ['product', { productId: 'other' }],
])('refuses a purchase of another %s', async (_name, transaction) => {
  expect(await fetchSubscription({ transaction })).toBeNull();
});

it.each([
  [401, undefined],
  [404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' }],
  [429, { errorCode: 4290000, errorMessage: 'Rate limit exceeded.' }],
  [500, { errorCode: 5000001, errorMessage: 'An unknown error occurred. Please try again.' }],
])('reports the store as unavailable on HTTP %i', async (status, body) => {
  store.server.failure = { status, body };

  await expect(fetchSubscription()).rejects.toMatchObject({ code: 'storeUnavailable' });
});

it('reports the store as unavailable when the connection fails', async () => {
  await store.server.stopServer();

  await expect(fetchSubscription()).rejects.toMatchObject({ code: 'storeUnavailable' });
});

it.each(['Production', 'Sandbox'])('reads the purchase token in a %s notification', async (environment) => {
  const { notification, purchaseToken } = store.setSubscription({ environment });

  expect(await store.client.readNotification(notification)).toBe(purchaseToken);
});

it('ignores a notification that is signed under another root certificate', async () => {
  const payload = readPayload(store.setSubscription().notification.signedPayload);

  expect(
    await store.client.readNotification({ signedPayload: createAppleSigner().signPayload(payload) }),
  ).toBeNull();
});

it('ignores a test notification', async () => {
  const signedPayload = store.signPayload({
    notificationType: 'TEST',
    data: { bundleId: 'app.naptide', environment: 'Sandbox' },
  });

  expect(await store.client.readNotification({ signedPayload })).toBeNull();
});

it('ignores a request without a signed payload', async () => {
  expect(await store.client.readNotification('text')).toBeNull();
});
