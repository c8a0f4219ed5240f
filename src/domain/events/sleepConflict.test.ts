import { createPlanInput, createSleep, parseTime } from '../../../tests/support/fixtures';
import { findSleepConflict, mergeOverlappingSleeps } from './sleepConflict';

it.each([
  ['a second open sleep', ['13:00', null], ['13:30', null], 'alreadyRunning'],
  ['an overlapping sleep', ['10:00', '11:00'], ['10:45', '11:30'], 'overlap'],
  ['a sleep inside the running one', ['13:00', null], ['13:10', '13:20'], 'overlap'],
  ['a start in the minute of the previous end', ['10:00', '10:30:40'], ['10:30', '11:00'], undefined],
  ['a nap after a forgotten timer', ['08:00', null], ['12:00', '13:00'], undefined],
])('classifies %s', (_case, existing, added, expected) => {
  const { sleeps } = createPlanInput({ sleeps: [existing], now: '14:00' });

  expect(findSleepConflict(createSleep(...added), sleeps)?.type).toBe(expected);
});

it('keeps a merge running when one of its parts is running', () => {
  const merged = mergeOverlappingSleeps(createSleep('09:30', '10:15'), [createSleep('10:00', null)]);

  expect(merged).toMatchObject({ start: parseTime('09:30'), end: null });
});
