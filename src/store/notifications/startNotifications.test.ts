import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, createSleep, MEMBER, parseTime } from '../../../tests/support/fixtures';
import { updateUserSettings } from '../account/accountSlice';
import { toggleSleep } from '../events/sleepThunks';
import { updatePreferences } from '../preferences/preferencesSlice';
import { setNow } from '../runtime/runtimeSlice';
import { startSessions } from '../session/startSessions';
import { unregisterDevice } from './unregisterDevice';

const lastNight = createSleep('yesterday 19:50', '07:00');
const twins = [createBaby(), createBaby({ id: 'twin', name: 'Noah' })];
let stopSessions;

const waitForDebounce = () => jest.advanceTimersByTimeAsync(1000);

async function startApp({ status = 'granted', ...scenario } = {}) {
  const services = createFakeServices({ now: '08:00', events: [lastNight], ...scenario });
  const { system } = services.notifications;
  system.status = status;
  let store;
  stopSessions = startSessions(services, (session) => (store = session.store));
  await waitForDebounce();
  const getTitles = () => system.scheduled.map(({ title }) => title.replaceAll('\u00A0', ' '));
  return { ...services, store, system, getTitles };
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await stopSessions();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('wording', () => {
  it('names each twin', async () => {
    const { getTitles } = await startApp({ babies: twins });

    expect(getTitles().slice(0, 2)).toEqual(['Mila · Nap at 08:40', 'Noah · Nap at 08:40']);
  });

  it('writes 12:05 PM and 12:05 AM on a 12-hour phone', async () => {
    const baby = createBaby({ wakeTime: '10:25', bedWindowStart: '00:05', bedWindowEnd: '01:00' });

    const { getTitles } = await startApp({ babies: [baby], events: [], locale: { uses24HourClock: false } });

    expect(getTitles()).toEqual(
      expect.arrayContaining(['Mila · Nap at 12:05 PM', 'Mila · Bedtime at 12:05 AM']),
    );
  });

  it('gives a newborn’s range', async () => {
    const { getTitles } = await startApp({
      babies: [createBaby({ ageWeeks: 6 })],
      events: [createSleep('08:40', '09:50')],
      now: '10:00',
    });

    expect(getTitles()[0]).toBe('Mila · Next sleep around 10:40–11:20');
  });

  it('gives the free tier a range', async () => {
    const { getTitles } = await startApp({ babies: [createBaby({ premiumExpiresAt: null })] });

    expect(getTitles()).toEqual([
      'Mila · Next sleep around 08:40–09:20',
      'Mila · First nap around 08:40–09:20',
    ]);
  });

  it('follows a change of language', async () => {
    const { store, getTitles, system } = await startApp();

    store.dispatch(updatePreferences({ language: 'fr' }));
    await waitForDebounce();

    expect([getTitles()[0], system.channelNames[0]]).toEqual(['Mila · Sieste à 08:40', 'Rappels de sommeil']);
  });
});

describe('scheduling', () => {
  it('silences only the twin who fell asleep', async () => {
    const { store, system } = await startApp({ babies: twins });

    store.dispatch(toggleSleep(twins[0]));
    await waitForDebounce();

    expect(system.scheduled.slice(0, 2)).toMatchObject([
      { title: 'Noah · Nap at 08:40', channel: 'reminders', fireAt: parseTime('08:25') },
      { title: 'Mila · Consider waking', channel: 'silent', fireAt: parseTime('10:00') },
    ]);
  });

  it('schedules nothing inside the tap', async () => {
    const { store, getTitles } = await startApp();

    store.dispatch(toggleSleep(createBaby()));

    expect(getTitles()[0]).toBe('Mila · Nap at 08:40');
  });

  it('schedules at once when the app leaves the foreground', async () => {
    const { store, device, getTitles } = await startApp();
    store.dispatch(toggleSleep(createBaby()));

    device.setIsForeground(false);

    expect(getTitles()[0]).toBe('Mila · Consider waking');
  });

  it('does not reschedule each minute while a nap is overdue', async () => {
    const { store, system } = await startApp({ now: '09:00' });
    const { scheduled } = system;

    store.dispatch(setNow(parseTime('09:14')));
    await waitForDebounce();

    expect(system.scheduled).toBe(scheduled);
  });

  it('keeps the earliest 64 reminders of 10 babies', async () => {
    const babies = Array.from({ length: 10 }, (_, index) => createBaby({ id: `baby-${index}` }));

    const { system } = await startApp({ babies, events: [] });

    expect([system.scheduled.length, system.scheduled[63].fireAt]).toEqual([64, parseTime('tomorrow 11:00')]);
  });

  it('cancels all reminders when they are turned off', async () => {
    const { store, system } = await startApp();

    store.dispatch(updateUserSettings({ remindersEnabled: false }));
    await waitForDebounce();

    expect(system.scheduled).toEqual([]);
  });

  it('cancels the reminders of a removed baby', async () => {
    const { server, system } = await startApp({ babies: twins });

    server.memberships = server.memberships.filter(({ babyId }) => babyId === 'twin');
    server.publishChanges();
    await waitForDebounce();

    expect(new Set(system.scheduled.map(({ data }) => data.babyId))).toEqual(new Set(['twin']));
  });

  it('leaves reminders pending when the app closes', async () => {
    const { system } = await startApp();

    await stopSessions();

    expect(system.scheduled).toHaveLength(10);
  });

  it('refreshes from the server on a push while listeners are suspended', async () => {
    const { server, push, clock, getTitles } = await startApp();
    server.revisions.push(createSleep('08:10', null));
    clock.setNow(parseTime('08:10'));

    await push.dispatchMessage({ babyId: 'baby' });

    expect(getTitles()[0]).toBe('Mila · Consider waking');
  });
});

describe('registration', () => {
  it('does not register while notifications are denied', async () => {
    const { push } = await startApp({ status: 'denied' });

    expect(push.getRegisteredUserId()).toBeNull();
  });

  it('registers once the user has allowed notifications in the system settings', async () => {
    const { push, system, device } = await startApp({ status: 'denied' });

    system.status = 'granted';
    device.setIsForeground(true);
    await waitForDebounce();

    expect(push.getRegisteredUserId()).toBe('owner');
  });

  it('registers the next account', async () => {
    const { push, auth } = await startApp();
    await auth.signOut();

    auth.setUser(MEMBER);
    await waitForDebounce();

    expect(push.getRegisteredUserId()).toBe('member');
  });
});

describe('signing out', () => {
  it('unregisters the device first', async () => {
    const { push, store } = await startApp();

    await store.dispatch(unregisterDevice());

    expect(push.getRegisteredUserId()).toBeNull();
  });

  it('waits at most 2 seconds for a dead connection', async () => {
    const { push, store } = await startApp();
    push.unregister = () => new Promise(() => {});
    jest.spyOn(console, 'warn').mockImplementation();

    const result = store.dispatch(unregisterDevice());
    await jest.advanceTimersByTimeAsync(2000);

    await expect(result).resolves.toBeUndefined();
  });

  it('leaves no reminder or token behind while offline', async () => {
    const { push, auth, network, system } = await startApp();
    network.setIsOnline(false);

    await auth.signOut();
    await waitForDebounce();

    expect([system.scheduled, push.getRegisteredUserId()]).toEqual([[], null]);
  });
});
