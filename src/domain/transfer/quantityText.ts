import { convertToMl, type VolumeUnit } from '../events/volume';

const DECIMAL = /^-?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** 1,050 or 1.050 or 1 050 */
const GROUPED_THOUSANDS = /^[1-9][.,\s]\d{3}$/;
/** 65, 65 min or 1 hr 5 mins */
const DURATION = /^(?:(\d+)\s?h(?:ou)?r?s?,?\s?)?(.*?)\s?(?:m|mins?|minutes?)?$/i;
/** 120, 120ml or 4.5 fl oz */
const VOLUME = /^(.*?)\s?(?:fl\.? ?)?(ml|oz)?\.?$/i;

/** Accepts a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Nobody logs minutes or millilitres to three decimals, so three digits after a separator are a group. */
function parseGroupedNumber(text: string): number | null {
  return GROUPED_THOUSANDS.test(text) ? Number(text.replace(/\D/, '')) : parseDecimal(text);
}

export function parseMinutes(text: string): number | null {
  const [, hours, minuteText = ''] = DURATION.exec(text) ?? [];
  const minutes = hours && minuteText === '' ? 0 : parseGroupedNumber(minuteText);
  return minutes === null ? null : Number(hours ?? 0) * 60 + Math.round(minutes);
}

/** A unit in `text` takes precedence over `defaultUnit`. */
export function parseVolumeMl(text: string, defaultUnit: VolumeUnit): number | null {
  const [, amountText = '', unitText = defaultUnit] = VOLUME.exec(text) ?? [];
  const unit = unitText.toLowerCase() === 'oz' ? 'oz' : 'ml';
  const amount = unit === 'oz' ? parseDecimal(amountText) : parseGroupedNumber(amountText);
  return amount === null ? null : convertToMl(amount, unit);
}
