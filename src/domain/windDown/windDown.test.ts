import { parseTime } from '../../../tests/support/fixtures';
import { isProgressCurrent } from './windDown';

const progress = { checkedStepIds: ['dimLights'], updatedAt: parseTime('13:00'), lastSleepId: 'morning' };
const morningNap = { id: 'morning', end: parseTime('09:30') };

it('keeps the progress while no sleep has begun', () => {
  expect(isProgressCurrent(progress, morningNap, parseTime('13:59'))).toBe(true);
});

it('clears the progress after an hour without a logged sleep', () => {
  expect(isProgressCurrent(progress, morningNap, parseTime('14:00'))).toBe(false);
});

it('clears the progress when a sleep starts', () => {
  expect(isProgressCurrent(progress, { id: 'afternoon', end: null }, parseTime('13:05'))).toBe(false);
});

it('leaves the progress cleared after that sleep ends', () => {
  expect(isProgressCurrent(progress, { id: 'afternoon', end: parseTime('13:35') }, parseTime('13:40'))).toBe(
    false,
  );
});

it('keeps the progress when an earlier nap is added afterwards', () => {
  expect(isProgressCurrent(progress, { id: 'noon', end: parseTime('11:45') }, parseTime('13:05'))).toBe(true);
});
