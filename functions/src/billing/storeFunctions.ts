import { onRequest, type HttpsOptions } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { onMessagePublished } from 'firebase-functions/pubsub';
import { z } from 'zod/v3';

import { AppError } from '../../../src/domain/errors';
import { STORES } from '../../../src/domain/premium/plans';
import { defineCallable } from '../common/callable';
import { readEntitlement } from './accountCallables';
import { recordSubscription } from './recordSubscription';
import type { LoadStoreClient, StoreClient } from './storeClient';

const PLAY_TOPIC = 'play-billing';

/** A signed App Store transaction, with its certificate chain, has about 6,000 characters. */
const MAX_TOKEN_LENGTH = 20_000;

const purchaseSchema = z.object({
  store: z.enum(STORES),
  purchaseToken: z.string().min(1).max(MAX_TOKEN_LENGTH),
});

type SecretOptions = Pick<HttpsOptions, 'secrets'>;

/** Records the store's current state of a purchase. Resolves to its owner's id, or null when it has none. */
export async function refreshPurchase(client: StoreClient, purchaseToken: string, claimantId?: string) {
  const fetchedAt = Date.now();
  const subscription = await client.fetchSubscription(purchaseToken);
  if (!subscription) return null;
  const ownerId = await recordSubscription(subscription, { fetchedAt, claimantId });
  if (ownerId) await subscription.acknowledgePurchase?.();
  return ownerId;
}

/** A notification only identifies a purchase, so a repeated or late one cannot restore an old state. */
async function handleNotification(client: StoreClient, body: unknown) {
  const purchaseToken = await client.readNotification(body);
  if (purchaseToken) await refreshPurchase(client, purchaseToken);
}

export function defineVerifyPurchase(loadClient: LoadStoreClient, options: SecretOptions = {}) {
  return defineCallable(
    () => purchaseSchema,
    async ({ store, purchaseToken }, context) => {
      const ownerId = await refreshPurchase(await loadClient(store), purchaseToken, context.userId);
      if (!ownerId)
        throw new AppError('purchaseInvalid', `purchaseToken is not a paid ${store} subscription`);
      if (ownerId !== context.userId)
        throw new AppError('purchaseOwnedByOtherAccount', 'purchaseToken is bound to another user');
      return readEntitlement(context);
    },
    options,
  );
}

export function defineAppStoreNotifications(loadClient: LoadStoreClient, options: SecretOptions = {}) {
  return onRequest(options, async (request, response) => {
    try {
      await handleNotification(await loadClient('appStore'), request.body);
      response.sendStatus(200);
    } catch (error) {
      logError('App Store notification failed; Apple retries after status 503', error);
      response.sendStatus(503);
    }
  });
}

export function definePlayNotifications(loadClient: LoadStoreClient) {
  return onMessagePublished({ topic: PLAY_TOPIC, retry: true }, async ({ data }) =>
    handleNotification(await loadClient('playStore'), data.message.json),
  );
}
