import type { AccountService } from './accountService';
import type { FirebaseClient } from '../firebase/firebaseClient';

export function createFirebaseAccountService(_client: FirebaseClient): AccountService {
  return {};
}
