/** Returns the index of the last item whose key is at most `maxKey`, or -1. `items` must be sorted by key. */
export function findLastIndexUpTo<T>(
  items: readonly T[],
  maxKey: number,
  getKey: (item: T) => number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (getKey(items[middle] as T) <= maxKey) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
