import { readFile } from 'node:fs/promises';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch, type Firestore } from 'firebase/firestore';

import { createBaby } from '../support/fixtures';

/** Least privileged first, so that one actor's accepted write cannot cause another's refusal. */
const ACTORS = ['signedOut', 'stranger', 'revoked', 'member', 'owner'] as const;
type Actor = (typeof ACTORS)[number];
type Request = (database: Firestore, actor: Actor) => Promise<unknown>;

export function createMembership(babyId: string, userId: string, role: string) {
  return { babyId, userId, role, displayName: 'Alex', joinedAt: 0 };
}

/** The stranger owns another baby, and the revoked member has no membership left. */
const FAMILY_DOCUMENTS = {
  'babies/baby': createBaby(),
  'memberships/baby_owner': createMembership('baby', 'owner', 'owner'),
  'memberships/baby_member': createMembership('baby', 'member', 'member'),
  'babies/other': createBaby({ id: 'other', ownerId: 'stranger' }),
  'memberships/other_stranger': createMembership('other', 'stranger', 'owner'),
};

let environment: RulesTestEnvironment;
const databases = new Map<Actor, Firestore>();

beforeAll(async () => {
  // The SDK logs each refused write.
  setLogLevel('silent');
  // In its own project no trigger runs, and clearing it leaves other tests' data alone.
  environment = await initializeTestEnvironment({
    projectId: 'demo-naptide-rules',
    firestore: { rules: await readFile('firestore.rules', 'utf8') },
  });
  for (const actor of ACTORS) {
    const context =
      actor === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(actor, { email: `${actor}@example.com` });
    databases.set(actor, context.firestore());
  }
});

afterAll(() => environment.cleanup());

/** Replaces all data with the family and `documents`, which maps paths to data. */
export async function resetDatabase(documents: Record<string, object> = {}) {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled((context) => {
    const database = context.firestore();
    const batch = writeBatch(database);
    for (const [path, data] of Object.entries({ ...FAMILY_DOCUMENTS, ...documents })) {
      batch.set(doc(database, path), data);
    }
    return batch.commit();
  });
}

export async function isAllowed(actor: Actor, sendRequest: Request): Promise<boolean> {
  try {
    await sendRequest(databases.get(actor), actor);
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Sends the request as each of the five actors, and returns those whom the rules allow. */
export async function findAllowedActors(sendRequest: Request): Promise<Actor[]> {
  const allowedActors: Actor[] = [];
  for (const actor of ACTORS) if (await isAllowed(actor, sendRequest)) allowedActors.push(actor);
  return allowedActors;
}
