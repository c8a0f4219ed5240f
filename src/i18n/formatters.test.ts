import { parseTime } from '../../tests/support/fixtures';
import { createFormatters } from './formatters';
import { getI18n } from './i18n';

function createTestFormatters({ language = 'en', ...options } = {}) {
  return createFormatters(getI18n(language).t, {
    languageTag: 'en-GB',
    timeZone: 'UTC',
    uses24HourClock: true,
    volumeUnit: 'ml',
    ...options,
  });
}

const normalizeSpaces = (text) => text.replaceAll('\u00A0', ' ');

it.each([
  ['00:05', '12:05 AM'],
  ['12:05', '12:05 PM'],
])('formats %s on a 12-hour clock as %s', (time, expected) => {
  expect(normalizeSpaces(createTestFormatters({ uses24HourClock: false }).formatTime(parseTime(time)))).toBe(
    expected,
  );
});

it('uses 24 hours in US English on a 24-hour phone', () => {
  expect(createTestFormatters({ languageTag: 'en-US' }).formatTime(parseTime('19:30'))).toBe('19:30');
});

it.each([
  ['10:40', '11:20', '10:40–11:20 AM'],
  ['11:40', '12:20', '11:40 AM–12:20 PM'],
])('formats %s to %s as %s', (start, end, expected) => {
  const { formatTimeRange } = createTestFormatters({ uses24HourClock: false });

  expect(normalizeSpaces(formatTimeRange({ start: parseTime(start), end: parseTime(end) }))).toBe(expected);
});

it.each(['America/Los_Angeles', 'Pacific/Auckland'])('keeps a calendar date in %s', (timeZone) => {
  expect(createTestFormatters({ timeZone }).formatDate('2026-08-22', 'dayMonth')).toBe('22 August');
});

it.each([
  ['es', '22 de agosto'],
  ['fr', '22 août'],
])('writes dates in %s', (language, expected) => {
  expect(createTestFormatters({ language, languageTag: language }).formatDate('2026-08-22', 'dayMonth')).toBe(
    expected,
  );
});

it.each([
  [34, '34 m'],
  [72, '1 h 12 m'],
  [120, '2 h'],
  [-3, '0 m'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(normalizeSpaces(createTestFormatters().formatDuration(minutes))).toBe(expected);
});
