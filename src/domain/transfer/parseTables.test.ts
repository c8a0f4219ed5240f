import { parseTime } from '../../../tests/support/fixtures';
import {
  createHuckleberryCsv,
  generateHuckleberryCsv,
  parseContents,
  parseCsv,
} from '../../../tests/support/importFiles';

const DIAPER_ROW = 'Diaper,2026-09-16 12:40,,,,,Pee,';

it.each([
  ['Sleep,yesterday,2026-09-16 14:00', 'invalidTime'],
  ['Sleep,2026-09-16 13:00,', 'missingEnd'],
  ['Sleep,2026-09-16 13:00,2026-09-16 12:00', 'endBeforeStart'],
  ['Sleep,2026-09-16 13:00,2026-09-16 13:00', 'endBeforeStart'],
  ['Sleep,2026-09-16 13:00,2026-09-17 13:01', 'sleepTooLong'],
  ['Diaper,2027-01-09 12:54,,,,,Pee,', 'timeInFuture'],
  ['Diaper,2026-09-16 12:40,,,,,Purple,', 'unknownValue'],
  ['Feed,2026-09-16 15:24,,,Formula,Bottle,501ml,', 'amountOutOfRange'],
  ['Feed,2026-09-16 15:24,,,Formula,Bottle,n/a,', 'invalidNumber'],
  ['Feed,2026-09-16 15:24,,,04:01R,Breast,,', 'durationOutOfRange'],
  ['Feed,2026-09-16 15:24,,,Formula,Bottle,40,5ml,Shifted', 'malformedRow'],
  [`${DIAPER_ROW}"Unclosed`, 'malformedRow'],
])('skips the row %s as %s, and reads the next', async (row, reason) => {
  expect(await parseCsv(createHuckleberryCsv(row, `${DIAPER_ROW}"Next"`))).toMatchObject({
    skippedRows: [{ line: 2, reason }],
    events: [{ line: 3, content: { note: 'Next' } }],
  });
});

it('counts titles, empty rows and line breaks in notes in a line number', async () => {
  const text = `Title\n${createHuckleberryCsv(`${DIAPER_ROW}"One\nTwo"`, '', 'Pump,2026-09-16 12:00')}`;

  expect((await parseCsv(text)).skippedRows).toMatchObject([{ line: 6 }]);
});

it('lets other tasks run while it parses', async () => {
  const runOtherTask = jest.fn();
  setTimeout(runOtherTask, 0);

  await parseCsv(generateHuckleberryCsv(1000));

  expect(runOtherTask).toHaveBeenCalled();
});

describe('notes', () => {
  const parseNotes = async (...cells) =>
    (await parseContents(createHuckleberryCsv(...cells.map((cell) => DIAPER_ROW + cell)))).map(
      (event) => event.note,
    );

  it('keep their line breaks throughout a long file', async () => {
    expect(await parseNotes(...Array(400).fill('"A\nB\nC"'))).toEqual(Array(400).fill('A\nB\nC'));
  });

  it('keep quotes that the tracker did not escape', async () => {
    expect(await parseNotes('"Said "mama" twice"')).toEqual(['Said "mama" twice']);
  });

  it('keep a space between a comma and a quote', async () => {
    expect(await parseNotes('"Said, ""mama"""')).toEqual(['Said, "mama"']);
  });

  it('are cut to 200 characters', async () => {
    expect(await parseNotes('a'.repeat(201))).toEqual(['a'.repeat(200)]);
  });

  it('are not cut inside a surrogate pair', async () => {
    expect(await parseNotes(`${'a'.repeat(199)}😴`)).toEqual(['a'.repeat(199)]);
  });
});

describe('local times', () => {
  it.each([
    ['an ordinary day', '2026-09-16 13:00,2026-09-16 14:00,01:00', '2026-09-16T18:00', '2026-09-16T19:00'],
    ['a repeated hour', '2026-11-01 01:40,2026-11-01 01:10,00:30', '2026-11-01T06:40', '2026-11-01T07:10'],
    ['the first 01:30', '2026-11-01 00:30,2026-11-01 01:30,00:59', '2026-11-01T05:30', '2026-11-01T06:30'],
    ['the second 01:30', '2026-11-01 00:30,2026-11-01 01:30,01:59', '2026-11-01T05:30', '2026-11-01T07:30'],
    ['a skipped hour', '2026-03-08 02:30,2026-03-08 05:00,', '2026-03-08T08:30', '2026-03-08T10:00'],
  ])("are in the baby's zone: %s in Chicago", async (_description, cells, start, end) => {
    const events = await parseContents(createHuckleberryCsv(`Sleep,${cells}`), {
      timeZone: 'America/Chicago',
    });

    expect(events).toMatchObject([{ start: parseTime(start), end: parseTime(end) }]);
  });
});
