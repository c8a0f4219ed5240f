import fc from 'fast-check';

import { createDiaper, createFeeding } from '../../../tests/support/careEvents';
import { createBaby, createSleep, OWNER, parseTime } from '../../../tests/support/fixtures';
import { parseContents, parseCsv, readFixture } from '../../../tests/support/importFiles';
import { createExportCsv, getExportFileName } from './exportCsv';
import { escapeFormulas } from './formulaEscape';
import { planImport } from './planImport';

const NOW = parseTime('12:48');
const baby = createBaby({ timeZone: 'Europe/Berlin' });
const twin = createBaby({ id: 'twin', timeZone: 'Europe/Berlin' });

const toContent = ({ id, babyId, loggedBy, updatedBy, updatedAt, revisionId, source, ...content }) => content;

async function importCsv(text, targetBaby, loggedRevisions = []) {
  const context = { baby: targetBaby, userId: OWNER.id, now: NOW };
  return (await planImport(await parseCsv(text), loggedRevisions, context)).revisions.reverse();
}

it('writes the documented columns, with a byte order mark and CRLF', async () => {
  const text = readFixture('naptide');

  const exportedText = await createExportCsv(await importCsv(text, baby), baby, NOW);

  expect(exportedText).toBe(`\uFEFF${text.replaceAll('\n', '\r\n')}`);
});

it('writes the kind that the app shows when the stored one is stale', async () => {
  const night = createSleep('yesterday 19:00', '06:00', { kind: 'nap' });

  expect(await createExportCsv([night], baby, NOW)).toContain('sleep,night,');
});

it('names the file without characters that a file system refuses', () => {
  expect(getExportFileName(createBaby({ name: '../Zoé: Ann' }), NOW)).toBe('naptide-zoe-ann-2027-01-09.csv');
});

it.each([
  ['=1+1', "'=1+1"],
  ['+30 ml', "'+30 ml"],
  ['-', "'-"],
  ['@home', "'@home"],
  ['a;=1+1', "a;'=1+1"],
  ['a\n=1+1', "a\n'=1+1"],
  ['2+2=4', '2+2=4'],
])('writes the note %j as %j', (note, expected) => {
  expect(escapeFormulas(note)).toBe(expected);
});

describe('export, then import', () => {
  it.each([
    ['an overridden kind', createSleep('10:00', '11:00', { kind: 'night', isKindOverridden: true })],
    ['a running sleep', createSleep('12:10:05.250', null)],
    ['a merged note of 1,000 characters', createSleep('10:00', '11:00', { note: 'a'.repeat(1000) })],
    [
      'confirmations',
      createSleep('yesterday 19:00', '03:30', {
        kind: 'night',
        isMorningWake: true,
        isAwakeGapConfirmed: true,
      }),
    ],
    ['a repeated hour', createSleep('2026-10-25T00:40', '2026-10-25T01:10', { kind: 'night' })],
    ['a bottle of 0 ml', createFeeding('12:48', { amountMl: 0 })],
    ['nursing', createFeeding('12:48', { kind: 'breastLeft', durationMin: 9, note: 'é' })],
  ])('keeps %s', async (_description, event) => {
    const imported = await importCsv(await createExportCsv([event], baby, NOW), twin);

    expect(imported.map(toContent)).toEqual([toContent(event)]);
  });

  it('keeps any note', async () => {
    const notes = fc
      .string({ unit: fc.constantFrom(...'=+-@\'",;\t\n \\na😴') })
      .map((text) => text.trim() || null);

    await fc.assert(
      fc.asyncProperty(notes, async (note) => {
        const text = await createExportCsv([createDiaper('08:00', { note })], baby, NOW);
        expect(await parseContents(text)).toMatchObject([{ note }]);
      }),
      { seed: 7, numRuns: 1000 },
    );
  });

  it('adds nothing to the same baby, even after an edit', async () => {
    const diaper = createDiaper('08:00');
    const text = await createExportCsv([diaper], baby, NOW);

    expect(await importCsv(text, baby, [{ ...diaper, kind: 'both' }])).toEqual([]);
  });

  it('adds nothing when the events come back by way of another baby', async () => {
    const diaper = createDiaper('08:00');
    const twinEvents = await importCsv(await createExportCsv([diaper], baby, NOW), twin);

    expect(await importCsv(await createExportCsv(twinEvents, twin, NOW), baby, [diaper])).toEqual([]);
  });
});
