import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate';

import type { Baby, BabyProfile, Membership } from '../../domain/baby/baby';

interface BabiesState {
  /** The babies in the server's last membership snapshot; null until one has arrived. */
  memberBabyIds: string[] | null;
  babiesById: Record<string, Baby>;
  membersByBabyId: Record<string, Membership[]>;
  activeBabyId: string | null;
  /** Names of babies that the user lost access to and has not yet been told about. */
  revokedBabyNames: string[];
  /** Babies that the user asked to leave or delete. Their removal is not reported as a revocation. */
  expectedRemovalIds: string[];
}

const initialState: BabiesState = {
  memberBabyIds: null,
  babiesById: {},
  membersByBabyId: {},
  activeBabyId: null,
  revokedBabyNames: [],
  expectedRemovalIds: [],
};

export const babiesSlice = createSlice({
  name: 'babies',
  initialState,
  reducers: {
    receiveMemberBabyIds(state, { payload: babyIds }: PayloadAction<string[]>) {
      if (!isEqual(state.memberBabyIds, babyIds)) state.memberBabyIds = babyIds;
    },
    receiveBaby(state, { payload: baby }: PayloadAction<Baby>) {
      if (!isEqual(state.babiesById[baby.id], baby)) state.babiesById[baby.id] = baby;
    },
    applyBabyChanges(state, { payload }: PayloadAction<{ babyId: string; changes: Partial<BabyProfile> }>) {
      const baby = state.babiesById[payload.babyId];
      if (baby) Object.assign(baby, payload.changes);
    },
    receiveMembers(state, { payload }: PayloadAction<{ babyId: string; members: Membership[] }>) {
      const { babyId, members } = payload;
      if (!isEqual(state.membersByBabyId[babyId], members)) state.membersByBabyId[babyId] = members;
    },
    addExpectedRemovals(state, { payload: babyIds }: PayloadAction<string[]>) {
      state.expectedRemovalIds.push(...babyIds);
    },
    cancelExpectedRemovals(state, { payload: babyIds }: PayloadAction<string[]>) {
      state.expectedRemovalIds = state.expectedRemovalIds.filter((id) => !babyIds.includes(id));
    },
    /** Wipes a baby from this device. Every slice that holds data per baby handles this action. */
    removeBaby(state, { payload }: PayloadAction<{ babyId: string; isRevoked: boolean }>) {
      const { babyId, isRevoked } = payload;
      const baby = state.babiesById[babyId];
      if (baby && isRevoked && !state.expectedRemovalIds.includes(babyId))
        state.revokedBabyNames.push(baby.name);
      delete state.babiesById[babyId];
      delete state.membersByBabyId[babyId];
      state.memberBabyIds &&= state.memberBabyIds.filter((id) => id !== babyId);
      state.expectedRemovalIds = state.expectedRemovalIds.filter((id) => id !== babyId);
    },
    clearRevokedBabyNames(state) {
      state.revokedBabyNames = [];
    },
    setActiveBaby(state, { payload: babyId }: PayloadAction<string>) {
      state.activeBabyId = babyId;
    },
  },
});

export const {
  receiveMemberBabyIds,
  receiveBaby,
  applyBabyChanges,
  receiveMembers,
  addExpectedRemovals,
  cancelExpectedRemovals,
  removeBaby,
  clearRevokedBabyNames,
  setActiveBaby,
} = babiesSlice.actions;
