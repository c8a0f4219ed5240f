import { DAY_MS } from '../../domain/time/duration';
import type { EventCollection } from '../../services/events/eventService';
import { combineSubscriptions, type Observer, type Unsubscribe } from '../../services/subscription';
import {
  CACHE_DAYS,
  EMPTY_COLLECTION,
  getCacheStart,
  type CachedCollection,
  type ServerRevisions,
} from '../events/eventCacheSlice';
import { selectCachedCollection } from '../events/eventSelectors';
import { applyServerRevisions } from '../events/eventThunks';
import { getCoveredCursor, getListenerCursor } from '../events/syncCursors';
import type { SessionContext } from '../types';
import { subscribeWithRetry } from './retry';

type BatchObserver = Observer<Omit<ServerRevisions, keyof EventCollection>>;

function needsInitialLoad(cached: CachedCollection, now: number): boolean {
  const cacheAgeDays = (getCacheStart(now) - cached.start) / DAY_MS;
  // A negative age means that the clock was set ahead, which evicted events that are still recent.
  return cached.cursor === null || cacheAgeDays > CACHE_DAYS || cacheAgeDays < -1;
}

/** Loads a collection's recent events once, then follows its changes from the stored cursors. */
export function startEventSync(
  { store, services }: SessionContext,
  collection: EventCollection,
): Unsubscribe {
  const { events, clock, device } = services;
  const getCached = () => selectCachedCollection(store.getState(), collection) ?? EMPTY_COLLECTION;

  function subscribeFromCursors({ onValue, onError }: BatchObserver): Unsubscribe {
    const cached = getCached();
    const coveredCursor = getCoveredCursor(cached, clock.getNow());
    const importBounds = { cursor: cached.importCursor, start: getCacheStart(clock.getNow()) };
    return combineSubscriptions([
      events.subscribeToChanges(collection, getListenerCursor(cached), {
        onValue: (batch) => onValue({ ...batch, coveredCursor }),
        onError,
      }),
      events.subscribeToImports(collection, importBounds, {
        onValue: ({ revisions, cursor }) => onValue({ revisions, importCursor: cursor }),
        onError,
      }),
    ]);
  }

  function subscribeToBatches(observer: BatchObserver): Unsubscribe {
    if (!needsInitialLoad(getCached(), clock.getNow())) return subscribeFromCursors(observer);

    let isActive = true;
    let unsubscribe: Unsubscribe | undefined;
    events.fetchInitial(collection, getCacheStart(clock.getNow())).then(
      (batch) => {
        if (!isActive) return;
        observer.onValue({ ...batch, isInitialLoad: true });
        unsubscribe = subscribeFromCursors(observer);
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

  const startListeners = () =>
    subscribeWithRetry(subscribeToBatches, (batch) =>
      store.dispatch(applyServerRevisions({ ...collection, ...batch })),
    );

  // A listener holds every document since its start, and is billed for all of them again after 30 minutes
  // in the background. A new one starts from the current cursors.
  let stopListeners = startListeners();
  const unsubscribeFromAppState = device.subscribeToAppState((isForeground) => {
    if (!isForeground) return;
    stopListeners();
    stopListeners = startListeners();
  });
  return combineSubscriptions([unsubscribeFromAppState, () => stopListeners()]);
}
