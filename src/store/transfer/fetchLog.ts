import { EVENT_TYPES, getEventTime, type BabyEvent } from '../../domain/events/event';
import type { Interval } from '../../domain/time/duration';
import type { EventCollection, EventService } from '../../services/events/eventService';
import { selectOutboxEntries } from '../events/eventSelectors';
import { requireConnection } from '../runtime/runtimeThunks';
import type { AppThunk } from '../types';

/** The SDK decodes a query's result in one task, so a small page keeps the UI responsive. */
const PAGE_SIZE = 250;

export interface TransferOptions {
  /** Receives the number of revisions read, or of events added, so far. */
  onProgress?: (count: number) => void;
  /** Rejects the operation before its next request. */
  signal?: AbortSignal;
}

/** React Native's `AbortSignal` may lack `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('transfer was aborted by its signal');
}

async function fetchPages(
  events: EventService,
  collection: EventCollection,
  interval: Interval,
  onPage: (revisions: BabyEvent[]) => void,
): Promise<void> {
  let { end } = interval;
  while (end > interval.start) {
    const page = await events.fetchPage(collection, end, PAGE_SIZE);
    if (page.length < PAGE_SIZE) return onPage(page);
    // The page may end among revisions that share one time, so that time is read in full.
    const oldestTime = Math.min(...page.map(getEventTime));
    const oldest = await events.fetchRange(collection, { start: oldestTime, end: oldestTime + 1 });
    onPage([...page.filter((revision) => getEventTime(revision) > oldestTime), ...oldest]);
    end = oldestTime;
  }
}

/**
 * Returns at least the server's revisions in `interval`, tombstones included, and this device's unsent ones.
 * It rejects rather than return a part of them.
 */
export function fetchLog(
  babyId: string,
  interval: Interval,
  { onProgress, signal }: TransferOptions = {},
): AppThunk<Promise<BabyEvent[]>> {
  return async (dispatch, getState, { events }) => {
    dispatch(requireConnection());
    // The outbox is read first: an entry that is sent during the queries could otherwise be missed by both.
    const revisions = selectOutboxEntries(getState())
      .map((entry) => entry.revision)
      .filter((revision) => revision.babyId === babyId);

    for (const type of EVENT_TYPES) {
      await fetchPages(events, { babyId, type }, interval, (page) => {
        throwIfAborted(signal);
        revisions.push(...page);
        onProgress?.(revisions.length);
      });
    }
    return revisions;
  };
}
