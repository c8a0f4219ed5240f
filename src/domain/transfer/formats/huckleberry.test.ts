import { parseTime } from '../../../../tests/support/fixtures';
import {
  createHuckleberryCsv,
  HUCKLEBERRY_HEADER,
  parseContents,
  parseCsv,
  readFixture,
} from '../../../../tests/support/importFiles';

const parseRow = (row) => parseContents(createHuckleberryCsv(row));

it('reads every tracked type from one file', async () => {
  const events = await parseContents(readFixture('huckleberry'));

  expect(events.map((event) => event.type).join(' ')).toBe(
    'sleep feeding feeding sleep diaper feeding feeding feeding',
  );
});

it('takes a sleep from Start and End when Duration is a minute short', async () => {
  expect(await parseRow('Sleep,2026-09-16 13:00,2026-09-16 14:06,01:05,,,,')).toMatchObject([
    { start: parseTime('2026-09-16T13:00'), end: parseTime('2026-09-16T14:06') },
  ]);
});

it('accepts the Logged By column', async () => {
  const text = `${HUCKLEBERRY_HEADER},Logged By\nDiaper,2026-09-16 12:40,,,,,Pee,Quick one,Sam`;

  expect(await parseContents(text)).toMatchObject([{ kind: 'wet', note: 'Quick one' }]);
});

it('splits nursing on both sides into two feedings, with the note once', async () => {
  expect(await parseRow('Feed,2026-09-16 11:10,,00:13,00:07R,Breast,00:06L,Calm')).toMatchObject([
    { kind: 'breastRight', durationMin: 7, note: 'Calm' },
    { kind: 'breastLeft', durationMin: 6, note: null },
  ]);
});

it.each([
  [',Breast,00:06L', 'breastLeft', 6],
  ['Null r,Breast,01:06L', 'breastLeft', 66],
  ['00:07R,Breast,Null l', 'breastRight', 7],
  ['00:07R,Breast,00:00L', 'breastRight', 7],
  [',Breast,00:00L', 'breastLeft', null],
])('reads the sides "%s" as one feeding', async (cells, kind, durationMin) => {
  expect(await parseRow(`Feed,2026-09-16 11:10,,,${cells},`)).toMatchObject([{ kind, durationMin }]);
});

it.each([
  ['120ml', 120],
  ['4oz', 118],
  ['4.5oz', 133],
  ['', null],
])('reads the bottle amount "%s"', async (amount, amountMl) => {
  expect(await parseRow(`Feed,2026-09-16 15:24,,,Breast Milk,Bottle,${amount},`)).toMatchObject([
    { kind: 'bottle', amountMl },
  ]);
});

it.each([
  ['Start Condition', ',120ml,Bottle,'],
  ['Start Condition, without a unit', ',120,Bottle,'],
  ['Duration', '120ml,Formula,Bottle,'],
])('reads a bottle amount under %s', async (_column, cells) => {
  expect(await parseRow(`Feed,2026-09-16 15:24,,${cells},`)).toMatchObject([{ amountMl: 120 }]);
});

it('does not take a spreadsheet’s Duration value for a bottle amount', async () => {
  expect(await parseRow('Feed,2026-09-16 15:24,,0.0069,Formula,Bottle,,')).toMatchObject([
    { amountMl: null },
  ]);
});

it.each([
  ['two amounts', '60ml,Bottle,70ml', '70ml / 60ml'],
  ['an amount inside other text', 'Formula 120ml,Bottle,', 'Formula 120ml'],
])('skips and quotes a bottle with %s', async (_description, cells, value) => {
  const { skippedRows } = await parseCsv(createHuckleberryCsv(`Feed,2026-09-16 15:24,,,${cells},`));

  expect(skippedRows).toMatchObject([{ line: 2, reason: 'invalidNumber', value }]);
});

it('keeps the foods of solids in the note', async () => {
  expect(await parseRow('Solids,2026-09-16 17:00,,,"Pear, Oats",Solids,,More')).toMatchObject([
    { kind: 'solids', note: 'Pear, Oats\nMore' },
  ]);
});

it.each([
  ['Pee', 'wet'],
  ['Poo', 'dirty'],
  ['Both', 'both'],
  ['Pee:large', 'wet'],
  ['Both, pee:large', 'both'],
  ['Both, pee:large poo:small', 'both'],
])('reads the diaper "%s", with a colour under Duration', async (condition, kind) => {
  expect(await parseRow(`Diaper,2026-09-16 12:40,,yellow,,,"${condition}",`)).toMatchObject([{ kind }]);
});

it('turns a backslash and n in a note into a line break', async () => {
  expect(await parseRow('Diaper,2026-09-16 12:40,,,,,Pee,One\\nTwo')).toMatchObject([{ note: 'One\nTwo' }]);
});

it.each(['Potty', 'Pump', 'Growth', 'Meds', 'Tummy time'])('skips and names the type %s', async (type) => {
  const { skippedRows } = await parseCsv(createHuckleberryCsv(`${type},2026-09-16 12:00,,,,,Pee,`));

  expect(skippedRows).toMatchObject([{ line: 2, reason: 'unsupportedType', value: type }]);
});
