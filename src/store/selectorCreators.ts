import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import { MAX_BABIES_PER_ACCOUNT } from '../domain/baby/baby';

const maxSize = MAX_BABIES_PER_ACCOUNT;

/** Creates a selector that remembers one result per baby. The default memoizer keeps every value of `now`. */
export const createBabySelector = createSelectorCreator({ memoize: lruMemoize, memoizeOptions: { maxSize } });

/** Compares from the end, where a log usually changes. */
function areListsEqual(first: readonly unknown[], second: readonly unknown[]): boolean {
  return (
    first.length === second.length && first.findLastIndex((item, index) => item !== second[index]) === -1
  );
}

/** Like `createBabySelector`, but returns the previous array when the new one has equal items. */
export const createBabyListSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { maxSize, resultEqualityCheck: areListsEqual },
});
