import { getDaysBetween, type CalendarDate } from '../time/calendar';

export const FULL_TERM_DAYS = 40 * 7;

export interface BirthDates {
  birthDate: CalendarDate;
  dueDate: CalendarDate | null;
}

export interface Age {
  weeks: number;
  months: number;
  /** True when `weeks` differs from the weeks since birth. */
  isAdjusted: boolean;
  isBeforeDueDate: boolean;
}

/** Returns the date at which the age is zero: `dueDate` if it is under 40 weeks after `birthDate`. */
export function getAgeOrigin({ birthDate, dueDate }: BirthDates): CalendarDate {
  return dueDate !== null && getDaysBetween(birthDate, dueDate) < FULL_TERM_DAYS ? dueDate : birthDate;
}

function countWholeWeeks(start: CalendarDate, end: CalendarDate): number {
  return Math.max(0, Math.floor(getDaysBetween(start, end) / 7));
}

function countWholeMonths(start: CalendarDate, end: CalendarDate): number {
  const [from, to] = [new Date(start), new Date(end)];
  const monthCount =
    (to.getUTCFullYear() - from.getUTCFullYear()) * 12 + to.getUTCMonth() - from.getUTCMonth();
  return Math.max(0, to.getUTCDate() < from.getUTCDate() ? monthCount - 1 : monthCount);
}

export function getAge(dates: BirthDates, date: CalendarDate): Age {
  const origin = getAgeOrigin(dates);
  const weeks = countWholeWeeks(origin, date);
  return {
    weeks,
    months: countWholeMonths(origin, date),
    isAdjusted: weeks !== countWholeWeeks(dates.birthDate, date),
    isBeforeDueDate: origin !== dates.birthDate && date < origin,
  };
}
