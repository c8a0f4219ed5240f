import type { BabyEvent, EventType } from '../../domain/events/event';
import type { Interval } from '../../domain/time/duration';
import type { Observer, Unsubscribe } from '../subscription';

export interface RevisionBatch {
  revisions: BabyEvent[];
  /** The greatest server `syncedAt` that the batch covers. */
  cursor: number;
}

export interface EventCollection {
  babyId: string;
  type: EventType;
}

/** Reads come from the server alone, and include tombstones and superseded revisions. */
export interface EventService {
  /** Stays pending while offline. */
  writeRevision(revision: BabyEvent): Promise<void>;
  /** Returns the revisions whose event time lies in `interval`. */
  fetchRange(collection: EventCollection, interval: Interval): Promise<BabyEvent[]>;
  /** Returns the newest `limit` revisions whose event time is before `end`, newest first. */
  fetchPage(collection: EventCollection, end: number, limit: number): Promise<BabyEvent[]>;
  /** Returns the revisions from `start` on, any older open sleep, and the cursor to listen from. */
  fetchInitial(collection: EventCollection, start: number): Promise<RevisionBatch>;
  /** Reports the revisions whose `syncedAt` is after `cursor`. */
  subscribeToChanges(
    collection: EventCollection,
    cursor: number,
    observer: Observer<RevisionBatch>,
  ): Unsubscribe;
  /** Reconnects at once. On React Native the SDK gets no network events and backs off for up to 90 s. */
  resetConnection(): Promise<void>;
}
