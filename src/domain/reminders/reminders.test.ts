import fc from 'fast-check';

import { createPlanInput, formatTime, parseTime, TODAY } from '../../../tests/support/fixtures';
import { buildAdvice } from '../schedule/advice';
import { buildSchedule } from '../schedule/schedule';
import { addDays, toClockTime } from '../time/calendar';
import { planReminders } from './reminders';

const LAST_NIGHT = ['yesterday 19:50', '07:00'];

function getReminders({ leadMinutes = 15, premiumEnd = '2035-01-01T00:00', ...fields }) {
  const input = createPlanInput(fields);
  const hasFullScheduleAt = (instant) => instant < parseTime(premiumEnd);
  const schedule = hasFullScheduleAt(input.now) ? buildSchedule(input) : buildAdvice(input);
  return planReminders(input, { schedule, hasFullScheduleAt, leadMinutes });
}

function listReminders(fields) {
  const reminders = getReminders(fields);
  const isToday = ({ fireAt }) => fireAt < parseTime('tomorrow 00:00');
  const formatReminder = ({ fireAt, kind }) => `${formatTime(fireAt)} ${kind}`;
  return {
    today: reminders.filter(isToday).map(formatReminder),
    tomorrow: reminders.filter((reminder) => !isToday(reminder)).map(formatReminder),
  };
}

const BASELINE_DAY = ['08:25 nap', '11:00 nap', '13:45 nap', '16:40 nap', '19:45 bedtime'];

describe('with the full schedule', () => {
  it('reminds 15 minutes before each nap and bedtime', () => {
    expect(listReminders({ sleeps: [LAST_NIGHT], now: '07:00' }).today).toEqual(BASELINE_DAY);
  });

  it('uses the chosen lead', () => {
    expect(listReminders({ sleeps: [LAST_NIGHT], now: '07:00', leadMinutes: 30 }).today[0]).toBe('08:10 nap');
  });

  it('plans tomorrow from the usual wake time', () => {
    const sleeps = [['yesterday 19:50', '06:10']];

    expect(listReminders({ sleeps, now: '07:00' }).tomorrow).toEqual(BASELINE_DAY);
  });

  it('follows the plan after a short nap', () => {
    const { today } = listReminders({ sleeps: [LAST_NIGHT, ['10:00', '10:30']], now: '10:30' });

    expect(today).toEqual(['11:49 nap', '14:34 nap', '17:29 nap', '20:15 bedtime']);
  });

  it('reminds of the optional extra nap and of bedtime', () => {
    const naps = ['08', '10', '12', '14'].map((hour) => [`${hour}:25`, `${hour}:55`]);

    expect(listReminders({ sleeps: [LAST_NIGHT, ...naps], now: '15:00' }).today).toEqual([
      '16:20 extraNap',
      '18:15 bedtime',
    ]);
  });

  it('keeps a reminder during the minute in which it fires', () => {
    expect(listReminders({ sleeps: [LAST_NIGHT], now: '08:25' }).today[0]).toBe('08:25 nap');
  });

  it.each([
    ['08:26', '11:00 nap'],
    ['09:00', '11:20 nap'],
    ['09:50', '12:10 nap'],
  ])('does not remind of the 08:40 nap again at %s', (now, expected) => {
    expect(listReminders({ sleeps: [LAST_NIGHT], now }).today[0]).toBe(expected);
  });

  it('drops the bedtime reminder once the night has begun', () => {
    const sleeps = [
      ['15:00', '16:00'],
      ['18:05', '19:15'],
    ];

    expect(listReminders({ sleeps, now: '19:20' }).today).toEqual([]);
  });

  it('plans no nap from a night waking', () => {
    expect(listReminders({ sleeps: [['yesterday 19:00', '02:00']], now: '02:05' }).today).toEqual(
      BASELINE_DAY,
    );
  });
});

describe('during a running sleep', () => {
  it('suggests waking at 2 hours and is otherwise quiet until the nap counts as forgotten', () => {
    const { today } = listReminders({ sleeps: [LAST_NIGHT, ['08:40', null]], now: '08:45' });

    expect(today).toEqual(['10:40 considerWaking', '13:45 nap', '16:40 nap', '19:45 bedtime']);
  });

  it('counts the 2 hours from the first fragment of a nap', () => {
    const sleeps = [LAST_NIGHT, ['08:40', '09:10'], ['09:20', null]];

    expect(listReminders({ sleeps, now: '09:25' }).today[0]).toBe('10:40 considerWaking');
  });

  it('suggests waking only once', () => {
    const kinds = getReminders({ sleeps: [LAST_NIGHT, ['08:40', null]], now: '10:41' }).map(
      ({ kind }) => kind,
    );

    expect(kinds).not.toContain('considerWaking');
  });

  it('suggests waking a newborn in the afternoon', () => {
    const { today } = listReminders({ ageWeeks: 6, sleeps: [['14:00', null]], now: '14:05' });

    expect(today).toEqual(['16:00 considerWaking']);
  });

  it('does not suggest waking a newborn in the evening', () => {
    const { today } = listReminders({ ageWeeks: 6, sleeps: [['17:00', null]], now: '17:05' });

    expect(today).toEqual([]);
  });

  it('is quiet when a late nap would run into the night', () => {
    const { today } = listReminders({ sleeps: [['17:45', null]], bedWindowEnd: '19:30', now: '17:50' });

    expect(today).toEqual([]);
  });

  it('is quiet in the morning until the night counts as forgotten', () => {
    expect(listReminders({ sleeps: [['19:30', null]], now: '22:00' })).toEqual({
      today: [],
      tomorrow: ['11:00 nap', '13:45 nap', '16:40 nap', '19:45 bedtime'],
    });
  });
});

describe('with advice', () => {
  it('reminds before a newborn’s range', () => {
    expect(listReminders({ ageWeeks: 6, sleeps: [['08:40', '09:50']], now: '09:50' })).toEqual({
      today: ['10:25 range'],
      tomorrow: ['07:35 morningRange'],
    });
  });

  it('omits a range that starts after the bed window', () => {
    expect(listReminders({ ageWeeks: 6, sleeps: [['19:20', '19:55']], now: '19:55' }).today).toEqual([]);
  });

  it('omits the range of a night waking', () => {
    const { today } = listReminders({ ageWeeks: 6, sleeps: [['yesterday 23:00', '02:00']], now: '02:00' });

    expect(today).toEqual(['07:35 morningRange']);
  });

  it('gives the free tier ranges and no planned times', () => {
    expect(listReminders({ sleeps: [LAST_NIGHT], now: '07:00', premiumEnd: '00:00' })).toEqual({
      today: ['08:25 range'],
      tomorrow: ['08:25 morningRange'],
    });
  });

  it('switches to a range when Premium ends overnight', () => {
    expect(listReminders({ now: '12:00', premiumEnd: '23:00' }).tomorrow).toEqual(['08:25 morningRange']);
  });

  it('switches to the plan when the baby reaches 13 weeks overnight', () => {
    expect(listReminders({ birthDate: addDays(TODAY, -90), now: '12:00' }).tomorrow[0]).toBe('08:10 nap');
  });
});

it('never fires between the end of the bed window and 05:00', () => {
  const minuteOfDay = fc.integer({ min: 0, max: 1439 });
  const scenario = fc.record({
    minutes: fc.uniqueArray(minuteOfDay, { minLength: 3, maxLength: 3 }),
    isRunning: fc.boolean(),
    ageWeeks: fc.integer({ min: 0, max: 110 }),
    leadMinutes: fc.integer({ min: 5, max: 30 }),
    premiumEnd: fc.constantFrom('00:00', undefined),
  });

  fc.assert(
    fc.property(scenario, ({ minutes, isRunning, ...fields }) => {
      const [start, end, now] = [...minutes].sort((first, second) => first - second).map(toClockTime);
      const reminders = getReminders({ ...fields, sleeps: [[start, isRunning ? null : end]], now });
      const times = reminders.map(({ fireAt }) => formatTime(fireAt));

      expect(times.filter((time) => time < '05:00' || time > '20:30')).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
