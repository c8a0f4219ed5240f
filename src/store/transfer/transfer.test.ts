import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, createEvent, createSleep, parseTime } from '../../../tests/support/fixtures';
import { generateHuckleberryCsv, parseContents, parseCsv } from '../../../tests/support/importFiles';
import { flushPromises, openTestSession } from '../../../tests/support/session';
import { AppError } from '../../domain/errors';
import { applyEventChanges } from '../events/eventThunks';
import { prepareExport } from './exportThunks';
import { prepareImport, writeImport } from './importThunks';

const baby = createBaby();
const DIAPER = { type: 'diaper', time: parseTime('08:00'), kind: 'wet', note: null };

async function setUpSession(events = []) {
  const services = createFakeServices({ events });
  const session = await openTestSession(services);
  return { services, session, dispatch: session.store.dispatch };
}

describe('import', () => {
  it('keeps every storage row under a tenth of the 2 MB limit during 10,000 rows', async () => {
    const { services, session, dispatch } = await setUpSession();
    const setItem = jest.spyOn(services.storage, 'setItem');
    const plan = await dispatch(prepareImport(baby, await parseCsv(generateHuckleberryCsv(10_000))));

    await dispatch(writeImport(plan));
    await flushPromises();
    await session.close();

    const largestRowLength = Math.max(...setItem.mock.calls.map(([, value]) => value.length));
    expect(services.server.revisions).toHaveLength(10_000);
    expect(largestRowLength).toBeGreaterThan(10_000);
    expect(largestRowLength).toBeLessThan(200_000);
  });

  it('stops after the current batch when it is aborted', async () => {
    const { services, dispatch } = await setUpSession();
    const plan = await dispatch(prepareImport(baby, await parseCsv(generateHuckleberryCsv(250))));
    const controller = new AbortController();

    const write = dispatch(
      writeImport(plan, { signal: controller.signal, onProgress: () => controller.abort() }),
    );

    await expect(write).rejects.toThrow('aborted');
    expect(services.server.revisions).toHaveLength(50);
  });

  it('adds nothing from an export whose event has since moved to another month', async () => {
    const diaper = createEvent({ ...DIAPER, time: parseTime('2026-09-16T08:00') });
    const { dispatch } = await setUpSession([diaper]);
    const { file } = await dispatch(prepareExport(baby));
    dispatch(applyEventChanges(baby.id, [{ operation: 'update', previous: diaper, content: DIAPER }]));
    await flushPromises();

    const plan = await dispatch(prepareImport(baby, await parseCsv(file.text)));

    expect(plan.revisions).toEqual([]);
  });
});

describe('export', () => {
  it('holds each event once when a page ends among events that share a time', async () => {
    const events = Array.from({ length: 700 }, (_, index) =>
      createEvent({ ...DIAPER, time: parseTime('2026-01-01T00:00') + Math.floor(index / 3) }),
    );
    const { dispatch } = await setUpSession(events);

    expect((await dispatch(prepareExport(baby))).summary.totalCount).toBe(700);
  });

  it('holds only the latest revision of an event', async () => {
    const nap = createSleep('10:00', '11:00');
    const edit = { ...nap, updatedBy: 'member', updatedAt: nap.updatedAt + 1, note: 'Edited' };
    const { dispatch } = await setUpSession([edit, nap]);

    const { file } = await dispatch(prepareExport(baby));

    expect(await parseContents(file.text)).toMatchObject([{ note: 'Edited' }]);
  });

  it('leaves out deleted events', async () => {
    const nap = createSleep('10:00', '11:00');
    const { dispatch } = await setUpSession([nap, { ...nap, updatedBy: 'member', deleted: true }]);

    expect(await dispatch(prepareExport(baby))).toBeNull();
  });

  it('includes an event that is still in the outbox', async () => {
    const { services, dispatch } = await setUpSession();
    jest.spyOn(services.events, 'writeRevision').mockReturnValue(new Promise(() => {}));
    dispatch(applyEventChanges(baby.id, [{ operation: 'create', content: DIAPER }]));

    const { file } = await dispatch(prepareExport(baby));

    expect(await parseContents(file.text)).toEqual([DIAPER]);
  });

  it('fails rather than give a partial log when a later query fails', async () => {
    const { services, dispatch } = await setUpSession();
    jest
      .spyOn(services.events, 'fetchPage')
      .mockResolvedValueOnce([createSleep('10:00', '11:00')])
      .mockRejectedValue(new AppError('offline', 'unavailable'));

    await expect(dispatch(prepareExport(baby))).rejects.toMatchObject({ code: 'offline' });
  });
});
