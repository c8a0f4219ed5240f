import { pick } from 'es-toolkit/object';

import type { BabyEvent, EventContent, RevisionMetadata } from './event';
import { pickSleepContent } from './sleep';

type RevisionOrder = Pick<RevisionMetadata, 'deleted' | 'updatedAt' | 'revisionId'>;

/** Orders by `deleted`, then `updatedAt`, then `revisionId`. The security rules use the same order. */
export function isLaterRevision(candidate: RevisionOrder, current: RevisionOrder): boolean {
  if (candidate.deleted !== current.deleted) return candidate.deleted;
  if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
  return candidate.revisionId > current.revisionId;
}

export function selectLatestRevision<T extends RevisionOrder>(revisions: readonly T[]): T {
  return revisions.reduce((latest, revision) => (isLaterRevision(revision, latest) ? revision : latest));
}

export function getRevisionDocumentId(revision: Pick<RevisionMetadata, 'id' | 'updatedBy'>): string {
  return `${revision.id}_${revision.updatedBy}`;
}

export type EventChange =
  | { operation: 'create'; content: EventContent }
  | { operation: 'update'; previous: BabyEvent; content: EventContent }
  | { operation: 'delete'; previous: BabyEvent };

interface RevisionContext {
  babyId: string;
  userId: string;
  now: number;
  createId: () => string;
}

/** Callers may pass a whole event or a derived sleep as content, and the rules refuse unknown fields. */
function pickContent(content: EventContent): EventContent {
  switch (content.type) {
    case 'sleep':
      return pickSleepContent(content);
    case 'feeding':
      return pick(content, ['type', 'time', 'kind', 'durationMin', 'amountMl', 'note']);
    case 'diaper':
      return pick(content, ['type', 'time', 'kind', 'note']);
  }
}

/** `updatedAt` exceeds that of `change.previous` even when this device's clock is behind its writer's. */
export function createRevision(change: EventChange, context: RevisionContext): BabyEvent {
  const { babyId, userId, now, createId } = context;
  const previous = change.operation === 'create' ? null : change.previous;
  const content = change.operation === 'delete' ? { ...change.previous, note: null } : change.content;
  return {
    ...pickContent(content),
    note: content.note || null,
    id: previous?.id ?? createId(),
    babyId,
    loggedBy: previous?.loggedBy ?? userId,
    updatedBy: userId,
    updatedAt: previous ? Math.max(now, previous.updatedAt + 1) : now,
    revisionId: createId(),
    source: 'app',
    deleted: change.operation === 'delete',
  };
}

/** Returns the change that undoes `change`. A tombstone is final, so undoing a delete creates a new event. */
export function invertChange(change: EventChange, revision: BabyEvent): EventChange {
  switch (change.operation) {
    case 'create':
      return { operation: 'delete', previous: revision };
    case 'update':
      return { operation: 'update', previous: revision, content: change.previous };
    case 'delete':
      return { operation: 'create', content: change.previous };
  }
}
