import { createPlanInput } from '../../../tests/support/fixtures';
import { getCalendarDays, listDatesUntil } from './calendarDays';

const getDay = (date, options) => getCalendarDays(createPlanInput({ now: '12:00', ...options }), [date])[0];
const NIGHTS = [
  ['2027-01-07T20:00', 'yesterday 06:00'],
  ['yesterday 20:00', '06:00'],
];

it('lists dates oldest first', () => {
  expect(listDatesUntil('2027-01-01', 3)).toEqual(['2026-12-30', '2026-12-31', '2027-01-01']);
});

it('splits a night at midnight', () => {
  const input = createPlanInput({ sleeps: [['yesterday 20:00', '06:00']], now: '12:00' });

  const days = getCalendarDays(input, ['2027-01-08', '2027-01-09']);

  expect(days.map((day) => day.totalMinutes)).toEqual([240, 360]);
});

it('counts the repeated hour of a clock change', () => {
  const sleeps = [['2026-10-24T19:00+02:00', '2026-10-25T07:00+01:00']];

  expect(getDay('2026-10-25', { timeZone: 'Europe/Berlin', sleeps }).totalMinutes).toBe(480);
});

it.each([
  ['both its nights', NIGHTS, true],
  ['only the night before', [NIGHTS[0]], false],
  ['only the night after', [NIGHTS[1]], false],
])('decides whether a day with %s is fully logged', (_name, sleeps, expected) => {
  expect(getDay('2027-01-08', { sleeps }).isFullyLogged).toBe(expected);
});

it('does not count a day as fully logged before it ends', () => {
  expect(getDay('2027-01-09', { sleeps: [...NIGHTS, ['20:00', null]], now: '23:00' }).isFullyLogged).toBe(
    false,
  );
});

it('accepts a bedtime after midnight when the bed window allows it', () => {
  const sleeps = [
    ['yesterday 00:20', 'yesterday 11:00'],
    ['00:20', '11:00'],
  ];
  const settings = { wakeTime: '11:00', bedWindowStart: '23:00', bedWindowEnd: '01:00' };

  expect(getDay('2027-01-08', { sleeps, ...settings }).isFullyLogged).toBe(true);
});

it('gives no verdict to a low day whose naps are not logged', () => {
  expect(getDay('2027-01-08', { sleeps: NIGHTS }).status).toBe('incomplete');
});
