import { AppError } from '../../src/domain/errors';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time/duration';
import { selectDiapers, selectOutboxEntries } from '../../src/store/events/eventSelectors';
import {
  selectIsOffline,
  selectRefusedRevisions,
  selectWaitingRevisions,
} from '../../src/store/sync/syncSelectors';
import { createEvent, OWNER } from '../support/fixtures';
import { createDiaper, createFamily, getDiaperNotes, setTime } from './simulatedBackend';
import { createTestDevice } from './testDevice';

const permissionError = new AppError('permissionDenied', 'permission-denied');
const spyOnWrites = (phone) => jest.spyOn(phone.getServices().events, 'writeRevision');

it('sends an event once that was logged offline before a restart', async () => {
  const { ownerPhone, memberPhone } = await createFamily();
  await ownerPhone.setIsOnline(false);
  await ownerPhone.logEvent(createDiaper('12:00', 'offline'));

  await ownerPhone.restartApp();
  await ownerPhone.setIsOnline(true);

  expect([ownerPhone, memberPhone].map(getDiaperNotes)).toEqual([['offline'], ['offline']]);
});

it('delivers 3 events once after each was answered "unavailable" 100 times', async () => {
  const { ownerPhone, memberPhone, advanceTime } = await createFamily();
  const writeRevision = spyOnWrites(ownerPhone);
  for (let count = 0; count < 300; count++)
    writeRevision.mockRejectedValueOnce(new AppError('offline', 'unavailable'));
  for (const time of ['11:00', '11:10', '11:20']) await ownerPhone.logEvent(createDiaper(time, time));

  await advanceTime(15 * MINUTE_MS);

  expect(getDiaperNotes(memberPhone)).toEqual(['11:00', '11:10', '11:20']);
});

it('stores one event when its acknowledgement is lost', async () => {
  const { ownerPhone, database, advanceTime } = await createFamily();
  ownerPhone.faults.lostAcknowledgementCount = 1;

  await ownerPhone.logEvent(createDiaper('12:00'));
  await advanceTime(MINUTE_MS);

  expect(database.readRevisions()).toHaveLength(1);
  expect(ownerPhone.select(selectOutboxEntries)).toEqual([]);
});

describe('edit during a write', () => {
  async function editDuringWrite() {
    const family = await createFamily();
    const writeRevision = spyOnWrites(family.ownerPhone);
    family.database.delays.commitMs = SECOND_MS;
    await family.ownerPhone.logEvent(createDiaper('12:00', 'original'));
    await family.ownerPhone.editEvent(family.ownerPhone.select(selectDiapers)[0], { note: 'edited' });
    return { ...family, writeRevision };
  }

  it('waits for the write in flight', async () => {
    const { writeRevision } = await editDuringWrite();

    expect(writeRevision).toHaveBeenCalledTimes(1);
  });

  it('stays queued when the earlier revision is acknowledged', async () => {
    const { ownerPhone, advanceTime } = await editDuringWrite();

    await advanceTime(SECOND_MS);

    expect(ownerPhone.select(selectWaitingRevisions)).toMatchObject([{ note: 'edited' }]);
  });
});

describe('permission-denied', () => {
  async function logRefusedDiaper() {
    const family = await createFamily();
    spyOnWrites(family.ownerPhone).mockRejectedValueOnce(permissionError);
    await family.ownerPhone.logEvent(createDiaper('11:00', 'refused'));
    return family;
  }

  it('keeps a write that failed validation visible across a restart', async () => {
    const { ownerPhone } = await logRefusedDiaper();

    await ownerPhone.restartApp();

    expect(getDiaperNotes(ownerPhone)).toEqual(['refused']);
    expect(ownerPhone.select(selectRefusedRevisions)).toHaveLength(1);
  });

  it('does not block later writes', async () => {
    const { ownerPhone, memberPhone } = await logRefusedDiaper();

    await ownerPhone.logEvent(createDiaper('12:00', 'accepted'));

    expect(getDiaperNotes(memberPhone)).toEqual(['accepted']);
  });

  it('drops a stale write even when no listener reports its successor', async () => {
    const diaper = createEvent(createDiaper('11:00'));
    const { backend, ownerPhone } = await createFamily({ events: [diaper] });
    const secondPhone = await createTestDevice(backend, OWNER);
    jest.spyOn(ownerPhone.getServices().events, 'subscribeToChanges').mockReturnValue(() => {});
    ownerPhone.getServices().device.setIsForeground(true);
    await ownerPhone.setIsOnline(false);
    await ownerPhone.editEvent(diaper, { note: 'stale' });
    setTime('12:10');
    await secondPhone.editEvent(diaper, { note: 'latest' });

    await ownerPhone.setIsOnline(true);

    expect(ownerPhone.select(selectOutboxEntries)).toEqual([]);
    expect(getDiaperNotes(ownerPhone)).toEqual(['latest']);
  });

  it('keeps a write waiting when reads are denied too, as during a sign-out', async () => {
    const { ownerPhone } = await createFamily();
    spyOnWrites(ownerPhone).mockRejectedValue(permissionError);
    jest.spyOn(ownerPhone.getServices().events, 'fetchRevisions').mockRejectedValue(permissionError);

    await ownerPhone.logEvent(createDiaper('12:00'));

    expect(ownerPhone.select(selectWaitingRevisions)).toHaveLength(1);
  });
});

describe('connection', () => {
  const spyOnResets = (phone) => jest.spyOn(phone.getServices().events, 'resetConnection');

  it('is reset when the network returns', async () => {
    const { ownerPhone } = await createFamily();
    const resetConnection = spyOnResets(ownerPhone);

    await ownerPhone.setIsOnline(false);
    await ownerPhone.setIsOnline(true);

    expect(resetConnection).toHaveBeenCalledTimes(1);
  });

  it('is reset when the app enters the foreground', async () => {
    const { ownerPhone } = await createFamily();
    const resetConnection = spyOnResets(ownerPhone);

    ownerPhone.getServices().device.setIsForeground(true);

    expect(resetConnection).toHaveBeenCalledTimes(1);
  });

  it('is reset every 20 seconds while the server is unreachable', async () => {
    const { ownerPhone, advanceTime } = await createFamily();
    const resetConnection = spyOnResets(ownerPhone);

    await ownerPhone.disconnectServer();
    await advanceTime(65 * SECOND_MS);

    expect(resetConnection).toHaveBeenCalledTimes(3);
  });

  it('is reset at doubling intervals during a slow write', async () => {
    const { ownerPhone, database, advanceTime } = await createFamily();
    const resetConnection = spyOnResets(ownerPhone);
    database.delays.commitMs = 90 * SECOND_MS;

    await ownerPhone.logEvent(createDiaper('12:00'));
    await advanceTime(90 * SECOND_MS);

    expect(resetConnection).toHaveBeenCalledTimes(2);
  });

  it.each([
    [3, false],
    [4, true],
  ])('after %i seconds without the server has offline status %s', async (seconds, expected) => {
    const { ownerPhone, advanceTime } = await createFamily();

    await ownerPhone.disconnectServer();
    await advanceTime(seconds * SECOND_MS);

    expect(ownerPhone.select(selectIsOffline)).toBe(expected);
  });

  it.each([
    [5, true],
    [10, false],
  ])('%i seconds into a 10-second write has offline status %s', async (seconds, expected) => {
    const { ownerPhone, database, advanceTime } = await createFamily();
    database.delays.commitMs = 10 * SECOND_MS;

    await ownerPhone.logEvent(createDiaper('12:00'));
    await advanceTime(seconds * SECOND_MS);

    expect(ownerPhone.select(selectIsOffline)).toBe(expected);
  });
});
