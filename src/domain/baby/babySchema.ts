import { DateTime } from 'luxon';
import { z } from 'zod/v3';

import { FULL_TERM_DAYS } from '../age/age';
import { addDays, type CalendarDate } from '../time/calendar';
import { getCalendarDate, isValidTimeZone } from '../time/zonedTime';
import { clockTimeSchema, nameSchema } from '../validation';
import { isBedWindowValid } from './bedWindow';

const MAX_AGE_YEARS = 3;
const MAX_POST_TERM_DAYS = 6 * 7;

interface DateRange {
  min: CalendarDate;
  max: CalendarDate;
}

export function getBirthDateRange(today: CalendarDate): DateRange {
  const min = DateTime.fromISO(today, { zone: 'utc' }).minus({ years: MAX_AGE_YEARS }).toISODate();
  if (min === null) throw new RangeError(`today must be a YYYY-MM-DD date, received ${today}`);
  return { min, max: today };
}

export function getDueDateRange(birthDate: CalendarDate): DateRange {
  return { min: addDays(birthDate, -MAX_POST_TERM_DAYS), max: addDays(birthDate, FULL_TERM_DAYS - 1) };
}

const birthDatesSchema = z.object({
  birthDate: z.string().date('birthDateRequired'),
  dueDate: z.string().date('dueDateOutOfRange').nullable(),
  timeZone: z.string().refine(isValidTimeZone, 'timeZoneInvalid'),
});

const babyInputSchema = birthDatesSchema.extend({
  name: nameSchema,
  wakeTime: clockTimeSchema,
  bedWindowStart: clockTimeSchema,
  bedWindowEnd: clockTimeSchema,
});

export type BabyInput = z.infer<typeof babyInputSchema>;

/**
 * Returns the rules for a baby, with the birth date limits that apply at `now` in the baby's zone.
 * `savedBirthDate` is exempt from those limits, because a baby grows past them.
 */
export function createBabyInputSchema(now: number, savedBirthDate?: CalendarDate) {
  return babyInputSchema.superRefine((input, context) => {
    if (!birthDatesSchema.safeParse(input).success) return;
    const { birthDate, dueDate, timeZone } = input;
    const addIssue = (field: keyof BabyInput, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });

    if (birthDate !== savedBirthDate) {
      const birthDateRange = getBirthDateRange(getCalendarDate(now, timeZone));
      if (birthDate > birthDateRange.max) addIssue('birthDate', 'birthDateInFuture');
      if (birthDate < birthDateRange.min) addIssue('birthDate', 'birthDateTooOld');
    }

    const dueDateRange = getDueDateRange(birthDate);
    if (dueDate !== null && (dueDate < dueDateRange.min || dueDate > dueDateRange.max)) {
      addIssue('dueDate', 'dueDateOutOfRange');
    }
  });
}

/** Returns the rules for editing a baby, where the user also picks the bed window. */
export function createBabyEditSchema(now: number, savedBirthDate: CalendarDate) {
  return createBabyInputSchema(now, savedBirthDate).refine(isBedWindowValid, {
    path: ['bedWindowEnd'],
    message: 'bedWindowPastWakeTime',
  });
}
