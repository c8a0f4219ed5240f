import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, createSleep, repeatRoutine, TODAY } from '../../../tests/support/fixtures';
import { openTestSession } from '../../../tests/support/session';
import { DEFAULT_DAY_SETTINGS } from '../../domain/baby/baby';
import { getAverageWake } from '../../domain/upcoming/averageWake';
import { selectIsLogLoaded, selectSleeps } from '../events/eventSelectors';
import { selectSchedule, selectSuggestedDaySettings } from '../schedule/scheduleSelectors';
import { prepareExport } from '../transfer/exportThunks';
import { selectActiveBaby } from './babySelectors';
import * as babyThunks from './babyThunks';

it("treats a new baby's log as loaded without waiting for the server", async () => {
  const services = createFakeServices({ babies: [] });
  services.events.fetchInitial = () => new Promise(() => {});
  const { store } = await openTestSession(services);
  const input = { ...DEFAULT_DAY_SETTINGS, name: 'Mila', birthDate: TODAY, dueDate: null, timeZone: 'UTC' };

  const baby = await store.dispatch(babyThunks.createBaby(input, 'request'));

  expect(selectIsLogLoaded(store.getState(), baby)).toBe(true);
});

describe('after a switch from UTC to Los Angeles at 08:00 local time', () => {
  const homeSleeps = [
    ...repeatRoutine('09:00-10:00 13:00-14:30', 9).map((times) => createSleep(...times, { kind: 'nap' })),
    ...repeatRoutine('19:30-07:00', 9).map((times) => createSleep(...times, { kind: 'night' })),
  ];

  async function switchZone(laterSleeps = []) {
    const services = createFakeServices({
      now: '16:00',
      babies: [createBaby({ ageWeeks: 40, scheduleMode: 'personalized' })],
      events: [...homeSleeps, ...laterSleeps],
    });
    const { store } = await openTestSession(services);
    await store.dispatch(babyThunks.updateBaby('baby', { timeZone: 'America/Los_Angeles' }));
    return { store, state: store.getState(), baby: selectActiveBaby(store.getState()) };
  }

  it('keeps the kinds of earlier sleeps', async () => {
    const { state, baby } = await switchZone();

    const lastKinds = selectSleeps(state, baby)
      .slice(-3)
      .map(({ kind }) => kind);
    expect(lastKinds).toEqual(['nap', 'nap', 'night']);
  });

  it('classifies the night before the switch in the new zone', async () => {
    const { state, baby } = await switchZone([createSleep('09:00', '15:00', { kind: 'nap' })]);

    expect(selectSleeps(state, baby).at(-1).kind).toBe('night');
  });

  it('exports an earlier nap as a nap', async () => {
    const { store, baby } = await switchZone();

    const { file } = await store.dispatch(prepareExport(baby));

    expect(file.text).toContain('sleep,nap,2027-01-08T01:00:00-08:00');
  });

  it('offers no usual times from earlier nights', async () => {
    const { state, baby } = await switchZone();

    expect(selectSuggestedDaySettings(state, baby)).toBeNull();
  });

  it('learns no wake window from earlier days', async () => {
    const { state, baby } = await switchZone([createSleep('09:00', '15:00')]);

    expect(selectSchedule(state, baby).nextSleep.reason.type).toBe('baseline');
  });

  it('averages no earlier morning wake', async () => {
    const { state, baby } = await switchZone([
      createSleep('yesterday 15:00', 'yesterday 17:00', { kind: 'night' }),
    ]);

    expect(getAverageWake(baby, selectSleeps(state, baby), TODAY).dayCount).toBe(0);
  });
});
