import { createSleep, formatTime } from '../../../tests/support/fixtures';
import { combineSleeps, mergeSleepContents } from './combineSleeps';

function parseSleep(span) {
  const [start, end] = span.split('-');
  return createSleep(start, end || null);
}

it.each([
  ['overlapping sleeps', ['10:00-11:00', '10:45-11:30'], ['10:00-11:30']],
  ['a sleep inside another', ['10:00-12:00', '10:45-11:30'], ['10:00-12:00']],
  ['sleeps that overlap by seconds', ['10:00-10:30:40', '10:30-11:00'], ['10:00-10:30', '10:30-11:00']],
  ['open sleeps that start 30 minutes apart', ['10:00-', '10:30-'], ['10:00-']],
  ['open sleeps that start 31 minutes apart', ['10:00-', '10:31-'], ['10:00-', '10:31-']],
  ['an open sleep and its finished duplicate', ['10:00-', '10:02-10:45'], ['10:00-10:45']],
  ['a forgotten timer and a later nap', ['08:00-', '13:00-14:00'], ['08:00-', '13:00-14:00']],
  [
    'an overlap with an open sleep between',
    ['10:00-12:00', '10:45-', '11:30-12:30'],
    ['10:00-12:30', '10:45-'],
  ],
])('reads %s, %j, as %j', (_case, spans, expected) => {
  const sleeps = combineSleeps(spans.map(parseSleep));

  expect(sleeps.map(({ start, end }) => `${formatTime(start)}-${formatTime(end) ?? ''}`)).toEqual(expected);
});

it('gives a combined sleep the smallest id of its source events', () => {
  const events = [createSleep('10:00', '11:00', { id: 'b' }), createSleep('10:30', '11:30', { id: 'a' })];

  expect(combineSleeps(events)).toMatchObject([{ id: 'a', sourceEvents: events }]);
});

it.each([
  ['pram', null, 'pram'],
  ['pram', 'pram', 'pram'],
  ['not fussy', 'fussy', 'not fussy\nfussy'],
  ['pram\ncot', 'cot\narms', 'pram\ncot\narms'],
])('merges the notes %j and %j into %j', (firstNote, secondNote, expected) => {
  const sleep = createSleep('10:00', '11:00');

  expect(mergeSleepContents({ ...sleep, note: firstNote }, { ...sleep, note: secondNote }).note).toBe(
    expected,
  );
});

it('does not cut a merged note inside an emoji', () => {
  const sleep = createSleep('10:00', '11:00');
  const longNote = 'a'.repeat(998);

  expect(mergeSleepContents({ ...sleep, note: longNote }, { ...sleep, note: '🍼' }).note).toBe(
    `${longNote}\n`,
  );
});

it('keeps the kind that a caregiver chose for either part', () => {
  const overridden = createSleep('10:30', '11:30', { kind: 'night', isKindOverridden: true });

  expect(mergeSleepContents(createSleep('10:00', '12:00'), overridden)).toMatchObject({
    kind: 'night',
    isKindOverridden: true,
  });
});

it('keeps the identity of a sleep when another is added', () => {
  const firstEvent = parseSleep('10:00-11:00');

  expect(combineSleeps([firstEvent, parseSleep('13:00-')])[0]).toBe(combineSleeps([firstEvent])[0]);
});
