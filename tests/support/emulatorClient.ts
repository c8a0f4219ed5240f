import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { connectEmulators } from '../../dev/connectEmulators';
import { EMULATOR_FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../dev/emulatorSettings';
import { seedUser } from '../../dev/seed/seedDatabase';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { getDatabase } from '../../functions/src/common/database';
import type { SessionUser } from '../../src/domain/account/user';
import { createFirebaseServices } from '../../src/services/firebase/createFirebaseServices';
import { createFirebaseClient, type FirebaseClient } from '../../src/services/firebase/firebaseClient';

const openClients: FirebaseClient[] = [];

/** Creates the app's real Firebase services, signed out, on their own connection to the emulators. */
export function createEmulatorClient() {
  const client = createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, inMemoryPersistence, randomUUID());
  connectEmulators(client, LOOPBACK_HOST);
  openClients.push(client);
  return { client, ...createFirebaseServices(client) };
}

/** Signs in as `existingUser`, or as a new account. */
export async function createSignedInClient(existingUser?: SessionUser) {
  const user =
    existingUser ?? (await seedUser({ email: `${randomUUID()}@example.com`, displayName: 'Alex' }));
  const services = createEmulatorClient();
  await services.auth.signIn({ email: user.email, password: TEST_PASSWORD });
  return { ...services, user };
}

/** Call it in `afterAll`; open connections keep the process alive. */
export async function closeEmulatorClients() {
  await Promise.all(openClients.splice(0).map(({ app }) => deleteApp(app)));
  await getDatabase().terminate();
}
