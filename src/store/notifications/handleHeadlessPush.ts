import type { KeyValueStorage, Services } from '../../services/services';
import { createAppStore } from '../createAppStore';
import { startPersistence } from '../persistence/startPersistence';
import { readStoredUser } from '../session/sessionStorage';
import { refreshPermissions } from './permissions';
import { fetchRecentSleeps, scheduleReminders } from './reminderThunks';
import { clearNotifications } from './signedOutCleanup';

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
  const user = await readStoredUser(services.storage);
  if (!user) return clearNotifications(services);

  const readOnlyServices = { ...services, storage: createReadOnlyStorage(services.storage) };
  const store = createAppStore(readOnlyServices, user);
  const stopPersistence = await startPersistence(store, readOnlyServices, user.id);
  await stopPersistence();

  await Promise.all([store.dispatch(refreshPermissions()), store.dispatch(fetchRecentSleeps())]);
  await store.dispatch(scheduleReminders());
}
