import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';

import { DEVICE_KEY_PREFIX, getUserKeyPrefix } from './storageKeys';
import type { KeyValueStorage } from '../../services/services';

/** The format of every stored row. Raising it requires a migration in `migrateState`. */
export const STORAGE_VERSION = 1;

export interface StorageStatus {
  sliceName: string;
  hasFailed: boolean;
}

interface NamedSlice<State> {
  name: string;
  reducer: Reducer<State>;
}

export interface SlicePersistence {
  persistForDevice<State extends object>(slice: NamedSlice<State>): Reducer<State>;
  /** Stores the slice under the user's own key, and keeps it in memory when nobody is signed in. */
  persistForUser<State extends object>(slice: NamedSlice<State>): Reducer<State>;
}

function migrateState(state: PersistedState): PersistedState {
  if (state && state._persist.version !== STORAGE_VERSION) {
    throw new Error(`stored version must be ${STORAGE_VERSION}, received ${state._persist.version}`);
  }
  return state;
}

export function createSlicePersistence(
  storage: KeyValueStorage,
  userId: string | null,
  reportStatus: (status: StorageStatus) => void,
): SlicePersistence {
  function persistSlice<State extends object>(keyPrefix: string, slice: NamedSlice<State>): Reducer<State> {
    // redux-persist overwrites a row that failed to load. It calls `migrate` only after a successful read.
    let isLoaded = false;
    const reducer = persistReducer(
      {
        keyPrefix,
        key: slice.name,
        version: STORAGE_VERSION,
        timeout: 0,
        async migrate(storedState) {
          const state = migrateState(storedState);
          isLoaded = true;
          return state;
        },
        storage: {
          getItem: (key: string) => storage.getItem(key),
          removeItem: (key: string) => storage.removeItem(key),
          async setItem(key: string, value: string) {
            if (!isLoaded) throw new Error(`key ${key} failed to load and must not be overwritten`);
            await storage.setItem(key, value);
            reportStatus({ sliceName: slice.name, hasFailed: false });
          },
        },
        writeFailHandler: () => reportStatus({ sliceName: slice.name, hasFailed: true }),
      },
      slice.reducer,
    );
    // The `_persist` field is private to redux-persist, so it stays out of `RootState`.
    return reducer as unknown as Reducer<State>;
  }

  return {
    persistForDevice: (slice) => persistSlice(DEVICE_KEY_PREFIX, slice),
    persistForUser: (slice) =>
      userId === null ? slice.reducer : persistSlice(getUserKeyPrefix(userId), slice),
  };
}
