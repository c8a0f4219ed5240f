import { createBaby, TODAY } from '../../../tests/support/fixtures';
import { getAge } from './age';
import { getAgeRule, getScheduleRule } from './ageRule';

it.each([
  ['2026-08-22', null, { weeks: 20, months: 4, isAdjusted: false }],
  ['2026-08-22', '2026-10-17', { weeks: 12, isAdjusted: true }],
  ['2026-08-22', '2027-05-29', { weeks: 20, isAdjusted: false }],
  ['2026-12-26', '2027-02-06', { weeks: 0, isBeforeDueDate: true }],
])('gives birthDate %s and dueDate %s the age %j', (birthDate, dueDate, expected) => {
  expect(getAge({ birthDate, dueDate }, TODAY)).toMatchObject(expected);
});

it.each([
  [0, 0],
  [12, 8],
  [13, 13],
  [400, 156],
])('selects for %i weeks the row from %i weeks', (ageWeeks, expectedMinWeeks) => {
  expect(getAgeRule(ageWeeks).minWeeks).toBe(expectedMinWeeks);
});

it('takes naps and windows from the neighbouring row under an override', () => {
  const baby = createBaby({ ageWeeks: 23, napCountOverride: { naps: 4, ageRuleNaps: 3 } });

  expect(getScheduleRule(baby, TODAY)).toMatchObject({
    minWeeks: 22,
    naps: 4,
    wakeWindowMin: 100,
    wakeWindowMax: 140,
  });
});

it('ignores an override once the age table has another nap count', () => {
  const baby = createBaby({ ageWeeks: 36, napCountOverride: { naps: 4, ageRuleNaps: 3 } });

  expect(getScheduleRule(baby, TODAY).naps).toBe(2);
});
