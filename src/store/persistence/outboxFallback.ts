import { noop } from 'es-toolkit/function';

import type { BabyEvent } from '../../domain/events/event';
import type { Unsubscribe } from '../../services/subscription';
import { selectOutboxEntries } from '../events/eventSelectors';
import { enqueueRevisions, outboxSlice } from '../events/outboxSlice';
import { observeStore } from '../observeStore';
import type { SessionContext } from '../types';
import { STORAGE_VERSION } from './slicePersistence';
import { getUserKeyPrefix } from './storageKeys';

function getFallbackKey(userId: string): string {
  return `${getUserKeyPrefix(userId)}outboxFallback:${STORAGE_VERSION}`;
}

/** Returns the keys of the rows that can hold unsent revisions. */
export function getOutboxKeys(userId: string): string[] {
  return [getUserKeyPrefix(userId) + outboxSlice.name, getFallbackKey(userId)];
}

/**
 * An outbox row that failed to load is never overwritten, so that session queues into a fallback row.
 * The next session with a working outbox row moves those revisions back, with `flushSlices`.
 */
export async function startOutboxFallback(
  { store, services: { storage }, userId }: SessionContext,
  flushSlices: () => Promise<unknown>,
): Promise<Unsubscribe> {
  const key = getFallbackKey(userId);
  const hasOutboxFailed = () => store.getState().runtime.failedSliceNames.includes(outboxSlice.name);

  const storedRow = await storage.getItem(key);
  if (storedRow !== null) {
    store.dispatch(enqueueRevisions(JSON.parse(storedRow) as BabyEvent[]));
    await flushSlices();
    if (!hasOutboxFailed()) await storage.removeItem(key);
  }
  if (!hasOutboxFailed()) return noop;

  return observeStore(store, selectOutboxEntries, (entries) => {
    // Today shows the storage failure already.
    storage.setItem(key, JSON.stringify(entries.map((entry) => entry.revision))).catch(noop);
  });
}
