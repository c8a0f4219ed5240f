const MAX_VALUE_LENGTH = 40;

/** The messages of `createEventContentSchema` that a parsed row can cause. */
export const VALIDATION_REASONS = [
  'timeInFuture',
  'endBeforeStart',
  'sleepTooLong',
  'amountOutOfRange',
  'durationOutOfRange',
] as const;

/** Each reason is a key of the `transfer.skipReason` translations. */
export type SkipReason =
  | (typeof VALIDATION_REASONS)[number]
  | 'unsupportedType'
  | 'dryDiaper'
  | 'otherChild'
  | 'duplicate'
  | 'malformedRow'
  | 'invalidTime'
  | 'invalidNumber'
  | 'unknownValue'
  | 'missingEnd'
  | 'missingSide'
  | 'sleepAlreadyRunning';

export interface RowLocation {
  fileName: string;
  /** The one-based line on which the row starts. */
  line: number;
}

export interface SkippedRow extends RowLocation {
  reason: SkipReason;
  /** The start of the cell that caused the skip, if one cell did. */
  value?: string;
}

/** Thrown while reading a row, to skip that row alone. */
export class RowError extends Error {
  readonly reason: SkipReason;
  readonly value: string | undefined;

  constructor(reason: SkipReason, value?: string) {
    super(`row skipped with reason ${reason}`);
    this.name = 'RowError';
    this.reason = reason;
    this.value = value?.slice(0, MAX_VALUE_LENGTH) || undefined;
  }
}
