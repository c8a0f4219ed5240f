import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UserProfile, UserSettings } from '../../domain/account/user';

const MAX_DISMISSED_NOTICES = 200;

interface AccountState {
  profile: UserProfile | null;
  /** Changes that the server has not acknowledged. They survive a restart. */
  pendingSettings: Partial<UserSettings> | null;
  dismissedNoticeIds: string[];
}

const initialState: AccountState = { profile: null, pendingSettings: null, dismissedNoticeIds: [] };

/** Lays `changes` over `settings`, entry by entry for `acknowledgedStages`. */
export function mergeSettings<T extends Partial<UserSettings>>(
  settings: T,
  changes: Partial<UserSettings>,
): T {
  if (!changes.acknowledgedStages) return { ...settings, ...changes };
  return {
    ...settings,
    ...changes,
    acknowledgedStages: { ...settings.acknowledgedStages, ...changes.acknowledgedStages },
  };
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    receiveProfile(state, { payload: profile }: PayloadAction<UserProfile>) {
      state.profile = profile;
    },
    updateUserSettings(state, { payload: changes }: PayloadAction<Partial<UserSettings>>) {
      state.pendingSettings = mergeSettings(state.pendingSettings ?? {}, changes);
    },
    acknowledgeUserSettings(state) {
      if (state.profile && state.pendingSettings)
        state.profile = mergeSettings(state.profile, state.pendingSettings);
      state.pendingSettings = null;
    },
    dismissNotice(state, { payload: noticeId }: PayloadAction<string>) {
      state.dismissedNoticeIds = [...state.dismissedNoticeIds, noticeId].slice(-MAX_DISMISSED_NOTICES);
    },
  },
  selectors: {
    selectIsNoticeDismissed: (state, noticeId: string) => state.dismissedNoticeIds.includes(noticeId),
  },
});

export const { receiveProfile, updateUserSettings, acknowledgeUserSettings, dismissNotice } =
  accountSlice.actions;
export const { selectIsNoticeDismissed } = accountSlice.selectors;
