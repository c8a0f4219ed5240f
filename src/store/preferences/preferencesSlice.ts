import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '../../domain/account/user';
import type { VolumeUnit } from '../../domain/events/volume';

/** Display choices of this device. `system` follows the phone's setting. */
export interface Preferences {
  theme: 'automatic' | 'light' | 'dark';
  language: Language | 'system';
  volumeUnit: VolumeUnit | 'system';
  clockFormat: '12' | '24' | 'system';
}

const initialState: Preferences = {
  theme: 'automatic',
  language: 'system',
  volumeUnit: 'system',
  clockFormat: 'system',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { updatePreferences } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;
