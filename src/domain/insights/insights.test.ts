import { createDiaper, createFeeding } from '../../../tests/support/careEvents';
import { createPlanInput, parseTime, TODAY } from '../../../tests/support/fixtures';
import { listDayInsights } from './dayInsights';
import { buildInsights } from './insights';

const YESTERDAY = '2027-01-08';

const createInput = ({ feedings = [], diapers = [], volumeUnit = 'ml', ...options }) => ({
  ...createPlanInput({ now: 'tomorrow 08:00', ...options }),
  feedings,
  diapers,
  volumeUnit,
});
const getDay = (options, date = TODAY) => listDayInsights(createInput(options), [date])[0];
const getWeek = (options) => buildInsights(createInput(options), 7);

const lastNight = ['yesterday 19:00', '07:00'];
const tonight = ['19:00', 'tomorrow 07:00'];

describe('daily totals', () => {
  it('counts a running sleep until now', () => {
    const day = getDay({
      sleeps: [
        ['09:00', '11:00'],
        ['13:00', null],
      ],
      now: '13:40',
    });

    expect(day.totalMinutes).toBe(160);
  });

  it('splits a sleep at midnight', () => {
    const days = listDayInsights(createInput({ sleeps: [['yesterday 20:00', '06:00']] }), [YESTERDAY, TODAY]);

    expect(days.map((day) => day.totalMinutes)).toEqual([240, 360]);
  });

  it('counts overlapping naps from two phones once', () => {
    const day = getDay({
      sleeps: [
        ['10:00', '11:00'],
        ['10:45', '11:30'],
      ],
    });

    expect(day).toMatchObject({ napCount: 1, napMinutes: 90 });
  });

  it('counts fragments 5 minutes apart as one nap', () => {
    const day = getDay({
      ageWeeks: 40,
      sleeps: [
        ['09:40', '10:15'],
        ['10:20', '11:05'],
      ],
    });

    expect(day).toMatchObject({ napCount: 1, napMinutes: 80, wakeWindowMinutes: [] });
  });

  it('counts a waking before midnight with the morning on which its night ends', () => {
    const day = getDay({
      sleeps: [
        ['yesterday 19:00', 'yesterday 22:00'],
        ['yesterday 22:20', '02:00'],
        ['02:10', '06:30'],
      ],
    });

    expect(day.nightWakingCount).toBe(2);
  });

  it('measures the longest stretch across midnight and up to a waking', () => {
    const day = getDay({
      sleeps: [
        ['yesterday 19:00', '02:00'],
        ['02:10', '06:30'],
      ],
    });

    expect(day.longestStretchMinutes).toBe(420);
  });

  it('has no longest stretch when the night before is not logged', () => {
    expect(getDay({ sleeps: [['09:00', '10:00'], tonight] }).longestStretchMinutes).toBeNull();
  });
});

describe('wake windows', () => {
  it('omits those from before a change of time zone', () => {
    const sleeps = [
      ['09:00', '10:00'],
      ['12:30', '13:30'],
    ];

    expect(getDay({ sleeps, timeZoneChangedAt: parseTime('tomorrow 07:30') }).wakeWindowMinutes).toEqual([]);
  });

  it.each([
    [
      'measures the time between two naps',
      [
        ['09:00', '10:00'],
        ['12:30', '13:30'],
      ],
      [150],
    ],
    ['includes the window after the morning wake', [lastNight, ['08:40', '09:30']], [100]],
    ['includes the window before bedtime', [['16:00', '16:45'], tonight], [135]],
    [
      'omits a night waking',
      [
        ['yesterday 19:00', '02:00'],
        ['02:50', '07:00'],
      ],
      [],
    ],
    [
      'omits a gap that suggests an unlogged sleep',
      [
        ['09:00', '10:00'],
        ['14:41', '15:30'],
      ],
      [],
    ],
    [
      'keeps a long gap that a caregiver confirmed',
      [
        ['09:00', '10:00', { isAwakeGapConfirmed: true }],
        ['15:00', '15:30'],
      ],
      [300],
    ],
    [
      'omits a gap that contains a forgotten timer',
      [
        ['08:00', '09:00'],
        ['10:30', null],
        ['13:00', '14:00'],
      ],
      [],
    ],
  ])('%s', (_name, sleeps, expectedMinutes) => {
    expect(getDay({ sleeps }).wakeWindowMinutes).toEqual(expectedMinutes);
  });

  it('omits a toddler’s whole day without a logged nap', () => {
    expect(getDay({ ageWeeks: 140, sleeps: [lastNight, tonight] }).wakeWindowMinutes).toEqual([]);
  });

  it('counts a confirmed day without a nap as one window', () => {
    const sleeps = [[...lastNight, { isAwakeGapConfirmed: true }], tonight];

    expect(getDay({ ageWeeks: 140, sleeps }).wakeWindowMinutes).toEqual([720]);
  });
});

describe('the 24-hour pattern', () => {
  it('cuts the nights at both midnights', () => {
    expect(getDay({ sleeps: [lastNight, ['13:00', '14:00'], tonight] }).segments).toEqual([
      { kind: 'night', startMinute: 0, endMinute: 420 },
      { kind: 'nap', startMinute: 780, endMinute: 840 },
      { kind: 'night', startMinute: 1140, endMinute: 1440 },
    ]);
  });

  it('follows the wall clock on the date of a clock change, while the total follows elapsed time', () => {
    const sleeps = [['2026-10-24T19:00+02:00', '2026-10-25T07:00+01:00']];

    expect(getDay({ timeZone: 'Europe/Berlin', sleeps }, '2026-10-25')).toMatchObject({
      segments: [{ startMinute: 0, endMinute: 420 }],
      totalMinutes: 480,
    });
  });

  it('omits a forgotten timer', () => {
    expect(getDay({ sleeps: [['10:30', null]] }).segments).toEqual([]);
  });
});

describe('a period', () => {
  // Monday 4 January has 14 h, Tuesday is unlogged, Wednesday has 13 h and Thursday 3 h so far.
  const weekWithGap = {
    now: '2027-01-07T03:00',
    sleeps: [
      ['2027-01-03T20:00', '2027-01-04T07:00'],
      ['2027-01-04T12:00', '2027-01-04T15:00'],
      ['2027-01-04T20:00', '2027-01-05T00:00'],
      ['2027-01-06T00:00', '2027-01-06T07:00'],
      ['2027-01-06T12:00', '2027-01-06T14:00'],
      ['2027-01-06T20:00', null],
    ],
  };

  it('averages only the fully logged days', () => {
    expect(getWeek(weekWithGap)).toMatchObject({ loggedDayCount: 2, averages: { totalMinutes: 810 } });
  });

  it('leaves a gap for an unlogged day', () => {
    expect(getWeek(weekWithGap).days.slice(-3)).toMatchObject([
      { date: '2027-01-04', isFullyLogged: true },
      { date: '2027-01-05', isFullyLogged: false },
      { date: '2027-01-06', isFullyLogged: true },
    ]);
  });

  it('gives no verdict on a short day with a gap in its log', () => {
    const insights = getWeek({ sleeps: [lastNight, ['20:00', 'tomorrow 07:00']] });

    expect(insights).toMatchObject({ loggedDayCount: 1, judgedDayCount: 0 });
  });

  it('is null without a fully logged day', () => {
    expect(getWeek({ sleeps: [['13:00', '14:00'], tonight] })).toBeNull();
  });

  it('gives each day the target of the baby’s age on that day', () => {
    const { days } = getWeek({
      ageWeeks: 17,
      sleeps: [['2027-01-07T19:00', 'yesterday 07:00'], lastNight, tonight],
    });

    expect(days.slice(-2).map((day) => day.rule.totalSleepMinH)).toEqual([14, 12]);
  });

  it('compares the wake window with the week before', () => {
    const weekBefore = [
      ['2027-01-01T19:00', '2027-01-02T07:00'],
      ['2027-01-02T08:40', '2027-01-02T09:30'],
      ['2027-01-02T19:00', '2027-01-03T07:00'],
    ];

    const insights = getWeek({ sleeps: [...weekBefore, lastNight, ['08:46', '09:30'], tonight] });

    expect(insights.wakeWindowChangeMinutes).toBe(6);
  });

  it('averages feedings over the days on which any was logged', () => {
    const feedings = [
      createFeeding('2027-01-04T07:10', { amountMl: 120 }),
      createFeeding('2027-01-04T11:00', { kind: 'breastLeft' }),
    ];

    expect(getWeek({ ...weekWithGap, feedings }).averages).toMatchObject({
      feedingCount: 2,
      bottleMl: 120,
      diaperCount: null,
    });
  });

  it('counts a wet and dirty diaper as wet', () => {
    const diapers = [
      createDiaper('2027-01-04T07:10'),
      createDiaper('2027-01-04T11:00', { kind: 'dirty' }),
      createDiaper('2027-01-06T11:00', { kind: 'both' }),
    ];

    expect(getWeek({ ...weekWithGap, diapers }).averages).toMatchObject({
      diaperCount: 1.5,
      wetDiaperCount: 1,
    });
  });
});
