import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';

import type { NativeInputs } from '../../src/components/inputs/nativeInputs';
import { createNativeServices } from '../../src/services/createNativeServices';
import { createFirebaseClient } from '../../src/services/firebase/firebaseClient';
import type { Services } from '../../src/services/services';
import { connectEmulators } from '../connectEmulators';
import { EMULATOR_FIREBASE_OPTIONS } from '../emulatorSettings';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserDeviceService } from './browserDeviceService';
import { browserNetworkService } from './browserNetworkService';
import { readPreviewSettings } from './previewSettings';

/** Replaces the services and inputs that need a phone. */
export function createBrowserProps(): { services: Services; inputs: NativeInputs } {
  const client = createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, browserLocalPersistence);
  connectEmulators(client, location.hostname);
  return {
    services: {
      ...createNativeServices(client),
      clock: { getNow: () => Date.now() + (readPreviewSettings().clockOffsetMs ?? 0) },
      device: browserDeviceService,
      network: browserNetworkService,
    },
    inputs: { DateTimePicker: BrowserDateTimePicker, SheetTextInput: TextInput },
  };
}
