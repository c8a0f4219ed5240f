import { addMergedIds, restoreLostMerge } from '../../domain/events/mergedSleep';
import { createRevision, invertChange, type EventChange } from '../../domain/events/revision';
import { selectUserId, setNow } from '../runtime/runtimeSlice';
import type { AppThunk, RootState } from '../types';
import { receiveRevisions, type ServerRevisions } from './eventCacheSlice';
import { selectKnownRevision, selectLocalRevision } from './eventSelectors';
import { enqueueRevisions } from './outboxSlice';

/** Bases `change` on the latest known revision, and drops it if the event has been deleted since. */
function rebaseChange(state: RootState, change: EventChange): EventChange[] {
  if (change.operation === 'create') return [change];
  const previous = selectKnownRevision(state, change.previous);
  return previous.deleted ? [] : [{ ...change, previous }];
}

/** Queues `changes` without waiting for the network, and returns the changes that undo them. */
export function applyEventChanges(babyId: string, changes: EventChange[]): AppThunk<EventChange[]> {
  return (dispatch, getState, { clock, device }) => {
    const state = getState();
    const context = { babyId, userId: selectUserId(state), now: clock.getNow(), createId: device.createId };
    const rebasedChanges = changes.flatMap((change) => rebaseChange(state, change));
    const applied = rebasedChanges.map((change) => ({
      change,
      revision: addMergedIds(createRevision(change, context), rebasedChanges),
    }));

    dispatch(setNow(context.now));
    dispatch(enqueueRevisions(applied.map(({ revision }) => revision)));
    return applied.map(({ change, revision }) => invertChange(change, revision));
  };
}

/** Caches server-confirmed revisions, and queues again any merge by this user that they would lose. */
export function applyServerRevisions(batch: ServerRevisions): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const restoredSleeps = batch.revisions.flatMap((received) => {
      const local = selectLocalRevision(state, received);
      return local?.updatedBy === selectUserId(state) ? (restoreLostMerge(local, received) ?? []) : [];
    });
    if (restoredSleeps.length > 0) dispatch(enqueueRevisions(restoredSleeps));
    dispatch(receiveRevisions({ ...batch, now: clock.getNow() }));
  };
}
