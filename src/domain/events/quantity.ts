/** Three decimals are refused, because `1,000` may mean one thousand. */
const QUANTITY_PATTERN = /^(\d+\.?|\d*\.\d{1,2})$/;

export interface QuantityScale {
  step: number;
  /** The result of the first increase from an empty field. */
  initial: number;
  max: number;
}

/** Parses a number with a decimal point or comma. Returns null for blank `text` and NaN for any other text. */
export function parseQuantity(text: string): number | null {
  const normalized = text.trim().replace(',', '.');
  if (normalized === '') return null;
  return QUANTITY_PATTERN.test(normalized) ? Number(normalized) : NaN;
}

/** Returns the next multiple of `step`, up to `max`. */
export function increaseQuantity(quantity: number | null, { step, initial, max }: QuantityScale): number {
  if (quantity === null || Number.isNaN(quantity)) return initial;
  return Math.min(max, (Math.floor(quantity / step) + 1) * step);
}

/** Returns the previous multiple of `step`, or null in place of zero. */
export function decreaseQuantity(quantity: number | null, { step, max }: QuantityScale): number | null {
  const decreased = Math.min(max, (Math.ceil((quantity ?? 0) / step) - 1) * step);
  return decreased > 0 ? decreased : null;
}
