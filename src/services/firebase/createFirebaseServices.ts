import { createFirebaseAccountService } from '../account/firebaseAccountService';
import { createFirebaseAuthService } from '../auth/firebaseAuthService';
import { createFirebaseBabyService } from '../babies/firebaseBabyService';
import { createFirestoreEventImportService } from '../eventImport/firestoreEventImportService';
import { createFirestoreEventService } from '../events/firestoreEventService';
import { createFirestoreProfileService } from '../profile/firestoreProfileService';
import { createFirebaseSharingService } from '../sharing/firebaseSharingService';
import type { FirebaseClient } from './firebaseClient';
import { createFirestoreConnection } from './firestoreConnection';

/** Creates the services that need only the Firebase SDK, and so also run in Node. */
export function createFirebaseServices(client: FirebaseClient) {
  const connection = createFirestoreConnection(client.firestore);
  return {
    auth: createFirebaseAuthService(client),
    babies: createFirebaseBabyService(client),
    events: createFirestoreEventService(client, connection),
    profile: createFirestoreProfileService(client),
    sharing: createFirebaseSharingService(client),
    eventImport: createFirestoreEventImportService(client, connection),
    account: createFirebaseAccountService(client),
  };
}
