import { parseTime } from '../../../tests/support/fixtures';
import { parseClockTime } from '../time/calendar';
import { resolvePickedEnd, resolvePickedTime, resolveRepeatedStart } from './pickedTime';

const CHICAGO = 'America/Chicago';

it.each([
  ['07:30', '07:30'],
  ['08:05', '08:05'],
  ['08:06', 'yesterday 08:06'],
  ['20:00', 'yesterday 20:00'],
])('at 08:00, resolves %s to %s', (picked, expected) => {
  const now = parseTime('08:00');

  expect(resolvePickedTime(parseClockTime(picked), now, now, 'UTC')).toBe(parseTime(expected));
});

it('keeps the edited time of an old event on its date', () => {
  const time = resolvePickedTime(
    parseClockTime('11:00'),
    parseTime('2026-12-01T10:00'),
    parseTime('08:00'),
    'UTC',
  );

  expect(time).toBe(parseTime('2026-12-01T11:00'));
});

it.each([
  ['yesterday 20:00', '06:00', '06:00'],
  ['yesterday 14:00', '15:10', 'yesterday 15:10'],
  ['10:00', '09:30', '09:30'],
])('after a start at %s, resolves the end %s to %s', (start, picked, expected) => {
  expect(resolvePickedEnd(parseClockTime(picked), parseTime(start), 'UTC')).toBe(parseTime(expected));
});

it('resolves an end to the second occurrence of a repeated hour', () => {
  const end = resolvePickedEnd(parseClockTime('01:10'), parseTime('2026-11-01T01:40-05:00'), CHICAGO);

  expect(end).toBe(parseTime('2026-11-01T01:10-06:00'));
});

it.each([
  ['01:10', '2026-11-01T01:40-05:00'],
  ['02:10', '2026-11-01T01:40-06:00'],
])('with an end at %s CST, resolves a start at 01:40 to %s', (end, expected) => {
  const start = resolveRepeatedStart(
    parseTime('2026-11-01T01:40-06:00'),
    parseTime(`2026-11-01T${end}-06:00`),
    CHICAGO,
  );

  expect(start).toBe(parseTime(expected));
});
