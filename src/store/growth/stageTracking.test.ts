import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, MEMBER, parseTime, TODAY } from '../../../tests/support/fixtures';
import { flushPromises, openTestSession } from '../../../tests/support/session';
import { selectActiveBaby } from '../babies/babySelectors';
import { updateBaby } from '../babies/babyThunks';
import { setNow } from '../runtime/runtimeSlice';
import { selectUnacknowledgedStageChange } from './growthSelectors';
import { acknowledgeStageChange } from './growthThunks';

async function openAtAge(ageWeeks, now = '12:00') {
  const services = createFakeServices({ now, babies: [createBaby({ ageWeeks })] });
  return { services, ...(await openTestSession(services)) };
}

async function restartAt(session, time) {
  await flushPromises();
  await session.close();
  session.services.clock.setNow(parseTime(time));
  return { services: session.services, ...(await openTestSession(session.services)) };
}

const getChange = ({ store }) =>
  selectUnacknowledgedStageChange(store.getState(), selectActiveBaby(store.getState()));
const setTime = ({ store }, time) => store.dispatch(setNow(parseTime(time)));
const acknowledgeChange = (session) =>
  session.store.dispatch(acknowledgeStageChange(createBaby(), getChange(session)));

it('reports no change for a newly added baby', async () => {
  expect(getChange(await openAtAge(13))).toBeNull();
});

it.each([
  ['04:59', undefined],
  ['05:00', TODAY],
])('at %s on the day of a new stage reports a change dated %s', async (time, expectedDate) => {
  const session = await openAtAge(13, 'yesterday 19:00');

  setTime(session, time);

  expect(getChange(session)?.date).toBe(expectedDate);
});

it('reports one change from the last acknowledged stage after weeks away', async () => {
  const session = await restartAt(await openAtAge(20), '2027-05-01T12:00');

  expect(getChange(session)).toMatchObject({
    before: { minWeeks: 17, naps: 4 },
    after: { minWeeks: 35, naps: 2 },
  });
});

it('remembers an acknowledgement after a restart', async () => {
  const session = await restartAt(await openAtAge(13, 'yesterday 19:00'), '08:00');

  acknowledgeChange(session);

  expect(getChange(await restartAt(session, '09:00'))).toBeNull();
});

it('keeps a pending change on a new phone', async () => {
  const session = await openAtAge(13, 'yesterday 19:00');
  await session.close();
  session.services.storage.rows.clear();

  expect(getChange(await restartAt(session, '08:00'))).toMatchObject({ type: 'fullSchedule' });
});

it('reports a change to each caregiver separately', async () => {
  const owner = await openAtAge(13, 'yesterday 19:00');
  const member = await openTestSession({
    ...owner.services,
    auth: createFakeServices({ user: MEMBER }).auth,
  });
  setTime(owner, '08:00');
  setTime(member, '08:00');

  acknowledgeChange(owner);
  await flushPromises();

  expect(getChange(member)).toMatchObject({ type: 'fullSchedule' });
});

describe('after a corrected birth date', () => {
  async function correctBirthDate(birthDate) {
    const session = await openAtAge(20);
    await session.store.dispatch(updateBaby('baby', { birthDate }));
    return session;
  }

  it('reports no change when the baby is younger', async () => {
    expect(getChange(await correctBirthDate('2026-10-17'))).toBeNull();
  });

  it('reports the stage when the younger baby reaches it', async () => {
    const session = await correctBirthDate('2026-10-17');

    setTime(session, '2027-01-16T08:00');

    expect(getChange(session)).toMatchObject({ type: 'fullSchedule' });
  });

  it('reports the difference when the baby is older', async () => {
    expect(getChange(await correctBirthDate('2026-07-18'))).toMatchObject({
      before: { naps: 4 },
      after: { naps: 3 },
    });
  });
});
