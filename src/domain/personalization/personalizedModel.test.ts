import { createPlanInput, formatTime, repeatRoutine } from '../../../tests/support/fixtures';
import { buildAdvice } from '../schedule/advice';
import { buildDayPlan } from '../schedule/dayPlan';

const THREE_NAPS = '09:10-10:25 12:45-14:15 16:30-17:00 19:30-07:00';

const createInput = (sleeps, options = {}) =>
  createPlanInput({ scheduleMode: 'personalized', sleeps, now: '07:00', ...options });
const formatSpan = ({ start, end }) => `${formatTime(start)}-${formatTime(end)}`;

it('learns the nap count, windows and lengths of a steady routine', () => {
  const { naps } = buildDayPlan(createInput(repeatRoutine(THREE_NAPS, 7)));

  expect(naps.map(formatSpan)).toEqual(['09:10-10:25', '12:45-14:15', '16:30-17:00']);
});

it('states how far the learned window is from the age rule', () => {
  const { nextSleep } = buildDayPlan(createInput(repeatRoutine(THREE_NAPS, 7)));

  expect(nextSleep.reason).toEqual({ type: 'personalized', windowMinutes: 130, shiftMinutes: 30 });
});

it('falls back to the age rule without a log', () => {
  expect(buildDayPlan(createInput([])).naps.map(({ start }) => formatTime(start))).toEqual([
    '08:40',
    '11:15',
    '14:00',
    '16:55',
  ]);
});

it('weights recent days over a longer run of older ones', () => {
  const olderDays = repeatRoutine('08:30-09:45 19:30-07:00', 21).slice(0, 26);

  const { nextSleep } = buildDayPlan(createInput([...olderDays, ...repeatRoutine(THREE_NAPS, 8)]));

  expect(formatTime(nextSleep.start)).toBe('09:10');
});

it('does not learn a gap that suggests an unlogged sleep', () => {
  const { nextSleep } = buildDayPlan(createInput(repeatRoutine('14:00-15:00 19:30-07:00', 7)));

  expect(formatTime(nextSleep.start)).toBe('08:40');
});

it('does not learn night wakings as the first wake window', () => {
  const sleeps = [...repeatRoutine('05:00-07:00 19:30-04:40', 8).slice(0, -1), ['yesterday 19:30', '05:10']];

  expect(formatTime(buildDayPlan(createInput(sleeps, { now: '05:10' })).nextSleep.start)).toBe('06:50');
});

it('keeps a learned bedtime inside the bed window', () => {
  const { bedtime } = buildDayPlan(
    createInput(repeatRoutine('09:10-10:25 12:45-14:15 16:30-17:30 21:30-07:00', 7)),
  );

  expect(formatTime(bedtime.start)).toBe('20:30');
});

it('keeps newborn advice a range around the learned window', () => {
  const { range } = buildAdvice(createInput(repeatRoutine('07:45-09:30 22:00-07:00', 7), { ageWeeks: 6 }));

  expect(formatSpan(range)).toBe('07:35-07:55');
});
