import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BabyEvent } from '../../domain/events/event';
import { isLaterRevision } from '../../domain/events/revision';
import { removeBaby } from '../babies/babiesSlice';
import { receiveRevisions } from './eventCacheSlice';

interface OutboxEntry {
  revision: BabyEvent;
  /** True after the server refused the write. The entry then waits for the user to retry or discard it. */
  isRefused: boolean;
}

interface OutboxState {
  /** The latest unsent revision of each event. */
  entriesByEventId: Record<string, OutboxEntry>;
}

const initialState: OutboxState = { entriesByEventId: {} };

/** Returns the entry that holds exactly `revision`, and nothing if a later edit has replaced it. */
function findEntry(state: OutboxState, revision: BabyEvent): OutboxEntry | undefined {
  const entry = state.entriesByEventId[revision.id];
  return entry?.revision.revisionId === revision.revisionId ? entry : undefined;
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    enqueueRevisions(state, { payload: revisions }: PayloadAction<BabyEvent[]>) {
      for (const revision of revisions) {
        const queued = state.entriesByEventId[revision.id]?.revision;
        if (queued && isLaterRevision(queued, revision)) continue;
        state.entriesByEventId[revision.id] = { revision, isRefused: false };
      }
    },
    dequeueRevision(state, { payload: revision }: PayloadAction<BabyEvent>) {
      if (findEntry(state, revision)) delete state.entriesByEventId[revision.id];
    },
    setRevisionRefused(state, { payload: { revision, isRefused } }: PayloadAction<OutboxEntry>) {
      const entry = findEntry(state, revision);
      if (entry) entry.isRefused = isRefused;
    },
  },
  extraReducers(builder) {
    // A revision that the server holds, or has superseded, needs no sending.
    builder.addCase(receiveRevisions, (state, { payload: { revisions } }) => {
      for (const confirmed of revisions) {
        const queued = state.entriesByEventId[confirmed.id]?.revision;
        if (queued && !isLaterRevision(queued, confirmed)) delete state.entriesByEventId[confirmed.id];
      }
    });
    builder.addCase(removeBaby, (state, { payload: { babyId } }) => {
      for (const { revision } of Object.values(state.entriesByEventId)) {
        if (revision.babyId === babyId) delete state.entriesByEventId[revision.id];
      }
    });
  },
});

export const { enqueueRevisions, dequeueRevision, setRevisionRefused } = outboxSlice.actions;
