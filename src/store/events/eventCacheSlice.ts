import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { EVENT_TYPES, getEventTime, type BabyEvent } from '../../domain/events/event';
import { isLaterRevision } from '../../domain/events/revision';
import { DAY_MS } from '../../domain/time/duration';
import type { EventCollection } from '../../services/events/eventService';
import { removeBaby } from '../babies/babiesSlice';

export const CACHE_DAYS = 35;

/** The latest server-confirmed revisions of one collection, tombstones included. */
export interface CachedCollection {
  eventsById: Record<string, BabyEvent>;
  /** The `syncedAt` to listen from; null until the first load has finished. */
  cursor: number | null;
}

export type EventCacheState = Record<string, CachedCollection>;

interface ReceivedRevisions extends EventCollection {
  revisions: BabyEvent[];
  /** Omitted for an acknowledged local write, which says nothing about other devices' writes. */
  cursor?: number;
  now: number;
}

export function getCollectionKey({ babyId, type }: EventCollection): string {
  return `${babyId}:${type}`;
}

export function getCacheStart(now: number): number {
  return now - CACHE_DAYS * DAY_MS;
}

function isCacheable(event: BabyEvent, now: number): boolean {
  const isOpenSleep = event.type === 'sleep' && event.end === null && !event.deleted;
  // A recent edit of an old event stays, so that a superseded revision of it cannot take its place.
  const isRecentEdit = event.source === 'app' && event.updatedAt >= getCacheStart(now);
  return getEventTime(event) >= getCacheStart(now) || isOpenSleep || isRecentEdit;
}

function mergeRevisions(cached: Record<string, BabyEvent>, revisions: BabyEvent[], now: number) {
  let merged = cached;
  for (const revision of revisions) {
    const current = merged[revision.id];
    if (current && !isLaterRevision(revision, current)) continue;
    if (merged === cached) merged = { ...cached };
    merged[revision.id] = revision;
  }
  if (merged === cached) return cached;
  for (const event of Object.values(merged)) if (!isCacheable(event, now)) delete merged[event.id];
  return merged;
}

const initialState: EventCacheState = {};

export const eventCacheSlice = createSlice({
  name: 'eventCache',
  initialState,
  reducers: {
    restoreEventCache: (_state, { payload }: PayloadAction<EventCacheState>) => payload,
    receiveRevisions(state, { payload }: PayloadAction<ReceivedRevisions>) {
      const key = getCollectionKey(payload);
      // Reading the original avoids creating an Immer draft for each cached event.
      const cached = original(state)?.[key] ?? { eventsById: {}, cursor: null };
      const eventsById = mergeRevisions(cached.eventsById, payload.revisions, payload.now);
      const cursor =
        payload.cursor === undefined ? cached.cursor : Math.max(cached.cursor ?? 0, payload.cursor);
      if (eventsById !== cached.eventsById || cursor !== cached.cursor) state[key] = { eventsById, cursor };
    },
  },
  extraReducers(builder) {
    builder.addCase(removeBaby, (state, { payload: { babyId } }) => {
      for (const type of EVENT_TYPES) delete state[getCollectionKey({ babyId, type })];
    });
  },
});

export const { restoreEventCache, receiveRevisions } = eventCacheSlice.actions;
