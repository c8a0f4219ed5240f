import { combineReducers } from '@reduxjs/toolkit';

import { accountSlice } from './account/accountSlice';
import { babiesSlice } from './babies/babiesSlice';
import { eventCacheSlice } from './events/eventCacheSlice';
import { outboxSlice } from './events/outboxSlice';
import type { SlicePersistence } from './persistence/slicePersistence';
import { preferencesSlice } from './preferences/preferencesSlice';
import { runtimeSlice } from './runtime/runtimeSlice';

export function createRootReducer({ persistForDevice, persistForUser }: SlicePersistence) {
  return combineReducers({
    runtime: runtimeSlice.reducer,
    preferences: persistForDevice(preferencesSlice),
    account: persistForUser(accountSlice),
    babies: persistForUser(babiesSlice),
    outbox: persistForUser(outboxSlice),
    // Stored in one row per baby and event type by `eventCacheStorage`.
    eventCache: eventCacheSlice.reducer,
  });
}
