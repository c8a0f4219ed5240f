import { noop } from 'es-toolkit/function';
import { persistStore, type Persistor } from 'redux-persist';

import type { Services } from '../../services/services';
import { restoreEventCache } from '../events/eventCacheSlice';
import type { AppStore } from '../types';
import { readEventCache, startEventCacheWriter } from './eventCacheStorage';
import { startOutboxFallback } from './outboxFallback';
import { rewriteSlices } from './slicePersistence';

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Loads the stored state into `store` and keeps storing it. Returns a function that writes once more and stops. */
export async function startPersistence(
  store: AppStore,
  services: Services,
  userId: string | null,
): Promise<() => Promise<void>> {
  const context = userId === null ? null : { store, services, userId };
  const [persistor, eventCache] = await Promise.all([
    rehydrateStore(store),
    context ? readEventCache(services.storage, context.userId) : {},
  ]);
  store.dispatch(restoreEventCache(eventCache));
  const cacheWriter = context && startEventCacheWriter(context);
  // An unreadable fallback row is left for the next session.
  const stopFallback = context && (await startOutboxFallback(context, persistor.flush).catch(() => noop));

  async function flushWrites() {
    store.dispatch(rewriteSlices(store.getState().runtime.failedSliceNames));
    await Promise.all([cacheWriter?.flushWrites(), persistor.flush()]);
  }

  // Writes wait on timers, which stop in the background, where the system may end the app.
  const unsubscribeFromAppState = services.device.subscribeToAppState((isForeground) => {
    if (!isForeground) void flushWrites();
  });

  return () => {
    unsubscribeFromAppState();
    cacheWriter?.stopWriter();
    stopFallback?.();
    const lastWrites = flushWrites();
    persistor.pause();
    return lastWrites;
  };
}
