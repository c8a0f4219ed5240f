import { createSleepContent } from '../../src/domain/events/event';
import { MINUTE_MS } from '../../src/domain/time/duration';
import { selectDiapers, selectSleepEvents, selectSleeps } from '../../src/store/events/eventSelectors';
import { saveSleep, toggleSleep } from '../../src/store/events/sleepThunks';
import { selectSleepAmount } from '../../src/store/schedule/scheduleSelectors';
import { createBaby, createEvent, createSleep, OWNER, parseTime } from '../support/fixtures';
import { createDiaper, createFamily, getDiaperNotes, getSleepTimes, setTime } from './simulatedBackend';
import { createTestDevice } from './testDevice';

const baby = createBaby();

async function pressSleepButton(phone, time) {
  setTime(time);
  phone.getStore().dispatch(toggleSleep(baby));
  await jest.advanceTimersByTimeAsync(0);
}

async function mergeFirstSleep(phone) {
  const [sleep] = phone.select(selectSleeps);
  phone.getStore().dispatch(saveSleep(baby, sleep, [sleep]));
  await jest.advanceTimersByTimeAsync(0);
}

describe('running sleep', () => {
  it('is ended by the caregiver who did not start it', async () => {
    const { ownerPhone, memberPhone } = await createFamily({ now: '10:00' });
    await pressSleepButton(ownerPhone, '10:00');

    await pressSleepButton(memberPhone, '10:45');

    expect(getSleepTimes(ownerPhone)).toEqual([['10:00', '10:45']]);
  });

  it('is ended offline by the caregiver who did not start it', async () => {
    const { ownerPhone, memberPhone } = await createFamily({ now: '10:00' });
    await pressSleepButton(ownerPhone, '10:00');
    await memberPhone.setIsOnline(false);

    await pressSleepButton(memberPhone, '10:45');
    setTime('11:30');
    await memberPhone.setIsOnline(true);

    expect(getSleepTimes(ownerPhone)).toEqual([['10:00', '10:45']]);
  });
});

describe('sleep started on two offline phones', () => {
  async function startOnBothPhones() {
    const family = await createFamily({ now: '10:00' });
    await family.setBothOnline(false);
    await pressSleepButton(family.ownerPhone, '10:00');
    await pressSleepButton(family.memberPhone, '10:02');
    return family;
  }

  it('shows as one sleep from the earlier start', async () => {
    const { ownerPhone, memberPhone, setBothOnline } = await startOnBothPhones();

    await setBothOnline(true);

    expect(getSleepTimes(ownerPhone)).toEqual([['10:00', null]]);
    expect(getSleepTimes(memberPhone)).toEqual([['10:00', null]]);
  });

  it('is settled by one "Woke up"', async () => {
    const { ownerPhone, memberPhone, setBothOnline } = await startOnBothPhones();
    await setBothOnline(true);

    await pressSleepButton(memberPhone, '11:00');

    expect(ownerPhone.select(selectSleepEvents)).toMatchObject([
      { start: parseTime('10:00'), end: parseTime('11:00') },
    ]);
  });

  it('has ended on both when one phone ended it before syncing', async () => {
    const { ownerPhone, memberPhone, setBothOnline } = await startOnBothPhones();
    await pressSleepButton(memberPhone, '10:45');

    await setBothOnline(true);

    expect(getSleepTimes(ownerPhone)).toEqual([['10:00', '10:45']]);
    expect(getSleepTimes(memberPhone)).toEqual([['10:00', '10:45']]);
  });
});

describe('overlapping naps', () => {
  const first = createSleep('10:00', '10:40', { id: 'a', note: 'pram' });
  const second = createSleep('10:30', '11:10', { id: 'b', note: 'cot' });
  const third = createSleep('11:00', '11:40', { id: 'c', note: 'arms' });

  it('count once in the total', async () => {
    const { ownerPhone, memberPhone, setBothOnline } = await createFamily();
    await setBothOnline(false);
    await ownerPhone.logEvent(createSleepContent(parseTime('10:00'), parseTime('11:00')));
    await memberPhone.logEvent(createSleepContent(parseTime('10:30'), parseTime('11:30')));

    await setBothOnline(true);

    expect(ownerPhone.select(selectSleepAmount).totalMinutes).toBe(90);
  });

  it('become one event when both phones merge them offline', async () => {
    const { ownerPhone, memberPhone, setBothOnline } = await createFamily({ events: [first, second] });
    await setBothOnline(false);
    await mergeFirstSleep(ownerPhone);
    await mergeFirstSleep(memberPhone);

    await setBothOnline(true);

    const expected = [{ id: 'a', start: parseTime('10:00'), end: parseTime('11:10') }];
    expect(ownerPhone.select(selectSleepEvents)).toMatchObject(expected);
    expect(memberPhone.select(selectSleepEvents)).toMatchObject(expected);
  });

  it('lose no time or note when two phones merge different pairs', async () => {
    const { ownerPhone, memberPhone, setBothOnline } = await createFamily({ events: [second] });
    await setBothOnline(false);
    jest.spyOn(ownerPhone.getServices().device, 'createId').mockReturnValueOnce(first.id);
    await ownerPhone.logEvent(first);
    await mergeFirstSleep(ownerPhone);
    jest.spyOn(memberPhone.getServices().device, 'createId').mockReturnValueOnce(third.id);
    await memberPhone.logEvent(third);
    await mergeFirstSleep(memberPhone);

    await setBothOnline(true);

    expect(ownerPhone.select(selectSleeps)).toMatchObject([
      { start: parseTime('10:00'), end: parseTime('11:40'), note: 'pram\ncot\narms' },
    ]);
  });

  it('keep the merged nap when a phone that saw only one part edits that part later', async () => {
    const { ownerPhone, memberPhone, database, advanceTime } = await createFamily({ events: [first] });
    await memberPhone.setIsOnline(false);
    database.seedRevisions([second]);
    await advanceTime(0);
    await mergeFirstSleep(ownerPhone);

    setTime('12:05');
    await memberPhone.editEvent(first, { end: parseTime('10:45') });
    await memberPhone.setIsOnline(true);

    expect(getSleepTimes(memberPhone)).toEqual([['10:00', '11:10']]);
  });

  it('stay deleted when the other caregiver deletes the merged nap', async () => {
    const { ownerPhone, memberPhone } = await createFamily({ events: [first, second] });
    await mergeFirstSleep(ownerPhone);

    await memberPhone.deleteEvent(memberPhone.select(selectSleepEvents)[0]);

    expect(getSleepTimes(ownerPhone)).toEqual([]);
  });
});

describe('concurrent changes', () => {
  const diaper = createEvent(createDiaper('11:00', 'original'));

  async function deleteThenEditOffline(deletingPhone, editingPhone) {
    await deletingPhone.setIsOnline(false);
    await editingPhone.setIsOnline(false);
    await deletingPhone.deleteEvent(diaper);
    setTime('12:10');
    await editingPhone.editEvent(diaper, { note: 'edited' });
    await deletingPhone.setIsOnline(true);
    await editingPhone.setIsOnline(true);
  }

  it('lets a delete win over another caregiver’s later edit', async () => {
    const { ownerPhone, memberPhone } = await createFamily({ events: [diaper] });

    await deleteThenEditOffline(ownerPhone, memberPhone);

    expect([ownerPhone, memberPhone].map(getDiaperNotes)).toEqual([[], []]);
  });

  it('lets a delete win over a later edit on the same account’s second phone', async () => {
    const { backend, ownerPhone } = await createFamily({ events: [diaper] });
    const secondPhone = await createTestDevice(backend, OWNER);

    await deleteThenEditOffline(ownerPhone, secondPhone);

    expect([ownerPhone, secondPhone].map(getDiaperNotes)).toEqual([[], []]);
  });

  it('lets the later edit win even when it arrives first', async () => {
    const { ownerPhone, memberPhone } = await createFamily({ events: [diaper] });
    await ownerPhone.setIsOnline(false);
    await ownerPhone.editEvent(diaper, { note: 'earlier' });
    setTime('12:10');
    await memberPhone.editEvent(diaper, { note: 'later' });

    await ownerPhone.setIsOnline(true);

    expect([ownerPhone, memberPhone].map(getDiaperNotes)).toEqual([['later'], ['later']]);
  });

  it('keeps a correction of an event from a phone whose clock is 3 minutes fast', async () => {
    const { ownerPhone, memberPhone } = await createFamily();
    ownerPhone.faults.clockOffsetMs = 3 * MINUTE_MS;
    await ownerPhone.logEvent(createDiaper('12:00', 'original'));

    setTime('12:01');
    await memberPhone.editEvent(memberPhone.select(selectDiapers)[0], { note: 'corrected' });

    expect([ownerPhone, memberPhone].map(getDiaperNotes)).toEqual([['corrected'], ['corrected']]);
  });
});

it('classifies a sleep in the baby’s zone after the phone has travelled', async () => {
  const { memberPhone } = await createFamily({ events: [createSleep('10:00', '11:00')] });
  const { device } = memberPhone.getServices();

  device.locale = { ...device.locale, timeZone: 'Pacific/Auckland' };
  device.setIsForeground(true);

  expect(memberPhone.select(selectSleeps)).toMatchObject([{ kind: 'nap' }]);
});
