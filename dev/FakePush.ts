import type { FirebaseClient } from '../src/services/firebase/firebaseClient';
import type { PushService } from '../src/services/push/pushService';

export function createFakePush(_client: FirebaseClient): PushService {
  return {};
}
