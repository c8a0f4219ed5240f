import { createSelector } from '@reduxjs/toolkit';

import { selectOutboxEntries } from '../events/eventSelectors';
import { selectIsOnline } from '../runtime/runtimeSlice';
import type { RootState } from '../types';

/** Returns the queued revisions of all babies that will be sent automatically, oldest first. */
export const selectWaitingRevisions = createSelector([selectOutboxEntries], (entries) =>
  entries.filter((entry) => !entry.isRefused).map((entry) => entry.revision),
);

export const selectRefusedRevisions = createSelector([selectOutboxEntries], (entries) =>
  entries.filter((entry) => entry.isRefused).map((entry) => entry.revision),
);

/** True without a network, and also when the phone has one but the server does not answer. */
export function selectIsOffline(state: RootState): boolean {
  return !selectIsOnline(state) || state.syncStatus.isDisconnected || state.syncStatus.isOutboxStalled;
}
