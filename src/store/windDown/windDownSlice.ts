import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { WindDownProgress, WindDownStep } from '../../domain/windDown/windDown';
import { removeBaby } from '../babies/babiesSlice';

interface WindDownState {
  /** A baby without an entry has the suggested steps. */
  stepsByBabyId: Record<string, WindDownStep[]>;
  progressByBabyId: Record<string, WindDownProgress>;
}

const initialState: WindDownState = { stepsByBabyId: {}, progressByBabyId: {} };

export const windDownSlice = createSlice({
  name: 'windDown',
  initialState,
  reducers: {
    setWindDownSteps(state, { payload }: PayloadAction<{ babyId: string; steps: WindDownStep[] }>) {
      state.stepsByBabyId[payload.babyId] = payload.steps;
    },
    setWindDownProgress(state, { payload }: PayloadAction<{ babyId: string; progress: WindDownProgress }>) {
      state.progressByBabyId[payload.babyId] = payload.progress;
    },
  },
  extraReducers(builder) {
    builder.addCase(removeBaby, (state, { payload: { babyId } }) => {
      delete state.stepsByBabyId[babyId];
      delete state.progressByBabyId[babyId];
    });
  },
});

export const { setWindDownSteps, setWindDownProgress } = windDownSlice.actions;
