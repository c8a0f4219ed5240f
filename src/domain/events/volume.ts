export type VolumeUnit = 'ml' | 'oz';

const ML_PER_OUNCE = 29.5735;

export function convertToMl(amount: number, unit: VolumeUnit): number {
  return Math.round(unit === 'oz' ? amount * ML_PER_OUNCE : amount);
}

/** Ounces round to 0.05, the finest step that survives storage as whole millilitres. */
export function convertFromMl(amountMl: number, unit: VolumeUnit): number {
  return unit === 'oz' ? Math.round((amountMl / ML_PER_OUNCE) * 20) / 20 : amountMl;
}
