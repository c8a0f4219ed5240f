import AsyncStorage from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';

import type { NativeInputs } from '../../src/components/inputs/nativeInputs';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import { createFirebaseClient } from '../../src/services/firebase/firebaseClient';
import type { Services } from '../../src/services/services';
import { connectEmulators } from '../connectEmulators';
import { EMULATOR_FIREBASE_OPTIONS } from '../emulatorSettings';
import { createFakeBilling } from '../FakeBilling';
import { createFakePush } from '../FakePush';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDeviceService } from './browserDeviceService';
import { createBrowserFileService } from './browserFileService';
import { browserNetworkService } from './browserNetworkService';
import { createBrowserNotificationService } from './browserNotificationService';
import { readPreviewSettings } from './previewSettings';

/** A phone's text input has no focus ring and no minimum width. */
const INPUT_STYLE = '<style>input, textarea { outline: none; min-width: 0 }</style>';

/** Replaces the services and inputs that need a phone. */
export function createBrowserProps(): { services: Services; inputs: NativeInputs } {
  document.head.insertAdjacentHTML('beforeend', INPUT_STYLE);
  const client = createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, browserLocalPersistence);
  connectEmulators(client, location.hostname);
  const { events, ...firebaseServices } = createFirebaseServices(client);

  async function resetConnection() {
    if (!readPreviewSettings().shouldKeepConnection) await events.resetConnection();
  }

  return {
    services: {
      ...firebaseServices,
      billing: createFakeBilling(client),
      clock: { getNow: () => Date.now() + (readPreviewSettings().clockOffsetMs ?? 0) },
      device: browserDeviceService,
      events: { ...events, resetConnection },
      files: createBrowserFileService(),
      network: browserNetworkService,
      notifications: createBrowserNotificationService(),
      push: createFakePush(client),
      storage: AsyncStorage,
    },
    inputs: { DateTimePicker: BrowserDateTimePicker, SheetTextInput: TextInput },
  };
}
