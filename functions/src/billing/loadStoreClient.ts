import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import type { LoadStoreClient, StoreClient } from './storeClient';

const applicationId = defineString('STORE_APPLICATION_ID', { default: 'app.naptide' });
const appAppleId = defineInt('APP_STORE_APPLE_ID');
const issuerId = defineString('APP_STORE_ISSUER_ID');
const keyId = defineString('APP_STORE_KEY_ID');
const rootCertificate = defineString('APP_STORE_ROOT_CERTIFICATE', {
  description: 'AppleRootCA-G3.cer in base64',
});
const productionUrl = defineString('APP_STORE_API_URL', { default: 'https://api.storekit.apple.com' });
const sandboxUrl = defineString('APP_STORE_SANDBOX_API_URL', {
  default: 'https://api.storekit-sandbox.apple.com',
});
const playUrl = defineString('PLAY_API_URL', { default: 'https://androidpublisher.googleapis.com' });

export const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');

async function loadAppStoreClient(): Promise<StoreClient> {
  const { createAppStoreClient } = await import('./appStoreClient');
  return createAppStoreClient({
    bundleId: applicationId.value(),
    appAppleId: appAppleId.value(),
    issuerId: issuerId.value(),
    keyId: keyId.value(),
    privateKey: appStorePrivateKey.value(),
    rootCertificate: Buffer.from(rootCertificate.value(), 'base64'),
    productionUrl: productionUrl.value(),
    sandboxUrl: sandboxUrl.value(),
  });
}

/** Authenticates as the functions' service account, so Google Play needs no key. */
async function loadPlayStoreClient(): Promise<StoreClient> {
  const { createPlayStoreClient } = await import('./playStoreClient');
  const { auth } = await import('@googleapis/androidpublisher');
  return createPlayStoreClient({
    packageName: applicationId.value(),
    rootUrl: playUrl.value(),
    auth: new auth.GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' }),
  });
}

/** Imports a store's library on first use, so that other functions' cold starts do not load it. */
export const loadStoreClient: LoadStoreClient = (store) =>
  store === 'appStore' ? loadAppStoreClient() : loadPlayStoreClient();
