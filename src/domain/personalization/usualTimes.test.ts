import { createPlanInput, repeatRoutine } from '../../../tests/support/fixtures';
import { suggestDaySettings } from './usualTimes';

const suggestAfter = (routine, dayCount = 8, options = {}) =>
  suggestDaySettings(createPlanInput({ sleeps: repeatRoutine(routine, dayCount), now: '12:00', ...options }));

it('suggests nothing when the nights match the settings', () => {
  expect(suggestAfter('19:30-06:45')).toBeNull();
});

it('centers the bed window on a usual bedtime outside it', () => {
  expect(suggestAfter('21:30-07:00')).toEqual({
    wakeTime: '07:00',
    bedWindowStart: '20:30',
    bedWindowEnd: '22:30',
  });
});

it('suggests the usual wake time, ignoring night wakings', () => {
  expect(suggestAfter('03:20-08:30 20:00-03:00').wakeTime).toBe('08:30');
});

it('needs five nights', () => {
  expect(suggestAfter('21:30-07:00', 4)).toBeNull();
});

it('suggests nothing for a newborn', () => {
  expect(suggestAfter('21:30-07:00', 8, { ageWeeks: 6 })).toBeNull();
});
