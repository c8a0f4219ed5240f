import { getAuth } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';

import { seedEvents } from '../../dev/seed/seedDatabase';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { deleteAccount } from '../../functions/src/account';
import { getAdminApp, getEntitlements, getRevisions, getUsers } from '../../functions/src/common/database';
import { getRequests } from '../../functions/src/common/idempotency';
import { getJoinAttempts } from '../../functions/src/sharing/joinAttempts';
import { createSleepContent } from '../../src/domain/events/event';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/duration';
import { closeEmulatorClients, createSignedInClient } from '../support/emulatorClient';
import { createOwnerAndBaby, createSharedBaby, readRoles } from '../support/emulatorFamily';
import { listPaths } from './listPaths';

afterAll(closeEmulatorClients);

describe('confirmPassword', () => {
  it('rejects a wrong password', async () => {
    const { account } = await createSignedInClient();

    await expect(account.confirmPassword('not-the-password')).rejects.toMatchObject({
      code: 'wrongPassword',
    });
  });

  it('signs out an account that is already deleted', async () => {
    const { account, client } = await createSignedInClient();
    await account.deleteAccount('delete');

    await Promise.allSettled([account.confirmPassword(TEST_PASSWORD)]);

    expect(client.auth.currentUser).toBeNull();
  });
});

describe('deleteAccount', () => {
  it('rejects an owner', async () => {
    const { owner } = await createOwnerAndBaby();

    await expect(owner.account.deleteAccount('delete')).rejects.toMatchObject({ code: 'ownsBabies' });
  });

  it('rejects a sign-in from 6 minutes ago', async () => {
    const token = { auth_time: (Date.now() - 6 * MINUTE_MS) / SECOND_MS };
    const request = { auth: { uid: 'user', token }, data: { requestId: 'delete' } };

    await expect(deleteAccount.run(request as CallableRequest)).rejects.toMatchObject({
      details: { code: 'recentLoginRequired' },
    });
  });

  it('deletes the user’s own documents', async () => {
    const { owner, baby } = await createOwnerAndBaby();
    const userId = owner.user.id;
    const devices = getUsers().doc(userId).collection('devices');
    await devices.add({ token: 'token', platform: 'ios', updatedAt: 0 });
    await Promise.allSettled([owner.sharing.joinWithCode('000000', 'join')]);
    await owner.account.deleteBaby(baby.id, 'delete');

    await owner.account.deleteAccount('delete');

    expect(
      await listPaths([
        getUsers().doc(userId),
        devices,
        getEntitlements().doc(userId),
        getJoinAttempts().doc(userId),
        getRequests().where('userId', '==', userId),
      ]),
    ).toEqual([]);
  });

  it('deletes the Auth user', async () => {
    const { account, user } = await createSignedInClient();

    await account.deleteAccount('delete');

    await expect(getAuth(getAdminApp()).getUser(user.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('leaves a shared baby', async () => {
    const { owner, member, baby } = await createSharedBaby();

    await member.account.deleteAccount('delete');

    expect(await readRoles(baby)).toEqual({ [owner.user.id]: 'owner' });
  });

  it('keeps what the user logged for a shared baby', async () => {
    const { member, baby } = await createSharedBaby();
    await seedEvents(baby, [createSleepContent(1000, 2000)], member.user.id);

    await member.account.deleteAccount('delete');

    expect(await listPaths([getRevisions(baby.id, 'sleep')])).toHaveLength(1);
  });

  it('succeeds for a retried request', async () => {
    const { account } = await createSignedInClient();
    await account.deleteAccount('delete');

    await expect(account.deleteAccount('delete')).resolves.toBeNull();
  });
});
