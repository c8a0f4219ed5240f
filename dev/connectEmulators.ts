import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClient } from '../src/services/firebase/firebaseClient';
import { EMULATOR_PORTS } from './emulatorSettings';

export function connectEmulators({ auth, firestore, functions }: FirebaseClient, host: string): void {
  connectAuthEmulator(auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(functions, host, EMULATOR_PORTS.functions);
}
