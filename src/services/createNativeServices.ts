import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { expoDeviceService } from './device/expoDeviceService';
import { createFirebaseServices } from './firebase/createFirebaseServices';
import { createFirebaseClient, type FirebaseClient } from './firebase/firebaseClient';
import { netInfoNetworkService } from './network/netInfoNetworkService';
import type { Services } from './services';

export function createNativeFirebaseClient(options: FirebaseOptions): FirebaseClient {
  return createFirebaseClient(options, getReactNativePersistence(AsyncStorage));
}

export function createNativeServices(client: FirebaseClient): Services {
  return {
    ...createFirebaseServices(client),
    clock: { getNow: Date.now },
    device: expoDeviceService,
    network: netInfoNetworkService,
    storage: AsyncStorage,
  };
}
