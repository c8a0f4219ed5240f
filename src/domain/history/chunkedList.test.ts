import { createChunkedList, getListItem } from './chunkedList';

const list = createChunkedList([[], ['a', 'b'], [], [], ['c'], ['d', 'e'], []]);

it('counts the items of all chunks', () => {
  expect(list.itemCount).toBe(5);
});

it('indexes across chunks and skips empty ones', () => {
  expect([0, 1, 2, 3, 4].map((index) => getListItem(list, index))).toEqual(['a', 'b', 'c', 'd', 'e']);
});

it('returns undefined past the last item', () => {
  expect(getListItem(list, 5)).toBeUndefined();
});
