import { getApps, initializeApp, type App } from 'firebase-admin/app';
import {
  getFirestore,
  type CollectionReference,
  type Firestore,
  type Query,
  type Timestamp,
} from 'firebase-admin/firestore';

import type { UserProfile } from '../../../src/domain/account/user';
import type { Baby, Membership } from '../../../src/domain/baby/baby';
import type { BabyEvent, EventType } from '../../../src/domain/events/event';
import type { Entitlement } from '../../../src/domain/premium/entitlement';
import type { Invite } from '../../../src/domain/sharing/invite';

type RevisionDocument = BabyEvent & { syncedAt: Timestamp };

/** Initializes on first use, because the Firebase CLI loads this module without credentials. */
export function getAdminApp(): App {
  return getApps().find((app) => app.name === '[DEFAULT]') ?? initializeApp();
}

export function getDatabase(): Firestore {
  return getFirestore(getAdminApp());
}

export function getCollection<T>(path: string): CollectionReference<T> {
  return getDatabase().collection(path) as CollectionReference<T>;
}

export const getUsers = () => getCollection<UserProfile>('users');
export const getBabies = () => getCollection<Baby>('babies');
export const getMemberships = () => getCollection<Membership>('memberships');
export const getInvites = () => getCollection<Invite>('invites');
export const getEntitlements = () => getCollection<Entitlement>('entitlements');
export const getRevisions = (babyId: string, type: EventType) =>
  getCollection<RevisionDocument>(`babies/${babyId}/${type}`);

/** Not atomic. Repeating it after a failure deletes the remaining documents. */
export async function deleteDocuments(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map((document) => document.ref.delete()));
}
