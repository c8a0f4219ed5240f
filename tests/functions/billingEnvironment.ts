import { seedBaby, seedUser } from '../../dev/seed/seedDatabase';
import { getAccountToken, getEntitlement } from '../../functions/src/billing/accountCallables';
import { defineVerifyPurchase } from '../../functions/src/billing/storeFunctions';
import { getBabies } from '../../functions/src/common/database';
import { closeEmulatorClients } from '../support/emulatorClient';
import { startAppStoreMock } from '../support/stores/appStoreMock';
import { startPlayStoreMock } from '../support/stores/playStoreMock';

// The production functions run in this process, with the real store clients pointed at loopback mocks.

export const TRIAL_END = Date.parse('2026-01-01');

/** The mocks of the running test. */
export let appStore, playStore;
export const loadClient = async (store) => (store === 'appStore' ? appStore : playStore).client;

beforeEach(async () => {
  [appStore, playStore] = await Promise.all([startAppStoreMock(), startPlayStoreMock()]);
});
afterEach(() => Promise.all([appStore.server.stopServer(), playStore.server.stopServer()]));
afterAll(closeEmulatorClients);

/** Creates an owner whose trial has ended. */
export async function createAccount() {
  const user = await seedUser({ displayName: 'Alex' });
  const baby = await seedBaby(user, { name: 'Mila', birthDate: '2025-12-01', premiumExpiresAt: TRIAL_END });
  const runCallable = (callable, data) =>
    callable.run({ auth: { uid: user.id, token: {} }, data: { requestId: 'test', ...data } });
  return {
    userId: user.id,
    accountToken: await runCallable(getAccountToken),
    runCallable,
    verifyPurchase: (store, purchaseToken) =>
      runCallable(defineVerifyPurchase(loadClient), { store, purchaseToken }),
    readEntitlement: async () => (await runCallable(getEntitlement)).entitlement,
    readBabyExpiry: async () => (await getBabies().doc(baby.id).get()).data().premiumExpiresAt,
  };
}

export async function createPlaySubscriber() {
  const account = await createAccount();
  const purchaseToken = playStore.setSubscription({ accountToken: account.accountToken });
  await account.verifyPurchase('playStore', purchaseToken);
  return { ...account, purchaseToken };
}
