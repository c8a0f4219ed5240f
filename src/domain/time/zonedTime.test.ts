import { parseClockTime } from './calendar';
import { getMinutesBetween } from './duration';
import { getCalendarDate, getInstant, getInstantCandidates, getMinuteOfDay } from './zonedTime';

const getBerlinInstant = (date, time) => getInstant(date, parseClockTime(time), 'Europe/Berlin');

it.each([
  ['2026-10-24', '2026-10-25', 13],
  ['2027-03-27', '2027-03-28', 11],
])('measures 19:00 on %s to 07:00 on %s in Berlin as %i hours', (startDate, endDate, expectedHours) => {
  expect(getMinutesBetween(getBerlinInstant(startDate, '19:00'), getBerlinInstant(endDate, '07:00'))).toBe(
    expectedHours * 60,
  );
});

it('moves a time in the skipped hour forward', () => {
  expect(getMinuteOfDay(getBerlinInstant('2027-03-28', '02:30'), 'Europe/Berlin')).toBe(210);
});

it('returns both instants of a repeated hour', () => {
  const instants = getInstantCandidates('2026-11-01', 70, 'America/Chicago');

  expect(instants).toEqual([Date.parse('2026-11-01T06:10Z'), Date.parse('2026-11-01T07:10Z')]);
});

it.each([
  ['America/Los_Angeles', '2027-01-09'],
  ['Pacific/Auckland', '2027-01-10'],
])('gives the calendar date in %s', (timeZone, expectedDate) => {
  expect(getCalendarDate(Date.parse('2027-01-10T02:00Z'), timeZone)).toBe(expectedDate);
});
