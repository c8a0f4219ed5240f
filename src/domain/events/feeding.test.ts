import { createFeeding } from '../../../tests/support/careEvents';
import { parseTime } from '../../../tests/support/fixtures';
import { clearUnusedQuantities, suggestFeeding } from './feeding';

const NOW = parseTime('12:00');

it.each([
  ['breastLeft', 'breastRight'],
  ['breastRight', 'breastLeft'],
  ['bottle', 'bottle'],
  ['solids', 'solids'],
])('after %s, suggests %s', (kind, expectedKind) => {
  expect(suggestFeeding([createFeeding('09:00', { kind })], NOW).kind).toBe(expectedKind);
});

it('suggests no amount for the first bottle', () => {
  expect(suggestFeeding([], NOW)).toMatchObject({ kind: 'bottle', amountMl: null });
});

it('takes the amount from the last bottle, past other kinds', () => {
  const feedings = [
    createFeeding('05:00', { amountMl: 90 }),
    createFeeding('07:00', { amountMl: 120 }),
    createFeeding('09:00', { kind: 'solids' }),
  ];

  expect(suggestFeeding(feedings, NOW).amountMl).toBe(120);
});

it('repeats neither the duration nor the note', () => {
  const feedings = [createFeeding('09:00', { kind: 'breastLeft', durationMin: 14, note: 'Sleepy' })];

  expect(suggestFeeding(feedings, NOW)).toMatchObject({ durationMin: null, note: null });
});

it.each([
  ['bottle', { amountMl: 120, durationMin: null }],
  ['breastLeft', { amountMl: null, durationMin: 14 }],
  ['solids', { amountMl: null, durationMin: null }],
])('keeps only the quantity of %s', (kind, expected) => {
  const feeding = createFeeding('09:00', { kind, amountMl: 120, durationMin: 14 });

  expect(clearUnusedQuantities(feeding)).toMatchObject(expected);
});
