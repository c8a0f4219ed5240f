import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '../services/services';
import type { createAppStore } from './createAppStore';
import type { createRootReducer } from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

/** What a background process of a signed-in session works with. */
export interface SessionContext {
  store: AppStore;
  services: Services;
  userId: string;
}
