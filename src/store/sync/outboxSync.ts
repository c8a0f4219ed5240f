import { getErrorCode } from '../../domain/errors';
import type { BabyEvent } from '../../domain/events/event';
import { isLaterRevision } from '../../domain/events/revision';
import { combineSubscriptions, type Unsubscribe } from '../../services/subscription';
import { receiveRevisions } from '../events/eventCacheSlice';
import { selectCachedCollection, selectOutboxEntries } from '../events/eventSelectors';
import { dequeueRevision, setRevisionRefused } from '../events/outboxSlice';
import { observeStore } from '../observeStore';
import { selectIsOnline } from '../runtime/runtimeSlice';
import type { SessionContext } from '../types';
import { getRetryDelayMs } from './retry';

/** Sends queued revisions, with one write in flight per event and no retry limit. */
export function startOutboxSync({ store, services }: SessionContext): Unsubscribe {
  const busyEventIds = new Set<string>();
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let isActive = true;

  function releaseEvent(eventId: string) {
    retryTimers.delete(eventId);
    busyEventIds.delete(eventId);
    flushOutbox();
  }

  function handleAcknowledgement(revision: BabyEvent) {
    const { id, babyId, type } = revision;
    failureCounts.delete(id);
    store.dispatch(receiveRevisions({ babyId, type, revisions: [revision], now: services.clock.getNow() }));
    store.dispatch(dequeueRevision(revision));
    releaseEvent(id);
  }

  function handleFailure(revision: BabyEvent, error: unknown) {
    const code = getErrorCode(error);
    if (code === 'permissionDenied' || code === 'invalidInput') {
      store.dispatch(setRevisionRefused({ revision, isRefused: true }));
      releaseEvent(revision.id);
      return;
    }
    const failureCount = failureCounts.get(revision.id) ?? 0;
    failureCounts.set(revision.id, failureCount + 1);
    retryTimers.set(
      revision.id,
      setTimeout(() => releaseEvent(revision.id), getRetryDelayMs(failureCount)),
    );
  }

  function sendRevision(revision: BabyEvent) {
    busyEventIds.add(revision.id);
    services.events.writeRevision(revision).then(
      () => isActive && handleAcknowledgement(revision),
      (error: unknown) => isActive && handleFailure(revision, error),
    );
  }

  function flushOutbox() {
    const state = store.getState();
    for (const { revision, isRefused } of selectOutboxEntries(state)) {
      const confirmed = selectCachedCollection(state, revision)?.eventsById[revision.id];
      if (confirmed && !isLaterRevision(revision, confirmed)) store.dispatch(dequeueRevision(revision));
      else if (!isRefused && !busyEventIds.has(revision.id) && selectIsOnline(state)) sendRevision(revision);
    }
  }

  return combineSubscriptions([
    observeStore(store, selectOutboxEntries, flushOutbox),
    observeStore(store, selectIsOnline, flushOutbox),
    observeStore(store, (state) => state.eventCache, flushOutbox),
    () => {
      isActive = false;
      retryTimers.forEach((timer) => clearTimeout(timer));
    },
  ]);
}
