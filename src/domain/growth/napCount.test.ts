import { createBaby, createPlanInput, repeatRoutine, TODAY } from '../../../tests/support/fixtures';
import { getNapCountOptions, suggestNapCount } from './napCount';

const ONE_NAP = '12:00-14:00';
const TWO_NAPS = '10:00-11:00 14:30-15:30';

function getSuggestion(naps, fullDayCount, baby) {
  // The routine's first day has no night before it.
  const sleeps = repeatRoutine(`${naps} 19:30-07:00`, fullDayCount + 1);
  return suggestNapCount(createPlanInput({ ...baby, sleeps, now: '08:00' }), TODAY);
}

it.each([
  [12, []],
  [25, [4, 3, 2]],
  [70, [2, 1]],
])('at %i weeks offers the nap counts %j', (ageWeeks, expectedCounts) => {
  const options = getNapCountOptions(createBaby({ ageWeeks }), TODAY);

  expect(options.map((option) => option.rule.naps)).toEqual(expectedCounts);
});

it('suggests advancing after 5 days with fewer naps', () => {
  expect(getSuggestion(ONE_NAP, 5, { ageWeeks: 56 })).toMatchObject({
    dayCount: 5,
    option: { override: { naps: 1, ageRuleNaps: 2 } },
  });
});

it('suggests holding when the baby keeps the dropped nap', () => {
  expect(getSuggestion(TWO_NAPS, 7, { ageWeeks: 62 }).option.override).toEqual({ naps: 2, ageRuleNaps: 1 });
});

it('suggests ending a hold that the baby has outgrown', () => {
  const baby = { ageWeeks: 70, napCountOverride: { naps: 2, ageRuleNaps: 1 } };

  expect(getSuggestion(ONE_NAP, 7, baby).option.type).toBe('byAge');
});

it.each([
  ['the pattern has lasted 4 days', ONE_NAP, 4, { ageWeeks: 56 }],
  ['the log matches the plan', TWO_NAPS, 7, { ageWeeks: 56 }],
  ['the log only followed the previous stage’s plan', TWO_NAPS, 7, { ageWeeks: 61 }],
  ['the baby is far too young for the drop', ONE_NAP, 7, { ageWeeks: 45 }],
  ['a gap suggests an unlogged nap', '15:00-16:00', 7, { ageWeeks: 56 }],
  ['the extra nap is under 20 minutes', `09:30-09:40 ${ONE_NAP}`, 7, { ageWeeks: 70 }],
])('suggests nothing when %s', (_name, naps, dayCount, baby) => {
  expect(getSuggestion(naps, dayCount, baby)).toBeNull();
});
