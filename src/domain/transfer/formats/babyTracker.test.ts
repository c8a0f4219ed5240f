import { parseTime } from '../../../../tests/support/fixtures';
import { parseContents, parseCsv, readFixture } from '../../../../tests/support/importFiles';

const SLEEP_HEADER = 'Baby,Time,Duration (min),Note';
const NURSING_HEADER =
  'Baby,Time,Start Side,Left duration (min),Right duration (min),Total Duration (min),Note';
const DIAPER_HEADER = 'Baby,Time,Status,Note';

const createCsv = (header, cells) => `${header}\nMila,"9/16/26, 13:00",${cells}`;

it.each([SLEEP_HEADER, 'Baby,Time,Duration(minutes),Note'])('reads a sleep under %s', async (header) => {
  expect(await parseContents(createCsv(header, '66,Car'))).toMatchObject([
    { start: parseTime('2026-09-16T13:00'), end: parseTime('2026-09-16T14:06'), note: 'Car' },
  ]);
});

it('accepts a row without its empty last cell', async () => {
  expect(await parseContents(createCsv(SLEEP_HEADER, '66'))).toMatchObject([{ type: 'sleep', note: null }]);
});

it.each(['', '0'])('skips a sleep with the duration "%s"', async (duration) => {
  const { skippedRows } = await parseCsv(createCsv(SLEEP_HEADER, duration));

  expect(skippedRows).toMatchObject([{ line: 2, reason: 'missingEnd' }]);
});

it('starts the second side when the first ends', async () => {
  expect(await parseContents(createCsv(NURSING_HEADER, 'Right,6,7,13'))).toMatchObject([
    { kind: 'breastRight', time: parseTime('2026-09-16T13:00'), durationMin: 7 },
    { kind: 'breastLeft', time: parseTime('2026-09-16T13:07'), durationMin: 6 },
  ]);
});

it('uses the sides when the nursing total is 0', async () => {
  const events = await parseContents(readFixture('babyTrackerNursing'));

  expect(events.at(-1)).toMatchObject({ kind: 'breastRight', durationMin: 11 });
});

it('gives the total to the start side when the sides are empty', async () => {
  expect(await parseContents(createCsv(NURSING_HEADER, 'Left,,,12'))).toMatchObject([
    { kind: 'breastLeft', durationMin: 12 },
  ]);
});

it('skips nursing that names no side', async () => {
  const { skippedRows } = await parseCsv(createCsv(NURSING_HEADER, ',,,12'));

  expect(skippedRows).toMatchObject([{ reason: 'missingSide' }]);
});

it.each([
  ['Amount (ml)', '15', 15],
  ['Amount (oz.)', '4.5', 133],
  ['Amount', '4.5 oz', 133],
])('reads a bottle under %s', async (column, amount, amountMl) => {
  expect(await parseContents(createCsv(`Baby,Time,${column},Note`, amount))).toMatchObject([
    { kind: 'bottle', amountMl },
  ]);
});

it.each([
  ['Wet', 'wet'],
  ['Dirty', 'dirty'],
  ['Mixed', 'both'],
])('reads the diaper status %s', async (status, kind) => {
  expect(await parseContents(createCsv(DIAPER_HEADER, status))).toMatchObject([{ kind }]);
});

it('skips a dry diaper', async () => {
  const { skippedRows } = await parseCsv(createCsv(DIAPER_HEADER, 'Dry'));

  expect(skippedRows).toMatchObject([{ reason: 'dryDiaper' }]);
});

it("finds the date order of each of a family's files separately", async () => {
  const events = await parseContents([readFixture('babyTrackerNursing'), readFixture('babyTrackerBottle')]);

  expect([events[3].time, events[5].time]).toEqual([
    parseTime('2026-09-03T12:05'),
    parseTime('2026-09-03T08:00'),
  ]);
});
