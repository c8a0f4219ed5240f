import { uniqBy } from 'es-toolkit/array';

import { compareEvents, type BabyEvent } from '../events/event';
import { DAY_MS, type Interval } from '../time/duration';
import { visitInChunks, yieldToEventLoop } from './chunks';
import { assignIds, createCandidates, type ImportContext } from './importCandidates';
import { createLogIndex } from './logIndex';
import { summarizeEvents, type LogSummary } from './logSummary';
import type { ParsedEvent, ParsedImport } from './parseTables';
import type { SkippedRow, SkipReason } from './skippedRow';

export const ALL_TIME: Interval = { start: 0, end: Number.MAX_SAFE_INTEGER };

/** Covers a sleep that starts before the files do, and a change of time zone since an earlier import. */
const RANGE_MARGIN_MS = 2 * DAY_MS;

export interface ImportPlan {
  /** The documents to write, newest first, so that the first batch already informs today's schedule. */
  revisions: BabyEvent[];
  /** The events that the import adds; null when it adds none. */
  summary: LogSummary | null;
  /** The events that the log has, or that a caregiver has deleted. */
  existingCount: number;
  /** The sleeps that become part of another one. */
  mergedCount: number;
  truncatedNoteCount: number;
  skippedRows: SkippedRow[];
}

/** Returns the part of the log that `planImport` must see. */
export function getComparisonRange({ events }: ParsedImport): Interval | null {
  // An event of Naptide's own export may have been moved to any date since.
  if (events.some((event) => event.exportedKey !== '')) return ALL_TIME;
  const summary = summarizeEvents(events.map((event) => event.content));
  return summary && { start: summary.firstTime - RANGE_MARGIN_MS, end: summary.lastTime + RANGE_MARGIN_MS };
}

/** A row of nursing on both sides has two events, and is listed once. */
function toSkippedRows(events: readonly ParsedEvent[], reason: SkipReason): SkippedRow[] {
  const rows = events.map(({ fileName, line }) => ({ fileName, line, reason }));
  return uniqBy(rows, ({ fileName, line }) => `${line}:${fileName}`);
}

/** Decides what to write. An import only creates events: it never changes one of `loggedRevisions`. */
export async function planImport(
  parsed: ParsedImport,
  loggedRevisions: readonly BabyEvent[],
  context: ImportContext,
): Promise<ImportPlan> {
  const { eventsById, duplicates } = await assignIds(parsed.events, context.baby);
  const candidates = await createCandidates(eventsById, context);
  const log = await createLogIndex(loggedRevisions, eventsById, context.baby);

  const added: BabyEvent[] = [];
  const tombstones: BabyEvent[] = [];
  const extraOpenSleeps: ParsedEvent[] = [];
  const counts = { existingCount: 0, mergedCount: 0, truncatedNoteCount: 0 };
  let { hasOpenSleep } = log;

  // Newest first, so that the latest open sleep is the one that keeps running.
  await visitInChunks(candidates.reverse(), ({ event, partIds }) => {
    const parts = partIds.flatMap((id) => eventsById.get(id) ?? []);
    const isOpenSleep = event.type === 'sleep' && event.end === null;
    if (partIds.some(log.hasId)) {
      counts.existingCount++;
    } else if (log.coversContent(event)) {
      // The tombstone keeps a later import from adding this row once the covering event has been edited.
      tombstones.push({ ...event, note: null, deleted: true });
      counts.existingCount++;
    } else if (isOpenSleep && hasOpenSleep) {
      extraOpenSleeps.push(...parts);
    } else {
      added.push(event);
      hasOpenSleep ||= isOpenSleep;
      counts.mergedCount += parts.length - 1;
      counts.truncatedNoteCount += parts.filter((part) => part.isNoteTruncated).length;
    }
  });

  const summary = summarizeEvents(added);
  const skippedRows = parsed.skippedRows.concat(
    toSkippedRows(duplicates, 'duplicate'),
    toSkippedRows(extraOpenSleeps, 'sleepAlreadyRunning'),
  );
  await yieldToEventLoop();
  const revisions = added.concat(tombstones).sort(compareEvents).reverse();
  return { ...counts, revisions, summary, skippedRows };
}
