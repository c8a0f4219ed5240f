import { requireStoreBillingModule } from '../../../modules/store-billing';
import type { FirebaseClient } from '../firebase/firebaseClient';
import { createBillingServer } from './billingServer';
import type { BillingService } from './billingService';
import { createBillingService } from './createBillingService';

export function createStoreBillingService(
  client: FirebaseClient,
  storeModule = requireStoreBillingModule(),
): BillingService {
  return createBillingService(createBillingServer(client), storeModule);
}
