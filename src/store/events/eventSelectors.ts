import { createSelector } from '@reduxjs/toolkit';

import type { Baby } from '../../domain/baby/baby';
import { classifySleeps, getFinalClassificationTime } from '../../domain/events/classifySleeps';
import { combineSleeps } from '../../domain/events/combineSleeps';
import {
  compareEvents,
  EVENT_TYPES,
  type BabyEvent,
  type EventByType,
  type EventType,
} from '../../domain/events/event';
import { isLaterRevision, selectLatestRevision } from '../../domain/events/revision';
import { findRunningSleep, type Sleep } from '../../domain/events/sleep';
import { keepKindsBeforeZoneChange } from '../../domain/events/zoneChange';
import type { EventCollection } from '../../services/events/eventService';
import { selectBabyArgument } from '../babies/babySelectors';
import { selectNow } from '../runtime/runtimeSlice';
import { createBabyListSelector, createBabySelector } from '../selectorCreators';
import type { RootState } from '../types';
import { getCollectionKey, type CachedCollection } from './eventCacheSlice';

export function selectCachedCollection(
  state: RootState,
  collection: EventCollection,
): CachedCollection | undefined {
  return state.eventCache[getCollectionKey(collection)];
}

export const selectOutboxEntries = createSelector(
  [(state: RootState) => state.outbox.entriesByEventId],
  (entries) => Object.values(entries),
);

/** Returns the later of the cached and the queued revision of `event`, if this device holds either. */
export function selectLocalRevision(state: RootState, event: BabyEvent): BabyEvent | undefined {
  const cached = selectCachedCollection(state, event)?.eventsById[event.id];
  const queued = state.outbox.entriesByEventId[event.id]?.revision;
  return cached && queued ? selectLatestRevision([cached, queued]) : (cached ?? queued);
}

/** Returns the latest revision of `event` that this device knows, which may be `event` itself. */
export function selectKnownRevision(state: RootState, event: BabyEvent): BabyEvent {
  return selectLatestRevision([event, selectLocalRevision(state, event) ?? event]);
}

/** True once the baby's recent events have been loaded from the server at least once. */
export function selectIsLogLoaded(state: RootState, baby: Baby): boolean {
  return EVENT_TYPES.every(
    (type) => typeof selectCachedCollection(state, { babyId: baby.id, type })?.cursor === 'number',
  );
}

/** Creates the selector of a baby's live events of `type`, oldest first, with the outbox laid over the cache. */
function createEventsSelector<Type extends EventType>(type: Type) {
  const selectQueued = createBabyListSelector([selectOutboxEntries, selectBabyArgument], (entries, baby) =>
    entries.map((entry) => entry.revision).filter((event) => event.babyId === baby.id && event.type === type),
  );
  const selectCached = (state: RootState, baby: Baby) =>
    selectCachedCollection(state, { babyId: baby.id, type })?.eventsById;

  return createBabyListSelector([selectCached, selectQueued], (cached, queued) => {
    const eventsById = { ...cached };
    for (const revision of queued) {
      const current = eventsById[revision.id];
      if (!current || isLaterRevision(revision, current)) eventsById[revision.id] = revision;
    }
    const events = Object.values(eventsById).filter((event) => !event.deleted);
    return events.sort(compareEvents) as EventByType[Type][];
  });
}

export const selectSleepEvents = createEventsSelector('sleep');
export const selectFeedings = createEventsSelector('feeding');
export const selectDiapers = createEventsSelector('diaper');

const selectCombinedSleeps = createBabySelector([selectSleepEvents, selectBabyArgument], (events, baby) =>
  keepKindsBeforeZoneChange(combineSleeps(events), baby),
);

const selectFinalClassificationTime = createBabySelector([selectCombinedSleeps], getFinalClassificationTime);

/** Stops advancing once every kind is final, so that the clock's tick then reclassifies nothing. */
function selectClassificationTime(state: RootState, baby: Baby): number {
  return Math.min(selectNow(state), selectFinalClassificationTime(state, baby));
}

export const selectSleeps = createBabyListSelector(
  [selectCombinedSleeps, selectBabyArgument, selectClassificationTime],
  (sleeps, baby, now): Sleep[] => classifySleeps(sleeps, baby, now),
);

export function selectRunningSleep(state: RootState, baby: Baby): Sleep | undefined {
  return findRunningSleep(selectSleeps(state, baby));
}

export function selectForgottenSleep(state: RootState, baby: Baby): Sleep | undefined {
  return selectSleeps(state, baby).findLast((sleep) => sleep.isForgotten);
}
