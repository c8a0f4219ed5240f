import { createPlanInput, parseTime } from '../../../tests/support/fixtures';
import { buildSchedule } from '../schedule/schedule';
import { getNextStep } from './nextStep';
import { getSleepAmount } from './sleepAmount';

function getStep(options, amountFields = {}) {
  const input = createPlanInput({ ageWeeks: 70, ...options });
  return getNextStep({ ...getSleepAmount(input), ...amountFields }, buildSchedule(input));
}

const NIGHT = ['yesterday 20:00', '07:00'];

describe('with an incomplete log', () => {
  it.each([
    ['addNight', [], '10:00'],
    ['keepLogging', [['yesterday 22:00', '07:00']], '10:00'],
    ['fillGap', [['yesterday 22:00', '07:00']], '16:00'],
    ['endTimer', [NIGHT, ['08:00', null]], '16:00'],
  ])('asks to %s', (expectedType, sleeps, now) => {
    expect(getStep({ sleeps, now }).type).toBe(expectedType);
  });
});

describe('under the target', () => {
  it('winds down 15 minutes before the next nap', () => {
    const step = getStep({ sleeps: [NIGHT], now: '09:00' }, { status: 'under' });

    expect(step).toEqual({ type: 'prepareNap', time: parseTime('11:25') });
  });

  it('brings bedtime forward by 20 minutes after the last nap', () => {
    const step = getStep({ sleeps: [NIGHT, ['12:30', '14:00']], now: '15:00' }, { status: 'under' });

    expect(step).toEqual({ type: 'earlierBedtime', time: parseTime('19:10') });
  });

  it('names no time that has passed', () => {
    expect(getStep({ sleeps: [NIGHT], now: '11:30' }, { status: 'under' })).toEqual({ type: 'settleNow' });
  });

  it('offers a newborn sleep at the start of the range', () => {
    const step = getStep({ ageWeeks: 6, sleeps: [['08:40', '09:50']], now: '10:00' }, { status: 'under' });

    expect(step).toEqual({ type: 'offerSleep', time: parseTime('10:40') });
  });
});

it('keeps bedtime when the total is on target', () => {
  expect(getStep({ sleeps: [NIGHT], now: '09:00' })).toEqual({
    type: 'keepBedtime',
    time: parseTime('19:10'),
  });
});

it('limits the next nap to its planned length after much day sleep', () => {
  const sleeps = [NIGHT, ['08:00', '10:30'], ['11:00', '13:30']];

  expect(getStep({ ageWeeks: 20, sleeps, now: '13:40' })).toEqual({ type: 'limitNap', minutes: 45 });
});

it('points to feeds, not to less sleep, when a newborn is over the target', () => {
  const step = getStep({ ageWeeks: 6, sleeps: [['08:00', null]], now: '10:30' }, { status: 'over' });

  expect(step).toEqual({ type: 'checkFeeds' });
});

it('puts a due feed before a gap in the log', () => {
  expect(getStep({ ageWeeks: 2, sleeps: [['yesterday 22:00', null]], now: '02:00' })).toEqual({
    type: 'checkFeeds',
  });
});

it('resettles at night whatever the total', () => {
  const step = getStep({ sleeps: [['yesterday 20:00', '02:00']], now: '02:10' }, { status: 'over' });

  expect(step).toEqual({ type: 'resettle' });
});
