import { createPlanInput, formatTime } from '../../../tests/support/fixtures';
import { buildDayPlan } from './dayPlan';

const LAST_NIGHT = ['yesterday 20:00', '07:00'];

/** Plans a day that began at 07:00. `now` defaults to the end of the last nap. */
function planAfterNaps(naps, options = {}) {
  return buildDayPlan(
    createPlanInput({ sleeps: [LAST_NIGHT, ...naps], now: naps.at(-1)?.[1] ?? '07:00', ...options }),
  );
}

const getStarts = (naps) => naps.map((nap) => formatTime(nap.start));
const parseNaps = (text) =>
  text
    .split(' ')
    .filter(Boolean)
    .map((nap) => nap.split('-'));

describe('worked examples at 20 weeks', () => {
  it.each([
    ['', ['08:40', '11:15', '14:00', '16:55'], '20:00'],
    ['10:00-10:30', ['12:04', '14:49', '17:44'], '20:30'],
    ['08:40-09:20', ['11:10', '13:55', '16:50'], '19:55'],
    ['08:40-10:40', ['12:30', '15:15'], '18:20'],
    ['08:40-10:50', ['12:51', '15:36'], '18:41'],
    ['08:00-08:45 10:00-10:45 12:00-14:10', ['16:30'], '19:35'],
    ['09:00-10:00 12:00-13:00 15:00-15:55', ['18:05'], '20:30'],
    ['09:00-10:00 12:00-13:00 15:00-16:00', [], '18:20'],
    ['08:30-09:00 10:30-11:00 12:30-13:00 14:30-15:00', [], '18:30'],
  ])('after naps [%s] plans naps at %j and bedtime at %s', (naps, expectedStarts, expectedBedtime) => {
    const plan = planAfterNaps(parseNaps(naps));

    expect([getStarts(plan.naps), formatTime(plan.bedtime.start)]).toEqual([expectedStarts, expectedBedtime]);
  });
});

describe('reasons', () => {
  it.each([
    ['08:40-09:25', { type: 'baseline', windowMinutes: 110, shiftMinutes: 0 }],
    ['10:00-10:30', { type: 'shortNap', windowMinutes: 94, shiftMinutes: -16 }],
    ['08:40-10:50', { type: 'longNap', windowMinutes: 121, shiftMinutes: 11 }],
    ['09:00-10:00 12:00-13:00 15:00-16:00', { type: 'napDropped', windowMinutes: 140, shiftMinutes: 0 }],
    [
      '08:30-09:15 10:45-11:30 13:00-13:45 15:00-15:45',
      { type: 'bedWindowClamp', windowMinutes: 165, shiftMinutes: 25 },
    ],
  ])('after naps [%s] is %j', (naps, expectedReason) => {
    expect(planAfterNaps(parseNaps(naps)).nextSleep.reason).toEqual(expectedReason);
  });
});

describe('extra nap', () => {
  const earlyNaps = parseNaps('08:30-09:00 10:30-11:00 12:30-13:00 14:30-15:00');

  it('is the next sleep when naps end early', () => {
    const { nextSleep } = planAfterNaps(earlyNaps);

    expect([nextSleep.kind, formatTime(nextSleep.start), formatTime(nextSleep.end)]).toEqual([
      'extraNap',
      '16:40',
      '17:10',
    ]);
  });

  it('moves bedtime once it is logged', () => {
    expect(formatTime(planAfterNaps([...earlyNaps, ['16:40', '17:10']]).nextSleep.start)).toBe('19:30');
  });

  it('expires an hour after it was due', () => {
    expect(planAfterNaps(earlyNaps, { now: '17:40' }).nextSleep.kind).toBe('bedtime');
  });
});

describe('fragments', () => {
  it('keeps the only nap planned after a 5-minute car nap', () => {
    expect(getStarts(planAfterNaps([['09:30', '09:35']], { ageWeeks: 70 }).naps)).toEqual(['13:33']);
  });

  it('counts two sleeps 5 minutes apart as one nap', () => {
    expect(getStarts(planAfterNaps(parseNaps('09:40-10:15 10:20-11:05'), { ageWeeks: 40 }).naps)).toEqual([
      '14:15',
    ]);
  });
});

describe('running nap', () => {
  it('ends at its planned end while that is ahead', () => {
    expect(formatTime(planAfterNaps([['08:40', null]], { now: '08:50' }).nextSleep.start)).toBe('11:15');
  });

  it('ends now once its planned end has passed', () => {
    expect(formatTime(planAfterNaps([['08:40', null]], { now: '10:00' }).nextSleep.start)).toBe('11:50');
  });

  it.each([
    ['10:39', false],
    ['10:40', true],
  ])('at %s has shouldConsiderWaking %s', (now, expected) => {
    expect(planAfterNaps([['08:40', null]], { now }).state.shouldConsiderWaking).toBe(expected);
  });
});

describe('overdue sleep', () => {
  it('moves the rest of the day with the clock', () => {
    expect(getStarts(planAfterNaps([], { now: '09:00' }).naps)).toEqual(['09:00', '11:35', '14:20', '17:15']);
  });

  it.each([
    ['12:39', null],
    ['12:40', '18:00'],
  ])('at %s has bedtimeIfSkipped %s for a nap due at 11:40', (now, expected) => {
    expect(formatTime(planAfterNaps([], { ageWeeks: 70, now }).bedtimeIfSkipped)).toBe(expected);
  });

  it('keeps the due time of a bedtime that has passed', () => {
    const { bedtime } = planAfterNaps(parseNaps('09:00-10:00 12:00-13:00 15:00-16:00'), { now: '19:00' });

    expect([formatTime(bedtime.dueAt), formatTime(bedtime.start)]).toEqual(['18:20', '19:00']);
  });
});

describe('gap of over twice wakeWindowMax', () => {
  it('counts the naps inside it as not logged', () => {
    const plan = planAfterNaps([['14:00', '14:45']]);

    expect([plan.pastNaps.map((nap) => nap.status), getStarts(plan.naps)]).toEqual([
      ['notLogged', 'notLogged', 'logged'],
      ['16:55'],
    ]);
  });

  it('is reported for the caregiver to answer', () => {
    const { start, end } = planAfterNaps([['14:00', '14:45']]).unloggedGap;

    expect([formatTime(start), formatTime(end)]).toEqual(['07:00', '14:00']);
  });

  it('drops the nap once the caregiver confirms that the baby stayed awake', () => {
    const sleeps = [[...LAST_NIGHT, { isAwakeGapConfirmed: true }]];

    const plan = buildDayPlan(createPlanInput({ ageWeeks: 70, sleeps, now: '18:05' }));

    expect([plan.pastNaps, formatTime(plan.bedtime.dueAt)]).toEqual([[], '18:00']);
  });
});

describe('nothing logged today', () => {
  it('keeps the baseline, with past naps as not logged', () => {
    const plan = buildDayPlan(createPlanInput({ now: '15:00' }));

    expect([getStarts(plan.pastNaps), getStarts(plan.naps)]).toEqual([
      ['08:40', '11:15', '14:00'],
      ['16:55'],
    ]);
  });

  it('does not claim that the baby is awake', () => {
    expect(buildDayPlan(createPlanInput({ now: '15:00' })).state).toEqual({ type: 'unknown' });
  });

  it.each([
    ['22:29', '2027-01-09'],
    ['22:30', '2027-01-10'],
  ])('at %s plans %s', (now, expectedDate) => {
    expect(buildDayPlan(createPlanInput({ now })).day.date).toBe(expectedDate);
  });
});

describe('morning wake', () => {
  const planAfterNight = (end, now, fields) =>
    buildDayPlan(createPlanInput({ sleeps: [['yesterday 19:00', end, fields]], now }));

  it('plans no sleep from a night waking', () => {
    expect(planAfterNight('02:00', '02:05')).toMatchObject({
      state: { type: 'nightWaking' },
      nextSleep: null,
    });
  });

  it('starts the day from a wake inside the schedule day', () => {
    expect(formatTime(planAfterNight('05:05', '05:05').nextSleep.start)).toBe('06:45');
  });

  it.each([
    ['06:09', null],
    ['06:10', '04:30'],
  ])('at %s has unconfirmedMorningWake %s', (now, expected) => {
    expect(formatTime(planAfterNight('04:30', now).unconfirmedMorningWake)).toBe(expected);
  });

  it('is not asked about more than 3 hours before wakeTime', () => {
    expect(planAfterNight('01:00', '03:00').unconfirmedMorningWake).toBeNull();
  });

  it('starts the day from a confirmed wake before the schedule day', () => {
    const plan = planAfterNight('03:10', '04:50', { isMorningWake: true });

    expect([plan.day.date, formatTime(plan.nextSleep.start)]).toEqual(['2027-01-09', '04:50']);
  });

  it('is the end of the last night sleep', () => {
    const sleeps = [
      ['yesterday 19:00', '06:55'],
      ['07:10', '08:00'],
    ];

    expect(formatTime(buildDayPlan(createPlanInput({ sleeps, now: '08:00' })).morningWake.time)).toBe(
      '08:00',
    );
  });
});

it('places a bed window that ends after midnight on the next date', () => {
  const input = createPlanInput({
    wakeTime: '11:30',
    bedWindowStart: '23:00',
    bedWindowEnd: '01:00',
    now: '11:30',
  });

  expect(new Date(buildDayPlan(input).bedtime.start).toISOString()).toBe('2027-01-10T00:30:00.000Z');
});

describe('a confirmed awake gap before the first nap', () => {
  const confirmedNight = ['yesterday 20:00', '07:00', { isAwakeGapConfirmed: true }];

  it('skips a toddler’s only nap', () => {
    const { nextSleep } = buildDayPlan(
      createPlanInput({ ageWeeks: 70, sleeps: [confirmedNight], now: '13:00' }),
    );

    expect([nextSleep.kind, formatTime(nextSleep.start)]).toEqual(['bedtime', '18:00']);
  });

  it('keeps the naps of a baby who has several', () => {
    const { nextSleep } = buildDayPlan(
      createPlanInput({ ageWeeks: 20, sleeps: [confirmedNight], now: '09:00' }),
    );

    expect(nextSleep.kind).toBe('nap');
  });
});
