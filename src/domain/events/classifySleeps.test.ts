import { createBaby, createPlanInput, createSleep, parseTime } from '../../../tests/support/fixtures';
import { classifySleeps } from './classifySleeps';

const classifyLog = (sleeps, now = 'tomorrow 12:00') => createPlanInput({ sleeps, now }).sleeps;

it.each([
  ['an afternoon sleep', [['13:00', '14:00']], ['nap']],
  ['a sleep from 30 minutes before the bed window', [['18:00', 'tomorrow 06:30']], ['night']],
  ['an earlier sleep that runs past the bed window', [['17:30', '23:00']], ['night']],
  [
    'a short evening sleep before bed',
    [
      ['18:10', '18:35'],
      ['20:30', 'tomorrow 07:00'],
    ],
    ['nap', 'night'],
  ],
  [
    'a false start',
    [
      ['19:00', '19:40'],
      ['20:00', 'tomorrow 07:00'],
    ],
    ['night', 'night'],
  ],
  [
    'a night with a waking',
    [
      ['yesterday 19:00', '02:00'],
      ['02:10', '06:30'],
    ],
    ['night', 'night'],
  ],
  [
    'a sleep resumed after wakeTime',
    [
      ['yesterday 19:00', '06:55'],
      ['07:10', '08:00'],
    ],
    ['night', 'night'],
  ],
  [
    'a sleep after an early morning wake',
    [
      ['yesterday 19:00', '05:05'],
      ['06:45', '07:30'],
    ],
    ['night', 'nap'],
  ],
  [
    'a sleep after a long night waking',
    [
      ['yesterday 19:00', '04:30'],
      ['06:15', '07:30'],
    ],
    ['night', 'night'],
  ],
  [
    'a sleep after a confirmed morning wake',
    [
      ['yesterday 19:00', '04:30', { isMorningWake: true }],
      ['06:15', '07:30'],
    ],
    ['night', 'nap'],
  ],
  ['an overridden kind', [['13:00', '14:00', { kind: 'night', isKindOverridden: true }]], ['night']],
])('classifies %s', (_description, sleeps, expectedKinds) => {
  expect(classifyLog(sleeps).map(({ kind }) => kind)).toEqual(expectedKinds);
});

it.each([
  ['14:00', '19:00', false],
  ['14:00', '19:01', true],
  ['14:00', 'tomorrow 00:30', true],
  ['17:30', '23:00', false],
  ['19:00', 'tomorrow 10:00', false],
  ['19:00', 'tomorrow 10:01', true],
])('gives a timer from %s, at %s, isForgotten %s', (start, now, expected) => {
  expect(classifyLog([[start, null]], now)[0].isForgotten).toBe(expected);
});

it.each([
  ['a false start', 20, ['19:00', '19:40'], '20:09', 'night'],
  ['a false start followed by 30 minutes awake', 20, ['19:00', '19:40'], '20:10', 'nap'],
  ['a late nap that the plan allows', 20, ['18:10', '18:35'], '18:35', 'nap'],
  ["a newborn's evening sleep", 6, ['19:00', '19:40'], '19:40', 'nap'],
  ["a toddler's early night", 120, ['17:50', null], '17:51', 'night'],
  ["a toddler's late nap", 120, ['17:29', null], '17:51', 'nap'],
])('classifies %s at %i weeks, %j, at %s as %s', (_description, ageWeeks, sleep, now, expectedKind) => {
  expect(createPlanInput({ ageWeeks, sleeps: [sleep], now }).sleeps[0].kind).toBe(expectedKind);
});

it("keeps a toddler's early night as night after a short waking", () => {
  const sleeps = [
    ['17:50', '20:00'],
    ['20:10', 'tomorrow 06:30'],
  ];

  expect(createPlanInput({ ageWeeks: 120, sleeps, now: 'tomorrow 12:00' }).sleeps[0].kind).toBe('night');
});

it('treats an open sleep as forgotten once a later sleep is logged', () => {
  expect(
    classifyLog(
      [
        ['10:00', null],
        ['12:00', '12:45'],
      ],
      '13:00',
    )[0].isForgotten,
  ).toBe(true);
});

describe('a sleep that is classified again', () => {
  const baby = createBaby();
  const sleeps = [createSleep('17:00', null)];
  const classifyAt = (now, settings = baby) => classifySleeps(sleeps, settings, parseTime(now))[0];

  it('keeps its identity while the result is unchanged', () => {
    expect(classifyAt('17:10')).toBe(classifyAt('17:11'));
  });

  it('changes its kind with the time', () => {
    expect([classifyAt('17:10').kind, classifyAt('21:00').kind]).toEqual(['nap', 'night']);
  });

  it('changes its kind with the bed window', () => {
    const earlyBaby = { ...baby, bedWindowStart: '17:00' };

    expect([classifyAt('17:10').kind, classifyAt('17:10', earlyBaby).kind]).toEqual(['nap', 'night']);
  });
});
