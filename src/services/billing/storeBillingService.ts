import type { BillingService } from './billingService';
import type { FirebaseClient } from '../firebase/firebaseClient';

export function createStoreBillingService(_client: FirebaseClient): BillingService {
  return {};
}
