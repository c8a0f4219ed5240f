import { randomInt, verify } from 'node:crypto';

import { createAppStoreClient } from '../../../functions/src/billing/appStoreClient';
import { createAppleSigner, createKeyPair } from './appleSigner';
import { startMockServer } from './mockServer';

const APP = { bundleId: 'app.naptide', appAppleId: 1234 };
const NOT_FOUND = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };

interface MockSubscription {
  status?: number;
  environment?: 'Production' | 'Sandbox';
  transaction?: object;
  renewal?: object;
}

const { rootCertificate, signPayload } = createAppleSigner();
const apiKeys = createKeyPair();

function isSignedWithApiKey(bearerToken: string): boolean {
  const [header, claims, signature = ''] = bearerToken.split('.');
  const key = { key: apiKeys.publicKey, dsaEncoding: 'ieee-p1363' } as const;
  return verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url'));
}

function createStatusItem(id: string, { status = 1, environment, transaction, renewal }: MockSubscription) {
  const fields = { originalTransactionId: id, productId: 'premium3m', environment };
  return {
    originalTransactionId: id,
    status,
    signedTransactionInfo: signPayload({
      ...fields,
      transactionId: id,
      bundleId: APP.bundleId,
      type: 'Auto-Renewable Subscription',
      expiresDate: Date.parse('2045-04-01'),
      ...transaction,
    }),
    signedRenewalInfo: signPayload({ ...fields, autoRenewStatus: 1, ...renewal }),
  };
}

/** Serves Get All Subscription Statuses for both environments, and points the real client at it. */
export async function startAppStoreMock() {
  const repliesByPath = new Map<string, object>();
  const server = await startMockServer(({ path, bearerToken }) => {
    if (!isSignedWithApiKey(bearerToken)) return { status: 401 };
    const body = repliesByPath.get(path);
    return body ? { status: 200, body } : { status: 404, body: NOT_FOUND };
  });

  /** Adds a subscription, or replaces the state of `id`. Returns what the phone and the notification would send. */
  function setSubscription(
    { environment = 'Production', ...fields }: MockSubscription = {},
    id = String(randomInt(1e14)),
  ) {
    const item = createStatusItem(id, { environment, ...fields });
    repliesByPath.set(`/${environment}/inApps/v1/subscriptions/${id}`, {
      ...APP,
      environment,
      data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [item] }],
    });
    const signedPayload = signPayload({
      notificationType: 'DID_RENEW',
      version: '2.0',
      data: { ...APP, environment, ...item },
    });
    return { id, purchaseToken: item.signedTransactionInfo, notification: { signedPayload } };
  }

  const client = createAppStoreClient({
    ...APP,
    issuerId: 'issuer',
    keyId: 'key',
    privateKey: apiKeys.privateKey,
    rootCertificate,
    productionUrl: `${server.url}/Production`,
    sandboxUrl: `${server.url}/Sandbox`,
  });
  return { server, client, setSubscription, signPayload };
}
