import { range } from 'es-toolkit/math';

import { convertFromMl, convertToMl } from './volume';

it.each([
  [4, 'oz', 118],
  [16.9, 'oz', 500],
  [120.4, 'ml', 120],
])('stores %s %s as %s ml', (amount, unit, expectedMl) => {
  expect(convertToMl(amount, unit)).toBe(expectedMl);
});

it('restores every multiple of 0.05 oz up to the limit', () => {
  const amounts = range(0, 1695, 5).map((hundredths) => hundredths / 100);

  expect(amounts.map((amount) => convertFromMl(convertToMl(amount, 'oz'), 'oz'))).toEqual(amounts);
});
