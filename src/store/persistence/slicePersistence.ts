import { createAction, type Reducer } from '@reduxjs/toolkit';
import { cloneDeep } from 'es-toolkit/object';
import { getStoredState, persistReducer, type PersistedState } from 'redux-persist';

import type { KeyValueStorage } from '../../services/services';
import { DEVICE_KEY_PREFIX, getUserKeyPrefix } from './storageKeys';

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

/** Writes the named slices again. redux-persist itself never retries a failed write. */
export const rewriteSlices = createAction<string[]>('persistence/rewriteSlices');

/** redux-persist writes a slice when the identity of one of its fields changes. */
function createRewritableReducer<State>({ name, reducer }: NamedSlice<State>): Reducer<State> {
  return (state, action) => {
    const shouldRewrite = rewriteSlices.match(action) && action.payload.includes(name);
    return reducer(shouldRewrite ? cloneDeep(state) : state, action);
  };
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
    const reportFailure = () => reportStatus({ sliceName: slice.name, hasFailed: true });
    let isLoaded = false;
    const reducer = persistReducer<State>(
      {
        keyPrefix,
        key: slice.name,
        version: STORAGE_VERSION,
        timeout: 0,
        async getStoredState(config) {
          try {
            const state = migrateState((await getStoredState(config)) as PersistedState);
            isLoaded = true;
            return state;
          } catch {
            reportFailure();
            return undefined;
          }
        },
        storage: {
          getItem: (key: string) => storage.getItem(key),
          removeItem: (key: string) => storage.removeItem(key),
          async setItem(key: string, value: string) {
            // redux-persist would overwrite a row that failed to load with the initial state.
            if (!isLoaded) return;
            await storage.setItem(key, value);
            reportStatus({ sliceName: slice.name, hasFailed: false });
          },
        },
        writeFailHandler: reportFailure,
      },
      createRewritableReducer(slice),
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
