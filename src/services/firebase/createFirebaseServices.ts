import type { FirebaseClient } from './firebaseClient';
import { createFirebaseAuthService } from '../auth/firebaseAuthService';
import { createFirebaseBabyService } from '../babies/firebaseBabyService';
import { createFirestoreEventService } from '../events/firestoreEventService';
import { createFirestoreProfileService } from '../profile/firestoreProfileService';

/** Creates the services that need only the Firebase SDK, and so also run in Node. */
export function createFirebaseServices(client: FirebaseClient) {
  return {
    auth: createFirebaseAuthService(client),
    babies: createFirebaseBabyService(client),
    events: createFirestoreEventService(client),
    profile: createFirestoreProfileService(client),
  };
}
