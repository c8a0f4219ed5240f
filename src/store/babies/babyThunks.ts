import type { Baby, BabyProfile } from '../../domain/baby/baby';
import type { BabyInput } from '../../domain/baby/babySchema';
import { getErrorCode } from '../../domain/errors';
import { EVENT_TYPES } from '../../domain/events/event';
import { receiveRevisions } from '../events/eventCacheSlice';
import { requireConnection } from '../runtime/runtimeThunks';
import type { AppThunk } from '../types';
import {
  addExpectedRemovals,
  applyBabyChanges,
  cancelExpectedRemovals,
  receiveBaby,
  removeBaby,
  setActiveBaby,
} from './babiesSlice';

/** `requestId` must stay the same when the user retries, so that a lost response creates no second baby. */
export function createBaby(input: BabyInput, requestId: string): AppThunk<Promise<Baby>> {
  return async (dispatch, _getState, services) => {
    dispatch(requireConnection());
    const baby = await services.babies.createBaby(input, requestId);
    dispatch(receiveBaby(baby));
    dispatch(setActiveBaby(baby.id));
    // A new baby's log is empty, so Today need not wait for the first load.
    const emptyLog = { babyId: baby.id, revisions: [], cursor: 0, now: services.clock.getNow() };
    for (const type of EVENT_TYPES) dispatch(receiveRevisions({ ...emptyLog, type }));
    return baby;
  };
}

export function updateBaby(babyId: string, edits: Partial<BabyProfile>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    dispatch(requireConnection());
    const changes = edits.timeZone ? { ...edits, timeZoneChangedAt: services.clock.getNow() } : edits;
    await services.babies.updateBaby(babyId, changes);
    dispatch(applyBabyChanges({ babyId, changes }));
  };
}

/** Sends a request that ends the user's own access to `babyIds`. The membership snapshot can precede its response. */
export function requestRemoval(babyIds: string[], sendRequest: () => Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(requireConnection());
    dispatch(addExpectedRemovals(babyIds));
    try {
      await sendRequest();
    } catch (error) {
      const code = getErrorCode(error);
      const mayHaveSucceeded = code === 'offline' || code === 'unknown';
      if (!mayHaveSucceeded) dispatch(cancelExpectedRemovals(babyIds));
      throw error;
    }
  };
}

export function deleteBaby(babyId: string, requestId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    await dispatch(requestRemoval([babyId], () => account.deleteBaby(babyId, requestId)));
    dispatch(removeBaby({ babyId, isRevoked: false }));
  };
}
