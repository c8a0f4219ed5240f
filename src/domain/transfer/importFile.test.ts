import Papa from 'papaparse';

import { createImportFile, parseContents, parseCsv, readFixture } from '../../../tests/support/importFiles';
import { readImportFile, readImportFiles } from './importFile';

const toRows = (text) => Papa.parse(text.trim(), { delimiter: ',' }).data;

const RESAVED_VARIANTS = Object.entries({
  'a byte order mark': (text) => `\uFEFF${text}`,
  'CRLF and minimal quotes': (text) => Papa.unparse(toRows(text)),
  'CR line ends': (text) => text.replaceAll('\n', '\r'),
  semicolons: (text) => Papa.unparse(toRows(text), { delimiter: ';' }),
  tabs: (text) => Papa.unparse(toRows(text), { delimiter: '\t' }),
  'a space after each comma': (text) => Papa.unparse(toRows(text), { delimiter: ', ', quotes: true }),
  'an upper-case header': (text) => text.replace(/.*/, (header) => header.toUpperCase()),
  'empty rows': (text) => text.replaceAll('\n', '\n\n,,,\n  \n'),
  'a title above the header': (text) => `sep=,\n"Mila; first year",,\n\n${text}`,
  'reversed columns': (text) => Papa.unparse(toRows(text).map((row) => row.reverse())),
  'an added column': (text) => Papa.unparse(toRows(text).map((row) => [...row, 'Checked'])),
});

describe.each(['huckleberry', 'babyTrackerSleep', 'glowSolids', 'babyBuddyFeeding', 'naptide'])(
  '%s',
  (name) => {
    it.each(RESAVED_VARIANTS)('gives the same events with %s', async (_variant, resaveText) => {
      const text = readFixture(name);

      expect(await parseContents(resaveText(text))).toEqual(await parseContents(text));
    });
  },
);

it.each(['$3/$2/$1', '$2/$3/$1', '$3.$2.$1'])(
  'gives the same events with dates respelled as %s',
  async (form) => {
    const text = readFixture('huckleberry');

    expect(await parseContents(text.replace(/(\d{4})-(\d\d)-(\d\d)/g, form))).toEqual(
      await parseContents(text),
    );
  },
);

it('does not report empty rows as skipped', async () => {
  expect((await parseCsv(`${readFixture('glowSleep')}\n,\n \n`)).skippedRows).toEqual([]);
});

it('refuses a file over 10 MB without reading it', async () => {
  const readBytes = jest.fn();

  const result = await readImportFile({ name: 'large.csv', sizeBytes: 10_485_761, readBytes });

  expect(result).toEqual({ fileName: 'large.csv', refusal: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

it('refuses a file that cannot be opened', async () => {
  const file = { name: 'log.csv', sizeBytes: 10, readBytes: () => Promise.reject(new Error('EACCES')) };

  expect(await readImportFile(file)).toMatchObject({ refusal: 'unreadable' });
});

it.each([
  ['an empty file', '\n', 'empty'],
  ['UTF-16', Buffer.from(`\uFEFF${readFixture('glowSleep')}`, 'utf16le'), 'notUtf8'],
  ['Latin-1', Buffer.from('Baby,Time,Status,Note\nZoé,9/16/26 8:00,Wet,', 'latin1'), 'notUtf8'],
  ["Baby Tracker's other activities", 'Baby,Time,Other activity,Duration (min),Note', 'unknownFormat'],
  ["Baby Tracker's medication", 'Baby,Time,Medication,Amount,Note', 'unknownFormat'],
  ["Baby Buddy's tummy time", 'child_id,start,end,milestone', 'unknownFormat'],
])('refuses %s', async (_description, contents, refusal) => {
  expect(await readImportFile(createImportFile(contents))).toMatchObject({ refusal });
});

it('reads the other files when one is unknown', async () => {
  const files = [createImportFile('Date,Weight', 'growth.csv'), createImportFile(readFixture('glowSleep'))];

  expect(await readImportFiles(files)).toMatchObject({
    tables: [{ fileName: 'log.csv' }],
    refusedFiles: [{ fileName: 'growth.csv' }],
  });
});
