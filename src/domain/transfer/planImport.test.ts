import { createDiaper } from '../../../tests/support/careEvents';
import { createBaby, createSleep, MEMBER, parseTime } from '../../../tests/support/fixtures';
import {
  createHuckleberryCsv,
  generateHuckleberryCsv,
  parseCsv,
  readFixture,
} from '../../../tests/support/importFiles';
import { classifySleeps } from '../events/classifySleeps';
import { combineSleeps } from '../events/combineSleeps';
import { planImport } from './planImport';

const NOW = parseTime('12:48');
const NAP = createHuckleberryCsv('Sleep,2027-01-09 10:00,2027-01-09 11:00');
const OVERLAPPING_NAPS = createHuckleberryCsv(
  'Sleep,2027-01-09 10:45,2027-01-09 11:30,,,,,Crib',
  'Sleep,2027-01-09 10:00,2027-01-09 11:00,,,,,Car',
);
const RUNNING_SLEEP = 'Type,Kind,Start,End,Duration (min),Amount (ml)\nsleep,nap,2027-01-09T12:30:00Z,,,';

async function planCsv(text, loggedRevisions = [], baby = createBaby()) {
  const parsed = await parseCsv(text, { timeZone: baby.timeZone });
  return planImport(parsed, loggedRevisions, { baby, userId: MEMBER.id, now: NOW });
}

it("makes the events the importing caregiver's own", async () => {
  expect((await planCsv(NAP)).revisions).toMatchObject([
    { babyId: 'baby', loggedBy: 'member', updatedBy: 'member', source: 'import' },
  ]);
});

it('summarizes the counts by type and the date span', async () => {
  expect((await planCsv(readFixture('huckleberry'))).summary).toEqual({
    counts: { sleep: 2, feeding: 5, diaper: 1 },
    totalCount: 8,
    firstTime: parseTime('2026-09-03T08:00'),
    lastTime: parseTime('2026-09-16T19:30'),
  });
});

describe('sleeps', () => {
  it('follow the nap-or-night rule, whatever the file calls them', async () => {
    const text =
      'child_id,start,nap,end\n1,2027-01-08 13:00,0,2027-01-08 14:00\n1,2027-01-08 18:00,1,2027-01-09 06:30';

    expect((await planCsv(text)).revisions).toMatchObject([
      { start: parseTime('yesterday 18:00'), kind: 'night' },
      { start: parseTime('yesterday 13:00'), kind: 'nap' },
    ]);
  });

  it('get the same kinds in chunks as in one pass', async () => {
    const { revisions } = await planCsv(generateHuckleberryCsv(1800));
    const sleeps = revisions.filter((event) => event.type === 'sleep').reverse();

    expect(classifySleeps(sleeps, createBaby(), NOW)).toMatchObject(sleeps);
  });

  it('merge when they overlap, with both notes', async () => {
    expect(await planCsv(OVERLAPPING_NAPS)).toMatchObject({
      revisions: [{ start: parseTime('10:00'), end: parseTime('11:30'), note: 'Car\nCrib' }],
      mergedCount: 1,
    });
  });

  it('stay separate when their union would exceed 24 hours', async () => {
    const text = createHuckleberryCsv(
      'Sleep,2027-01-07 08:00,2027-01-08 07:00',
      'Sleep,2027-01-08 06:00,2027-01-08 09:00',
    );

    expect((await planCsv(text)).revisions).toHaveLength(2);
  });

  it('read as one with a typed sleep that they overlap', async () => {
    const typedSleep = createSleep('10:45', '11:30');

    const { revisions } = await planCsv(NAP, [typedSleep]);

    expect(combineSleeps([...revisions, typedSleep])).toMatchObject([
      { start: parseTime('10:00'), end: parseTime('11:30') },
    ]);
  });

  it('are skipped when they would be a second running sleep', async () => {
    expect(await planCsv(RUNNING_SLEEP, [createSleep('11:00', null)])).toMatchObject({
      revisions: [],
      skippedRows: [{ line: 2, reason: 'sleepAlreadyRunning' }],
    });
  });
});

describe('rows in the same minute', () => {
  const BOTTLE_ROW = 'Feed,2027-01-09 08:00,,,Formula,Bottle,60ml,';

  it('are added once when they are equal', async () => {
    expect(await planCsv(createHuckleberryCsv(BOTTLE_ROW, BOTTLE_ROW))).toMatchObject({
      summary: { totalCount: 1 },
      skippedRows: [{ line: 3, reason: 'duplicate' }],
    });
  });

  it.each([
    ['amount', 'Feed,2027-01-09 08:00,,,Formula,Bottle,30ml,'],
    ['milk', 'Feed,2027-01-09 08:00,,,Breast Milk,Bottle,60ml,'],
    ['note', `${BOTTLE_ROW}Top-up`],
  ])('are both added when the %s differs', async (_field, row) => {
    expect((await planCsv(createHuckleberryCsv(BOTTLE_ROW, row))).summary.totalCount).toBe(2);
  });
});

describe('an event that was logged in both apps', () => {
  it('is not added when the typed one has the same minute and kind', async () => {
    const typedDiaper = createDiaper('08:00:40');

    const plan = await planCsv(createHuckleberryCsv('Diaper,2027-01-09 08:00,,,,,Pee,'), [typedDiaper]);

    expect(plan).toMatchObject({ summary: null, existingCount: 1 });
  });

  it('is not added when a typed sleep contains it', async () => {
    expect(await planCsv(NAP, [createSleep('09:58', '11:02')])).toMatchObject({ summary: null });
  });

  it('is added when it has a note that the typed sleep lacks', async () => {
    expect((await planCsv(OVERLAPPING_NAPS, [createSleep('09:00', '12:00')])).summary.totalCount).toBe(1);
  });

  it('is not added by a second import after the typed one was shortened', async () => {
    const { revisions } = await planCsv(NAP, [createSleep('10:00', '11:00')]);

    expect((await planCsv(NAP, [...revisions, createSleep('10:00', '10:20')])).revisions).toEqual([]);
  });
});

describe('a second import', () => {
  it.each([
    ['unchanged', {}],
    ['edited', { end: parseTime('10:20'), source: 'app' }],
    ['deleted', { deleted: true, note: null, source: 'app' }],
  ])('writes nothing for a merged sleep that is %s', async (_state, changes) => {
    const [revision] = (await planCsv(OVERLAPPING_NAPS)).revisions;

    const plan = await planCsv(OVERLAPPING_NAPS, [{ ...revision, ...changes }]);

    expect(plan).toMatchObject({ revisions: [], existingCount: 1 });
  });

  it('writes exactly what an interrupted one left out', async () => {
    const { revisions } = await planCsv(readFixture('huckleberry'));

    const plan = await planCsv(readFixture('huckleberry'), revisions.slice(0, 3));

    expect(plan.revisions).toEqual(revisions.slice(3));
  });

  it("writes nothing after the baby's time zone has changed", async () => {
    const { revisions } = await planCsv(NAP);

    expect((await planCsv(NAP, revisions, createBaby({ timeZone: 'Asia/Tokyo' }))).revisions).toEqual([]);
  });

  it('gives a twin the same event under another id', async () => {
    const [first] = (await planCsv(NAP)).revisions;

    const [second] = (await planCsv(NAP, [], createBaby({ id: 'twin' }))).revisions;

    expect(second).toMatchObject({ babyId: 'twin', start: first.start });
    expect(second.id).not.toBe(first.id);
  });
});
