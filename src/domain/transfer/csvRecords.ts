import { sumBy } from 'es-toolkit/math';
import Papa from 'papaparse';

/** Bounds the work of one parser call, and the lines that an unclosed quote can consume. */
const WINDOW_LINE_COUNT = 500;

export interface CsvRecord {
  /** The one-based line on which the record starts. */
  line: number;
  cells: string[];
  hasUnclosedQuote: boolean;
}

/** Papa Parse recognizes a quoted cell only when the quote directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|${delimiter}) *((?:"[^"]*")+)`, 'gm'), '$1$2');
}

function countLineBreaks(cell: string): number {
  return cell.includes('\n') ? cell.split('\n').length - 1 : 0;
}

/** Parses the records from `startIndex` up to the first one with an unclosed quote, or the window's end. */
function parseWindow(lines: readonly string[], startIndex: number, delimiter: string) {
  const text = lines.slice(startIndex, startIndex + WINDOW_LINE_COUNT).join('\n');
  const records: CsvRecord[] = [];
  let nextIndex = startIndex;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      const lineCount = 1 + sumBy(cells, countLineBreaks);
      // An unescaped quote inside a cell is harmless as long as the record ends on its own line.
      if (errors.some(({ code }) => code === 'MissingQuotes' || lineCount > 1)) return parser.abort();
      records.push({ line: nextIndex + 1, cells, hasUnclosedQuote: false });
      nextIndex += lineCount;
    },
  });
  return { records, nextIndex };
}

/** Yields the non-empty records from `startIndex` on. After an unclosed quote it resumes on the next line. */
export function* readCsvRecords(
  lines: readonly string[],
  startIndex: number,
  delimiter: string,
): Generator<CsvRecord> {
  let index = startIndex;
  while (index < lines.length) {
    const { records, nextIndex } = parseWindow(lines, index, delimiter);
    yield* records.filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
    if (records.length === 0 && lines[index]) yield { line: index + 1, cells: [], hasUnclosedQuote: true };
    index = Math.max(nextIndex, index + 1);
  }
}
