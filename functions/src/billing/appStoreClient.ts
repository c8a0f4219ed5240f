import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { z } from 'zod/v3';

import type { Subscription } from '../../../src/domain/premium/entitlement';
import { findPlan } from '../../../src/domain/premium/plans';
import { STORE_TIMEOUT_MS, throwStoreUnavailable, type StoreClient } from './storeClient';

interface AppStoreSettings {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
  productionUrl: string;
  sandboxUrl: string;
}

type LibraryResponse = Awaited<ReturnType<AppStoreServerAPIClient['makeFetchRequest']>>;

const notificationSchema = z.object({ signedPayload: z.string() });

function createEndpoint(settings: AppStoreSettings, environment: Environment, baseUrl: string) {
  const { privateKey, keyId, issuerId, bundleId, rootCertificate, appAppleId } = settings;

  /** The library's own transport has a fixed address and no timeout. */
  class ConfiguredApiClient extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(
      path: string,
      query: URLSearchParams,
      method: string,
      body: string | undefined,
      headers: Record<string, string>,
    ) {
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
      const response = await fetch(`${baseUrl}${path}?${query}`, { method, body, headers, signal });
      // The library declares node-fetch's `Response`, and reads only its standard members.
      return response as unknown as LibraryResponse;
    }
  }

  // With online checks, a stored transaction would be refused once its signing certificate has expired.
  const enableOnlineChecks = false;
  return {
    api: new ConfiguredApiClient(privateKey, keyId, issuerId, bundleId, environment),
    verifier: new SignedDataVerifier(
      [rootCertificate],
      enableOnlineChecks,
      environment,
      bundleId,
      appAppleId,
    ),
  };
}

function getAccess(
  status: number | undefined,
  { expiresDate = 0, revocationDate }: JWSTransactionDecodedPayload,
  { autoRenewStatus, gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload,
): Pick<Subscription, 'expiresAt' | 'renewalStatus'> {
  const willRenew = autoRenewStatus === AutoRenewStatus.ON;
  const retryStatus = willRenew ? 'paymentFailed' : 'off';
  const endedAt = Math.min(expiresDate, revocationDate ?? Date.now());
  switch (status) {
    case Status.ACTIVE:
      return { expiresAt: expiresDate, renewalStatus: willRenew ? 'on' : 'off' };
    case Status.BILLING_GRACE_PERIOD:
      return { expiresAt: gracePeriodExpiresDate ?? expiresDate, renewalStatus: retryStatus };
    case Status.BILLING_RETRY:
      return { expiresAt: endedAt, renewalStatus: retryStatus };
    default:
      return { expiresAt: endedAt, renewalStatus: 'off' };
  }
}

/** Apple signed the transaction, so even "not found" is temporary: a new purchase can take time to appear. */
function handleApiError(error: unknown): never {
  const reason =
    error instanceof APIException
      ? `HTTP ${error.httpStatusCode}, errorCode ${error.apiError}`
      : String(error);
  return throwStoreUnavailable(`getAllSubscriptionStatuses failed: ${reason}`);
}

/** A purchase token is a signed transaction, because a bare transaction id could be guessed. */
export function createAppStoreClient(settings: AppStoreSettings): StoreClient {
  // App Review and TestFlight buy in the sandbox with the production app.
  const endpoints = [
    createEndpoint(settings, Environment.PRODUCTION, settings.productionUrl),
    createEndpoint(settings, Environment.SANDBOX, settings.sandboxUrl),
  ];

  /** Returns the payload with the first endpoint that accepts its signature, app and environment. */
  async function verifyPayload<T>(decodePayload: (verifier: SignedDataVerifier) => Promise<T>) {
    for (const endpoint of endpoints) {
      try {
        return { ...endpoint, payload: await decodePayload(endpoint.verifier) };
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
      }
    }
    return null;
  }

  return {
    async fetchSubscription(purchaseToken) {
      const verified = await verifyPayload((verifier) => verifier.verifyAndDecodeTransaction(purchaseToken));
      const id = verified?.payload.originalTransactionId;
      if (!id) return null;
      const { api, verifier } = verified;

      const { data: groups = [] } = await api.getAllSubscriptionStatuses(id).catch(handleApiError);
      const item = groups
        .flatMap((group) => group.lastTransactions ?? [])
        .find(({ originalTransactionId }) => originalTransactionId === id);
      if (!item?.signedTransactionInfo || !item.signedRenewalInfo) return null;

      const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
      const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
      const plan = findPlan(transaction.productId);
      if (!plan) return null;
      return {
        store: 'appStore',
        id,
        replacedId: null,
        accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
        plan,
        ...getAccess(item.status, transaction, renewal),
      };
    },

    async readNotification(body) {
      const signedPayload = notificationSchema.safeParse(body).data?.signedPayload;
      if (!signedPayload) return null;
      const verified = await verifyPayload((verifier) => verifier.verifyAndDecodeNotification(signedPayload));
      return verified?.payload.data?.signedTransactionInfo ?? null;
    },
  };
}
