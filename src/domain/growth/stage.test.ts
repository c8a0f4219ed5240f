import { createBaby, TODAY } from '../../../tests/support/fixtures';
import { findStageChange, findUpcomingNapDrop } from './stage';

it.each([
  [8, 4, 'newStage'],
  [13, 8, 'fullSchedule'],
  [23, 8, 'fullSchedule'],
  [17, 13, 'newStage'],
  [22, 17, 'napDrop'],
])('at %i weeks, after the stage from %i weeks, reports %s', (ageWeeks, previousMinWeeks, expectedType) => {
  expect(findStageChange(createBaby({ ageWeeks }), previousMinWeeks, TODAY).type).toBe(expectedType);
});

it('reports no change within a stage', () => {
  expect(findStageChange(createBaby({ ageWeeks: 21 }), 17, TODAY)).toBeNull();
});

it('reports no nap drop when the count was already advanced', () => {
  const baby = createBaby({ ageWeeks: 22, napCountOverride: { naps: 3, ageRuleNaps: 4 } });

  expect(findStageChange(baby, 17, TODAY)).toMatchObject({ type: 'newStage', before: { naps: 3 } });
});

it.each([
  ['2027-01-08', undefined],
  ['2027-01-09', '2027-01-16'],
  ['2027-01-15', '2027-01-16'],
  ['2027-01-16', undefined],
])('on %s gives notice of a nap drop on %s', (date, expectedDate) => {
  expect(findUpcomingNapDrop(createBaby({ ageWeeks: 21 }), date)?.date).toBe(expectedDate);
});

it('gives no notice of a nap drop in personalized mode', () => {
  expect(findUpcomingNapDrop(createBaby({ ageWeeks: 21, scheduleMode: 'personalized' }), TODAY)).toBeNull();
});

it('dates a nap drop from the due date', () => {
  const baby = createBaby({ birthDate: '2026-07-01', dueDate: '2026-08-12' });

  expect(findUpcomingNapDrop(baby, TODAY).date).toBe('2027-01-13');
});
