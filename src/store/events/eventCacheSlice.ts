import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { EVENT_TYPES, getEventTime, type BabyEvent } from '../../domain/events/event';
import { isLaterRevision } from '../../domain/events/revision';
import { DAY_MS } from '../../domain/time/duration';
import type { EventCollection } from '../../services/events/eventService';
import { removeBaby } from '../babies/babiesSlice';
import { advanceCursors, INITIAL_CURSORS, type CursorUpdate, type SyncCursors } from './syncCursors';

export const CACHE_DAYS = 35;

type EventsById = Record<string, BabyEvent>;

/** The latest server-confirmed revisions of one collection, tombstones included. */
export interface CachedCollection extends SyncCursors {
  eventsById: EventsById;
  /** Events before this instant may have been evicted. */
  start: number;
}

export type EventCacheState = Record<string, CachedCollection>;

/** An acknowledged local write has no cursor, because it says nothing about other devices' writes. */
export interface ServerRevisions extends EventCollection, CursorUpdate {
  revisions: BabyEvent[];
  /** True when `revisions` holds every recent event and every open sleep. */
  isInitialLoad?: boolean;
}

export const EMPTY_COLLECTION: CachedCollection = { ...INITIAL_CURSORS, eventsById: {}, start: 0 };

export function getCollectionKey({ babyId, type }: EventCollection): string {
  return `${babyId}:${type}`;
}

export function getCachedBabyIds(cache: EventCacheState): string[] {
  return Object.keys(cache).map((key) => key.slice(0, key.lastIndexOf(':')));
}

export function getCacheStart(now: number): number {
  return now - CACHE_DAYS * DAY_MS;
}

function isRecent(event: BabyEvent, start: number): boolean {
  // A recent edit of an old event counts, so that a superseded revision of it cannot take its place.
  return getEventTime(event) >= start || (event.source === 'app' && event.updatedAt >= start);
}

function isOpenSleep(event: BabyEvent): boolean {
  return event.type === 'sleep' && event.end === null && !event.deleted;
}

function pickRecentEvents(eventsById: EventsById, start: number): EventsById {
  return Object.fromEntries(Object.entries(eventsById).filter(([, event]) => isRecent(event, start)));
}

/** Returns `cached` itself when no revision is later than the cached one. */
function mergeRevisions(cached: EventsById, revisions: BabyEvent[], start: number): EventsById {
  let merged = cached;
  for (const revision of revisions) {
    const current = merged[revision.id];
    if (current && !isLaterRevision(revision, current)) continue;
    if (merged === cached) merged = { ...cached };
    merged[revision.id] = revision;
  }
  if (merged === cached) return cached;
  for (const event of Object.values(merged)) {
    if (!isRecent(event, start) && !isOpenSleep(event)) delete merged[event.id];
  }
  // Immer does not traverse a frozen object.
  return Object.freeze(merged);
}

const initialState: EventCacheState = {};

export const eventCacheSlice = createSlice({
  name: 'eventCache',
  initialState,
  reducers: {
    restoreEventCache: (_state, { payload }: PayloadAction<EventCacheState>) => payload,
    receiveRevisions(state, { payload }: PayloadAction<ServerRevisions & { now: number }>) {
      const { revisions, isInitialLoad, now } = payload;
      const key = getCollectionKey(payload);
      const start = getCacheStart(now);
      // Reading the original avoids creating an Immer draft for each cached event.
      const cached = original(state)?.[key] ?? EMPTY_COLLECTION;
      // An old open sleep that an initial load lacks has been ended or deleted.
      const baseEvents = isInitialLoad ? pickRecentEvents(cached.eventsById, start) : cached.eventsById;
      const updated = {
        ...cached,
        ...advanceCursors(cached, payload, now),
        eventsById: mergeRevisions(baseEvents, revisions, start),
      };
      if (shallowEqual(updated, cached)) return;
      state[key] = { ...updated, start: isInitialLoad ? start : Math.max(cached.start, start) };
    },
  },
  extraReducers(builder) {
    builder.addCase(removeBaby, (state, { payload: { babyId } }) => {
      for (const type of EVENT_TYPES) delete state[getCollectionKey({ babyId, type })];
    });
  },
});

export const { restoreEventCache, receiveRevisions } = eventCacheSlice.actions;
