import type { EventContent } from '../events/event';
import { createEventContentSchema, MAX_MERGED_NOTE_LENGTH, MAX_NOTE_LENGTH } from '../events/eventSchema';
import { truncateNote } from '../events/note';
import { visitInChunks } from './chunks';
import type { CsvRecord } from './csvRecords';
import type { ImportTable } from './importFile';
import { getTableOptions, type ImportAnswers, type TableOptions } from './questions';
import { RowReader, type ReadOptions } from './rowReader';
import { RowError, VALIDATION_REASONS, type RowLocation, type SkippedRow } from './skippedRow';

export interface ParsedEvent extends RowLocation {
  content: EventContent;
  isNoteTruncated: boolean;
  /** The cells of `Layout.keyColumn` and `Layout.milkTypeColumn`; empty in a layout without them. */
  exportedKey: string;
  milkType: string;
}

export interface ParsedImport {
  /** The valid events in file order, with duplicates and overlaps. */
  events: ParsedEvent[];
  skippedRows: SkippedRow[];
}

interface ParseOptions extends ReadOptions, TableOptions {
  schema: ReturnType<typeof createEventContentSchema>;
}

function applyNoteLimit(content: EventContent, { layout }: ImportTable): EventContent {
  const canBeMerged = layout.format === 'naptide' && content.type === 'sleep';
  const maxLength = canBeMerged ? MAX_MERGED_NOTE_LENGTH : MAX_NOTE_LENGTH;
  if (content.note === null || content.note.length <= maxLength) return content;
  return { ...content, note: truncateNote(content.note, maxLength) };
}

function validateContent(content: EventContent, { schema }: ParseOptions): void {
  const issues = schema.safeParse(content).error?.issues;
  if (!issues) return;
  const reason = VALIDATION_REASONS.find((message) => issues.some((issue) => issue.message === message));
  throw new RowError(reason ?? 'invalidNumber');
}

function parseRecord(record: CsvRecord, table: ImportTable, options: ParseOptions): ParsedEvent[] {
  const { layout, columns, columnCount, fileName } = table;
  const hasExtraCells = record.cells.slice(columnCount).some((cell) => cell.trim() !== '');
  if (record.hasUnclosedQuote || hasExtraCells) throw new RowError('malformedRow');

  const row = new RowReader(record.cells, columns, options);
  const child = options.childId ? layout.getChild?.(row) : undefined;
  if (child && child.id !== options.childId) throw new RowError('otherChild', child.name);

  return layout.readEvents(row).map((fullContent) => {
    const content = applyNoteLimit(fullContent, table);
    validateContent(content, options);
    return {
      fileName,
      line: record.line,
      content,
      isNoteTruncated: content !== fullContent,
      exportedKey: layout.keyColumn ? row.getText(layout.keyColumn) : '',
      milkType:
        layout.milkTypeColumn && content.kind === 'bottle' ? row.getKeyword(layout.milkTypeColumn) : '',
    };
  });
}

/** Reads and validates every row. `answers` must cover each question that `findQuestion` returns. */
export async function parseTables(
  tables: readonly ImportTable[],
  answers: ImportAnswers,
  timeZone: string,
  now: number,
): Promise<ParsedImport> {
  const parsed: ParsedImport = { events: [], skippedRows: [] };
  const schema = createEventContentSchema(now, MAX_MERGED_NOTE_LENGTH);
  for (const [index, table] of tables.entries()) {
    const options = { ...getTableOptions(table, index, answers), timeZone, schema };
    await visitInChunks(table.records, (record) => {
      try {
        parsed.events.push(...parseRecord(record, table, options));
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        const { reason, value } = error;
        parsed.skippedRows.push({ fileName: table.fileName, line: record.line, reason, value });
      }
    });
  }
  return parsed;
}
