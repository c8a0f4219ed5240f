import { randomUUID } from 'node:crypto';

import { seedBaby, seedMembership } from '../../dev/seed/seedDatabase';
import { getMemberships } from '../../functions/src/common/database';
import type { Baby } from '../../src/domain/baby/baby';
import { createSignedInClient } from './emulatorClient';

/** Seeds a baby, and signs in as its owner. */
export async function createOwnerAndBaby(fields: Partial<Baby> = {}) {
  const owner = await createSignedInClient();
  const baby = await seedBaby(owner.user, { name: 'Mila', birthDate: '2026-08-22', ...fields });
  return { owner, baby };
}

/** Seeds a baby, and signs in as its owner and as one member. */
export async function createSharedBaby() {
  const [{ owner, baby }, member] = await Promise.all([createOwnerAndBaby(), createSignedInClient()]);
  await seedMembership(baby, member.user);
  return { owner, member, baby, memberKey: { babyId: baby.id, userId: member.user.id } };
}

/** Adds members that have no account. */
export async function seedMembers(baby: Baby, memberCount: number) {
  for (let index = 0; index < memberCount; index++) {
    await seedMembership(baby, { id: randomUUID(), email: '', displayName: `Member ${index}` });
  }
}

/** Returns the role of each member by user id. */
export async function readRoles(baby: Baby) {
  const { docs } = await getMemberships().where('babyId', '==', baby.id).get();
  return Object.fromEntries(docs.map((document) => [document.data().userId, document.data().role]));
}
