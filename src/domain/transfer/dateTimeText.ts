import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/duration';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

interface ParsedDateTime {
  /** The written date and time, as epoch milliseconds in UTC. */
  wallClockMs: number;
  /** Null when the text has no UTC offset. */
  offsetMs: number | null;
}

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MAX_TEXT_LENGTH = 60;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

/** 45489.6417: days since `SPREADSHEET_EPOCH_MS`. */
const SERIAL_NUMBER = /^[3-6]\d{4}[.,]\d+$/;
/** 2024-07-16 */
const YEAR_FIRST_DATE = /^20(\d\d)[./-] ?(\d\d?)[./-] ?(\d\d?)(.*)$/;
/** 16/7/24 or 07/16/2024 */
const YEAR_LAST_DATE = /^(\d\d?)[./-] ?(\d\d?)[./-] ?(?:20)?(\d\d)(.*)$/;
/** 16 Jul 2024 or 16-Jul-24 */
const DAY_NAME_DATE = /^(\d\d?)[ -]([a-z]{3})[a-z]*\.?[ -](?:20)?(\d\d)(.*)$/;
/** July 16, 2024 */
const NAME_DAY_DATE = /^([a-z]{3})[a-z]*\.? (\d\d?),? 20(\d\d)(.*)$/;
/** What follows the date: `, 3:24 pm`, ` 15.24` or `t15:24:09.250+02:00`. `\s` also matches U+202F. */
const TIME =
  /^(?:t|[.,]?\s+(?:at )?)(\d\d?)[:.]([0-5]\d)(?:[:.]([0-5]\d(?:\.\d+)?))?\s*(?:([ap])\.?\s?m\.?)?\s*(z|[+-][01]\d:?[0-5]\d)?$/;

type DateFields = [year?: string, month?: string, day?: string, timeText?: string];

function splitDate(text: string, order: DateOrder): DateFields {
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  if (yearFirst) return [yearFirst[1], yearFirst[2], yearFirst[3], yearFirst[4]];
  const numeric = YEAR_LAST_DATE.exec(text);
  const dayFirst = numeric && order === 'dayFirst' ? numeric : DAY_NAME_DATE.exec(text);
  if (dayFirst) return [dayFirst[3], dayFirst[2], dayFirst[1], dayFirst[4]];
  const monthFirst = numeric ?? NAME_DAY_DATE.exec(text);
  return monthFirst ? [monthFirst[3], monthFirst[1], monthFirst[2], monthFirst[4]] : [];
}

/** Returns null for a date that does not exist, such as 31 February. */
function getDateMs([year, month = '', day]: DateFields): number | null {
  const monthIndex = MONTH_NAMES.includes(month) ? MONTH_NAMES.indexOf(month) : Number(month) - 1;
  const date = new Date(Date.UTC(2000 + Number(year), monthIndex, Number(day)));
  return date.getUTCMonth() === monthIndex ? date.getTime() : null;
}

function parseOffsetMs(text: string): number {
  if (text === 'z') return 0;
  const offsetMs = Number(text.slice(1, 3)) * HOUR_MS + Number(text.slice(-2)) * MINUTE_MS;
  return text.startsWith('-') ? -offsetMs : offsetMs;
}

/**
 * Parses a date from 2000 to 2099 with a time of day, as trackers and spreadsheets write it. Luxon's
 * `fromFormat` would need one attempt per spelling, and calls `Intl` for each.
 */
export function parseDateTime(text: string, order: DateOrder): ParsedDateTime | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (SERIAL_NUMBER.test(text)) {
    const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / SECOND_MS);
    return { wallClockMs: SPREADSHEET_EPOCH_MS + seconds * SECOND_MS, offsetMs: null };
  }

  const fields = splitDate(text.toLowerCase(), order);
  const dateMs = getDateMs(fields);
  const time = TIME.exec(fields[3] ?? '');
  if (dateMs === null || !time) return null;

  const [, hourText, minute, second = '0', period, offset] = time;
  if (Number(hourText) > (period ? 12 : 23)) return null;
  const hour = period ? (Number(hourText) % 12) + (period === 'p' ? 12 : 0) : Number(hourText);
  return {
    wallClockMs:
      dateMs + hour * HOUR_MS + Number(minute) * MINUTE_MS + Math.round(Number(second) * SECOND_MS),
    offsetMs: offset ? parseOffsetMs(offset) : null,
  };
}

/** Returns the only order in which `text` is a date, `ambiguous`, or null when the order makes no difference. */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const match = YEAR_LAST_DATE.exec(text);
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];
  if (first === second || Math.min(first, second) > 12 || Math.max(first, second) > 31) return null;
  if (first > 12) return 'dayFirst';
  return second > 12 ? 'monthFirst' : 'ambiguous';
}
