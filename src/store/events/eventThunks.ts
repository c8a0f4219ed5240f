import { createRevision, invertChange, type EventChange } from '../../domain/events/revision';
import { selectUserId, setNow } from '../runtime/runtimeSlice';
import type { AppThunk, RootState } from '../types';
import { selectKnownRevision } from './eventSelectors';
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
    const applied = changes
      .flatMap((change) => rebaseChange(state, change))
      .map((change) => ({ change, revision: createRevision(change, context) }));

    dispatch(setNow(context.now));
    dispatch(enqueueRevisions(applied.map(({ revision }) => revision)));
    return applied.map(({ change, revision }) => invertChange(change, revision));
  };
}
