import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod/v3';

import type { RenewalStatus } from '../../../src/domain/premium/entitlement';
import { findPlan } from '../../../src/domain/premium/plans';
import { STORE_TIMEOUT_MS, throwStoreUnavailable, type StoreClient } from './storeClient';

interface PlayStoreSettings {
  packageName: string;
  rootUrl: string;
  auth: androidpublisher_v3.Options['auth'];
}

/** The two pending states are absent, because nothing has been paid in them. */
const ACCESS_BY_STATE: Record<string, { hasAccess: boolean; renewalStatus: RenewalStatus }> = {
  SUBSCRIPTION_STATE_ACTIVE: { hasAccess: true, renewalStatus: 'on' },
  SUBSCRIPTION_STATE_CANCELED: { hasAccess: true, renewalStatus: 'off' },
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: { hasAccess: true, renewalStatus: 'paymentFailed' },
  SUBSCRIPTION_STATE_ON_HOLD: { hasAccess: false, renewalStatus: 'paymentFailed' },
  SUBSCRIPTION_STATE_PAUSED: { hasAccess: false, renewalStatus: 'paused' },
  SUBSCRIPTION_STATE_EXPIRED: { hasAccess: false, renewalStatus: 'off' },
};

/** A malformed token, an unknown one, and one that expired more than 60 days ago. */
const invalidTokenErrorSchema = z.object({
  status: z.union([z.literal(400), z.literal(404), z.literal(410)]),
});

const purchaseEventSchema = z.optional(z.object({ purchaseToken: z.string() }));
const notificationSchema = z.object({
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

export function createPlayStoreClient({ packageName, rootUrl, auth }: PlayStoreSettings): StoreClient {
  // The app and Pub/Sub both retry, so the library does not.
  const { purchases } = androidpublisher({
    version: 'v3',
    auth,
    fetchImplementation: fetch,
    timeout: STORE_TIMEOUT_MS,
    retry: false,
  });

  async function fetchPurchase(token: string) {
    try {
      return (await purchases.subscriptionsv2.get({ packageName, token }, { rootUrl })).data;
    } catch (error) {
      if (invalidTokenErrorSchema.safeParse(error).success) return null;
      return throwStoreUnavailable(`subscriptionsv2.get failed: ${error}`);
    }
  }

  async function acknowledgePurchase(token: string, subscriptionId: string) {
    await purchases.subscriptions
      .acknowledge({ packageName, subscriptionId, token }, { rootUrl })
      .catch((error: unknown) => throwStoreUnavailable(`subscriptions.acknowledge failed: ${error}`));
  }

  return {
    async fetchSubscription(purchaseToken) {
      const purchase = await fetchPurchase(purchaseToken);
      if (!purchase) return null;
      const { productId, expiryTime, offerDetails } = purchase.lineItems?.[0] ?? {};
      const access = ACCESS_BY_STATE[purchase.subscriptionState ?? ''];
      const plan = findPlan(offerDetails?.basePlanId);
      if (!access || !plan || !productId || !expiryTime) return null;

      // A resubscription made in the Play Store app carries the expired subscription's identifiers.
      const { expiredPurchaseToken, expiredExternalAccountIdentifiers } =
        purchase.outOfAppPurchaseContext ?? {};
      const identifiers = purchase.externalAccountIdentifiers ?? expiredExternalAccountIdentifiers;
      const needsAcknowledgement =
        access.hasAccess && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        store: 'playStore',
        id: purchaseToken,
        replacedId: purchase.linkedPurchaseToken ?? expiredPurchaseToken ?? null,
        accountToken: identifiers?.obfuscatedExternalAccountId ?? null,
        plan,
        expiresAt: access.hasAccess ? Date.parse(expiryTime) : Math.min(Date.parse(expiryTime), Date.now()),
        renewalStatus: access.renewalStatus,
        acknowledgePurchase: needsAcknowledgement
          ? () => acknowledgePurchase(purchaseToken, productId)
          : undefined,
      };
    },

    async readNotification(body) {
      const { subscriptionNotification, voidedPurchaseNotification } =
        notificationSchema.safeParse(body).data ?? {};
      return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken ?? null;
    },
  };
}
