import type { SharingService } from './sharingService';
import type { FirebaseClient } from '../firebase/firebaseClient';

export function createFirebaseSharingService(_client: FirebaseClient): SharingService {
  return {};
}
