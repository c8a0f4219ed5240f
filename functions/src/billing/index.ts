import { appStorePrivateKey, loadStoreClient } from './loadStoreClient';
import { defineAppStoreNotifications, definePlayNotifications, defineVerifyPurchase } from './storeFunctions';

const secretOptions = { secrets: [appStorePrivateKey] };

export { getAccountToken, getEntitlement } from './accountCallables';
export const verifyPurchase = defineVerifyPurchase(loadStoreClient, secretOptions);
export const handleAppStoreNotification = defineAppStoreNotifications(loadStoreClient, secretOptions);
export const handlePlayNotification = definePlayNotifications(loadStoreClient);
