import { weakMapMemoize } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit/array';

import type { Baby } from '../../domain/baby/baby';
import { getEventTime, type BabyEvent, type SleepContent } from '../../domain/events/event';
import type { Sleep } from '../../domain/events/sleep';
import { createChunkedList } from '../../domain/history/chunkedList';
import {
  buildHistoryItems,
  FREE_HISTORY_DAYS,
  type HistoryEntry,
  type HistoryFilter,
} from '../../domain/history/historyItems';
import {
  buildPageItems,
  getStartOfDays,
  isCoveredByPage,
  readSleeps,
} from '../../domain/history/historyPage';
import { selectBabyArgument } from '../babies/babySelectors';
import { CACHE_DAYS } from '../events/eventCacheSlice';
import {
  selectDiapers,
  selectFeedings,
  selectIsLogLoaded,
  selectKnownRevision,
  selectOutboxEntries,
  selectSleepEvents,
  selectSleeps,
} from '../events/eventSelectors';
import { selectHasFeature } from '../premium/premiumSelectors';
import { selectNow } from '../runtime/runtimeSlice';
import { createBabySelector } from '../selectorCreators';
import { selectIsOffline } from '../sync/syncSelectors';
import type { RootState } from '../types';
import { getOlderLogKey, mergeIntoPages, type OlderLog } from './historySlice';

/** The cache's remaining days give the oldest sleeps their context, and keep loaded pages valid overnight. */
const RECENT_DAYS = CACHE_DAYS - 4;

/** What follows the listed days. `idle` means that an older page can be requested. */
type HistoryStatus = OlderLog['status'] | 'offline' | 'locked';

const selectFilterArgument = (_state: RootState, _baby: Baby, filter: HistoryFilter) => filter;
const selectHasFullHistory = (state: RootState, baby: Baby) => selectHasFeature(state, baby, 'fullHistory');

export function selectOlderLog(state: RootState, baby: Baby, filter: HistoryFilter): OlderLog | undefined {
  return state.history[getOlderLogKey(baby, filter)];
}

/** Returns the midnight before which days come from pages, and after which they come from the event cache. */
export function selectOlderLogEnd(state: RootState, baby: Baby, filter: HistoryFilter): number {
  return (
    selectOlderLog(state, baby, filter)?.end ?? getStartOfDays(selectNow(state), RECENT_DAYS, baby.timeZone)
  );
}

function selectRecentStart(state: RootState, baby: Baby, filter: HistoryFilter): number {
  return selectHasFullHistory(state, baby)
    ? selectOlderLogEnd(state, baby, filter)
    : getStartOfDays(selectNow(state), FREE_HISTORY_DAYS, baby.timeZone);
}

/** Returns the entries of the event cache and the outbox that match the filter. */
export const selectCachedEntries = createBabySelector(
  [selectSleeps, selectFeedings, selectDiapers, selectFilterArgument],
  (sleep, feeding, diaper, filter): readonly HistoryEntry[] =>
    filter === 'all' ? [...sleep, ...feeding, ...diaper] : { sleep, feeding, diaper }[filter],
);

const selectRecentItems = createBabySelector(
  [selectCachedEntries, selectRecentStart, selectBabyArgument],
  (entries, start, baby) => buildHistoryItems(entries, { start, end: Infinity }, baby.timeZone),
);

const selectOlderPages = createBabySelector(
  [selectOlderLog, selectOutboxEntries],
  (log, entries) =>
    log &&
    mergeIntoPages(
      log,
      entries.map((entry) => entry.revision),
    ),
);

const getPageItems = weakMapMemoize(buildPageItems);

const selectItemsByPage = createBabySelector([selectOlderPages, selectBabyArgument], (pages = [], baby) =>
  pages.map((page) => getPageItems(page, baby)),
);

/** The recent days and each page stay apart, so that a change rebuilds only the part that holds it. */
export const selectHistoryItems = createBabySelector(
  [selectRecentItems, selectItemsByPage, selectHasFullHistory],
  (recentItems, itemsByPage, hasFullHistory) =>
    createChunkedList(hasFullHistory ? [recentItems, ...itemsByPage] : [recentItems]),
);

function selectHasEntriesBeforeRecent(state: RootState, baby: Baby, filter: HistoryFilter): boolean {
  const start = selectRecentStart(state, baby, filter);
  return (
    selectItemsByPage(state, baby, filter).some((items) => items.length > 0) ||
    selectCachedEntries(state, baby, filter).some((entry) => getEventTime(entry) < start)
  );
}

function selectLoadStatus(state: RootState, baby: Baby, filter: HistoryFilter): HistoryStatus {
  const status = selectOlderLog(state, baby, filter)?.status ?? 'idle';
  return status !== 'complete' && selectIsOffline(state) ? 'offline' : status;
}

export function selectHistoryStatus(state: RootState, baby: Baby, filter: HistoryFilter): HistoryStatus {
  if (!selectIsLogLoaded(state, baby)) return selectIsOffline(state) ? 'offline' : 'loading';
  const status = selectLoadStatus(state, baby, filter);
  if (selectHasFullHistory(state, baby)) return status;
  const mayHaveOlderEntries =
    status === 'offline' || status === 'failed' || selectHasEntriesBeforeRecent(state, baby, filter);
  return mayHaveOlderEntries ? 'locked' : status;
}

export function selectIsAnyRefused(state: RootState, events: readonly BabyEvent[]): boolean {
  return events.some(({ id }) => state.outbox.entriesByEventId[id]?.isRefused);
}

/** Returns the cached sleeps together with the loaded older sleeps around each of `sleeps`, oldest first. */
export function selectSleepsAround(state: RootState, baby: Baby, sleeps: readonly SleepContent[]): Sleep[] {
  const olderEvents = Object.values(state.history)
    .flatMap((log) => (log.babyId === baby.id ? log.pages : []))
    .filter((page) => sleeps.some((sleep) => isCoveredByPage(sleep, page)))
    .flatMap((page) => Object.values(page.eventsById))
    .map((event) => selectKnownRevision(state, event));
  if (olderEvents.length === 0) return selectSleeps(state, baby);
  const events = uniqBy([...olderEvents, ...selectSleepEvents(state, baby)], ({ id }) => id);
  return readSleeps(events, baby, selectNow(state));
}
