import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate';

import { OFFLINE_ALLOWANCE_MS, type Entitlement } from '../../domain/premium/entitlement';

interface PremiumState {
  entitlement: Entitlement | null;
  /** When the server last confirmed `entitlement`, on the phone's clock. */
  verifiedAt: number | null;
  /** The server's clock at the last check. */
  serverTime: number;
  /** Set by a failed check only, so that a phone that can reach the server never locks. */
  hasAllowanceExpired: boolean;
}

const initialState: PremiumState = {
  entitlement: null,
  verifiedAt: null,
  serverTime: 0,
  hasAllowanceExpired: false,
};

export const premiumSlice = createSlice({
  name: 'premium',
  initialState,
  reducers: {
    receiveEntitlement(
      state,
      { payload }: PayloadAction<{ entitlement: Entitlement | null; now: number; serverTime?: number }>,
    ) {
      if (!isEqual(state.entitlement, payload.entitlement)) state.entitlement = payload.entitlement;
      state.verifiedAt = payload.now;
      state.serverTime = payload.serverTime ?? state.serverTime;
      state.hasAllowanceExpired = false;
    },
    recordFailedCheck(state, { payload: now }: PayloadAction<number>) {
      if (state.verifiedAt !== null && now - state.verifiedAt > OFFLINE_ALLOWANCE_MS)
        state.hasAllowanceExpired = true;
    },
  },
});

export const { receiveEntitlement, recordFailedCheck } = premiumSlice.actions;
