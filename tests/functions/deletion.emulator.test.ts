import { getAuth } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';

import { seedEvents } from '../../dev/seed/seedDatabase';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { deleteAccount } from '../../functions/src/account';
import { purgeDeletedBaby } from '../../functions/src/babies';
import {
  getAdminApp,
  getBabies,
  getDatabase,
  getEntitlements,
  getInvites,
  getRevisions,
  getUsers,
} from '../../functions/src/common/database';
import { getRequests } from '../../functions/src/common/idempotency';
import { getJoinAttempts } from '../../functions/src/sharing/joinAttempts';
import { createSleepContent } from '../../src/domain/events/event';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/duration';
import { closeEmulatorClients, createSignedInClient } from '../support/emulatorClient';
import { createOwnerAndBaby, createSharedBaby, readRoles, waitForDocument } from '../support/emulatorFamily';

const sleep = createSleepContent(Date.now() - DAY_MS, Date.now() - DAY_MS + HOUR_MS);

const waitForPurge = (baby) => waitForDocument(getBabies().doc(baby.id), (data) => data === undefined);

/** Returns the paths of the existing documents among `sources`, which are references or queries. */
async function listPaths(sources) {
  const snapshots = await Promise.all(sources.map((source) => source.get()));
  return snapshots
    .flatMap((snapshot) => snapshot.docs ?? [snapshot])
    .filter((document) => document.exists)
    .map((document) => document.ref.path);
}

afterAll(closeEmulatorClients);

describe('deleteBaby', () => {
  it('ends every membership before it returns', async () => {
    const { owner, baby } = await createSharedBaby();

    await owner.account.deleteBaby(baby.id, 'delete');

    expect(await readRoles(baby)).toEqual({});
  });

  it('purges the log, the invites and the copies of the profile', async () => {
    const [{ owner, baby }, guest] = await Promise.all([createOwnerAndBaby(), createSignedInClient()]);
    await seedEvents(baby, [sleep]);
    await guest.sharing.joinWithCode((await owner.sharing.createInvite(baby.id, 'invite')).code, 'join');

    await owner.account.deleteBaby(baby.id, 'delete');
    await waitForPurge(baby);

    expect(
      await listPaths([
        getRevisions(baby.id, 'sleep'),
        getInvites().where('babyId', '==', baby.id),
        getRequests().where('userId', '==', guest.user.id),
      ]),
    ).toEqual([]);
  });

  it('succeeds for a retry after the purge', async () => {
    const { owner, baby } = await createOwnerAndBaby();
    await owner.account.deleteBaby(baby.id, 'delete');
    await waitForPurge(baby);

    await expect(owner.account.deleteBaby(baby.id, 'delete')).resolves.toBeNull();
  });

  it('rejects a member', async () => {
    const { member, baby } = await createSharedBaby();

    await expect(member.account.deleteBaby(baby.id, 'delete')).rejects.toMatchObject({
      code: 'ownerRequired',
    });
  });
});

describe('an interrupted purge', () => {
  // `deletedAt` is not stored, so the emulator's own trigger does not run.
  const runPurge = (baby) =>
    purgeDeletedBaby.run({
      params: { babyId: baby.id },
      data: { after: new Map([['deletedAt', Date.now()]]) },
    });

  /** Returns a baby with two collections, whose purge failed after the first one. */
  async function interruptPurge() {
    const { baby } = await createOwnerAndBaby();
    await seedEvents(baby, [sleep, { type: 'diaper', time: sleep.end, kind: 'wet', note: null }]);
    const database = getDatabase();
    const deleteCollection = database.recursiveDelete.bind(database);
    jest
      .spyOn(database, 'recursiveDelete')
      .mockImplementationOnce(deleteCollection)
      .mockRejectedValueOnce(new Error('deadline exceeded'));
    await expect(runPurge(baby)).rejects.toThrow('deadline exceeded');
    return baby;
  }

  afterEach(() => jest.restoreAllMocks());

  it('is completed by the retry', async () => {
    const baby = await interruptPurge();
    const sources = [
      getBabies().doc(baby.id),
      getRevisions(baby.id, 'sleep'),
      getRevisions(baby.id, 'diaper'),
    ];
    expect(await listPaths(sources)).toHaveLength(2);

    await runPurge(baby);

    expect(await listPaths(sources)).toEqual([]);
  });
});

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
    await seedEvents(baby, [sleep], member.user.id);

    await member.account.deleteAccount('delete');

    expect(await listPaths([getRevisions(baby.id, 'sleep')])).toHaveLength(1);
  });

  it('succeeds for a retried request', async () => {
    const { account } = await createSignedInClient();
    await account.deleteAccount('delete');

    await expect(account.deleteAccount('delete')).resolves.toBeNull();
  });
});
