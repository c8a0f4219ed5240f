import { readFileSync } from 'node:fs';
import path from 'node:path';

import { HOUR_MS } from '../../src/domain/time/duration';
import { readImportFiles, type ImportFile } from '../../src/domain/transfer/importFile';
import { parseTables } from '../../src/domain/transfer/parseTables';
import { findQuestion } from '../../src/domain/transfer/questions';
import { parseTime } from './fixtures';

export const HUCKLEBERRY_HEADER =
  'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes';

export const readFixture = (name: string) =>
  readFileSync(path.join(__dirname, '../fixtures/import', `${name}.csv`), 'utf8');

export const createHuckleberryCsv = (...rows: string[]) => [HUCKLEBERRY_HEADER, ...rows].join('\n');

export function createImportFile(contents: string | Uint8Array, name = 'log.csv'): ImportFile {
  const bytes = Buffer.from(contents);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** Returns a Huckleberry export with one row an hour before `end`: a sleep, a bottle and a diaper in turn. */
export function generateHuckleberryCsv(rowCount: number, end = parseTime('00:00')): string {
  const formatHour = (hoursAgo: number) =>
    new Date(end - hoursAgo * HOUR_MS).toISOString().slice(0, 16).replace('T', ' ');
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const start = formatHour(index + 1);
    return [
      `"Sleep","${start}","${formatHour(index)}","01:00",,,,`,
      `"Feed","${start}",,,"Formula","Bottle","120ml","Took it slowly"`,
      `"Diaper","${start}",,"yellow",,,"Both, pee:large poo:small",`,
    ][index % 3];
  });
  return `${HUCKLEBERRY_HEADER}\n${rows.join('\n')}`;
}

interface ParseOptions {
  timeZone?: string;
  now?: number;
  /** The answers in the order of the questions. */
  answers?: string[];
}

/** Parses files as the Import screen does. Throws on a refusal or an unanswered question. */
export async function parseCsv(
  texts: string | string[],
  { timeZone = 'UTC', now = parseTime('12:48'), answers = [] }: ParseOptions = {},
) {
  const { tables, refusedFiles } = await readImportFiles(
    [texts].flat().map((text) => createImportFile(text)),
  );
  if (refusedFiles.length > 0) throw new Error(`files were refused: ${JSON.stringify(refusedFiles)}`);

  const answersById: Record<string, string> = {};
  for (const answer of answers) answersById[findQuestion(tables, answersById)?.id ?? ''] = answer;
  const question = findQuestion(tables, answersById);
  if (question) throw new Error(`question ${question.id} has no answer`);
  return parseTables(tables, answersById, timeZone, now);
}

export async function parseContents(...parameters: Parameters<typeof parseCsv>) {
  return (await parseCsv(...parameters)).events.map((event) => event.content);
}
