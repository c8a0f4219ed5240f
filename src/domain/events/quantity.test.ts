import { decreaseQuantity, increaseQuantity, parseQuantity } from './quantity';

const SCALE = { step: 10, initial: 60, max: 500 };

it.each([
  [' 120 ', 120],
  ['4,5', 4.5],
  ['4.25', 4.25],
  [',5', 0.5],
  ['4.', 4],
  ['0', 0],
  [' ', null],
])('parses "%s" as %s', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

it.each(['1,000', '-5', '1e2', '4,5,6', '.', 'four'])('refuses "%s"', (text) => {
  expect(parseQuantity(text)).toBeNaN();
});

it.each([
  [null, 60],
  [NaN, 60],
  [120, 130],
  [125, 130],
  [500, 500],
])('increases %s to %s', (quantity, expected) => {
  expect(increaseQuantity(quantity, SCALE)).toBe(expected);
});

it.each([
  [120, 110],
  [125, 120],
  [900, 500],
  [10, null],
  [NaN, null],
])('decreases %s to %s', (quantity, expected) => {
  expect(decreaseQuantity(quantity, SCALE)).toBe(expected);
});
