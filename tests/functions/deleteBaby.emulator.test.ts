import { seedEvents } from '../../dev/seed/seedDatabase';
import { purgeDeletedBaby } from '../../functions/src/babies';
import { getBabies, getDatabase, getInvites, getRevisions } from '../../functions/src/common/database';
import { getRequests } from '../../functions/src/common/idempotency';
import { createSleepContent } from '../../src/domain/events/event';
import { closeEmulatorClients, createSignedInClient } from '../support/emulatorClient';
import { createOwnerAndBaby, createSharedBaby, readRoles } from '../support/emulatorFamily';
import { waitUntil } from '../support/waitUntil';
import { listPaths } from './listPaths';

const sleep = createSleepContent(1000, 2000);

const waitForPurge = (baby) =>
  waitUntil(async () => expect(await listPaths([getBabies().doc(baby.id)])).toEqual([]));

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
