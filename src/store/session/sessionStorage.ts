import type { SessionUser } from '../../domain/account/user';
import type { KeyValueStorage } from '../../services/services';
import { getOutboxKeys } from '../persistence/outboxFallback';
import { getUserKeyPrefix, SESSION_KEY } from '../persistence/storageKeys';

/** Returns null when no user is stored or the row is unreadable; Auth then reports the user. */
export async function readStoredUser(storage: KeyValueStorage): Promise<SessionUser | null> {
  try {
    return JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null');
  } catch {
    return null;
  }
}

export function writeStoredUser(storage: KeyValueStorage, user: SessionUser | null): Promise<void> {
  return user ? storage.setItem(SESSION_KEY, JSON.stringify(user)) : storage.removeItem(SESSION_KEY);
}

export async function removeUserData(
  storage: KeyValueStorage,
  userId: string,
  { shouldKeepOutbox = false } = {},
) {
  const prefix = getUserKeyPrefix(userId);
  const keptKeys = shouldKeepOutbox ? getOutboxKeys(userId) : [];
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(prefix) && !keptKeys.includes(key),
  );
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
