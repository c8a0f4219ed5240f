import type { Transaction } from 'firebase-admin/firestore';

import { getPremiumExpiry, type Entitlement } from '../../../src/domain/premium/entitlement';
import { getBabies, getEntitlements } from '../common/database';
import { getPurchases } from './collections';

type AccountSnapshot = Awaited<ReturnType<typeof readAccount>>;

/** Reads what an entitlement is built from, and the babies that mirror it. */
export async function readAccount(transaction: Transaction, userId: string) {
  const [entitlement, purchases, babies] = await Promise.all([
    transaction.get(getEntitlements().doc(userId)),
    transaction.get(getPurchases().where('userId', '==', userId)),
    transaction.get(getBabies().where('ownerId', '==', userId)),
  ]);
  return {
    userId,
    trialEndsAt: entitlement.data()?.trialEndsAt ?? null,
    purchases: purchases.docs.map((document) => document.data()),
    babyReferences: babies.docs.map((document) => document.ref),
  };
}

export function writeEntitlement(
  transaction: Transaction,
  account: AccountSnapshot,
  entitlement: Entitlement,
) {
  transaction.set(getEntitlements().doc(account.userId), entitlement);
  for (const reference of account.babyReferences) {
    transaction.update(reference, { premiumExpiresAt: getPremiumExpiry(entitlement) });
  }
}
