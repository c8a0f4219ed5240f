import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { platformInputs } from './src/components/inputs/platformInputs';
import { createStoreBillingService } from './src/services/billing/storeBillingService';
import { createNativeFirebaseClient, createNativeServices } from './src/services/createNativeServices';
import { parseFirebaseOptions } from './src/services/firebase/firebaseOptions';
import { createDevicePushService } from './src/services/push/devicePushService';
import { handleHeadlessPush } from './src/store/notifications/handleHeadlessPush';

// Expo inlines only literal `process.env.EXPO_PUBLIC_…` expressions.
const firebaseOptions = parseFirebaseOptions({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});
const client = createNativeFirebaseClient(firebaseOptions);
const services = {
  ...createNativeServices(client),
  billing: createStoreBillingService(client),
  push: createDevicePushService(client),
};

// A push can launch the app in the background without rendering it.
services.push.onMessage(() => handleHeadlessPush(services));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services, inputs: platformInputs }));
