import { difference, uniq } from 'es-toolkit/array';

import type { BabyEvent } from './event';
import { isLaterRevision, type EventChange } from './revision';

/** Only the revisions of a sleep that took part in a merge have `mergedIds`: the ids of all its parts. */
type MergedRevision = BabyEvent & { mergedIds?: string[] };

function getPartIds(revision: MergedRevision): string[] {
  return revision.mergedIds ?? [revision.id];
}

/** Adds `mergedIds` to `revision`, one result of `changes`, if those changes treat several sleeps as one. */
export function addMergedIds(revision: BabyEvent, changes: readonly EventChange[]): MergedRevision {
  const sleeps = changes.flatMap((change) =>
    change.operation !== 'create' && change.previous.type === 'sleep' ? [change.previous] : [],
  );
  const mergedIds = uniq(sleeps.flatMap(getPartIds)).sort();
  return mergedIds.length > 1 && mergedIds.includes(revision.id) ? { ...revision, mergedIds } : revision;
}

/**
 * A merge deletes all parts but one. When `received` replaces that survivor without knowing every part, the
 * unknown parts would be lost. Returns the merged sleep as a new event in that case, and otherwise null.
 */
export function restoreLostMerge(survivor: MergedRevision, received: MergedRevision): BabyEvent | null {
  const { mergedIds, ...sleep } = survivor;
  if (!mergedIds || survivor.deleted || !isLaterRevision(received, survivor)) return null;
  // The id is deterministic, so that two devices restore the same event.
  return difference(mergedIds, getPartIds(received)).length > 0 ? { ...sleep, id: sleep.revisionId } : null;
}
