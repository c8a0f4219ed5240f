import { createBaby, createPlanInput, formatTime, TODAY } from '../../../tests/support/fixtures';
import { toClockTime } from '../time/calendar';
import { getAverageWake } from './averageWake';
import { estimateDay, listUpcomingDays } from './upcomingDay';

function getWakeTime(options, lastDate = TODAY) {
  const { settings, sleeps } = createPlanInput({ now: '12:00', ...options });
  return toClockTime(getAverageWake(settings, sleeps, lastDate).minuteOfDay);
}

function estimateNextDay(options, date = TODAY) {
  const input = createPlanInput({ now: '12:00', ...options });
  const [day] = listUpcomingDays(input.settings, date);
  return estimateDay(input, day, getAverageWake(input.settings, input.sleeps, date));
}

describe('the average wake', () => {
  const earlyNight = ['2027-01-07T20:00', 'yesterday 06:20'];

  it.each([
    ['is the setting when no morning is logged', [], '07:00'],
    ['averages the logged mornings', [earlyNight, ['yesterday 20:00', '06:50']], '06:35'],
    ['omits a night logged only up to a waking', [earlyNight, ['yesterday 20:00', '02:00']], '06:20'],
    [
      'omits a night that is still running',
      [earlyNight, ['yesterday 20:00', '05:05'], ['05:30', null]],
      '06:20',
    ],
    ['omits mornings over 7 days ago', [['2027-01-01T20:00', '2027-01-02T08:00'], earlyNight], '06:20'],
  ])('%s', (_name, sleeps, expectedTime) => {
    expect(getWakeTime({ sleeps })).toBe(expectedTime);
  });

  it('averages clock times across a clock change', () => {
    const sleeps = [
      ['2026-10-23T20:00+02:00', '2026-10-24T06:30+02:00'],
      ['2026-10-24T20:00+02:00', '2026-10-25T06:30+01:00'],
    ];

    expect(getWakeTime({ timeZone: 'Europe/Berlin', sleeps }, '2026-10-25')).toBe('06:30');
  });
});

it('lists the 14 days from tomorrow', () => {
  const dates = listUpcomingDays(createBaby(), TODAY).map((day) => day.date);

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([14, '2027-01-10', '2027-01-23']);
});

it('marks only the first date of a stage', () => {
  const days = listUpcomingDays(createBaby({ ageWeeks: 21 }), TODAY);

  expect(days.filter((day) => day.stageChange)).toMatchObject([{ date: '2027-01-16', rule: { naps: 3 } }]);
});

it('plans the naps from the average wake', () => {
  const { naps } = estimateNextDay({ sleeps: [['yesterday 20:00', '06:50']] });

  expect(naps.map((nap) => formatTime(nap.start))).toEqual(['08:30', '11:05', '13:50', '16:45']);
});

it('keeps clock times on the date of a clock change', () => {
  const { naps } = estimateNextDay({ birthDate: '2026-11-07', timeZone: 'Europe/Berlin' }, '2027-03-27');

  expect(formatTime(naps[0].start, 'Europe/Berlin')).toBe('08:40');
});

it.each([
  [20, ['14:45', '16:55']],
  [70, ['13:40', '18:40']],
  [110, ['07:00', '12:40']],
])('at %i weeks finds the longest stretch before the wind-down', (ageWeeks, expectedTimes) => {
  const { start, end } = estimateNextDay({ ageWeeks }).longestStretch;

  expect([formatTime(start), formatTime(end)]).toEqual(expectedTimes);
});

it('gives no clock times under 13 weeks', () => {
  expect(estimateNextDay({ ageWeeks: 12 })).toBeNull();
});
