import { parseTime } from '../../../../tests/support/fixtures';
import { parseContents, parseCsv, readFixture } from '../../../../tests/support/importFiles';

const createDiaperCsv = (contents) =>
  `Diaper time,In the diaper,Color,Texture\n09/03/2026 8:00:00 AM,${contents},,`;

it('reads sleeps on a 12-hour clock', async () => {
  expect(await parseContents(readFixture('glowSleep'))).toMatchObject([
    { start: parseTime('2026-09-16T20:44'), end: parseTime('2026-09-17T06:30') },
    { start: parseTime('2026-09-03T12:10'), end: parseTime('2026-09-03T13:25') },
  ]);
});

it('reads CRLF lines with one bare LF', async () => {
  const [header, first, second] = readFixture('glowDiaper').split('\n');

  expect(await parseContents(`${header}\r\n${first}\n${second}\r\n`)).toMatchObject([
    { kind: 'both' },
    { kind: 'wet' },
  ]);
});

it("reads Glow's own date spelling month first without a question", async () => {
  expect(await parseContents(createDiaperCsv('pee'))).toMatchObject([
    { time: parseTime('2026-09-03T08:00') },
  ]);
});

it('reads bottle amounts from the millilitre column', async () => {
  expect(await parseContents(readFixture('glowBottle'))).toMatchObject([{ amountMl: 115 }, { amountMl: 90 }]);
});

it('keeps the ingredients of solids in the note, and no weight as a volume', async () => {
  const [solids] = await parseContents(readFixture('glowSolids'));

  expect(solids).toMatchObject({ kind: 'solids', note: 'Pear, Oats', amountMl: null });
});

it.each([
  ['pee', 'wet'],
  ['poo', 'dirty'],
  ['pee and poo', 'both'],
])('reads the diaper "%s"', async (contents, kind) => {
  expect(await parseContents(createDiaperCsv(contents))).toMatchObject([{ kind }]);
});

it('skips a clean diaper', async () => {
  expect((await parseCsv(createDiaperCsv('clean'))).skippedRows).toMatchObject([{ reason: 'dryDiaper' }]);
});
