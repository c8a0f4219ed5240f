import { randomUUID } from 'node:crypto';

import { seedBaby, seedMembership, seedUser } from '../../dev/seed/seedDatabase';
import { getCollection, getRevisions, getUsers } from '../../functions/src/common/database';
import { getMembershipReference } from '../../functions/src/common/membership';
import { announceSleep } from '../../functions/src/push/sleepTrigger';
import { getRevisionDocumentId } from '../../src/domain/events/revision';
import { getDevicesPath } from '../../src/domain/push/device';
import { createDeviceRegistry } from '../../src/services/push/deviceRegistry';
import { closeEmulatorClients, createSignedInClient } from '../support/emulatorClient';
import { createSleep, parseTime } from '../support/fixtures';

jest.mock('firebase-functions/logger');

// The emulator's own trigger ignores revisions this old, so each test decides when and how often it runs.
const NOW = parseTime('2020-01-01T10:45');

const addDevice = (user, token = randomUUID(), platform = 'ios') =>
  getCollection(getDevicesPath(user.id)).doc(token).set({ token, platform, updatedAt: NOW });
const readTokens = async (user) =>
  (await getCollection(getDevicesPath(user.id)).get()).docs.map((device) => device.get('token'));

/** The token of each caregiver's device is their user id. */
async function seedCaregiver(displayName) {
  const user = await seedUser({ displayName });
  await addDevice(user, user.id);
  return user;
}

async function createFamily(name = 'Mila') {
  const [alex, sam] = await Promise.all(['Alex', 'Sam'].map(seedCaregiver));
  const baby = await seedBaby(alex, { name, birthDate: '2019-08-01' });
  await seedMembership(baby, sam);
  const sendPush = jest.fn(async () => 'sent');
  const author = { babyId: baby.id, loggedBy: alex.id, updatedBy: alex.id };
  const started = createSleep('2020-01-01T10:00', null, author);
  return {
    alex,
    sam,
    baby,
    sendPush,
    started,
    ended: { ...started, end: NOW, updatedAt: NOW, updatedBy: sam.id, revisionId: 'ended' },
    runTrigger: (revision, now = NOW) => announceSleep(revision, { ios: sendPush, android: sendPush }, now),
    getMessages: () =>
      sendPush.mock.calls.map(([token, { title, body }]) => [token, title, body.replaceAll('\u00A0', ' ')]),
  };
}

const storeRevision = (revision) =>
  getRevisions(revision.babyId, 'sleep').doc(getRevisionDocumentId(revision)).set(revision);

afterAll(closeEmulatorClients);

describe('messages', () => {
  it('tells only the other caregiver of a start and an end', async () => {
    const { alex, sam, started, ended, runTrigger, getMessages } = await createFamily();

    await runTrigger(started);
    await runTrigger(ended);

    expect(getMessages()).toEqual([
      [sam.id, 'Mila fell asleep', 'Sleep started by Alex'],
      [alex.id, 'Mila woke up', 'Slept 45 m · logged by Sam'],
    ]);
  });

  it('uses the recipient’s language', async () => {
    const { sam, started, runTrigger, getMessages } = await createFamily();
    await getUsers().doc(sam.id).update({ locale: 'es' });

    await runTrigger(started);

    expect(getMessages()).toEqual([[sam.id, 'Mila se durmió', 'Sueño iniciado por Alex']]);
  });

  it('keeps a name as it was typed', async () => {
    const { started, runTrigger, getMessages } = await createFamily('Zoë & <Jo> $t(common.back)');

    await runTrigger(started);

    expect(getMessages()[0][1]).toBe('Zoë & <Jo> $t(common.back) fell asleep');
  });

  it('sends night sleep silently', async () => {
    const { ended, runTrigger, sendPush } = await createFamily();

    await runTrigger({ ...ended, kind: 'night' });

    expect(sendPush.mock.calls[0][1].channel).toBe('silent');
  });
});

describe('deduplication', () => {
  it('sends once when the trigger runs twice at the same time', async () => {
    const { started, runTrigger, sendPush } = await createFamily();

    await Promise.all([runTrigger(started), runTrigger(started)]);

    expect(sendPush).toHaveBeenCalledTimes(1);
  });

  it('sends nothing for an edited note', async () => {
    const { started, runTrigger, sendPush } = await createFamily();
    await runTrigger(started);

    await runTrigger({ ...started, note: 'In the pram', updatedAt: NOW, revisionId: 'edited' });

    expect(sendPush).toHaveBeenCalledTimes(1);
  });

  it('announces no start whose trigger arrives after the end', async () => {
    const { started, ended, runTrigger, getMessages } = await createFamily();
    await storeRevision(ended);

    await runTrigger(ended);
    await runTrigger(started);

    expect(getMessages().map(([, title]) => title)).toEqual(['Mila woke up']);
  });
});

it.each([
  ['the sleep has been deleted', ({ started }) => storeRevision({ ...started, deleted: true })],
  ['the recipient turned push off', ({ sam }) => getUsers().doc(sam.id).update({ pushEnabled: false })],
  ['the recipient was revoked', ({ baby, sam }) => getMembershipReference(baby.id, sam.id).delete()],
])('sends nothing when %s', async (_name, prepareFamily) => {
  const family = await createFamily();
  await prepareFamily(family);

  await family.runTrigger(family.started);

  expect(family.getMessages()).toEqual([]);
});

it('sends nothing for a sleep that ended over an hour ago', async () => {
  const { ended, runTrigger, getMessages } = await createFamily();

  await runTrigger(ended, parseTime('2020-01-01T11:46'));

  expect(getMessages()).toEqual([]);
});

describe('devices', () => {
  it('removes an unregistered token', async () => {
    const { sam, started, runTrigger, sendPush } = await createFamily();
    sendPush.mockResolvedValue('unregistered');

    await runTrigger(started);

    expect(await readTokens(sam)).toEqual([]);
  });

  it('keeps a token after any other failure', async () => {
    const { sam, started, runTrigger, sendPush } = await createFamily();
    sendPush.mockRejectedValue(new Error('BadDeviceToken'));

    await runTrigger(started);

    expect(await readTokens(sam)).toEqual([sam.id]);
  });

  it('reaches each device of a caregiver', async () => {
    const { sam, started, runTrigger, sendPush } = await createFamily();
    await addDevice(sam, randomUUID(), 'android');

    await runTrigger(started);

    expect(sendPush).toHaveBeenCalledTimes(2);
  });

  it('sends nothing to a phone that another account has registered since', async () => {
    const { sam, started, runTrigger, getMessages } = await createFamily();
    const { client } = await createSignedInClient();
    await createDeviceRegistry(client, 'ios').saveToken(sam.id);

    await runTrigger(started);

    expect(getMessages()).toEqual([]);
  });

  it('removes the document of a device that unregisters', async () => {
    const { client, user } = await createSignedInClient();
    const registry = createDeviceRegistry(client, 'android');
    await registry.saveToken('instance:token');

    await registry.removeToken();

    expect(await readTokens(user)).toEqual([]);
  });
});
