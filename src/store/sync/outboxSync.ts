import { getErrorCode, type ErrorCode } from '../../domain/errors';
import type { BabyEvent } from '../../domain/events/event';
import { isLaterRevision } from '../../domain/events/revision';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { selectCachedCollection } from '../events/eventSelectors';
import { applyServerRevisions } from '../events/eventThunks';
import { setRevisionRefused } from '../events/outboxSlice';
import { observeStore } from '../observeStore';
import { selectIsOnline } from '../runtime/runtimeSlice';
import type { SessionContext } from '../types';
import { getRetryDelayMs } from './retry';
import { selectWaitingRevisions } from './syncSelectors';

const REFUSAL_CODES: ErrorCode[] = ['permissionDenied', 'invalidInput'];

/** Writes `revision`, and returns the revisions of its event that the server is then known to hold. */
async function uploadRevision(
  { store, services: { events } }: SessionContext,
  revision: BabyEvent,
): Promise<BabyEvent[]> {
  const collection = { babyId: revision.babyId, type: revision.type };
  const confirmed = selectCachedCollection(store.getState(), collection)?.eventsById[revision.id];
  if (confirmed && !isLaterRevision(revision, confirmed)) return [confirmed];
  try {
    await events.writeRevision(revision);
    return [revision];
  } catch (error) {
    if (!REFUSAL_CODES.includes(getErrorCode(error))) throw error;
    // A stale write finds its successor here. After a sign-out or a revocation this read fails as well.
    return events.fetchRevisions(collection, revision.id);
  }
}

/** Sends queued revisions, with one write in flight per event and no retry limit. */
export function startOutboxSync(context: SessionContext): Unsubscribe {
  const { store } = context;
  const busyEventIds = new Set<string>();
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isActive = true;

  function releaseEvent(eventId: string) {
    retryTimers.delete(eventId);
    busyEventIds.delete(eventId);
    flushOutbox();
  }

  function handleResponse(revision: BabyEvent, serverRevisions: BabyEvent[]) {
    const { id, babyId, type } = revision;
    const isQueued = () => id in store.getState().outbox.entriesByEventId;
    // Without an entry, a listener has settled the event or the baby has been wiped.
    if (isQueued()) store.dispatch(applyServerRevisions({ babyId, type, revisions: serverRevisions }));
    // The server neither holds nor has superseded a `revision` that is still queued.
    if (isQueued()) store.dispatch(setRevisionRefused({ revision, isRefused: true }));
    failureCounts.delete(id);
    releaseEvent(id);
  }

  function scheduleRetry(eventId: string) {
    const failureCount = failureCounts.get(eventId) ?? 0;
    failureCounts.set(eventId, failureCount + 1);
    retryTimers.set(
      eventId,
      setTimeout(() => releaseEvent(eventId), getRetryDelayMs(failureCount)),
    );
  }

  function flushOutbox() {
    if (!selectIsOnline(store.getState())) return;
    for (const revision of selectWaitingRevisions(store.getState())) {
      if (busyEventIds.has(revision.id)) continue;
      busyEventIds.add(revision.id);
      uploadRevision(context, revision).then(
        (serverRevisions) => isActive && handleResponse(revision, serverRevisions),
        () => isActive && scheduleRetry(revision.id),
      );
    }
  }

  return combineSubscriptions([
    observeStore(store, selectWaitingRevisions, flushOutbox),
    observeStore(store, selectIsOnline, flushOutbox),
    () => {
      isActive = false;
      retryTimers.forEach((timer) => clearTimeout(timer));
    },
  ]);
}
