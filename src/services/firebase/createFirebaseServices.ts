import { createFirebaseAccountService } from '../account/firebaseAccountService';
import { createFirebaseAuthService } from '../auth/firebaseAuthService';
import { createFirebaseBabyService } from '../babies/firebaseBabyService';
import { createFirestoreEventImportService } from '../eventImport/firestoreEventImportService';
import { createFirestoreEventService } from '../events/firestoreEventService';
import { createFirestoreProfileService } from '../profile/firestoreProfileService';
import { createFirebaseSharingService } from '../sharing/firebaseSharingService';
import type { FirebaseClient } from './firebaseClient';

/** Creates the services that need only the Firebase SDK, and so also run in Node. */
export function createFirebaseServices(client: FirebaseClient) {
  return {
    auth: createFirebaseAuthService(client),
    babies: createFirebaseBabyService(client),
    events: createFirestoreEventService(client),
    profile: createFirestoreProfileService(client),
    sharing: createFirebaseSharingService(client),
    eventImport: createFirestoreEventImportService(client),
    account: createFirebaseAccountService(client),
  };
}
