import { chunk } from 'es-toolkit/array';

import type { Baby } from '../../domain/baby/baby';
import { EVENT_TYPES, type BabyEvent } from '../../domain/events/event';
import type { ParsedImport } from '../../domain/transfer/parseTables';
import { getComparisonRange, planImport, type ImportPlan } from '../../domain/transfer/planImport';
import { selectUserId } from '../runtime/runtimeSlice';
import { requireConnection } from '../runtime/runtimeThunks';
import type { AppThunk } from '../types';
import { fetchLog, throwIfAborted, type TransferOptions } from './fetchLog';

/** The SDK applies a batch to its local cache in one task, so a small batch keeps the UI responsive. */
const BATCH_SIZE = 50;

/** Returns the log around the files' dates, and the imported events that an edit may have moved elsewhere. */
function fetchComparisonLog(
  babyId: string,
  parsed: ParsedImport,
  signal?: AbortSignal,
): AppThunk<Promise<BabyEvent[]>> {
  return async (dispatch, _getState, { eventImport }) => {
    const range = getComparisonRange(parsed);
    if (!range) return [];
    const revisions = await dispatch(fetchLog(babyId, range, { signal }));
    const edits = await Promise.all(
      EVENT_TYPES.map((type) => eventImport.fetchEditedImports({ babyId, type })),
    );
    return revisions.concat(...edits);
  };
}

/** Compares `parsed` with the baby's log on the server, and writes nothing. */
export function prepareImport(
  baby: Baby,
  parsed: ParsedImport,
  signal?: AbortSignal,
): AppThunk<Promise<ImportPlan>> {
  return async (dispatch, getState, { clock }) => {
    const revisions = await dispatch(fetchComparisonLog(baby.id, parsed, signal));
    return planImport(parsed, revisions, { baby, userId: selectUserId(getState()), now: clock.getNow() });
  };
}

/** Bypasses the outbox, whose single storage row could not hold an import. The listeners fill the cache. */
export function writeImport(
  plan: ImportPlan,
  { onProgress, signal }: TransferOptions = {},
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { eventImport }) => {
    let writtenCount = 0;
    for (const batch of chunk(plan.revisions, BATCH_SIZE)) {
      throwIfAborted(signal);
      dispatch(requireConnection());
      await eventImport.writeRevisions(batch);
      writtenCount += batch.filter((revision) => !revision.deleted).length;
      onProgress?.(writtenCount);
    }
  };
}
