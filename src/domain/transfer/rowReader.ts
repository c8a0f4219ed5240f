import { minBy } from 'es-toolkit/array';

import type { VolumeUnit } from '../events/volume';
import { getMinutesBetween, MINUTE_MS, type Interval } from '../time/duration';
import { getInstantCandidates } from '../time/zonedTime';
import { parseDateTime, type DateOrder } from './dateTimeText';
import { parseDecimal, parseMinutes, parseVolumeMl } from './quantityText';
import { RowError } from './skippedRow';

/** Maps a normalized column name to its cell index. */
export type ColumnIndexes = ReadonlyMap<string, number>;

export interface ReadOptions {
  timeZone: string;
  dateOrder: DateOrder;
  /** The unit of an amount for which neither the cell nor the header gives one. */
  unit: VolumeUnit;
}

/** On Hermes `normalize` calls into the platform, so the usual ASCII cell skips it. */
function normalizeText(text: string, form: 'NFC' | 'NFKC'): string {
  return /[^ -~]/.test(text) ? text.normalize(form) : text;
}

/** The text of one row, by column name. A missing column or cell reads as empty. */
export class RowText {
  constructor(
    private readonly cells: readonly string[],
    private readonly columns: ColumnIndexes,
  ) {}

  getText(column: string): string {
    return this.cells[this.columns.get(column) ?? -1]?.trim() ?? '';
  }

  /** Returns the cell for comparison, without differences of case, Unicode form or a final period. */
  getKeyword(column: string): string {
    return normalizeText(this.getText(column), 'NFKC').toLowerCase().replace(/\.$/, '');
  }

  getNote(column = 'note'): string | null {
    return normalizeText(this.getText(column), 'NFC') || null;
  }
}

/** The typed values of one row. Each `read` method throws a `RowError` for a cell that it cannot read. */
export class RowReader extends RowText {
  constructor(
    cells: readonly string[],
    columns: ColumnIndexes,
    private readonly options: ReadOptions,
  ) {
    super(cells, columns);
  }

  /** Returns two instants for a local time in the repeated hour of a clock change. */
  private readInstants(column: string): [number, ...number[]] {
    const text = this.getText(column);
    const parsed = parseDateTime(text, this.options.dateOrder);
    if (!parsed) throw new RowError('invalidTime', text);
    const { wallClockMs, offsetMs } = parsed;
    if (offsetMs !== null) return [wallClockMs - offsetMs];

    const minutes = Math.floor(wallClockMs / MINUTE_MS);
    const remainderMs = wallClockMs % MINUTE_MS;
    const [first, second] = getInstantCandidates('1970-01-01', minutes, this.options.timeZone);
    return second === undefined ? [first + remainderMs] : [first + remainderMs, second + remainderMs];
  }

  readTime(column: string): number {
    return this.readInstants(column)[0];
  }

  /** In a repeated hour, takes the interval nearest to `expectedMinutes`, or else the shortest. */
  readInterval(startColumn: string, endColumn: string, expectedMinutes = 0): Interval {
    const starts = this.readInstants(startColumn);
    if (this.getText(endColumn) === '') throw new RowError('missingEnd');
    const intervals = this.readInstants(endColumn).flatMap((end) =>
      starts.filter((start) => start <= end).map((start) => ({ start, end })),
    );
    const interval = minBy(intervals, ({ start, end }) =>
      Math.abs(getMinutesBetween(start, end) - expectedMinutes),
    );
    if (!interval) throw new RowError('endBeforeStart');
    return interval;
  }

  private readNumber(column: string, parseText: (text: string) => number | null): number | null {
    const text = this.getText(column);
    if (text === '') return null;
    const value = parseText(this.getKeyword(column));
    if (value === null) throw new RowError('invalidNumber', text);
    return value;
  }

  readMinutes(column: string): number | null {
    return this.readNumber(column, parseMinutes);
  }

  readVolumeMl(column: string, unit = this.options.unit): number | null {
    return this.readNumber(column, (text) => parseVolumeMl(text, unit));
  }

  readFlag(column: string): boolean {
    const keyword = this.getKeyword(column);
    if (keyword === '' || keyword === 'false' || parseDecimal(keyword) === 0) return false;
    if (keyword === 'true' || parseDecimal(keyword) === 1) return true;
    throw new RowError('unknownValue', this.getText(column));
  }

  readChoice<Choice extends string>(column: string, choices: readonly Choice[]): Choice {
    const keyword = this.getKeyword(column);
    const choice = choices.find((candidate) => candidate.toLowerCase() === keyword);
    if (!choice) throw new RowError('unknownValue', this.getText(column));
    return choice;
  }
}
