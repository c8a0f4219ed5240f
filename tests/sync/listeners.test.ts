import { range } from 'es-toolkit/math';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/duration';
import { selectForgottenSleep } from '../../src/store/events/eventSelectors';
import { createEvent, createSleep, parseTime } from '../support/fixtures';
import { createDiaper, createFamily, getDiaperNotes, getSleepTimes, setTime } from './simulatedBackend';

/** Returns one diaper per hour, going back from `lastTime`. */
const createHourlyDiapers = (count, lastTime, fields) =>
  range(count).map((index) =>
    createEvent({ ...createDiaper(lastTime), time: parseTime(lastTime) - index * HOUR_MS }, fields),
  );

async function countReadsOnRestart({ usage, advanceTime }, phone) {
  await advanceTime(SECOND_MS);
  usage.readCount = 0;
  await phone.restartApp();
  return usage.readCount;
}

describe('cursor', () => {
  it('receives a write that commits after a later one, across a restart', async () => {
    const { ownerPhone, memberPhone, database, advanceTime } = await createFamily();
    database.delays.commitMs = 20 * SECOND_MS;
    await ownerPhone.logEvent(createDiaper('11:00', 'slow'));
    await advanceTime(5 * SECOND_MS);
    database.delays.commitMs = 0;
    await ownerPhone.logEvent(createDiaper('11:30', 'fast'));
    await memberPhone.setIsOnline(false);
    await advanceTime(MINUTE_MS);

    await memberPhone.restartApp();
    await memberPhone.setIsOnline(true);

    expect(getDiaperNotes(memberPhone)).toEqual(['slow', 'fast']);
  });

  it('reads the overlap again only until a later sync has covered it', async () => {
    const family = await createFamily({ events: createHourlyDiapers(3, '11:30') });
    await family.advanceTime(MINUTE_MS);

    const firstCount = await countReadsOnRestart(family, family.memberPhone);
    const secondCount = await countReadsOnRestart(family, family.memberPhone);

    expect([firstCount, secondCount]).toEqual([3, 0]);
  });
});

describe('import of 2,000 hourly events', () => {
  const importedEvents = createHourlyDiapers(2000, '11:30', { source: 'import' });

  it('sends a phone only the last 35 days', async () => {
    const { ownerPhone, memberPhone, database, usage, advanceTime } = await createFamily();
    await ownerPhone.closeApp();

    database.seedRevisions(importedEvents);
    await advanceTime(0);

    expect(getDiaperNotes(memberPhone)).toHaveLength(840);
    expect(usage.readCount).toBe(840);
  });

  it('is not read again on a restart straight afterwards', async () => {
    const family = await createFamily();

    family.database.seedRevisions(importedEvents);

    expect(await countReadsOnRestart(family, family.memberPhone)).toBe(0);
  });
});

describe('after 100 days without the app', () => {
  async function closeMemberApp({ memberPhone, advanceTime }) {
    await advanceTime(MINUTE_MS);
    await memberPhone.closeApp();
  }

  it('reads only the last 35 days', async () => {
    const family = await createFamily();
    await closeMemberApp(family);
    setTime('2027-04-19T11:45');
    family.database.seedRevisions(createHourlyDiapers(2400, '2027-04-19T11:30'));
    setTime('2027-04-19T12:00');
    await family.ownerPhone.logEvent(createDiaper('2027-04-19T12:00'));

    // 840 hours, and the newest event once in the range and once in the overlap.
    expect(await countReadsOnRestart(family, family.memberPhone)).toBe(842);
  });

  it('drops a cached open sleep that has ended since', async () => {
    const sleep = createSleep('11:00', null);
    const family = await createFamily({ events: [sleep] });
    await closeMemberApp(family);
    await family.ownerPhone.editEvent(sleep, { end: parseTime('12:00') });
    setTime('2027-04-19T12:00');
    await family.ownerPhone.logEvent(createSleep('2027-04-19T09:00', '2027-04-19T10:00'));

    await family.memberPhone.restartApp();

    expect(getSleepTimes(family.memberPhone)).toEqual([['09:00', '10:00']]);
  });
});

describe('event older than the cache', () => {
  it('is loaded when it is an open sleep', async () => {
    const { memberPhone } = await createFamily({ events: [createSleep('2026-10-01T10:00', null)] });

    expect(memberPhone.select(selectForgottenSleep)).toMatchObject({ start: parseTime('2026-10-01T10:00') });
  });

  it('stays deleted when a stale edit moves it into the cached days', async () => {
    const diaper = createEvent(createDiaper('2026-10-01T10:00'));
    const { ownerPhone, memberPhone } = await createFamily({ events: [diaper] });
    await memberPhone.setIsOnline(false);
    await ownerPhone.deleteEvent(diaper);

    await memberPhone.editEvent(diaper, { time: parseTime('10:00') });
    await memberPhone.setIsOnline(true);

    expect([ownerPhone, memberPhone].map(getDiaperNotes)).toEqual([[], []]);
  });
});

it('reloads the events that were evicted while the clock was 60 days ahead', async () => {
  const { ownerPhone, memberPhone, advanceTime } = await createFamily({
    events: [createEvent(createDiaper('09:00', 'first'))],
  });
  await advanceTime(MINUTE_MS);
  memberPhone.faults.clockOffsetMs = 60 * DAY_MS;
  await ownerPhone.logEvent(createDiaper('12:00', 'second'));

  memberPhone.faults.clockOffsetMs = 0;
  memberPhone.getServices().device.setIsForeground(true);
  await advanceTime(0);

  expect(getDiaperNotes(memberPhone)).toEqual(['first', 'second']);
});
