import { debounce } from 'es-toolkit/function';

import type { KeyValueStorage } from '../../services/services';
import { combineSubscriptions } from '../../services/subscription';
import type { CachedCollection, EventCacheState } from '../events/eventCacheSlice';
import { selectOutboxEntries } from '../events/eventSelectors';
import { observeStore } from '../observeStore';
import type { SessionContext } from '../types';
import { STORAGE_VERSION } from './slicePersistence';
import { getUserKeyPrefix } from './storageKeys';

/** Joins the changes of one sync into one write per row. */
const WRITE_DELAY_MS = 250;

interface StoredCollection {
  version: number;
  collection: CachedCollection;
}

function getKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}events:`;
}

/** The server holds everything in the cache, so an unreadable row is skipped and downloaded again. */
async function readCollection(storage: KeyValueStorage, key: string): Promise<CachedCollection | null> {
  try {
    const stored: StoredCollection | null = JSON.parse((await storage.getItem(key)) ?? 'null');
    return stored?.version === STORAGE_VERSION ? stored.collection : null;
  } catch {
    return null;
  }
}

export async function readEventCache(storage: KeyValueStorage, userId: string): Promise<EventCacheState> {
  const prefix = getKeyPrefix(userId);
  const keys = (await storage.getAllKeys().catch(() => [])).filter((key) => key.startsWith(prefix));
  const cache: EventCacheState = {};
  await Promise.all(
    keys.map(async (key) => {
      const collection = await readCollection(storage, key);
      if (collection) cache[key.slice(prefix.length)] = collection;
    }),
  );
  return cache;
}

/** Stores each changed collection in its own row, with its cursor, far below Android's 2 MB row limit. */
export function startEventCacheWriter({ store, services: { storage }, userId }: SessionContext) {
  const written = new Map(Object.entries(store.getState().eventCache));

  async function writeCollection(key: string, collection: CachedCollection | undefined) {
    const storageKey = getKeyPrefix(userId) + key;
    if (collection) {
      await storage.setItem(storageKey, JSON.stringify({ version: STORAGE_VERSION, collection }));
      written.set(key, collection);
    } else {
      await storage.removeItem(storageKey);
      written.delete(key);
    }
  }

  /** A failed row stays different from `written`, so the next call tries it again. */
  async function flushWrites() {
    const cache = store.getState().eventCache;
    const keys = [...new Set([...written.keys(), ...Object.keys(cache)])];
    const changedKeys = keys.filter((key) => written.get(key) !== cache[key]);
    await Promise.allSettled(changedKeys.map((key) => writeCollection(key, cache[key])));
  }

  // An acknowledged event is stored in the cache before it leaves the stored outbox, so no crash can hide it.
  let queuedCount = 0;
  function handleQueuedCount(count: number) {
    if (count < queuedCount) void flushWrites();
    queuedCount = count;
  }

  const scheduleWrite = debounce(flushWrites, WRITE_DELAY_MS);
  const stopWriter = combineSubscriptions([
    observeStore(store, (state) => state.eventCache, scheduleWrite),
    observeStore(store, (state) => selectOutboxEntries(state).length, handleQueuedCount),
    scheduleWrite.cancel,
  ]);
  return { flushWrites, stopWriter };
}
