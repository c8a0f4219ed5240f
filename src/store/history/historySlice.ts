import { createSlice, isAnyOf, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Baby } from '../../domain/baby/baby';
import type { ErrorCode } from '../../domain/errors';
import { getEventTime, type BabyEvent } from '../../domain/events/event';
import { getFilteredTypes, type HistoryFilter } from '../../domain/history/historyItems';
import { mergeIntoPage, SLEEP_CONTEXT_MS, type HistoryPage } from '../../domain/history/historyPage';
import type { Interval } from '../../domain/time/duration';
import { removeBaby } from '../babies/babiesSlice';
import { getCacheStart, receiveRevisions } from '../events/eventCacheSlice';
import { enqueueRevisions } from '../events/outboxSlice';
import { setIsOnline, setNow } from '../runtime/runtimeSlice';
import { setIsDisconnected } from '../sync/syncStatusSlice';

/** The loaded days of one baby and filter from `start` to `end`. The event cache supplies the days after. */
export interface OlderLog extends Interval {
  babyId: string;
  filter: HistoryFilter;
  /** Server-confirmed revisions, newest page first. A selector lays the outbox over them. */
  pages: HistoryPage[];
  status: 'idle' | 'loading' | 'failed' | 'complete';
  errorCode?: ErrorCode;
}

type HistoryState = Record<string, OlderLog>;

/** Identifies the request for the page that ends at `end`. */
interface PageRequest {
  baby: Baby;
  filter: HistoryFilter;
  end: number;
}

/** The zone is part of the key because pages end at its midnights. */
export function getOlderLogKey(baby: Baby, filter: HistoryFilter): string {
  return `${baby.id}:${baby.timeZone}:${filter}`;
}

function isPartOfLog({ babyId, type }: BabyEvent, log: OlderLog): boolean {
  return babyId === log.babyId && getFilteredTypes(log.filter).includes(type);
}

/** Returns `log.pages` itself when none of `revisions` changes a page. */
export function mergeIntoPages(log: OlderLog, revisions: readonly BabyEvent[]): HistoryPage[] {
  const matching = revisions.filter((event) => isPartOfLog(event, log));
  if (matching.length === 0) return log.pages;
  const pages = log.pages.map((page) => mergeIntoPage(page, matching));
  return pages.every((page, index) => page === log.pages[index]) ? log.pages : pages;
}

/** A revision that predates a complete log makes it incomplete again. */
function getStatusAfter(log: OlderLog, revisions: readonly BabyEvent[]): OlderLog['status'] {
  const hasOlderEvent = revisions.some((event) => isPartOfLog(event, log) && getEventTime(event) < log.start);
  return log.status === 'complete' && hasOlderEvent ? 'idle' : log.status;
}

/** Returns nothing when the log was cleared or has advanced since the request began. */
function findRequestedLog(state: HistoryState, { baby, filter, end }: PageRequest): OlderLog | undefined {
  const log = state[getOlderLogKey(baby, filter)];
  return log?.start === end ? log : undefined;
}

function removeLogs(state: HistoryState, shouldRemove: (log: OlderLog) => boolean) {
  for (const [key, log] of Object.entries(state)) if (shouldRemove(log)) delete state[key];
}

const initialState: HistoryState = {};

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    beginPageLoad(state, { payload: { baby, filter, end } }: PayloadAction<PageRequest>) {
      const emptyLog: OlderLog = { babyId: baby.id, filter, start: end, end, pages: [], status: 'idle' };
      const log = (state[getOlderLogKey(baby, filter)] ??= emptyLog);
      log.status = 'loading';
    },
    /** A null `page` means that nothing older exists. */
    receivePage(state, { payload }: PayloadAction<PageRequest & { page: HistoryPage | null }>) {
      const log = findRequestedLog(state, payload);
      if (!log) return;
      log.status = payload.page ? 'idle' : 'complete';
      if (!payload.page) return;
      log.pages.push(payload.page);
      log.start = payload.page.start;
    },
    failPageLoad(state, { payload }: PayloadAction<PageRequest & { errorCode: ErrorCode }>) {
      const log = findRequestedLog(state, payload);
      if (!log) return;
      log.status = 'failed';
      log.errorCode = payload.errorCode;
    },
    clearOlderLogs: () => initialState,
  },
  extraReducers(builder) {
    builder
      .addCase(receiveRevisions, (state, { payload: { revisions } }) => {
        for (const log of Object.values(state)) {
          // Reading the original avoids creating an Immer draft for each page.
          log.pages = mergeIntoPages(original(log) ?? log, revisions);
          log.status = getStatusAfter(log, revisions);
        }
      })
      .addCase(enqueueRevisions, (state, { payload: revisions }) => {
        // A queued revision stays out of the pages, because it may yet be refused and discarded.
        for (const log of Object.values(state)) log.status = getStatusAfter(log, revisions);
      })
      .addCase(removeBaby, (state, { payload }) => removeLogs(state, (log) => log.babyId === payload.babyId))
      .addCase(setNow, (state, { payload: now }) =>
        // After a few days, the event cache no longer reaches back to the log's end.
        removeLogs(state, (log) => log.end - SLEEP_CONTEXT_MS < getCacheStart(now)),
      )
      .addMatcher(isAnyOf(setIsOnline, setIsDisconnected), (state) => {
        for (const log of Object.values(state)) if (log.status === 'failed') log.status = 'idle';
      });
  },
});

export const { beginPageLoad, receivePage, failPageLoad, clearOlderLogs } = historySlice.actions;
