import type { BillingService } from '../src/services/billing/billingService';
import type { FirebaseClient } from '../src/services/firebase/firebaseClient';

export function createFakeBilling(_client: FirebaseClient): BillingService {
  return {};
}
