import { configureStore } from '@reduxjs/toolkit';

import type { SessionUser } from '../domain/account/user';
import type { Services } from '../services/services';
import { createSlicePersistence } from './persistence/slicePersistence';
import { createRootReducer } from './rootReducer';
import { initializeRuntime, setStorageStatus } from './runtime/runtimeSlice';

/** Creates the store of one session. A new user gets a new store, so no state crosses accounts. */
export function createAppStore(services: Services, user: SessionUser | null) {
  const persistence = createSlicePersistence(services.storage, user?.id ?? null, (status): void => {
    store.dispatch(setStorageStatus(status));
  });
  const store = configureStore({
    reducer: createRootReducer(persistence),
    middleware: (getDefaultMiddleware) =>
      // Both checks traverse the whole event cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(
    initializeRuntime({ user, now: services.clock.getNow(), locale: services.device.getLocale() }),
  );
  return store;
}
