import { combineReducers } from '@reduxjs/toolkit';

import { accountSlice } from './account/accountSlice';
import { babiesSlice } from './babies/babiesSlice';
import { eventCacheSlice } from './events/eventCacheSlice';
import { outboxSlice } from './events/outboxSlice';
import { historySlice } from './history/historySlice';
import { notificationsSlice } from './notifications/notificationsSlice';
import type { SlicePersistence } from './persistence/slicePersistence';
import { personalizationSlice } from './personalization/personalizationSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { premiumSlice } from './premium/premiumSlice';
import { runtimeSlice } from './runtime/runtimeSlice';
import { syncStatusSlice } from './sync/syncStatusSlice';
import { windDownSlice } from './windDown/windDownSlice';

export function createRootReducer({ persistForDevice, persistForUser }: SlicePersistence) {
  return combineReducers({
    runtime: runtimeSlice.reducer,
    history: historySlice.reducer,
    syncStatus: syncStatusSlice.reducer,
    personalization: personalizationSlice.reducer,
    preferences: persistForDevice(preferencesSlice),
    account: persistForUser(accountSlice),
    babies: persistForUser(babiesSlice),
    outbox: persistForUser(outboxSlice),
    premium: persistForUser(premiumSlice),
    notifications: persistForUser(notificationsSlice),
    windDown: persistForUser(windDownSlice),
    // Stored in one row per baby and event type by `eventCacheStorage`.
    eventCache: eventCacheSlice.reducer,
  });
}
