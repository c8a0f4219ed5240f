import { createPlanInput, formatTime } from '../../../tests/support/fixtures';
import { suggestGapSleep } from './logGaps';
import { getSleepAmount } from './sleepAmount';

const getAmount = (options) => getSleepAmount(createPlanInput({ ageWeeks: 110, ...options }));
const YESTERDAY_NAP = ['yesterday 12:30', 'yesterday 13:30'];

it('counts a running sleep until now', () => {
  const amount = getAmount({
    ageWeeks: 20,
    sleeps: [
      ['09:00', '11:00'],
      ['13:00', null],
    ],
    now: '13:40',
  });

  expect(amount.totalMinutes).toBe(160);
});

it('counts only the part of a sleep inside the last 24 hours', () => {
  const amount = getAmount({ sleeps: [YESTERDAY_NAP, ['yesterday 20:00', '07:00']], now: '13:00' });

  expect(amount).toMatchObject({ napMinutes: 30, nightMinutes: 660 });
});

it.each([
  ['05:59', 'under'],
  ['06:00', 'onTarget'],
  ['09:00', 'onTarget'],
  ['09:01', 'over'],
])('rates a 1 h nap and a night from 20:00 to %s as %s against 11–14 h', (wake, expectedStatus) => {
  expect(getAmount({ sleeps: [YESTERDAY_NAP, ['yesterday 20:00', wake]], now: '12:30' }).status).toBe(
    expectedStatus,
  );
});

it.each([
  ['14:30', false],
  ['14:31', true],
])('flags a nap from 12:00 to %s as too much day sleep: %s', (end, expected) => {
  expect(getAmount({ sleeps: [['12:00', end]], now: '15:00' }).isDaySleepHigh).toBe(expected);
});

describe('a low total', () => {
  it.each([
    ['nothing is logged', [], '12:30'],
    ['the log began under 24 hours ago', [['yesterday 20:30', '06:00']], '12:30'],
    ['the night is missing', [YESTERDAY_NAP, ['12:00', '13:00']], '13:00'],
    ['the start of the night is missing', [YESTERDAY_NAP, ['yesterday 23:30', '07:00']], '12:30'],
    [
      'the middle of the night is missing',
      [YESTERDAY_NAP, ['yesterday 20:00', '00:30'], ['03:30', '07:00']],
      '12:30',
    ],
    [
      'the end of the night is missing',
      [YESTERDAY_NAP, ['yesterday 20:00', '04:00'], ['12:00', null]],
      '12:30',
    ],
    [
      'a toddler’s only nap is missing',
      [
        ['yesterday 00:00', 'yesterday 08:40'],
        ['yesterday 20:30', '07:00'],
      ],
      '12:30',
    ],
    ['today’s nap is not logged yet', [YESTERDAY_NAP, ['yesterday 20:30', '07:00']], '15:00'],
    ['a timer was forgotten', [YESTERDAY_NAP, ['yesterday 20:30', '06:00'], ['07:00', null]], '12:30'],
  ])('gets no verdict when %s', (_name, sleeps, now) => {
    expect(getAmount({ sleeps, now }).status).toBe('incomplete');
  });

  it('gets no verdict after a gap of over twice the longest wake window', () => {
    const sleeps = [
      ['yesterday 20:00', '07:00'],
      ['11:41', '12:00'],
      ['15:30', '15:50'],
      ['20:00', null],
    ];

    expect(getAmount({ ageWeeks: 20, sleeps, now: '20:00' }).status).toBe('incomplete');
  });

  it('is under once the long gap is confirmed as awake time', () => {
    const sleeps = [YESTERDAY_NAP, ['yesterday 20:30', '07:00', { isAwakeGapConfirmed: true }]];

    expect(getAmount({ sleeps, now: '15:00' }).status).toBe('under');
  });

  it('is under after a confirmed early start', () => {
    const sleeps = [YESTERDAY_NAP, ['yesterday 20:00', '04:30', { isMorningWake: true }], ['11:30', '12:30']];

    expect(getAmount({ sleeps, now: '12:30' }).status).toBe('under');
  });

  it('gets no verdict when a confirmed gap went on through most of a night', () => {
    const sleeps = [
      [...YESTERDAY_NAP, { isAwakeGapConfirmed: true }],
      ['03:00', '07:00'],
    ];

    expect(getAmount({ sleeps, now: '12:30' }).status).toBe('incomplete');
  });
});

it.each([
  ['the day', [YESTERDAY_NAP, ['yesterday 20:30', '07:00']], '15:00', ['12:40', '14:10']],
  [
    'the night',
    [YESTERDAY_NAP, ['yesterday 20:00', '00:30'], ['03:30', '07:00']],
    '12:30',
    ['00:50', '03:10'],
  ],
])('suggests a sleep inside a gap in %s', (_name, sleeps, now, expectedTimes) => {
  const input = createPlanInput({ ageWeeks: 110, sleeps, now });
  const { gaps, rule } = getSleepAmount(input);

  const { start, end } = suggestGapSleep(input.settings, gaps[0], rule);

  expect([formatTime(start), formatTime(end)]).toEqual(expectedTimes);
});
