import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SyncStatusState {
  /** True when listeners have had no server connection for several seconds. */
  isDisconnected: boolean;
  /** True when the oldest waiting write has had no acknowledgement for several seconds. */
  isOutboxStalled: boolean;
  /** The sheet outlives the chip or notice that opened it, to show the result of a retry. */
  isSheetOpen: boolean;
}

const initialState: SyncStatusState = { isDisconnected: false, isOutboxStalled: false, isSheetOpen: false };

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    setIsDisconnected(state, { payload: isDisconnected }: PayloadAction<boolean>) {
      state.isDisconnected = isDisconnected;
    },
    setIsOutboxStalled(state, { payload: isOutboxStalled }: PayloadAction<boolean>) {
      state.isOutboxStalled = isOutboxStalled;
    },
    setIsSyncSheetOpen(state, { payload: isSheetOpen }: PayloadAction<boolean>) {
      state.isSheetOpen = isSheetOpen;
    },
  },
});

export const { setIsDisconnected, setIsOutboxStalled, setIsSyncSheetOpen } = syncStatusSlice.actions;
