import { parseClockTime, toClockTime, wrapMinuteOfDay, type ClockTime } from '../time/calendar';
import { DEFAULT_DAY_SETTINGS, type DaySettings } from './baby';

const MAX_TOLERATED_SHIFT_MINUTES = 60;
const ROUNDING_MINUTES = 15;

export type BedWindow = Pick<DaySettings, 'bedWindowStart' | 'bedWindowEnd'>;

/** Returns the default bed window shifted with `wakeTime`, or null when the default window suits it. */
export function suggestBedWindow(wakeTime: ClockTime): BedWindow | null {
  const shiftMinutes = parseClockTime(wakeTime) - parseClockTime(DEFAULT_DAY_SETTINGS.wakeTime);
  if (Math.abs(shiftMinutes) <= MAX_TOLERATED_SHIFT_MINUTES) return null;
  const roundedMinutes = Math.round(shiftMinutes / ROUNDING_MINUTES) * ROUNDING_MINUTES;
  const shiftTime = (time: ClockTime) => toClockTime(parseClockTime(time) + roundedMinutes);
  return {
    bedWindowStart: shiftTime(DEFAULT_DAY_SETTINGS.bedWindowStart),
    bedWindowEnd: shiftTime(DEFAULT_DAY_SETTINGS.bedWindowEnd),
  };
}

/** A bed window may cross midnight, but not the wake time. */
export function isBedWindowValid({ wakeTime, bedWindowStart, bedWindowEnd }: DaySettings): boolean {
  const getMinutesAfterWake = (time: ClockTime) =>
    wrapMinuteOfDay(parseClockTime(time) - parseClockTime(wakeTime));
  return getMinutesAfterWake(bedWindowStart) <= getMinutesAfterWake(bedWindowEnd);
}
