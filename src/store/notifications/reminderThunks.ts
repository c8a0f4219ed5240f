import { getErrorCode } from '../../domain/errors';
import { DAY_MS } from '../../domain/time/duration';
import { selectBabies } from '../babies/babySelectors';
import { receiveRevisions } from '../events/eventCacheSlice';
import { setNow } from '../runtime/runtimeSlice';
import type { AppThunk } from '../types';
import { selectReminders } from './reminderSelectors';

export function scheduleReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { notifications }) =>
    notifications.replaceScheduled(selectReminders(getState()));
}

function fetchBabySleeps(babyId: string, now: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { events }) => {
    const collection = { babyId, type: 'sleep' } as const;
    try {
      const revisions = await events.fetchRange(collection, { start: now - 2 * DAY_MS, end: now + DAY_MS });
      dispatch(receiveRevisions({ ...collection, revisions, now }));
    } catch (error) {
      // Losing access to one baby must not block the reminders of the others.
      if (getErrorCode(error) !== 'permissionDenied') throw error;
    }
  };
}

/** Brings the time and every baby's recent sleeps up to date. In the background no timer or listener does. */
export function fetchRecentSleeps(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const now = clock.getNow();
    await Promise.all(selectBabies(getState()).map((baby) => dispatch(fetchBabySleeps(baby.id, now))));
    dispatch(setNow(clock.getNow()));
  };
}
