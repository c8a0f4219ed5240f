import { findLastIndexUpTo } from '../binarySearch';

/** Several arrays indexed as one, so that replacing one of them copies no item of the others. */
export interface ChunkedList<T> {
  chunks: { startIndex: number; items: readonly T[] }[];
  itemCount: number;
}

export function createChunkedList<T>(arrays: readonly (readonly T[])[]): ChunkedList<T> {
  let itemCount = 0;
  const chunks = arrays.map((items) => {
    const startIndex = itemCount;
    itemCount += items.length;
    return { startIndex, items };
  });
  return { chunks, itemCount };
}

export function getListItem<T>({ chunks }: ChunkedList<T>, index: number): T | undefined {
  const chunk = chunks[findLastIndexUpTo(chunks, index, ({ startIndex }) => startIndex)];
  return chunk?.items[index - chunk.startIndex];
}
