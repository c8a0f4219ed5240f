import { AppError } from '../../src/domain/errors';
import type { BabyEvent } from '../../src/domain/events/event';
import {
  getRevisionDocumentId,
  isLaterRevision,
  selectLatestRevision,
} from '../../src/domain/events/revision';
import type { EventCollection } from '../../src/services/events/eventService';

export interface StoredRevision {
  revision: BabyEvent;
  syncedAt: number;
}

export type SimulatedDatabase = ReturnType<typeof createSimulatedDatabase>;

/** Models the event collections: the rules' revision order, commits out of `syncedAt` order, and the trigger. */
export function createSimulatedDatabase(publishChanges: () => void) {
  const documents = new Map<string, StoredRevision>();
  const delays = { commitMs: 0, triggerMs: 0 };

  function storeRevision(revision: BabyEvent, syncedAt = Date.now()) {
    documents.set(getRevisionDocumentId(revision), { revision, syncedAt });
  }

  function removeSupersededRevisions(eventId: string) {
    const revisions = [...documents.values()]
      .map(({ revision }) => revision)
      .filter(({ id }) => id === eventId);
    if (revisions.length < 2) return;
    revisions.forEach((revision) => documents.delete(getRevisionDocumentId(revision)));
    storeRevision(selectLatestRevision(revisions));
    publishChanges();
  }

  return {
    delays,
    readRevisions: () => [...documents.values()].map(({ revision }) => revision),
    readDocuments: ({ babyId, type }: EventCollection) =>
      [...documents.values()].filter(({ revision }) => revision.babyId === babyId && revision.type === type),

    /** Stores `revisions` in one commit, without rules or trigger. */
    seedRevisions(revisions: BabyEvent[]) {
      revisions.forEach((revision) => storeRevision(revision));
      publishChanges();
    },

    async writeRevision(revision: BabyEvent) {
      const requestTime = Date.now();
      if (delays.commitMs > 0) await new Promise((resolve) => setTimeout(resolve, delays.commitMs));
      const current = documents.get(getRevisionDocumentId(revision))?.revision;
      if (current && isLaterRevision(current, revision)) {
        throw new AppError('permissionDenied', `revision ${revision.revisionId} is stale`);
      }
      storeRevision(revision, requestTime);
      publishChanges();
      setTimeout(() => removeSupersededRevisions(revision.id), delays.triggerMs);
    },
  };
}
