import type { EventContent } from '../../events/event';
import type { RowReader, RowText } from '../rowReader';

export const FORMAT_NAMES = {
  huckleberry: 'Huckleberry',
  babyTracker: 'Baby Tracker',
  glow: 'Glow Baby',
  babyBuddy: 'Baby Buddy',
  naptide: 'Naptide',
} as const;

type ImportFormat = keyof typeof FORMAT_NAMES;

export interface Child {
  id: string;
  /** Empty when the file has only an id. */
  name: string;
}

/** One kind of file that a tracker exports. Column names are as `normalizeColumnName` returns them. */
export interface Layout {
  format: ImportFormat;
  /** The header must have these columns, and those of `requiredColumns`. */
  timeColumns: readonly [string, ...string[]];
  requiredColumns: readonly string[];
  /** Matches the columns that mark another activity's file with an otherwise equal header. */
  excludedColumns?: RegExp;
  /** Matches the tracker's own spelling of times, if that always has the month first. */
  monthFirstSpelling?: RegExp;
  /** Throws a `RowError` to skip the row. */
  readEvents(row: RowReader): EventContent[];
  getChild?(row: RowText): Child;
  /** Returns a bottle's amount, in a layout whose header does not give the unit. */
  getBottleAmount?(row: RowText): string;
  /** Naptide does not store the milk type, but it tells two equal bottles in one minute from a duplicate. */
  milkTypeColumn?: string;
  /** The column that identifies an event across exports. */
  keyColumn?: string;
}
