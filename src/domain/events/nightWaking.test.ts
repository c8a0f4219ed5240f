import { createBaby, createSleep, parseTime } from '../../../tests/support/fixtures';
import { classifySleeps } from './classifySleeps';
import { combineSleeps } from './combineSleeps';
import { findWakingIssue, splitNight, suggestNightWaking } from './nightWaking';

const NOW = parseTime('08:00');

const createNight = (end, fields) => combineSleeps([createSleep('yesterday 19:00', end, fields)])[0];
const createWaking = (start, end) => ({ start: parseTime(start), end: parseTime(end) });

it('splits a night around the waking', () => {
  expect(splitNight(createNight('06:30'), createWaking('02:00', '02:10'))).toMatchObject([
    { content: { start: parseTime('yesterday 19:00'), end: parseTime('02:00') } },
    { content: { start: parseTime('02:10'), end: parseTime('06:30') } },
  ]);
});

it('keeps a running night running under its id', () => {
  const night = createNight(null);

  const [, secondPart] = splitNight(night, createWaking('02:00', '02:10'));

  expect(secondPart).toMatchObject({
    operation: 'update',
    previous: { id: night.id },
    content: { end: null },
  });
});

it('keeps the note on the first part and the morning wake on the second', () => {
  const night = createNight('04:30', { note: 'Teething', isMorningWake: true });

  expect(splitNight(night, createWaking('02:00', '02:10'))).toMatchObject([
    { content: { note: 'Teething', isMorningWake: false } },
    { content: { note: null, isMorningWake: true } },
  ]);
});

it.each([
  ['yesterday 19:40', 'yesterday 20:20'],
  ['05:05', '05:50'],
])('leaves both parts night sleep around a waking of %s–%s', (start, end) => {
  const parts = splitNight(createNight('06:30'), createWaking(start, end)).map(({ content }) => content);

  expect(classifySleeps(parts, createBaby(), NOW)).toMatchObject([{ kind: 'night' }, { kind: 'night' }]);
});

it.each([
  ['02:00', '02:01', null],
  ['yesterday 19:00', 'yesterday 19:10', { field: 'start', reason: 'outsideNight' }],
  ['06:20', '06:30', { field: 'end', reason: 'outsideNight' }],
  ['02:00', '02:00', { field: 'end', reason: 'endBeforeStart' }],
])('for a waking of %s–%s, finds the issue %j', (start, end, expected) => {
  expect(findWakingIssue(createNight('06:30'), createWaking(start, end), NOW)).toEqual(expected);
});

it.each([
  ['08:00', null],
  ['08:01', { field: 'end', reason: 'outsideNight' }],
])('at 08:00 in a running night, for a waking until %s, finds the issue %j', (end, expected) => {
  expect(findWakingIssue(createNight(null), createWaking('07:30', end), NOW)).toEqual(expected);
});

it('suggests 15 minutes in the middle of the night', () => {
  expect(suggestNightWaking(createNight('07:00'), NOW)).toEqual(createWaking('01:00', '01:15'));
});
