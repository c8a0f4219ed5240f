import type { PushService } from './pushService';
import type { FirebaseClient } from '../firebase/firebaseClient';

export function createDevicePushService(_client: FirebaseClient): PushService {
  return {};
}
