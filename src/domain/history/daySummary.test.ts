import { createDiaper, createFeeding } from '../../../tests/support/careEvents';
import { createPlanInput } from '../../../tests/support/fixtures';
import { summarizeDay } from './daySummary';
import { buildHistoryItems } from './historyItems';

/** Returns the summary of each listed day, newest first. */
function summarizeDays({ sleeps = [], events = [], now = '13:40', unit = 'ml' }) {
  const input = createPlanInput({ sleeps, now });
  return buildHistoryItems([...input.sleeps, ...events], { start: 0, end: Infinity }, 'UTC')
    .filter(({ type }) => type === 'day')
    .map((day) => summarizeDay(day, input.now, unit));
}

it('splits a night at midnight', () => {
  const summaries = summarizeDays({
    sleeps: [['yesterday 20:00', '06:00']],
    events: [createDiaper('06:05')],
  });

  expect(summaries).toMatchObject([{ totalMinutes: 360 }, { totalMinutes: 240 }]);
});

it('counts a running nap until now', () => {
  const [today] = summarizeDays({
    sleeps: [
      ['09:00', '11:00'],
      ['13:00', null],
    ],
    now: '13:40',
  });

  expect(today).toMatchObject({ napCount: 2, napMinutes: 160 });
});

it('counts an interrupted nap once', () => {
  const [today] = summarizeDays({
    sleeps: [
      ['09:40', '10:15'],
      ['10:20', '11:05'],
    ],
  });

  expect(today).toMatchObject({ napCount: 1, napMinutes: 80 });
});

it('leaves out a forgotten timer', () => {
  const [yesterday] = summarizeDays({ sleeps: [['yesterday 14:00', null]] });

  expect(yesterday).toMatchObject({ napCount: 0, totalMinutes: 0 });
});

it('sums bottles in ounces without accumulating rounding errors', () => {
  const events = ['01:00', '04:00', '07:00', '10:00', '13:00'].map((time) =>
    createFeeding(time, { amountMl: 118 }),
  );

  expect(summarizeDays({ events, unit: 'oz' })).toMatchObject([{ bottleAmount: 20 }]);
});

it('counts a diaper of kind both as wet and as dirty', () => {
  const events = [createDiaper('07:00'), createDiaper('09:00', { kind: 'both' })];

  expect(summarizeDays({ events })).toMatchObject([{ diaperCount: 2, wetCount: 2, dirtyCount: 1 }]);
});
