import { createBaby, formatTime, parseTime } from '../../../tests/support/fixtures';
import { listDatesUntil } from '../amount/calendarDays';
import { classifySleeps } from '../events/classifySleeps';
import { createSleepContent } from '../events/event';
import { buildSchedule } from '../schedule/schedule';
import { addDays } from '../time/calendar';
import { findStageChange, reconcileAcknowledgedStage } from './stage';

const BIRTH_DATE = '2026-08-23';
const DATES = listDatesUntil('2030-08-23', 1462);

/** Opens the app every morning after a 07:00 wake, and acknowledges any card. */
function simulateDays(timeZone) {
  const settings = createBaby({ birthDate: BIRTH_DATE, timeZone });
  let acknowledgedMinWeeks;
  return DATES.map((date) => {
    const now = parseTime(`${date}T07:00`, timeZone);
    const night = createSleepContent(parseTime(`${addDays(date, -1)}T20:00`, timeZone), now);
    const schedule = buildSchedule({ settings, sleeps: classifySleeps([night], settings, now), now });
    acknowledgedMinWeeks = reconcileAcknowledgedStage(settings, acknowledgedMinWeeks, schedule.day.date);
    const change = findStageChange(settings, acknowledgedMinWeeks, schedule.day.date);
    acknowledgedMinWeeks = change?.after.minWeeks ?? acknowledgedMinWeeks;
    return { date, schedule, change };
  });
}

const isIncreasing = (values) => values.every((value, index) => index === 0 || value > values[index - 1]);

describe.each(['Europe/Berlin', 'America/Santiago'])('from birth to 4 years in %s', (timeZone) => {
  const days = simulateDays(timeZone);

  it('gives a next-nap range on each of the first 91 days', () => {
    const ranges = days
      .slice(0, 91)
      .map(
        ({ schedule: { range } }) =>
          `${formatTime(range.start, timeZone)}–${formatTime(range.end, timeZone)}`,
      );

    expect(ranges).toEqual([
      ...Array(28).fill('07:40–08:10'),
      ...Array(28).fill('07:50–08:30'),
      ...Array(35).fill('08:05–08:45'),
    ]);
  });

  it('then plans all of the stage’s naps in order, with bedtime in the bed window', () => {
    function isValidPlan({ morningWake, naps, bedtime, rule }) {
      const instants = [morningWake.time, ...naps.flatMap((nap) => [nap.start, nap.end]), bedtime.start];
      const bedClockTime = formatTime(bedtime.start, timeZone);
      return (
        naps.length === rule.naps &&
        isIncreasing(instants) &&
        bedClockTime >= '18:30' &&
        bedClockTime <= '20:30'
      );
    }

    const invalidDays = days.slice(91).filter(({ schedule }) => !isValidPlan(schedule));

    expect(invalidDays.map(({ date }) => date)).toEqual([]);
  });

  it('shows exactly one card per stage, on its first day', () => {
    const cardWeeks = days.flatMap(({ change }, dayIndex) => (change ? [dayIndex / 7] : []));

    expect(cardWeeks).toEqual([4, 8, 13, 17, 22, 31, 35, 44, 52, 61, 78, 104, 156]);
  });
});
