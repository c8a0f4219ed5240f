import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, createSleep, OWNER, parseTime } from '../../../tests/support/fixtures';
import { flushPromises, openTestSession } from '../../../tests/support/session';
import { AppError } from '../../domain/errors';
import { toggleSleep } from '../events/sleepThunks';
import { writeStoredUser } from '../session/sessionStorage';
import { handleHeadlessPush } from './handleHeadlessPush';

const twins = [createBaby(), createBaby({ id: 'twin', name: 'Noah' })];

/** Closes the app at 08:00. Another caregiver then starts Mila's nap at 08:10. */
async function createClosedApp(prepareSession = () => {}) {
  const services = createFakeServices({ now: '08:00', babies: twins });
  services.push.onMessage(() => handleHeadlessPush(services));
  await writeStoredUser(services.storage, OWNER);
  const session = await openTestSession(services);
  prepareSession(session.store, services);
  services.device.setIsForeground(false);
  await session.close();
  services.server.revisions.push(createSleep('08:10', null));
  services.clock.setNow(parseTime('08:10'));
  return services;
}

const receivePush = ({ push }) => push.dispatchMessage({ babyId: 'baby' });
const getNextTitle = ({ notifications }, babyId = 'baby') =>
  notifications.system.scheduled.find(({ data }) => data.babyId === babyId)?.title;

afterEach(() => jest.useRealTimers());

it('replaces the reminders while the app is closed', async () => {
  const services = await createClosedApp();

  await receivePush(services);

  expect(getNextTitle(services)).toBe('Mila · Consider waking');
});

it('takes unsent sleeps into account', async () => {
  const services = await createClosedApp((store, { network }) => {
    network.setIsOnline(false);
    store.dispatch(toggleSleep(twins[1]));
  });

  await receivePush(services);

  expect(getNextTitle(services, 'twin')).toBe('Noah · Consider waking');
});

it('writes nothing to storage', async () => {
  const services = await createClosedApp();
  const setItem = jest.spyOn(services.storage, 'setItem');
  jest.useFakeTimers();

  await receivePush(services);
  await jest.advanceTimersByTimeAsync(1000);

  expect(setItem).not.toHaveBeenCalled();
});

it('keeps the last refresh when the server is unreachable', async () => {
  const services = await createClosedApp();
  await receivePush(services);
  services.events.fetchRange = () => Promise.reject(new AppError('offline', 'unavailable'));

  await expect(receivePush(services)).rejects.toMatchObject({ code: 'offline' });

  expect(getNextTitle(services)).toBe('Mila · Consider waking');
});

it('refreshes one baby after access to another was revoked', async () => {
  const services = await createClosedApp();
  const { fetchRange } = services.events;
  services.events.fetchRange = async (collection, interval) => {
    if (collection.babyId === 'twin') throw new AppError('permissionDenied', 'revoked');
    return fetchRange(collection, interval);
  };

  await receivePush(services);

  expect(getNextTitle(services)).toBe('Mila · Consider waking');
});

it('passes the message on to a session that opens meanwhile', async () => {
  const services = await createClosedApp();
  const sessionHandler = jest.fn(flushPromises);

  const result = receivePush(services);
  services.push.onMessage(sessionHandler);
  await result;

  expect(sessionHandler).toHaveBeenCalledTimes(1);
});

it('invalidates the token when a message reaches a signed-out phone', async () => {
  const services = await createClosedApp();
  await writeStoredUser(services.storage, null);

  await receivePush(services);

  expect(services.push.getRegisteredUserId()).toBeNull();
});
