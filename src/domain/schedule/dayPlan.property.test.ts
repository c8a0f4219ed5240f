import fc from 'fast-check';

import { createBaby, parseTime } from '../../../tests/support/fixtures';
import { classifySleeps } from '../events/classifySleeps';
import { createSleepContent } from '../events/event';
import { addDays, toClockTime } from '../time/calendar';
import { addMinutes } from '../time/duration';
import { buildDayPlan } from './dayPlan';

const createInteger = (min, max) => fc.integer({ min, max });
const clockTime = createInteger(0, 1439).map(toClockTime);

const planInput = fc
  .record({
    date: fc.constantFrom('2027-01-09', '2027-03-13', '2027-03-27', '2026-10-24', '2026-10-31'),
    ageWeeks: createInteger(13, 280),
    fields: fc.record({
      timeZone: fc.constantFrom('UTC', 'Europe/Berlin', 'America/Chicago', 'Pacific/Auckland'),
      scheduleMode: fc.constantFrom('ageBased', 'personalized'),
      wakeTime: clockTime,
      bedWindowStart: clockTime,
      bedWindowEnd: clockTime,
    }),
    steps: fc.array(
      fc.tuple(
        createInteger(0, 500),
        createInteger(1, 400),
        fc.constantFrom(null, null, null, 'nap', 'night'),
      ),
      { maxLength: 10 },
    ),
    isLastOpen: fc.boolean(),
    elapsedMinutes: createInteger(0, 700),
  })
  .map(({ date, ageWeeks, fields, steps, isLastOpen, elapsedMinutes }) => {
    const settings = createBaby({ ...fields, birthDate: addDays(date, -ageWeeks * 7 - 2) });
    let time = parseTime(`${date}T00:00`);
    const sleeps = steps.map(([awakeMinutes, sleepMinutes, kind], index) => {
      const start = addMinutes(time, awakeMinutes);
      const end = isLastOpen && index === steps.length - 1 ? null : addMinutes(start, sleepMinutes);
      time = end ?? start;
      return { ...createSleepContent(start, end), ...(kind && { kind, isKindOverridden: true }) };
    });
    const now = addMinutes(time, elapsedMinutes);
    return { settings, sleeps: classifySleeps(sleeps, settings, now), now };
  });

function assertForAllPlans(assertPlan) {
  fc.assert(
    fc.property(planInput, (input) => assertPlan(buildDayPlan(input), input)),
    { seed: 20270109, numRuns: 2000 },
  );
}

function getPlannedIntervals({ naps, extraNap, bedtime, loggedBedtime }) {
  return [...naps, extraNap, loggedBedtime === null && { start: bedtime.start, end: bedtime.start }].filter(
    Boolean,
  );
}

it('orders planned sleeps without overlap', () => {
  assertForAllPlans((plan) => {
    const times = getPlannedIntervals(plan).flatMap(({ start, end }) => [start, end]);

    expect(times).toEqual([...times].sort((first, second) => first - second));
  });
});

it('plans no sleep over a logged one', () => {
  assertForAllPlans((plan, { sleeps, now }) => {
    const overlapping = getPlannedIntervals(plan).filter((planned) =>
      sleeps.some(
        (sleep) => !sleep.isForgotten && planned.start < (sleep.end ?? now) && sleep.start < planned.end,
      ),
    );

    expect(overlapping).toEqual([]);
  });
});

it('keeps a bedtime that has not passed within its limits', () => {
  assertForAllPlans(({ bedtime, day, hasDroppedNap }, { now }) => {
    fc.pre(bedtime.start > now);

    expect(bedtime.start).toBeGreaterThanOrEqual(hasDroppedNap ? day.earliestBedtime : day.bedWindowStart);
    expect(bedtime.start).toBeLessThanOrEqual(day.bedWindowEnd);
  });
});
