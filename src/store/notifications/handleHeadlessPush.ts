import { persistStore } from 'redux-persist';

import { refreshPermissions } from './permissions';
import { fetchRecentSleeps, scheduleReminders } from './reminderThunks';
import { clearNotifications } from './signedOutCleanup';
import type { KeyValueStorage, Services } from '../../services/services';
import { createAppStore } from '../createAppStore';
import { restoreEventCache } from '../events/eventCacheSlice';
import { readEventCache } from '../persistence/eventCacheStorage';
import { readStoredUser } from '../session/sessionStorage';

function createReadOnlyStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    setItem: async () => {},
    removeItem: async () => {},
  };
}

/**
 * Refreshes the reminders for a push that arrives while no signed-in session is open. It stores nothing,
 * because a session may open at any moment and two writers would lose outbox entries.
 */
export async function handleHeadlessPush(services: Services): Promise<void> {
  const storage = createReadOnlyStorage(services.storage);
  const user = await readStoredUser(storage);
  if (!user) return clearNotifications(services);

  const store = createAppStore({ ...services, storage }, user);
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  store.dispatch(restoreEventCache(await readEventCache(storage, user.id)));
  await Promise.all([store.dispatch(refreshPermissions()), store.dispatch(fetchRecentSleeps())]);
  await store.dispatch(scheduleReminders());
}
