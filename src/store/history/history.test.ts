import { createDiaper, createFeeding } from '../../../tests/support/careEvents';
import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, createSleep, parseTime, TODAY } from '../../../tests/support/fixtures';
import { flushPromises, openTestSession } from '../../../tests/support/session';
import { listDatesUntil } from '../../domain/amount/calendarDays';
import { addDays } from '../../domain/time/calendar';
import { removeBaby } from '../babies/babiesSlice';
import { selectOutboxEntries } from '../events/eventSelectors';
import { applyEventChanges } from '../events/eventThunks';
import { dequeueRevision } from '../events/outboxSlice';
import { setNow } from '../runtime/runtimeSlice';
import { selectHistoryItems, selectHistoryStatus } from './historySelectors';
import { clearOlderLogs } from './historySlice';
import { loadOlderPage } from './historyThunks';

async function openHistory(events, { baby = createBaby(), filter = 'all' } = {}) {
  const services = createFakeServices({ events, babies: [baby] });
  const { store } = await openTestSession(services);
  const getItems = () => selectHistoryItems(store.getState(), baby, filter);
  const getStatus = () => selectHistoryStatus(store.getState(), baby, filter);
  const loadPage = () => store.dispatch(loadOlderPage(baby, filter));
  return {
    services,
    store,
    getItems,
    getStatus,
    loadPage,
    getEntries: () =>
      getItems()
        .chunks.flatMap(({ items }) => items)
        .filter(({ type }) => type !== 'day'),
    async loadAllPages() {
      while (getStatus() === 'idle') await loadPage();
    },
    async applyChange(change) {
      store.dispatch(applyEventChanges(baby.id, [change]));
      await flushPromises();
    },
  };
}

async function openLoadedHistory(events, options) {
  const history = await openHistory(events, options);
  await history.loadAllPages();
  return history;
}

const createMemberRevision = (event, fields) => ({
  ...event,
  updatedBy: 'member',
  updatedAt: parseTime('12:00'),
  revisionId: 'member-revision',
  ...fields,
});

const oldDiaper = createDiaper('2026-10-01T09:00');

describe('paging', () => {
  const dates = listDatesUntil(TODAY, 100);

  it('lists each event of 100 days once, newest first', async () => {
    const events = dates.map((date) => createDiaper(`${date}T00:00`));

    const history = await openLoadedHistory(events);

    expect(history.getEntries()).toEqual([...events].reverse());
  });

  it('combines overlapping sleeps across page boundaries', async () => {
    const events = dates.flatMap((date) => [
      createSleep(`${addDays(date, -1)}T23:50`, `${date}T06:00`),
      createSleep(`${date}T00:05`, `${date}T06:10`),
    ]);

    const history = await openLoadedHistory(events);

    expect(history.getEntries().map((sleep) => sleep.sourceEvents.length)).toEqual(Array(100).fill(2));
  });

  it('crosses an empty year in one page', async () => {
    const history = await openHistory([createDiaper('2025-10-01T09:00')]);

    await history.loadPage();

    expect(history.getEntries()).toHaveLength(1);
  });

  it('continues past a page that has only tombstones', async () => {
    const history = await openLoadedHistory([oldDiaper, createDiaper('2026-11-15T09:00', { deleted: true })]);

    expect(history.getEntries()).toEqual([oldDiaper]);
  });

  it('completes at once when only other types are older', async () => {
    const history = await openHistory([oldDiaper], { filter: 'feeding' });

    await history.loadPage();

    expect(history.getStatus()).toBe('complete');
  });

  it('ignores a superseded revision of an event that has moved to today', async () => {
    const moved = createMemberRevision(oldDiaper, { time: parseTime('09:00') });

    const history = await openLoadedHistory([oldDiaper, moved]);

    expect(history.getEntries()).toEqual([moved]);
  });

  it('can load again after a failure and a reconnection', async () => {
    const history = await openHistory([oldDiaper]);
    jest.spyOn(history.services.events, 'fetchRange').mockRejectedValueOnce(new Error('internal'));
    await history.loadPage();

    history.services.network.setIsOnline(false);
    history.services.network.setIsOnline(true);
    await history.loadAllPages();

    expect(history.getEntries()).toEqual([oldDiaper]);
  });

  it('drops a page that arrives after the logs were cleared', async () => {
    const history = await openHistory([oldDiaper]);
    const request = history.loadPage();

    history.store.dispatch(clearOlderLogs());
    await request;

    expect(history.store.getState().history).toEqual({});
  });

  it('still lists an event that left the cache while the app stayed open', async () => {
    const expiring = createDiaper('2026-12-12T09:00');
    const history = await openLoadedHistory([expiring]);

    history.services.clock.setNow(parseTime('2027-01-20T12:00'));
    await history.applyChange({ operation: 'create', content: createDiaper('2027-01-20T12:00') });
    await history.loadAllPages();

    expect(history.getEntries()).toContainEqual(expiring);
  });
});

describe('changes to old events', () => {
  const noteEdit = { operation: 'update', previous: oldDiaper, content: { ...oldDiaper, note: 'Rash' } };

  it.each([true, false])('shows an own edit when isOnline is %s', async (isOnline) => {
    const history = await openLoadedHistory([oldDiaper]);
    history.services.network.setIsOnline(isOnline);

    await history.applyChange(noteEdit);

    expect(history.getEntries()).toMatchObject([{ note: 'Rash' }]);
  });

  it('restores the stored revision when a queued edit is discarded', async () => {
    const { store, services, applyChange, getEntries } = await openLoadedHistory([oldDiaper]);
    services.network.setIsOnline(false);
    await applyChange(noteEdit);

    store.dispatch(dequeueRevision(selectOutboxEntries(store.getState())[0].revision));

    expect(getEntries()).toEqual([oldDiaper]);
  });

  it('removes an event that another caregiver deletes', async () => {
    const history = await openLoadedHistory([oldDiaper]);

    await history.services.events.writeRevision(createMemberRevision(oldDiaper, { deleted: true }));
    await flushPromises();

    expect(history.getEntries()).toEqual([]);
  });

  it.each(['09:00', '2026-11-20T09:00', '2026-08-25T09:00'])(
    'lists an event once after it moves to %s',
    async (time) => {
      const history = await openLoadedHistory([oldDiaper]);

      await history.applyChange({ ...noteEdit, content: { ...oldDiaper, time: parseTime(time) } });
      await history.loadAllPages();

      expect(history.getEntries()).toMatchObject([{ time: parseTime(time) }]);
    },
  );

  it('ignores the events of another baby', async () => {
    const history = await openLoadedHistory([oldDiaper]);

    history.store.dispatch(applyEventChanges('twin', [{ operation: 'create', content: oldDiaper }]));

    expect(history.getEntries()).toEqual([oldDiaper]);
  });

  it('wipes the pages of a removed baby', async () => {
    const { store } = await openLoadedHistory([oldDiaper]);

    store.dispatch(removeBaby({ babyId: 'baby', isRevoked: true }));

    expect(store.getState().history).toEqual({});
  });
});

describe('memoization', () => {
  it('keeps the older items when an event is logged', async () => {
    const history = await openLoadedHistory([oldDiaper]);
    const olderItems = history.getItems().chunks.at(-1).items;

    await history.applyChange({ operation: 'create', content: createFeeding('12:00') });

    expect(history.getItems().chunks.at(-1).items).toBe(olderItems);
  });

  it('keeps all items on a minute tick during a sleep', async () => {
    const history = await openLoadedHistory([oldDiaper, createSleep('12:30', null)]);
    const items = history.getItems();

    history.store.dispatch(setNow(parseTime('12:49')));

    expect(history.getItems()).toBe(items);
  });
});

describe('without Premium', () => {
  const baby = createBaby({ premiumExpiresAt: null });
  const seventhDayDiaper = createDiaper('2027-01-03T00:00');
  const eighthDayDiaper = createDiaper('2027-01-02T23:59');

  it('lists the last 7 days', async () => {
    const history = await openLoadedHistory([seventhDayDiaper, eighthDayDiaper], { baby });

    expect(history.getEntries()).toEqual([seventhDayDiaper]);
  });

  it('lists no loaded page', async () => {
    const history = await openLoadedHistory([oldDiaper], { baby });

    expect(history.getEntries()).toEqual([]);
  });

  it.each([
    ['within 7 days', 'complete', seventhDayDiaper],
    ['older and cached', 'locked', eighthDayDiaper],
    ['older than the cache', 'locked', oldDiaper],
  ])('when the only event is %s, has the status %s', async (_description, expectedStatus, event) => {
    const history = await openLoadedHistory([event], { baby });

    expect(history.getStatus()).toBe(expectedStatus);
  });
});
