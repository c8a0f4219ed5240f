import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { platformInputs } from '../src/components/inputs/platformInputs';
import { createNativeFirebaseClient, createNativeServices } from '../src/services/createNativeServices';
import { connectEmulators } from './connectEmulators';
import { EMULATOR_FIREBASE_OPTIONS, LOOPBACK_HOST } from './emulatorSettings';
import { createFakeBilling } from './FakeBilling';
import { createFakePush } from './FakePush';

/** The address at which an Android virtual device reaches its host computer's loopback. */
const ANDROID_HOST_ALIAS = '10.0.2.2';

/** The emulators run on the computer that serves the bundle. */
function getEmulatorHost(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  const isLoopback = host === LOOPBACK_HOST || host === 'localhost';
  return isLoopback && Platform.OS === 'android' ? ANDROID_HOST_ALIAS : host;
}

export function createPhoneProps() {
  const client = createNativeFirebaseClient(EMULATOR_FIREBASE_OPTIONS);
  connectEmulators(client, getEmulatorHost());
  const services = {
    ...createNativeServices(client),
    billing: createFakeBilling(client),
    push: createFakePush(client),
  };
  return { services, inputs: platformInputs };
}
