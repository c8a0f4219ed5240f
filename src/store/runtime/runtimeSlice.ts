import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SessionUser } from '../../domain/account/user';
import { floorToMinute } from '../../domain/time/duration';
import type { DeviceLocale } from '../../services/device/deviceService';
import type { StorageStatus } from '../persistence/slicePersistence';

interface RuntimeState {
  user: SessionUser | null;
  /** True from the deletion of the account of `user` until the session ends. */
  isAccountDeleted: boolean;
  /** The current time, on a whole minute. */
  now: number;
  locale: DeviceLocale;
  isOnline: boolean;
  /** Names of the persisted slices whose last load or write failed. */
  failedSliceNames: string[];
}

const initialState: RuntimeState = {
  user: null,
  isAccountDeleted: false,
  now: 0,
  locale: { languageTags: [], timeZone: 'UTC', uses24HourClock: true, usesOunces: false },
  isOnline: true,
  failedSliceNames: [],
};

export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    initializeRuntime(state, { payload }: PayloadAction<Pick<RuntimeState, 'user' | 'now' | 'locale'>>) {
      return { ...state, ...payload, now: floorToMinute(payload.now) };
    },
    markAccountDeleted(state) {
      state.isAccountDeleted = true;
    },
    setNow(state, { payload: now }: PayloadAction<number>) {
      state.now = floorToMinute(now);
    },
    setDeviceLocale(state, { payload: locale }: PayloadAction<DeviceLocale>) {
      state.locale = locale;
    },
    setIsOnline(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    setStorageStatus(state, { payload: { sliceName, hasFailed } }: PayloadAction<StorageStatus>) {
      if (hasFailed === state.failedSliceNames.includes(sliceName)) return;
      const otherNames = state.failedSliceNames.filter((name) => name !== sliceName);
      state.failedSliceNames = hasFailed ? [...otherNames, sliceName] : otherNames;
    },
  },
  selectors: {
    selectSessionUser: (state) => state.user,
    selectUserId(state) {
      if (!state.user) throw new Error('selectUserId requires a signed-in session, but runtime.user is null');
      return state.user.id;
    },
    selectNow: (state) => state.now,
    selectDeviceLocale: (state) => state.locale,
    selectIsOnline: (state) => state.isOnline,
    selectHasStorageFailure: (state) => state.failedSliceNames.length > 0,
  },
});

export const {
  initializeRuntime,
  markAccountDeleted,
  setNow,
  setDeviceLocale,
  setIsOnline,
  setStorageStatus,
} = runtimeSlice.actions;
export const {
  selectSessionUser,
  selectUserId,
  selectNow,
  selectDeviceLocale,
  selectIsOnline,
  selectHasStorageFailure,
} = runtimeSlice.selectors;
