import { SECOND_MS } from '../../domain/time/duration';
import type { EventCollection, RevisionBatch } from '../../services/events/eventService';
import type { Observer, Unsubscribe } from '../../services/subscription';
import { getCacheStart, receiveRevisions } from '../events/eventCacheSlice';
import { selectCachedCollection } from '../events/eventSelectors';
import type { SessionContext } from '../types';
import { subscribeWithRetry } from './retry';

/** `syncedAt` is not commit order, so a listener starts this long before its cursor. */
const CURSOR_OVERLAP_MS = 30 * SECOND_MS;

/** Loads a collection's recent events once, then follows its changes from the stored cursor. */
export function startEventSync(
  { store, services }: SessionContext,
  collection: EventCollection,
): Unsubscribe {
  const { events, clock } = services;

  function subscribeFromCursor(cursor: number, observer: Observer<RevisionBatch>): Unsubscribe {
    return events.subscribeToChanges(collection, Math.max(0, cursor - CURSOR_OVERLAP_MS), observer);
  }

  function subscribeToBatches(observer: Observer<RevisionBatch>): Unsubscribe {
    const cursor = selectCachedCollection(store.getState(), collection)?.cursor ?? null;
    if (cursor !== null) return subscribeFromCursor(cursor, observer);

    let isActive = true;
    let unsubscribe: Unsubscribe | undefined;
    events.fetchInitial(collection, getCacheStart(clock.getNow())).then(
      (batch) => {
        if (!isActive) return;
        observer.onValue(batch);
        unsubscribe = subscribeFromCursor(batch.cursor, observer);
      },
      (error: unknown) => {
        if (isActive) observer.onError(error);
      },
    );
    return () => {
      isActive = false;
      unsubscribe?.();
    };
  }

  return subscribeWithRetry(subscribeToBatches, (batch) =>
    store.dispatch(receiveRevisions({ ...collection, ...batch, now: clock.getNow() })),
  );
}
