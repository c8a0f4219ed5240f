import { setTimeout as delay } from 'node:timers/promises';

import { disableNetwork, setLogLevel } from 'firebase/firestore';

import { compactEvent } from '../../functions/src/events/removeSupersededRevisions';
import { closeEmulatorClients, createSignedInClient } from '../support/emulatorClient';
import { createEvent } from '../support/fixtures';
import { waitUntil } from '../support/waitUntil';
import { createEmulatorBackend } from './emulatorBackend';

/** How long a test waits to conclude that the SDK reports nothing. */
const SILENCE_MS = 500;

async function connectOwner() {
  const backend = await createEmulatorBackend();
  const collection = { babyId: backend.baby.id, type: 'diaper' };
  const createDiaper = (fields) =>
    createEvent(
      { type: 'diaper', time: 1000, kind: 'wet', note: null },
      { ...collection, updatedBy: backend.owner.id, ...fields },
    );
  return { ...(await createSignedInClient(backend.owner)), backend, collection, createDiaper };
}

const createObserver = () => ({ onValue: jest.fn(), onError: jest.fn() });
const getReceivedRevisions = ({ onValue }) => onValue.mock.calls.flatMap(([batch]) => batch.revisions);

// The SDK logs each refused write.
beforeAll(() => setLogLevel('silent'));
afterAll(closeEmulatorClients);

describe('permission-denied', () => {
  it('follows a stale write', async () => {
    const { events, createDiaper } = await connectOwner();
    await events.writeRevision(createDiaper({ id: 'event', updatedAt: 2 }));

    await expect(events.writeRevision(createDiaper({ id: 'event', updatedAt: 1 }))).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('follows a read after a sign-out', async () => {
    const { auth, events, collection } = await connectOwner();

    await auth.signOut();

    await expect(events.fetchRevisions(collection, 'event')).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

describe('offline', () => {
  async function connectOfflineOwner() {
    const owner = await connectOwner();
    await disableNetwork(owner.client.firestore);
    return owner;
  }

  it('does not report an empty list of memberships', async () => {
    const { babies, user } = await connectOfflineOwner();
    const observer = createObserver();

    babies.subscribeToMemberships(user.id, observer);
    await delay(SILENCE_MS);

    expect(observer.onValue).not.toHaveBeenCalled();
  });

  it('rejects the initial load', async () => {
    const { events, collection } = await connectOfflineOwner();

    await expect(events.fetchInitial(collection, 0)).rejects.toMatchObject({ code: 'offline' });
  });

  it('keeps a write pending until the connection is reset', async () => {
    const { events, createDiaper } = await connectOfflineOwner();
    const write = events.writeRevision(createDiaper()).then(() => 'acknowledged');
    expect(await Promise.race([write, delay(SILENCE_MS, 'pending')])).toBe('pending');

    await events.resetConnection();

    expect(await write).toBe('acknowledged');
  });

  it('reports the connection as down until it is reset', async () => {
    const { events, user } = await connectOfflineOwner();
    const observer = createObserver();
    events.subscribeToConnection(user.id, observer);
    await waitUntil(() => expect(observer.onValue).toHaveBeenLastCalledWith(false));

    await events.resetConnection();

    await waitUntil(() => expect(observer.onValue).toHaveBeenLastCalledWith(true));
  });
});

it('keeps syncing after two resets at once, as when the network and the app return together', async () => {
  const { events, collection, createDiaper } = await connectOwner();
  const observer = createObserver();
  events.subscribeToChanges(collection, 0, observer);
  const diaper = createDiaper();

  await Promise.all([events.writeRevision(diaper), events.resetConnection(), events.resetConnection()]);
  await delay(SILENCE_MS);

  expect(await events.fetchRevisions(collection, diaper.id)).toEqual([diaper]);
});

it('reports the members when a reset interrupts their first snapshot', async () => {
  const { babies, events, backend } = await connectOwner();
  const observer = createObserver();
  babies.subscribeToMembers(backend.baby.id, observer);
  await delay(0);

  await events.resetConnection();

  await waitUntil(() => expect(observer.onValue.mock.lastCall?.[0]).toHaveLength(2));
});

describe('query', () => {
  it('completes when a reset interrupts it', async () => {
    const { events, collection } = await connectOwner();
    const load = events.fetchInitial(collection, 0);
    await delay(0);

    await events.resetConnection();

    expect(await load).toEqual({ revisions: [], cursor: 0, importCursor: 0 });
  });

  it.each([
    ['a page', ({ events, collection }) => events.fetchPage(collection, 2000, 1)],
    ['a range', ({ events, collection }) => events.fetchRange(collection, { start: 0, end: 2000 })],
    ['edited imports', ({ eventImport, collection }) => eventImport.fetchEditedImports(collection)],
  ])('returns %s when a reset interrupts it', async (_description, fetchRevisions) => {
    const owner = await connectOwner();
    const diaper = owner.createDiaper({ id: 'import-event' });
    await owner.events.writeRevision(diaper);
    const load = fetchRevisions(owner);
    await delay(0);

    await owner.events.resetConnection();

    expect(await load).toEqual([diaper]);
  });

  it('omits a pending write that the server then refuses', async () => {
    const { events, collection, createDiaper } = await connectOwner();

    const [, load] = await Promise.allSettled([
      events.writeRevision(createDiaper({ kind: 'invalid' })),
      events.fetchInitial(collection, 0),
    ]);

    expect(load.value.revisions).toEqual([]);
  });
});

it('reports only the imported events from the start bound on', async () => {
  const { events, collection, createDiaper } = await connectOwner();
  const recent = createDiaper({ source: 'import', time: 2000 });
  const others = [createDiaper({ source: 'import', time: 1999 }), createDiaper({ time: 2000 })];
  await Promise.all([recent, ...others].map(events.writeRevision));
  const observer = createObserver();

  events.subscribeToImports(collection, { cursor: 0, start: 2000 }, observer);

  await waitUntil(() => expect(getReceivedRevisions(observer)).toEqual([recent]));
});

describe('removeSupersededRevisions', () => {
  /** The owner's tombstone arrives first, and then the member's edit that it supersedes. */
  async function writeConflictingRevisions() {
    const { backend, events, collection, createDiaper } = await connectOwner();
    const member = await createSignedInClient(backend.member);
    const tombstone = createDiaper({ id: 'event', deleted: true });
    await events.writeRevision(tombstone);
    const { cursor } = await events.fetchInitial(collection, 0);
    await member.events.writeRevision(
      createDiaper({ id: 'event', updatedBy: backend.member.id, note: 'private' }),
    );
    return { backend, events, collection, tombstone, cursor };
  }

  it('leaves only the latest revision', async () => {
    const { backend, tombstone } = await writeConflictingRevisions();

    await waitUntil(async () => expect(await backend.readRevisions()).toEqual([tombstone]));
  });

  it('sends the latest revision again to a listener that has passed it', async () => {
    const { events, collection, tombstone, cursor } = await writeConflictingRevisions();
    const observer = createObserver();

    events.subscribeToChanges(collection, cursor, observer);

    await waitUntil(() => expect(getReceivedRevisions(observer)).toContainEqual(tombstone));
  });

  it('has the same result when it runs twice at once', async () => {
    const { backend, tombstone } = await writeConflictingRevisions();

    await Promise.all([compactEvent(tombstone), compactEvent(tombstone)]);

    expect(await backend.readRevisions()).toEqual([tombstone]);
  });
});
