import type { Baby } from '../../domain/baby/baby';
import { getErrorCode } from '../../domain/errors';
import { getEventTime, type BabyEvent } from '../../domain/events/event';
import { getFilteredTypes, type HistoryFilter } from '../../domain/history/historyItems';
import {
  getCoveredInterval,
  getStartOfDays,
  mergeIntoPage,
  PAGE_DAYS,
  type HistoryPage,
} from '../../domain/history/historyPage';
import type { EventCollection } from '../../services/events/eventService';
import { selectCachedCollection } from '../events/eventSelectors';
import type { AppThunk, RootState } from '../types';
import { selectCachedEntries, selectOlderLog, selectOlderLogEnd } from './historySelectors';
import { beginPageLoad, failPageLoad, receivePage } from './historySlice';

function selectCachedRevisions(state: RootState, collections: EventCollection[]): BabyEvent[] {
  return collections.flatMap((collection) =>
    Object.values(selectCachedCollection(state, collection)?.eventsById ?? {}),
  );
}

/** Returns the page that ends at `end`, or null when no event is older. It spans any empty days before `end`. */
function fetchOlderPage(
  baby: Baby,
  filter: HistoryFilter,
  end: number,
): AppThunk<Promise<HistoryPage | null>> {
  return async (_dispatch, getState, { events }) => {
    const collections = getFilteredTypes(filter).map((type) => ({ babyId: baby.id, type }));
    const newestStored = await Promise.all(
      collections.map((collection) => events.fetchPage(collection, end, 1)),
    );
    // A backdated entry may still be in the outbox.
    const olderTimes = [...newestStored.flat(), ...selectCachedEntries(getState(), baby, filter)]
      .map(getEventTime)
      .filter((time) => time < end);
    if (olderTimes.length === 0) return null;

    const interval = { start: getStartOfDays(Math.max(...olderTimes), PAGE_DAYS, baby.timeZone), end };
    const fetched = await Promise.all(
      collections.map((collection) =>
        events.fetchRange(collection, getCoveredInterval(interval, collection.type)),
      ),
    );
    // The cache has the edits that arrived during the fetch, and those that moved an event out of the range.
    const revisions = [...fetched.flat(), ...selectCachedRevisions(getState(), collections)];
    return mergeIntoPage({ ...interval, eventsById: {} }, revisions);
  };
}

/** Loads the next older page, unless one is already loading. A failure is recorded in the log's status. */
export function loadOlderPage(baby: Baby, filter: HistoryFilter): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const log = selectOlderLog(getState(), baby, filter);
    if (log?.status === 'loading') return;
    const request = { baby, filter, end: log?.start ?? selectOlderLogEnd(getState(), baby, filter) };
    dispatch(beginPageLoad(request));
    try {
      const page = await dispatch(fetchOlderPage(baby, filter, request.end));
      dispatch(receivePage({ ...request, page }));
    } catch (error) {
      dispatch(failPageLoad({ ...request, errorCode: getErrorCode(error) }));
    }
  };
}
