import { doc, getDoc } from 'firebase/firestore';

import { seedBaby } from '../../dev/seed/seedDatabase';
import { getBabies, getInvites } from '../../functions/src/common/database';
import { getMembershipReference } from '../../functions/src/common/membership';
import { closeEmulatorClients } from '../support/emulatorClient';
import { createOwnerAndBaby, createSharedBaby, readRoles } from '../support/emulatorFamily';
import { waitUntil } from '../support/waitUntil';

const readBaby = async (baby) => (await getBabies().doc(baby.id).get()).data();

afterAll(closeEmulatorClients);

describe('revokeMember', () => {
  it('ends the member’s access', async () => {
    const { owner, member, baby, memberKey } = await createSharedBaby();

    await owner.sharing.revokeMember(memberKey, 'revoke');

    await expect(getDoc(doc(member.client.firestore, 'babies', baby.id))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('rejects a member', async () => {
    const { owner, member, baby } = await createSharedBaby();

    await expect(
      member.sharing.revokeMember({ babyId: baby.id, userId: owner.user.id }, 'revoke'),
    ).rejects.toMatchObject({ code: 'ownerRequired' });
  });
});

describe('leaveBaby', () => {
  it('removes only the caller', async () => {
    const { owner, member, baby } = await createSharedBaby();

    await member.sharing.leaveBaby(baby.id, 'leave');

    expect(await readRoles(baby)).toEqual({ [owner.user.id]: 'owner' });
  });

  it('rejects the owner', async () => {
    const { owner, baby } = await createOwnerAndBaby();

    await expect(owner.sharing.leaveBaby(baby.id, 'leave')).rejects.toMatchObject({
      code: 'ownerCannotLeave',
    });
  });
});

describe('transferBaby', () => {
  it('swaps the roles once for a retried request', async () => {
    const { owner, member, baby, memberKey } = await createSharedBaby();

    await owner.sharing.transferBaby(memberKey, 'transfer');
    await owner.sharing.transferBaby(memberKey, 'transfer');

    expect(await readRoles(baby)).toEqual({ [owner.user.id]: 'member', [member.user.id]: 'owner' });
  });

  it('mirrors the new owner’s Premium', async () => {
    const { owner, member, baby, memberKey } = await createSharedBaby();
    await seedBaby(member.user, { name: 'Leo', birthDate: '2026-08-22', premiumExpiresAt: 4e12 });

    await owner.sharing.transferBaby(memberKey, 'transfer');

    expect(await readBaby(baby)).toMatchObject({ ownerId: member.user.id, premiumExpiresAt: 4e12 });
  });

  it('ends Premium when the new owner has no entitlement', async () => {
    const { owner, baby, memberKey } = await createSharedBaby();

    await owner.sharing.transferBaby(memberKey, 'transfer');

    expect(await readBaby(baby)).toMatchObject({ premiumExpiresAt: null });
  });

  it('revokes open invites', async () => {
    const { owner, baby, memberKey } = await createSharedBaby();
    const { code } = await owner.sharing.createInvite(baby.id, 'invite');

    await owner.sharing.transferBaby(memberKey, 'transfer');

    expect((await getInvites().doc(code).get()).data()).toMatchObject({ revoked: true });
  });

  it('rejects a member', async () => {
    const { member, memberKey } = await createSharedBaby();

    await expect(member.sharing.transferBaby(memberKey, 'transfer')).rejects.toMatchObject({
      code: 'ownerRequired',
    });
  });

  it('rejects a new owner who is not a member', async () => {
    const { owner, baby } = await createOwnerAndBaby();

    await expect(
      owner.sharing.transferBaby({ babyId: baby.id, userId: 'stranger' }, 'transfer'),
    ).rejects.toMatchObject({ code: 'memberNotFound' });
  });
});

it('copies a changed display name to the membership', async () => {
  const { owner, baby } = await createOwnerAndBaby();

  await owner.profile.updateSettings(owner.user.id, { displayName: 'Alexandra' });

  const reference = getMembershipReference(baby.id, owner.user.id);
  await waitUntil(async () =>
    expect((await reference.get()).data()).toMatchObject({ displayName: 'Alexandra' }),
  );
});
