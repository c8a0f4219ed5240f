import { getAccountToken } from '../../functions/src/billing/accountCallables';
import { releasePurchases } from '../../functions/src/billing/releasePurchases';
import { getCollection, getUsers } from '../../functions/src/common/database';
import { createAccount, createPlaySubscriber } from './billingEnvironment';

it('keeps one account token per account', async () => {
  const { accountToken, runCallable } = await createAccount();

  expect(await runCallable(getAccountToken)).toBe(accountToken);
});

describe('releasePurchases', () => {
  it('lets another account restore the subscription', async () => {
    const [subscriber, other] = await Promise.all([createPlaySubscriber(), createAccount()]);

    await releasePurchases(subscriber.userId);

    expect(await other.verifyPurchase('playStore', subscriber.purchaseToken)).toMatchObject({
      status: 'active',
    });
  });

  it.each(['entitlements', 'billingAccounts'])('deletes the user’s document in %s', async (collection) => {
    const { userId } = await createPlaySubscriber();

    await releasePurchases(userId);

    expect((await getCollection(collection).doc(userId).get()).exists).toBe(false);
  });

  it('does not let a deleted account claim the subscription again', async () => {
    const { userId, purchaseToken, verifyPurchase } = await createPlaySubscriber();
    await Promise.all([releasePurchases(userId), getUsers().doc(userId).delete()]);

    await expect(verifyPurchase('playStore', purchaseToken)).rejects.toMatchObject({
      details: { code: 'purchaseInvalid' },
    });
  });
});
