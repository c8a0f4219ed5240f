import { persistStore, type Persistor } from 'redux-persist';

import type { SessionUser } from '../../domain/account/user';
import type { Services } from '../../services/services';
import { combineSubscriptions } from '../../services/subscription';
import { createAppStore } from '../createAppStore';
import { restoreEventCache } from '../events/eventCacheSlice';
import { readEventCache, startEventCacheWriter } from '../persistence/eventCacheStorage';
import { startRuntime } from '../runtime/startRuntime';
import type { AppStore } from '../types';
import { startSessionProcesses } from './sessionProcesses';

export interface Session {
  user: SessionUser | null;
  store: AppStore;
  /** Stops every background process and writes out pending state. */
  close(): Promise<void>;
}

function rehydrateStore(store: AppStore): Promise<Persistor> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(persistor));
  });
}

/** Loads the user's stored state, without waiting for the network, and starts syncing. */
export async function openSession(services: Services, user: SessionUser | null): Promise<Session> {
  const store = createAppStore(services, user);
  const [persistor, eventCache] = await Promise.all([
    rehydrateStore(store),
    user ? readEventCache(services.storage, user.id) : {},
  ]);
  store.dispatch(restoreEventCache(eventCache));

  const subscriptions = [startRuntime(store, services)];
  const flushFunctions: (() => Promise<unknown>)[] = [persistor.flush];
  if (user) {
    const context = { store, services, userId: user.id };
    const { flushWrites, stopWriter } = startEventCacheWriter(context);
    flushFunctions.push(flushWrites);
    subscriptions.push(stopWriter, startSessionProcesses(context));
  }
  const stopProcesses = combineSubscriptions(subscriptions);

  return {
    user,
    store,
    async close() {
      stopProcesses();
      persistor.pause();
      await Promise.all(flushFunctions.map((flushState) => flushState()));
    },
  };
}
