import type { Baby, BabyProfile } from '../../domain/baby/baby';
import type { BabyInput } from '../../domain/baby/babySchema';
import { requireConnection } from '../runtime/runtimeThunks';
import type { AppThunk } from '../types';
import { applyBabyChanges, receiveBaby, setActiveBaby } from './babiesSlice';

/** `requestId` must stay the same when the user retries, so that a lost response creates no second baby. */
export function createBaby(input: BabyInput, requestId: string): AppThunk<Promise<Baby>> {
  return async (dispatch, _getState, services) => {
    dispatch(requireConnection());
    const baby = await services.babies.createBaby(input, requestId);
    dispatch(receiveBaby(baby));
    dispatch(setActiveBaby(baby.id));
    return baby;
  };
}

export function updateBaby(babyId: string, changes: Partial<BabyProfile>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(requireConnection());
    await services.babies.updateBaby(babyId, changes);
    dispatch(applyBabyChanges({ babyId, changes }));
  };
}
