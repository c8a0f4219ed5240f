import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors';
import { HOUR_MS } from '../../../src/domain/time/duration';
import type { CallContext } from '../common/callable';
import { getCollection, getDatabase } from '../common/database';

const MAX_FAILURE_COUNT = 10;
const WINDOW_MS = HOUR_MS;

interface AttemptWindow {
  failureCount: number;
  /** The end of the window. Also read by the collection's TTL policy. */
  expiresAt: Timestamp;
}

export const getJoinAttempts = () => getCollection<AttemptWindow>('joinAttempts');

/**
 * Limits the caller's failed attempts. An attempt counts as failed from its start until it succeeds, so that
 * neither its own rollback nor concurrent attempts can bypass the limit.
 */
export async function runRateLimitedAttempt<T>(
  { userId, now }: CallContext,
  attempt: () => Promise<T>,
): Promise<T> {
  const reference = getJoinAttempts().doc(userId);
  await getDatabase().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const { failureCount, expiresAt } =
      stored && now < stored.expiresAt.toMillis()
        ? stored
        : { failureCount: 0, expiresAt: Timestamp.fromMillis(now + WINDOW_MS) };
    if (failureCount >= MAX_FAILURE_COUNT) {
      throw new AppError('tooManyAttempts', `user ${userId} has ${failureCount} failed join attempts`);
    }
    transaction.set(reference, { failureCount: failureCount + 1, expiresAt });
  });

  const result = await attempt();
  await reference.update({ failureCount: FieldValue.increment(-1) });
  return result;
}
