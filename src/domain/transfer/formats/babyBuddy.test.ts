import { parseTime } from '../../../../tests/support/fixtures';
import { parseContents, parseCsv, readFixture } from '../../../../tests/support/importFiles';

const parseFeeding = (cells) =>
  parseContents(
    `child_id,start,end,type,method,amount,notes\n1,2026-09-16 11:10:00,2026-09-16 11:23:00,${cells}`,
  );
const createDiaperCsv = (flags) =>
  `child_id,time,wet,solid,color,amount\n1,2026-09-16 12:40:00,${flags},,2.5`;

it("reads a sleep, with seconds, from a file with the child's name", async () => {
  const [sleep] = await parseContents(readFixture('babyBuddySleep'));

  expect(sleep).toMatchObject({
    start: parseTime('2026-09-16T19:30:09'),
    end: parseTime('2026-09-17T06:45:09'),
  });
});

it('treats files with and without the name as one child', async () => {
  const texts = ['babyBuddySleep', 'babyBuddyFeeding', 'babyBuddyDiaper'].map(readFixture);

  expect(await parseContents(texts)).toHaveLength(8);
});

it.each([
  ['formula,bottle,120', { kind: 'bottle', amountMl: 120 }],
  ['breast milk,left breast,', { kind: 'breastLeft', durationMin: 13 }],
  ['breast milk,right breast,', { kind: 'breastRight', durationMin: 13 }],
  ['solid food,parent fed,4', { kind: 'solids', amountMl: null }],
])('reads the feeding "%s"', async (cells, expected) => {
  expect(await parseFeeding(cells)).toMatchObject([expected]);
});

it('divides the time on both breasts between the sides', async () => {
  expect(await parseFeeding('breast milk,both breasts,')).toMatchObject([
    { kind: 'breastLeft', durationMin: 7 },
    { kind: 'breastRight', durationMin: 6 },
  ]);
});

it.each([
  ['1,0', 'wet'],
  ['0,1', 'dirty'],
  ['1,1', 'both'],
  ['TRUE,FALSE', 'wet'],
])('reads the diaper flags %s', async (flags, kind) => {
  expect(await parseContents(createDiaperCsv(flags))).toMatchObject([{ kind }]);
});

it('skips a diaper that is neither wet nor solid', async () => {
  expect((await parseCsv(createDiaperCsv('0,0'))).skippedRows).toMatchObject([{ reason: 'dryDiaper' }]);
});
