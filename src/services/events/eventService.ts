import type { BabyEvent, EventType } from '../../domain/events/event';
import type { Interval } from '../../domain/time/duration';
import type { Observer, Unsubscribe } from '../subscription';

export interface RevisionBatch {
  revisions: BabyEvent[];
  /** The greatest server `syncedAt` that the batch covers. */
  cursor: number;
}

/** `cursor` is for `subscribeToChanges`, and `importCursor` for `subscribeToImports`. */
interface InitialBatch extends RevisionBatch {
  importCursor: number;
}

export interface EventCollection {
  babyId: string;
  type: EventType;
}

/** Reads come from the server alone, and include tombstones and superseded revisions. */
export interface EventService {
  /** Stays pending while offline. */
  writeRevision(revision: BabyEvent): Promise<void>;
  /** Returns every stored revision of one event. */
  fetchRevisions(collection: EventCollection, eventId: string): Promise<BabyEvent[]>;
  /** Returns the revisions whose event time lies in `interval`. */
  fetchRange(collection: EventCollection, interval: Interval): Promise<BabyEvent[]>;
  /** Returns the newest `limit` revisions whose event time is before `end`, newest first. */
  fetchPage(collection: EventCollection, end: number, limit: number): Promise<BabyEvent[]>;
  /** Returns the revisions from `start` on, any older open sleep, and the cursors to listen from. */
  fetchInitial(collection: EventCollection, start: number): Promise<InitialBatch>;
  /** Reports the revisions with source `app` whose `syncedAt` is after `cursor`, whatever their event time. */
  subscribeToChanges(
    collection: EventCollection,
    cursor: number,
    observer: Observer<RevisionBatch>,
  ): Unsubscribe;
  /** Reports the revisions with source `import` whose `syncedAt` is after `cursor`, from event time `start` on. */
  subscribeToImports(
    collection: EventCollection,
    bounds: { cursor: number; start: number },
    observer: Observer<RevisionBatch>,
  ): Unsubscribe;
  /** Reports whether listeners are connected to the server, which the phone's own connectivity does not tell. */
  subscribeToConnection(userId: string, observer: Observer<boolean>): Unsubscribe;
  /** Reconnects at once. On React Native the SDK gets no network events and backs off for up to 90 s. */
  resetConnection(): Promise<void>;
}
