const WEEKS_PER_MONTH = 365 / 7 / 12;

/** Rounds to the nearest month. */
export function convertWeeksToMonths(weeks: number): number {
  return Math.round(weeks / WEEKS_PER_MONTH);
}

/** Rounds to the nearest week. */
export function convertMonthsToWeeks(months: number): number {
  return Math.round(months * WEEKS_PER_MONTH);
}
