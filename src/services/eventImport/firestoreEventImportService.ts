import type { EventImportService } from './eventImportService';
import type { FirebaseClient } from '../firebase/firebaseClient';

export function createFirestoreEventImportService(_client: FirebaseClient): EventImportService {
  return {};
}
