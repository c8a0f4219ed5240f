import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { expoDeviceService } from './device/expoDeviceService';
import { createExpoFileService } from './files/expoFileService';
import { createFirebaseServices } from './firebase/createFirebaseServices';
import { createFirebaseClient, type FirebaseClient } from './firebase/firebaseClient';
import { netInfoNetworkService } from './network/netInfoNetworkService';
import { createExpoNotificationService } from './notifications/expoNotificationService';
import type { Services } from './services';

export function createNativeFirebaseClient(options: FirebaseOptions): FirebaseClient {
  return createFirebaseClient(options, getReactNativePersistence(AsyncStorage));
}

/** Creates every phone service except billing and push, which need a store build. */
export function createNativeServices(client: FirebaseClient): Omit<Services, 'billing' | 'push'> {
  const firebaseServices = createFirebaseServices(client);
  return {
    ...firebaseServices,
    clock: { getNow: Date.now },
    device: expoDeviceService,
    network: netInfoNetworkService,
    files: createExpoFileService(firebaseServices.auth),
    notifications: createExpoNotificationService(),
    storage: AsyncStorage,
  };
}
