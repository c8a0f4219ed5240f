import { compact, uniq } from 'es-toolkit/array';
import type { Transaction } from 'firebase-admin/firestore';

import { buildEntitlement } from '../../../src/domain/premium/entitlement';
import { getDatabase, getUsers } from '../common/database';
import { getBillingAccounts, getPurchaseId, getPurchases, type PurchaseRecord } from './collections';
import { readAccount, writeEntitlement } from './entitlementWriter';
import type { StoreSubscription } from './storeClient';

async function findTokenOwnerId(transaction: Transaction, accountToken: string | null) {
  if (!accountToken) return undefined;
  return (await transaction.get(getBillingAccounts().where('accountToken', '==', accountToken))).docs[0]?.id;
}

/** An ID token outlives its account by up to an hour, and a deleted account must not hold a purchase. */
async function findExistingUserId(transaction: Transaction, userIds: string[]): Promise<string | null> {
  for (const userId of uniq(userIds)) {
    if ((await transaction.get(getUsers().doc(userId))).exists) return userId;
  }
  return null;
}

/** Stores `record`, and rebuilds the entitlements of its owner and of `previousOwnerIds`. */
async function saveRecord(transaction: Transaction, record: PurchaseRecord, previousOwnerIds: string[]) {
  const accounts = await Promise.all(
    uniq([record.userId, ...previousOwnerIds]).map((userId) => readAccount(transaction, userId)),
  );
  transaction.set(getPurchases().doc(record.id), record);
  if (record.replacedId) transaction.delete(getPurchases().doc(record.replacedId));
  for (const account of accounts) {
    const purchases = account.purchases.filter(({ id }) => id !== record.id && id !== record.replacedId);
    if (account.userId === record.userId) purchases.push(record);
    writeEntitlement(transaction, account, buildEntitlement(account, purchases, Date.now()));
  }
}

/**
 * Records `subscription` for the account that bought it, or else the one that already holds it, or else
 * `claimantId`. Resolves to that account's id, or to null when there is none.
 */
export function recordSubscription(
  subscription: StoreSubscription,
  { fetchedAt, claimantId }: { fetchedAt: number; claimantId?: string },
): Promise<string | null> {
  const { store, plan, expiresAt, renewalStatus, accountToken } = subscription;
  const id = getPurchaseId(store, subscription.id);
  const replacedId = subscription.replacedId && getPurchaseId(store, subscription.replacedId);

  return getDatabase().runTransaction(async (transaction) => {
    const [successor] = (await transaction.get(getPurchases().where('replacedId', '==', id))).docs;
    if (successor) return successor.data().userId;

    const references = compact([id, replacedId]).map((recordId) => getPurchases().doc(recordId));
    const [current, replaced] = (await transaction.getAll(...references)).map((document) => document.data());
    if (current && current.fetchedAt > fetchedAt) return current.userId;

    const previousOwnerIds = compact([current?.userId, replaced?.userId]);
    const buyerId = await findTokenOwnerId(transaction, accountToken);
    const userId = await findExistingUserId(transaction, compact([buyerId, ...previousOwnerIds, claimantId]));
    if (!userId) return null;

    const record = { id, userId, replacedId, fetchedAt, store, plan, expiresAt, renewalStatus };
    await saveRecord(transaction, record, previousOwnerIds);
    return userId;
  });
}
