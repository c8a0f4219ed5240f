import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { DEFAULT_DAY_SETTINGS, type ScheduleSettings } from '../src/domain/baby/baby';
import { classifySleeps } from '../src/domain/events/classifySleeps';
import type { EventContent } from '../src/domain/events/event';
import { MAX_FILE_MEGABYTES, readImportFile } from '../src/domain/transfer/importFile';
import { parseTables } from '../src/domain/transfer/parseTables';
import { findQuestion, type ImportQuestion } from '../src/domain/transfer/questions';
import type { SkippedRow } from '../src/domain/transfer/skippedRow';
import { getI18n } from '../src/i18n/i18n';
import { runMain } from './processes';

const { t } = getI18n('en');

/** The nap-or-night rule reads only the zone and the times of day. */
const SETTINGS: ScheduleSettings = {
  ...DEFAULT_DAY_SETTINGS,
  timeZone: 'UTC',
  birthDate: '2000-01-01',
  dueDate: null,
  scheduleMode: 'ageBased',
  napCountOverride: null,
};

function describeAmbiguity(question: ImportQuestion): string {
  if (question.type === 'child') {
    const names = question.children.map(({ id, name }) => name || `child_id ${id}`);
    return `Ambiguous child: the file holds several children (${names.join(', ')}). Keep the rows of one.`;
  }
  const { line, text } = question.example;
  return question.type === 'dateOrder'
    ? `Ambiguous date order: "${text}" on line ${line} can be day first or month first. Write dates as YYYY-MM-DD.`
    : `Ambiguous unit: the amount "${text}" on line ${line} can be ml or oz. Write the unit after each amount.`;
}

function applySleepKinds(contents: readonly EventContent[], now: number): EventContent[] {
  const sleeps = contents
    .flatMap((content, index) => (content.type === 'sleep' ? { ...content, index } : []))
    .sort((first, second) => first.start - second.start);
  const classified = [...contents];
  for (const sleep of classifySleeps(sleeps, SETTINGS, now)) classified[sleep.index] = sleep;
  return classified;
}

function formatEvent(content: EventContent) {
  if (content.type !== 'sleep') return { ...content, time: new Date(content.time) };
  const { type, start, end, kind, note } = content;
  return { type, start: new Date(start), end: end === null ? null : new Date(end), kind, note };
}

function formatSkippedRow({ line, reason, value }: SkippedRow) {
  const message = t(`transfer.skipReason.${reason}`);
  return { line, reason: value ? `${message}: ${value}` : message };
}

runMain(async () => {
  const [inputFile, ...extraArguments] = process.argv.slice(2);
  if (!inputFile || extraArguments.length > 0)
    throw new Error('Usage: npm run --silent import:check -- INPUT_FILE');

  // npm runs scripts in the project's root, and passes the caller's directory as `INIT_CWD`.
  const inputPath = path.resolve(process.env.INIT_CWD ?? '', inputFile);
  const table = await readImportFile({
    name: inputFile,
    sizeBytes: (await stat(inputPath)).size,
    readBytes: () => readFile(inputPath),
  });
  if ('refusal' in table)
    throw new Error(`${inputFile}: ${t(`transfer.refusal.${table.refusal}`, { limit: MAX_FILE_MEGABYTES })}`);
  const question = findQuestion([table], {});
  if (question) throw new Error(`${inputFile}: ${describeAmbiguity(question)}`);

  const now = Date.now();
  const { events, skippedRows } = await parseTables([table], {}, SETTINGS.timeZone, now);
  const contents = events.map((event) => event.content);
  const report = {
    format: table.layout.format,
    events: applySleepKinds(contents, now).map(formatEvent),
    skippedRows: skippedRows.map(formatSkippedRow),
  };
  console.log(JSON.stringify(report, null, 2));
});
