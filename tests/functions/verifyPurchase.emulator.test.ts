import { appStore, createAccount, createPlaySubscriber, playStore, TRIAL_END } from './billingEnvironment';

const PERIOD_END = Date.parse('2045-04-01');

describe('verifyPurchase', () => {
  it('writes the entitlement of an App Store purchase', async () => {
    const { accountToken, verifyPurchase } = await createAccount();
    const { purchaseToken } = appStore.setSubscription({ transaction: { appAccountToken: accountToken } });

    expect(await verifyPurchase('appStore', purchaseToken)).toMatchObject({
      status: 'active',
      plan: 'm3',
      expiresAt: PERIOD_END,
      trialEndsAt: TRIAL_END,
    });
  });

  it('covers the owner’s baby until 3 days after the renewal date', async () => {
    const { readBabyExpiry } = await createPlaySubscriber();

    expect(await readBabyExpiry()).toBe(Date.parse('2045-04-04'));
  });

  it('acknowledges a Google Play purchase', async () => {
    const { purchaseToken } = await createPlaySubscriber();

    expect(playStore.wasAcknowledged(purchaseToken)).toBe(true);
  });

  it.each(['appStore', 'playStore'])('grants nothing for a forged %s purchase', async (store) => {
    const { verifyPurchase, readBabyExpiry } = await createAccount();

    await expect(verifyPurchase(store, 'forged')).rejects.toMatchObject({
      details: { code: 'purchaseInvalid' },
    });
    expect(await readBabyExpiry()).toBe(TRIAL_END);
  });

  it('grants nothing for a pending purchase', async () => {
    const { accountToken, verifyPurchase } = await createAccount();
    const purchaseToken = playStore.setSubscription({ accountToken, state: 'PENDING' });

    await expect(verifyPurchase('playStore', purchaseToken)).rejects.toMatchObject({
      details: { code: 'purchaseInvalid' },
    });
  });

  it('adds no time for a replayed purchase', async () => {
    const { purchaseToken, verifyPurchase } = await createPlaySubscriber();

    expect(await verifyPurchase('playStore', purchaseToken)).toMatchObject({ expiresAt: PERIOD_END });
  });

  it('grants nothing for a purchase that is replayed after its refund', async () => {
    const { verifyPurchase } = await createAccount();
    const { id, purchaseToken } = appStore.setSubscription();
    appStore.setSubscription({ status: 5, transaction: { revocationDate: Date.parse('2026-02-01') } }, id);

    expect(await verifyPurchase('appStore', purchaseToken)).toMatchObject({ status: 'expired' });
  });

  it('grants nothing for another account’s purchase, even when it arrives first', async () => {
    const [buyer, other] = await Promise.all([createAccount(), createAccount()]);
    const purchaseToken = playStore.setSubscription({ accountToken: buyer.accountToken });

    await expect(other.verifyPurchase('playStore', purchaseToken)).rejects.toMatchObject({
      details: { code: 'purchaseOwnedByOtherAccount' },
    });
    expect(await other.readBabyExpiry()).toBe(TRIAL_END);
  });

  it('binds a purchase without an account token to one of two simultaneous callers', async () => {
    const accounts = await Promise.all([createAccount(), createAccount()]);
    const { purchaseToken } = appStore.setSubscription();

    const results = await Promise.allSettled(
      accounts.map((account) => account.verifyPurchase('appStore', purchaseToken)),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('takes a subscription from its first account when the Apple account resubscribes under a second', async () => {
    const [first, second] = await Promise.all([createAccount(), createAccount()]);
    const original = appStore.setSubscription({ transaction: { appAccountToken: first.accountToken } });
    await first.verifyPurchase('appStore', original.purchaseToken);
    const { purchaseToken } = appStore.setSubscription(
      { transaction: { appAccountToken: second.accountToken } },
      original.id,
    );

    await second.verifyPurchase('appStore', purchaseToken);

    expect(await first.readBabyExpiry()).toBe(TRIAL_END);
  });

  it('ignores a token that a plan change replaced', async () => {
    const { purchaseToken: linkedPurchaseToken, verifyPurchase } = await createPlaySubscriber();
    await verifyPurchase(
      'playStore',
      playStore.setSubscription({
        linkedPurchaseToken,
        basePlanId: 'premium1m',
        expiryTime: '2045-02-01T00:00:00Z',
      }),
    );

    expect(await verifyPurchase('playStore', linkedPurchaseToken)).toMatchObject({ plan: 'm1' });
  });

  it('refuses a token over 20,000 characters', async () => {
    const { verifyPurchase } = await createAccount();

    await expect(verifyPurchase('playStore', 'x'.repeat(20_001))).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});
