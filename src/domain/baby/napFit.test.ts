import { createBaby, TODAY } from '../../../tests/support/fixtures';
import { countDroppedNaps } from './napFit';

// At 20 weeks, nap 3 ends at 14:45 and nap 4 at 17:40, and 100 minutes awake must follow the last nap.
it.each([
  ['19:20', 0],
  ['19:19', 1],
  ['16:24', 2],
])('with the latest bedtime at %s drops %i naps', (bedWindowEnd, expected) => {
  expect(countDroppedNaps(createBaby({ bedWindowStart: '16:00', bedWindowEnd }), TODAY)).toBe(expected);
});

it('drops no naps for a newborn', () => {
  expect(countDroppedNaps(createBaby({ ageWeeks: 6, wakeTime: '11:00' }), TODAY)).toBe(0);
});
