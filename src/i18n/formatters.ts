import type { TFunction } from 'i18next';

import type { Age } from '../domain/age/age';
import { convertFromMl, type VolumeUnit } from '../domain/events/volume';
import {
  getDaysBetween,
  parseClockTime,
  toClockTime,
  type CalendarDate,
  type ClockTime,
} from '../domain/time/calendar';
import type { Interval } from '../domain/time/duration';
import { getMinuteOfDay } from '../domain/time/zonedTime';

const MAX_AGE_IN_WEEKS = 26;
const MAX_AGE_IN_MONTHS = 36;
const NO_BREAK_SPACE = '\u00A0';

const DATE_STYLES = {
  /** Sat */
  weekday: { weekday: 'short' },
  /** 9 Jan */
  shortDayMonth: { day: 'numeric', month: 'short' },
  /** Sat 9 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 9 January */
  dayMonth: { day: 'numeric', month: 'long' },
  /** Saturday 9 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 9 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface FormatOptions {
  languageTag: string;
  timeZone: string;
  uses24HourClock: boolean;
  volumeUnit: VolumeUnit;
}

export type Formatters = ReturnType<typeof createFormatters>;

const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

/** Constructing a `DateTimeFormat` is slow on Hermes. */
function getDateFormat(languageTag: string, style: DateStyle): Intl.DateTimeFormat {
  const key = `${languageTag}:${style}`;
  const format =
    dateFormatCache.get(key) ??
    new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormatCache.set(key, format);
  return format;
}

export function createFormatters(
  t: TFunction,
  { languageTag, timeZone, uses24HourClock, volumeUnit }: FormatOptions,
) {
  /** `period` is empty on a 24-hour clock, and otherwise starts with a no-break space. */
  function getClockParts(minuteOfDay: number): { digits: string; period: string } {
    const time = toClockTime(minuteOfDay);
    if (uses24HourClock) return { digits: time, period: '' };
    const hour = Number(time.slice(0, 2));
    const period = NO_BREAK_SPACE + t(hour < 12 ? 'format.am' : 'format.pm');
    return { digits: `${hour % 12 || 12}${time.slice(2)}`, period };
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    const { digits, period } = getClockParts(minuteOfDay);
    return digits + period;
  }

  function formatTimeRange({ start, end }: Interval): string {
    const first = getClockParts(getMinuteOfDay(start, timeZone));
    const last = getClockParts(getMinuteOfDay(end, timeZone));
    return `${first.digits}${first.period === last.period ? '' : first.period}–${last.digits}${last.period}`;
  }

  /** A negative `totalMinutes` reads as zero, because an event may lie a few minutes in the future. */
  function formatDuration(totalMinutes: number): string {
    const wholeMinutes = Math.max(0, Math.round(totalMinutes));
    const [hours, minutes] = [Math.floor(wholeMinutes / 60), wholeMinutes % 60];
    if (hours === 0) return t('format.minutes', { minutes });
    return minutes === 0 ? t('format.hours', { hours }) : t('format.hoursMinutes', { hours, minutes });
  }

  function formatDate(date: CalendarDate, style: DateStyle): string {
    return getDateFormat(languageTag, style).format(Date.parse(date));
  }

  function formatRelativeDate(date: CalendarDate, today: CalendarDate, style: DateStyle = 'short'): string {
    const dayCount = getDaysBetween(today, date);
    if (dayCount === 0) return t('format.today');
    if (Math.abs(dayCount) === 1) return t(dayCount === 1 ? 'format.tomorrow' : 'format.yesterday');
    return formatDate(date, style);
  }

  function formatAge({ weeks, months, isAdjusted, isBeforeDueDate }: Age): string {
    if (isBeforeDueDate) return t('format.beforeDueDate');
    let age: string = weeks === 0 ? t('format.firstWeek') : t('format.weeks', { count: weeks });
    if (weeks > MAX_AGE_IN_WEEKS) age = t('format.months', { count: months });
    if (months >= MAX_AGE_IN_MONTHS) age = t('format.years', { count: Math.floor(months / 12) });
    return isAdjusted ? t('format.adjustedAge', { age }) : age;
  }

  function formatNumber(value: number, maxFractionDigits = 1): string {
    return String(Number(value.toFixed(maxFractionDigits))).replace('.', t('format.decimalSeparator'));
  }

  return {
    formatMinuteOfDay,
    formatTime: (instant: number) => formatMinuteOfDay(getMinuteOfDay(instant, timeZone)),
    formatClockTime: (time: ClockTime) => formatMinuteOfDay(parseClockTime(time)),
    formatTimeRange,
    formatDuration,
    formatDate,
    formatRelativeDate,
    formatAge,
    formatNumber,
    formatVolume: (amountMl: number) =>
      formatNumber(convertFromMl(amountMl, volumeUnit), 2) + NO_BREAK_SPACE + volumeUnit,
  };
}
