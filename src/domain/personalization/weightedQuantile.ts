export interface WeightedValue {
  value: number;
  weight: number;
}

export function sumWeights(items: readonly { weight: number }[]): number {
  return items.reduce((total, { weight }) => total + weight, 0);
}

/** Returns the smallest value at which the cumulative weight reaches `quantile` of the total. */
export function getWeightedQuantile(values: readonly WeightedValue[], quantile: number): number {
  let remainingWeight = sumWeights(values) * quantile;
  for (const { value, weight } of [...values].sort((first, second) => first.value - second.value)) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return value;
  }
  throw new RangeError(`no quantile ${quantile} exists among ${values.length} values`);
}
