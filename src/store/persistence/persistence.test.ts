import { range } from 'es-toolkit/math';

import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, createEvent, OWNER, parseTime } from '../../../tests/support/fixtures';
import { flushPromises, openTestSession } from '../../../tests/support/session';
import storageVersion1 from '../../../tests/sync/storageVersion1.json';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/duration';
import { selectUserSettings } from '../account/accountSelectors';
import { selectBabies, selectMembers } from '../babies/babySelectors';
import { selectDiapers, selectFeedings, selectIsLogLoaded, selectSleeps } from '../events/eventSelectors';
import { applyEventChanges } from '../events/eventThunks';
import { selectPreferences } from '../preferences/preferencesSlice';
import { selectHasStorageFailure } from '../runtime/runtimeSlice';
import { openSession } from '../session/openSession';
import { readStoredUser } from '../session/sessionStorage';
import { selectRefusedRevisions, selectWaitingRevisions } from '../sync/syncSelectors';

const OUTBOX_KEY = 'naptide:user:owner:outbox';
const DIAPER_CACHE_KEY = 'naptide:user:owner:events:baby:diaper';
const baby = createBaby();

const createDiaper = (note) => ({ type: 'diaper', time: parseTime('11:00'), kind: 'wet', note });
const logDiaper = ({ store }, note) =>
  store.dispatch(applyEventChanges(baby.id, [{ operation: 'create', content: createDiaper(note) }]));
const getNotes = ({ store }) =>
  selectDiapers(store.getState(), baby)
    .map(({ note }) => note)
    .sort();

/** Returns the services of an offline phone whose stored outbox holds one diaper. */
async function createPhoneWithQueuedDiaper() {
  const services = createFakeServices();
  services.network.setIsOnline(false);
  const session = await openTestSession(services);
  logDiaper(session, 'first');
  await session.close();
  return services;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('opens storage of version 1 whole', async () => {
  const services = createFakeServices();
  Object.entries(storageVersion1).forEach(([key, value]) => services.storage.rows.set(key, value));
  services.network.setIsOnline(false);
  jest.spyOn(services.server, 'subscribeToValue').mockReturnValue(() => {});

  const state = (await openTestSession(services)).store.getState();

  expect({
    user: await readStoredUser(services.storage),
    preferences: selectPreferences(state),
    settings: selectUserSettings(state),
    babies: selectBabies(state),
    members: selectMembers(state, baby),
    sleeps: selectSleeps(state, baby),
    feedings: selectFeedings(state, baby),
    waiting: selectWaitingRevisions(state),
    refused: selectRefusedRevisions(state),
    isLogLoaded: selectIsLogLoaded(state, baby),
    hasStorageFailure: selectHasStorageFailure(state),
  }).toMatchObject({
    user: OWNER,
    preferences: { theme: 'dark', volumeUnit: 'oz' },
    settings: { displayName: 'Alex', reminderLeadMin: 20 },
    babies: [{ name: 'Mila' }],
    members: [{ role: 'owner' }],
    sleeps: [{ start: parseTime('09:00'), end: parseTime('10:00'), note: 'In the pram' }],
    feedings: [{ amountMl: 120 }, { amountMl: 90 }],
    waiting: [{ type: 'feeding', amountMl: 90 }],
    refused: [{ type: 'diaper', kind: 'dirty' }],
    isLogLoaded: true,
    hasStorageFailure: false,
  });
});

describe.each([
  [
    'a read error',
    ({ storage }) =>
      jest.spyOn(storage, 'getItem').mockImplementation(async (key) => {
        if (key === OUTBOX_KEY) throw new Error('database is locked');
        return storage.rows.get(key) ?? null;
      }),
  ],
  ['invalid JSON', ({ storage }) => storage.rows.set(OUTBOX_KEY, '{"entriesByEventId":')],
  [
    'an unknown version',
    ({ storage }) => storage.rows.set(OUTBOX_KEY, JSON.stringify({ _persist: '{"version":99}' })),
  ],
])('outbox row with %s', (_cause, breakRow) => {
  it('is reported as soon as the session opens', async () => {
    const services = await createPhoneWithQueuedDiaper();
    breakRow(services);

    const { store } = await openTestSession(services);

    expect(selectHasStorageFailure(store.getState())).toBe(true);
  });

  it('is not overwritten', async () => {
    const services = await createPhoneWithQueuedDiaper();
    breakRow(services);
    const brokenRow = services.storage.rows.get(OUTBOX_KEY);

    const session = await openTestSession(services);
    logDiaper(session, 'second');
    await session.close();

    expect(services.storage.rows.get(OUTBOX_KEY)).toBe(brokenRow);
  });

  it('does not lose a new event on a restart', async () => {
    const services = await createPhoneWithQueuedDiaper();
    breakRow(services);
    const session = await openTestSession(services);
    logDiaper(session, 'second');
    await session.close();

    expect(getNotes(await openTestSession(services))).toEqual(['second']);
  });

  it('holds the old and the new event once it loads again', async () => {
    const services = await createPhoneWithQueuedDiaper();
    const validRow = services.storage.rows.get(OUTBOX_KEY);
    breakRow(services);
    const session = await openTestSession(services);
    logDiaper(session, 'second');
    await session.close();

    jest.restoreAllMocks();
    services.storage.rows.set(OUTBOX_KEY, validRow);
    await (await openTestSession(services)).close();

    expect(getNotes(await openTestSession(services))).toEqual(['first', 'second']);
  });
});

it('waits for a read that takes 6 seconds', async () => {
  const services = await createPhoneWithQueuedDiaper();
  jest.useFakeTimers();
  jest.spyOn(services.storage, 'getItem').mockImplementation(async (key) => {
    await new Promise((resolve) => setTimeout(resolve, 6 * SECOND_MS));
    return services.storage.rows.get(key) ?? null;
  });

  const opening = openSession(services, OWNER);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getNotes(await opening)).toEqual(['first']);
});

describe('failed write', () => {
  async function logOnFullDisk() {
    // redux-persist logs each failed write.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const services = await createPhoneWithQueuedDiaper();
    const session = await openTestSession(services);
    const setItem = jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk is full'));
    logDiaper(session, 'second');
    services.device.setIsForeground(false);
    await flushPromises();
    setItem.mockRestore();
    return { services, session };
  }

  it('is reported', async () => {
    const { session } = await logOnFullDisk();

    expect(selectHasStorageFailure(session.store.getState())).toBe(true);
  });

  it('is repeated when the app next enters the background', async () => {
    const { services } = await logOnFullDisk();

    services.device.setIsForeground(false);

    expect(services.storage.rows.get(OUTBOX_KEY)).toContain('second');
  });
});

it('stores an acknowledged event in the cache row at once', async () => {
  const services = createFakeServices();

  logDiaper(await openTestSession(services), 'acknowledged');
  await flushPromises();

  expect(services.storage.rows.get(DIAPER_CACHE_KEY)).toContain('acknowledged');
});

it('downloads a corrupt cache row again', async () => {
  const services = createFakeServices({ events: [createEvent(createDiaper('synced'))] });
  services.storage.rows.set(DIAPER_CACHE_KEY, '{"version":1,');

  expect(getNotes(await openTestSession(services))).toEqual(['synced']);
});

it('keeps the largest row under 250 kB with 20,000 events, 16 a day', async () => {
  const events = range(20_000).map((index) =>
    createEvent({ ...createDiaper(null), time: parseTime('11:00') - index * 90 * MINUTE_MS }),
  );
  const services = createFakeServices({ events });

  await (await openTestSession(services)).close();

  const rowLengths = [...services.storage.rows.values()].map((row) => row.length);
  expect(Math.max(...rowLengths)).toBeLessThan(250_000);
});
