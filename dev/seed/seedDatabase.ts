import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit/array';
import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';

import {
  getAdminApp,
  getBabies,
  getDatabase,
  getEntitlements,
  getRevisions,
  getUsers,
} from '../../functions/src/common/database';
import { getMembershipReference } from '../../functions/src/common/membership';
import { DEFAULT_USER_SETTINGS, type SessionUser } from '../../src/domain/account/user';
import { DEFAULT_DAY_SETTINGS, type Baby } from '../../src/domain/baby/baby';
import { getEventTime, type EventContent } from '../../src/domain/events/event';
import { createRevision, getRevisionDocumentId } from '../../src/domain/events/revision';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/duration';
import { TEST_PASSWORD } from './testLogins';

const BATCH_SIZE = 400;
const REMAINING_TRIAL_DAYS = 12;

export async function seedUser({
  displayName,
  email = `${randomUUID()}@example.com`,
}: {
  displayName: string;
  email?: string;
}): Promise<SessionUser> {
  if (!process.env.FIREBASE_AUTH_EMULATOR_HOST)
    throw new Error('FIREBASE_AUTH_EMULATOR_HOST must be set to seed');
  const { uid } = await getAuth(getAdminApp()).createUser({ email, displayName, password: TEST_PASSWORD });
  const user = { id: uid, email, displayName };
  await getUsers()
    .doc(uid)
    .set({ ...DEFAULT_USER_SETTINGS, ...user, createdAt: Date.now() });
  return user;
}

export async function seedMembership(baby: Baby, { id: userId, displayName }: SessionUser): Promise<void> {
  const role = userId === baby.ownerId ? 'owner' : 'member';
  await getMembershipReference(baby.id, userId).set({
    babyId: baby.id,
    userId,
    role,
    displayName,
    joinedAt: baby.createdAt,
  });
}

/** Adds a baby, and gives `owner` a trial that ends at the baby's `premiumExpiresAt`. */
export async function seedBaby(
  owner: SessionUser,
  fields: Partial<Baby> & Pick<Baby, 'name' | 'birthDate'>,
): Promise<Baby> {
  const baby: Baby = {
    ...DEFAULT_DAY_SETTINGS,
    id: randomUUID(),
    ownerId: owner.id,
    dueDate: null,
    timeZone: 'UTC',
    scheduleMode: 'ageBased',
    napCountOverride: null,
    premiumExpiresAt: Date.now() + REMAINING_TRIAL_DAYS * DAY_MS,
    createdAt: Date.now(),
    deletedAt: null,
    ...fields,
  };
  await getBabies().doc(baby.id).set(baby);
  await seedMembership(baby, owner);
  await getEntitlements().doc(owner.id).set({
    userId: owner.id,
    status: 'trial',
    plan: null,
    trialEndsAt: baby.premiumExpiresAt,
    expiresAt: null,
  });
  return baby;
}

/** Stores `contents` as events that `userId` logged and synced when they happened. */
export async function seedEvents(baby: Baby, contents: EventContent[], userId = baby.ownerId): Promise<void> {
  for (const batchContents of chunk(contents, BATCH_SIZE)) {
    const batch = getDatabase().batch();
    for (const content of batchContents) {
      const now = getEventTime(content);
      const revision = createRevision(
        { operation: 'create', content },
        { babyId: baby.id, userId, now, createId: randomUUID },
      );
      // A test clock may run ahead of the server's, and a future `syncedAt` would hide later writes from listeners.
      const syncedAt = Timestamp.fromMillis(Math.min(now, Date.now() - HOUR_MS));
      batch.set(getRevisions(baby.id, content.type).doc(getRevisionDocumentId(revision)), {
        ...revision,
        syncedAt,
      });
    }
    await batch.commit();
  }
}
