import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Baby } from '../../domain/baby/baby';
import type { ModeErrors } from '../../domain/personalization/modeComparison';
import { removeBaby } from '../babies/babiesSlice';

/** Per baby id, both modes' median errors over the last week; null with too few logged days. */
const initialState: Record<string, ModeErrors | null> = {};

export const personalizationSlice = createSlice({
  name: 'personalization',
  initialState,
  reducers: {
    setModeErrors(state, { payload }: PayloadAction<{ babyId: string; errors: ModeErrors | null }>) {
      state[payload.babyId] = payload.errors;
    },
  },
  extraReducers(builder) {
    builder.addCase(removeBaby, (state, { payload }) => {
      delete state[payload.babyId];
    });
  },
  selectors: { selectModeErrors: (state, baby: Baby) => state[baby.id] ?? null },
});

export const { setModeErrors } = personalizationSlice.actions;
export const { selectModeErrors } = personalizationSlice.selectors;
