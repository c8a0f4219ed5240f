import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BabyEvent } from '../../domain/events/event';
import { removeBaby } from '../babies/babiesSlice';

export interface OutboxEntry {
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
      for (const revision of revisions) state.entriesByEventId[revision.id] = { revision, isRefused: false };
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
    builder.addCase(removeBaby, (state, { payload: { babyId } }) => {
      for (const { revision } of Object.values(state.entriesByEventId)) {
        if (revision.babyId === babyId) delete state.entriesByEventId[revision.id];
      }
    });
  },
});

export const { enqueueRevisions, dequeueRevision, setRevisionRefused } = outboxSlice.actions;
