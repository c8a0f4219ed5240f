import { parseTime } from '../../../tests/support/fixtures';
import { createImportFile, parseContents, parseCsv } from '../../../tests/support/importFiles';
import { readImportFiles } from './importFile';
import { findQuestion } from './questions';

const createDiaperCsv = (dates, name = 'Mila') =>
  ['Baby,Time,Status,Note', ...dates.map((date) => `${name},${date} 8:00,Wet,`)].join('\n');

const createFeedingCsv = (...feedings) =>
  [
    'child_id,start,end,type,method,amount',
    ...feedings.map((cells) => `1,2026-09-16 11:10:00,2026-09-16 11:23:00,${cells}`),
  ].join('\n');

const TWO_CHILDREN = 'child_id,time,wet,solid\n1,2026-09-16 08:00:00,1,0\n2,2026-09-16 09:00:00,0,1';

async function getFirstQuestion(...texts) {
  const { tables } = await readImportFiles(texts.map((text) => createImportFile(text)));
  return findQuestion(tables, {});
}

describe('date order', () => {
  it('is asked, with an example, when no day exceeds 12', async () => {
    expect(await getFirstQuestion(createDiaperCsv(['3/3/26', '3/4/26']))).toMatchObject({
      type: 'dateOrder',
      example: { line: 3, text: '3/4/26 8:00' },
    });
  });

  it('is asked when the rows contradict each other', async () => {
    const text = createDiaperCsv(['13/4/26', '4/14/26', '3/4/26']);

    expect(await getFirstQuestion(text)).toMatchObject({ type: 'dateOrder' });
  });

  it('is not asked when both orders give the same dates', async () => {
    expect(await getFirstQuestion(createDiaperCsv(['3/3/26']))).toBeNull();
  });

  it('is not asked because of one mistyped date among ten', async () => {
    const text = createDiaperCsv([...Array(9).fill('13/4/26'), '4/14/26', '3/4/26']);

    expect(await getFirstQuestion(text)).toBeNull();
  });

  it.each([
    ['dayFirst', '2026-04-03T08:00'],
    ['monthFirst', '2026-03-04T08:00'],
  ])('follows the answer %s', async (answer, expected) => {
    expect(await parseContents(createDiaperCsv(['3/4/26']), { answers: [answer] })).toMatchObject([
      { time: parseTime(expected) },
    ]);
  });
});

describe('unit', () => {
  it('is asked when the amounts could be ounces', async () => {
    expect(await getFirstQuestion(createFeedingCsv('formula,bottle,4'))).toMatchObject({
      type: 'unit',
      example: { line: 2, text: '4' },
    });
  });

  it('is not asked when most amounts are too large for ounces', async () => {
    const text = createFeedingCsv('formula,bottle,120', 'formula,bottle,90', 'formula,bottle,10');

    expect(await getFirstQuestion(text)).toBeNull();
  });

  it('is not inferred from the weight of solids', async () => {
    const text = createFeedingCsv('solid food,self fed,80', 'solid food,self fed,90', 'formula,bottle,4');

    expect(await getFirstQuestion(text)).toMatchObject({ type: 'unit' });
  });

  it.each([
    ['oz', 118],
    ['ml', 4],
  ])('follows the answer %s', async (answer, amountMl) => {
    const events = await parseContents(createFeedingCsv('formula,bottle,4'), { answers: [answer] });

    expect(events).toMatchObject([{ amountMl }]);
  });
});

describe('child', () => {
  it('is asked when one file holds several', async () => {
    expect(await getFirstQuestion(TWO_CHILDREN)).toMatchObject({ children: [{ id: '1' }, { id: '2' }] });
  });

  it('is asked when separate files name different children', async () => {
    const texts = [createDiaperCsv(['13/4/26']), createDiaperCsv(['13/4/26'], 'Noa')];

    expect(await getFirstQuestion(...texts)).toMatchObject({ children: [{ name: 'Mila' }, { name: 'Noa' }] });
  });

  it('is not asked when a name differs only in case or Unicode form', async () => {
    const texts = ['Zo\u00E9', 'zoe\u0301'].map((name) => createDiaperCsv(['13/4/26'], name));

    expect(await getFirstQuestion(...texts)).toBeNull();
  });

  it('is not asked because of a totals row', async () => {
    expect(await getFirstQuestion(`${createDiaperCsv(['13/4/26'])}\nTotal,,1,`)).toBeNull();
  });

  it("follows the answer, and skips the other child's rows", async () => {
    expect(await parseCsv(TWO_CHILDREN, { answers: ['2'] })).toMatchObject({
      events: [{ content: { kind: 'dirty' } }],
      skippedRows: [{ line: 2, reason: 'otherChild' }],
    });
  });
});
