import { SECOND_MS } from '../../domain/time/duration';

/** `syncedAt` is a write's request time, not its commit order. A write commits within this time of its request. */
const CURSOR_OVERLAP_MS = 30 * SECOND_MS;

/** How far a collection has been synced. */
export interface SyncCursors {
  /** The greatest `syncedAt` received with source `app`; null until the first load has finished. */
  cursor: number | null;
  /** This device's time when `cursor` last advanced. */
  cursorReceivedAt: number;
  /** Every write with source `app` up to this `syncedAt` has been received, so it needs no overlap. */
  coveredCursor: number;
  /** The greatest `syncedAt` received with source `import`. An import commits in order, so it needs no overlap. */
  importCursor: number;
}

export type CursorUpdate = Partial<Record<'cursor' | 'coveredCursor' | 'importCursor', number>>;

export const INITIAL_CURSORS: SyncCursors = {
  cursor: null,
  cursorReceivedAt: 0,
  coveredCursor: 0,
  importCursor: 0,
};

export function advanceCursors(current: SyncCursors, update: CursorUpdate, now: number): SyncCursors {
  const cursor = update.cursor === undefined ? current.cursor : Math.max(current.cursor ?? 0, update.cursor);
  return {
    cursor,
    cursorReceivedAt: cursor === current.cursor ? current.cursorReceivedAt : now,
    coveredCursor: Math.max(current.coveredCursor, update.coveredCursor ?? 0),
    importCursor: Math.max(current.importCursor, update.importCursor ?? 0),
  };
}

/** Returns the `syncedAt` after which a new listener starts. */
export function getListenerCursor({ cursor, coveredCursor }: SyncCursors): number {
  return Math.max(coveredCursor, (cursor ?? 0) - CURSOR_OVERLAP_MS);
}

/** Returns the `syncedAt` up to which the first snapshot of a listener that starts at `now` is complete. */
export function getCoveredCursor(cursors: SyncCursors, now: number): number {
  const hasOverlapElapsed = now - cursors.cursorReceivedAt >= CURSOR_OVERLAP_MS;
  return hasOverlapElapsed ? (cursors.cursor ?? 0) : cursors.coveredCursor;
}
