import { createPlanInput, formatTime } from '../../../tests/support/fixtures';
import { buildAdvice } from './advice';

const getAdvice = (options) => buildAdvice(createPlanInput({ ageWeeks: 6, ...options }));
const formatRange = ({ range }) => `${formatTime(range.start)}–${formatTime(range.end)}`;

describe('for a newborn', () => {
  it('adds the shortest and longest wake window to the last wake', () => {
    expect(formatRange(getAdvice({ sleeps: [['08:40', '09:50']], now: '10:00' }))).toBe('10:40–11:20');
  });

  it.each([
    ['10:39', 'before'],
    ['10:40', 'during'],
    ['11:20', 'during'],
    ['11:21', 'past'],
    ['12:51', 'unknown'],
  ])('at %s, after a wake at 09:50, is in phase %s', (now, expectedPhase) => {
    expect(getAdvice({ sleeps: [['08:40', '09:50']], now }).phase).toBe(expectedPhase);
  });

  it('has no range when nothing is logged', () => {
    expect(getAdvice({ now: '10:00' })).toMatchObject({ phase: 'unknown', range: null });
  });

  it('has no range during a sleep', () => {
    expect(getAdvice({ sleeps: [['09:30', null]], now: '10:00' })).toMatchObject({
      phase: 'asleep',
      range: null,
    });
  });

  it.each([
    ['an evening wake inside the bed window', ['18:10', '19:50'], '20:29', 'before'],
    ['the end of the bed window', ['18:10', '19:50'], '20:30', 'night'],
    ['a waking at 02:00', ['yesterday 23:00', '02:00'], '02:10', 'night'],
    ['a waking at dawn', ['02:30', '05:10'], '05:20', 'night'],
    ['a wake shortly before the usual time', ['03:30', '06:30'], '06:40', 'before'],
  ])('treats %s as expected', (_name, sleep, now, expectedPhase) => {
    expect(getAdvice({ sleeps: [sleep], now }).phase).toBe(expectedPhase);
  });

  it('does not suggest waking from a long nap that has reached the evening', () => {
    const { state } = getAdvice({ sleeps: [['17:30', null]], now: '19:45' });

    expect(state).toMatchObject({ type: 'napping', shouldConsiderWaking: false });
  });

  it('uses the first row before the due date', () => {
    const advice = getAdvice({ birthDate: '2026-12-26', dueDate: '2027-02-06', now: '10:00' });

    expect(advice).toMatchObject({ ageGroup: 'preterm', wakeWindow: { minMinutes: 40, maxMinutes: 70 } });
  });

  it.each([
    [3, '01:59', false],
    [3, '02:00', true],
    [5, '02:00', false],
  ])('at %i weeks, asleep from 22:00 to %s, shows the feeding guidance: %s', (ageWeeks, now, expected) => {
    expect(getAdvice({ ageWeeks, sleeps: [['yesterday 22:00', null]], now }).shouldShowFeedingGuidance).toBe(
      expected,
    );
  });
});

describe('from 13 weeks', () => {
  it('ends the range with the bed window', () => {
    expect(formatRange(getAdvice({ ageWeeks: 20, sleeps: [['17:50', '18:40']], now: '18:45' }))).toBe(
      '19:50–20:30',
    );
  });

  it('treats a waking soon after bedtime as night', () => {
    expect(getAdvice({ ageWeeks: 20, sleeps: [['18:40', '20:00']], now: '20:05' }).phase).toBe('night');
  });
});
