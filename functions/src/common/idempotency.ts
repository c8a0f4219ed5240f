import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { DAY_MS } from '../../../src/domain/time/duration';
import type { CallContext } from './callable';
import { getCollection, getDatabase } from './database';

const RECORD_LIFETIME_MS = 7 * DAY_MS;

interface RequestRecord<T> {
  userId: string;
  result: T;
  /** Read by the collection's TTL policy. */
  expiresAt: Timestamp;
}

export const getRequests = <T = unknown>() => getCollection<RequestRecord<T>>('requests');

/**
 * Runs `update` at most once per `operation` and `requestId`. A retry gets the stored result.
 * `operation` should include the id of its target: after a lost response, the client keeps its `requestId` even
 * if the user picks another target.
 */
export function runIdempotentTransaction<T extends object | null>(
  operation: string,
  { userId, requestId, now }: CallContext,
  update: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  const reference = getRequests<T>().doc(`${userId}_${operation}_${requestId}`);
  return getDatabase().runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    if (record) return record.result;
    const result = await update(transaction);
    const newRecord: RequestRecord<unknown> = {
      userId,
      result,
      expiresAt: Timestamp.fromMillis(now + RECORD_LIFETIME_MS),
    };
    transaction.create(getRequests().doc(reference.id), newRecord);
    return result;
  });
}
