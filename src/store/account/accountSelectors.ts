import { createSelector } from '@reduxjs/toolkit';

import { DEFAULT_USER_SETTINGS, type UserSettings } from '../../domain/account/user';
import { selectSessionUser } from '../runtime/runtimeSlice';
import type { RootState } from '../types';
import { mergeSettings } from './accountSlice';

export const selectProfile = (state: RootState) => state.account.profile;
export const selectPendingSettings = (state: RootState) => state.account.pendingSettings;

/** Returns the user's settings with unsent changes applied, and defaults until the profile has loaded. */
export const selectUserSettings = createSelector(
  [selectProfile, selectPendingSettings, selectSessionUser],
  (profile, pendingSettings, user): UserSettings =>
    mergeSettings(
      profile ?? { ...DEFAULT_USER_SETTINGS, displayName: user?.displayName ?? '' },
      pendingSettings ?? {},
    ),
);
