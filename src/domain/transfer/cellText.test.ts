import { parseTime } from '../../../tests/support/fixtures';
import { parseDateTime } from './dateTimeText';
import { parseMinutes, parseVolumeMl } from './quantityText';

describe('parseDateTime', () => {
  it.each([
    ['13/9/23 3:38\u202Fam', 'dayFirst', '2023-09-13T03:38'],
    ['1/14/26, 12:56', 'monthFirst', '2026-01-14T12:56'],
    ['3/25/22, 11:05 PM', 'monthFirst', '2022-03-25T23:05'],
    ['3/25/22, 12:05 AM', 'monthFirst', '2022-03-25T00:05'],
    ['25/3/22 12:05 p. m.', 'dayFirst', '2022-03-25T12:05'],
    ['16.07.2024, 15.24', 'dayFirst', '2024-07-16T15:24'],
    ['2024/07/03 15:24', 'dayFirst', '2024-07-03T15:24'],
    ['2024-07-16T15:24:09', 'dayFirst', '2024-07-16T15:24:09'],
    ['3-Jul-20 15:24', 'monthFirst', '2020-07-03T15:24'],
    ['July 3, 2024 at 3:24 PM', 'dayFirst', '2024-07-03T15:24'],
    ['45489.641667', 'dayFirst', '2024-07-16T15:24'],
  ])('reads %s', (text, order, expected) => {
    expect(parseDateTime(text, order)).toEqual({ wallClockMs: parseTime(expected), offsetMs: null });
  });

  it('reads a UTC offset', () => {
    expect(parseDateTime('2024-07-16T15:24:00-03:30', 'dayFirst').offsetMs).toBe(-12_600_000);
  });

  it.each(['', '2024-07-16', '45489', '2024-02-30 10:00', '2024-07-16 24:10', '7/16/24 13:00 PM', '#VALUE!'])(
    'returns null for "%s"',
    (text) => {
      expect(parseDateTime(text, 'monthFirst')).toBeNull();
    },
  );
});

it.each([
  ['66.0', 66],
  ['1,050', 1050],
  ['66 min', 66],
  ['1 hr 5 mins', 65],
  ['2 hrs', 120],
  ['about 5', null],
])('parseMinutes reads "%s" as %s', (text, minutes) => {
  expect(parseMinutes(text)).toBe(minutes);
});

it.each([
  ['4,5', 'oz', 133],
  ['3,125', 'oz', 92],
  ['1,200', 'ml', 1200],
  ['120 mL', 'oz', 120],
  ['4 fl oz', 'ml', 118],
  ['12 cl', 'ml', null],
])('parseVolumeMl reads "%s" under %s as %s', (text, unit, amountMl) => {
  expect(parseVolumeMl(text, unit)).toBe(amountMl);
});
