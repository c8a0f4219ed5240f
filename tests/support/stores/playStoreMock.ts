import { randomUUID } from 'node:crypto';

import { auth } from '@googleapis/androidpublisher';

import { createPlayStoreClient } from '../../../functions/src/billing/playStoreClient';
import { startMockServer } from './mockServer';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.naptide/purchases';
const ACCESS_TOKEN = 'test-access-token';

interface MockPurchase {
  state?: string;
  expiryTime?: string;
  basePlanId?: string;
  accountToken?: string;
  /** Further fields of `SubscriptionPurchaseV2`. */
  [field: string]: unknown;
}

export const createPlayError = (code: number, message: string) => ({
  status: code,
  body: { error: { code, message } },
});

/** Serves `subscriptionsv2.get` and `subscriptions.acknowledge`, and points the real client at them. */
export async function startPlayStoreMock() {
  const repliesByRequest = new Map<string, object>();
  const server = await startMockServer(({ method, path, bearerToken }) => {
    if (bearerToken !== ACCESS_TOKEN) return createPlayError(401, 'Invalid Credentials');
    const body = repliesByRequest.get(`${method} ${path}`);
    return body ? { status: 200, body } : createPlayError(400, 'Invalid Value');
  });

  /** Adds a subscription, or replaces the state of `purchaseToken`. Returns the token. */
  function setSubscription(
    {
      state = 'ACTIVE',
      expiryTime = '2045-04-01T00:00:00Z',
      basePlanId = 'premium3m',
      accountToken,
      ...fields
    }: MockPurchase = {},
    purchaseToken: string = randomUUID(),
  ) {
    repliesByRequest.set(
      `POST ${PURCHASES_PATH}/subscriptions/premium/tokens/${purchaseToken}:acknowledge`,
      {},
    );
    repliesByRequest.set(`GET ${PURCHASES_PATH}/subscriptionsv2/tokens/${purchaseToken}`, {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      externalAccountIdentifiers: accountToken && { obfuscatedExternalAccountId: accountToken },
      lineItems: [{ productId: 'premium', expiryTime, offerDetails: { basePlanId } }],
      ...fields,
    });
    return purchaseToken;
  }

  const wasAcknowledged = (purchaseToken: string) =>
    server.requests.some(({ path }) => path.endsWith(`/${purchaseToken}:acknowledge`));

  const credentials = new auth.OAuth2();
  credentials.setCredentials({ access_token: ACCESS_TOKEN });
  const client = createPlayStoreClient({
    packageName: 'app.naptide',
    rootUrl: server.url,
    auth: credentials,
  });
  return { server, client, setSubscription, wasAcknowledged };
}
