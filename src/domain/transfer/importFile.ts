import { visitInChunks } from './chunks';
import { readCsvRecords, type CsvRecord } from './csvRecords';
import { findHeader, type Header } from './formats/findHeader';
import { inspectRecords, type Inspection } from './inspectRecords';

export const MAX_FILE_MEGABYTES = 10;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export interface ImportFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** A file of a known layout, split into records. */
export interface ImportTable extends Header, Inspection {
  fileName: string;
  records: CsvRecord[];
}

export interface RefusedFile {
  fileName: string;
  /** A key of the `transfer.refusal` translations. */
  refusal: 'tooLarge' | 'unreadable' | 'notUtf8' | 'empty' | 'unknownFormat';
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

export async function readImportFile(file: ImportFile): Promise<ImportTable | RefusedFile> {
  const fileName = file.name;
  if (file.sizeBytes > MAX_FILE_BYTES) return { fileName, refusal: 'tooLarge' };
  const bytes = await file.readBytes().catch(() => null);
  if (bytes === null) return { fileName, refusal: 'unreadable' };
  // A cloud storage provider may report no size until the file is downloaded.
  if (bytes.length > MAX_FILE_BYTES) return { fileName, refusal: 'tooLarge' };
  const text = decodeUtf8(bytes);
  if (text === null) return { fileName, refusal: 'notUtf8' };
  if (text.trim() === '') return { fileName, refusal: 'empty' };

  const lines = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
  const header = findHeader(lines);
  if (!header) return { fileName, refusal: 'unknownFormat' };

  const records: CsvRecord[] = [];
  await visitInChunks(readCsvRecords(lines, header.lineIndex + 1, header.delimiter), (record) =>
    records.push(record),
  );
  return { fileName, records, ...header, ...(await inspectRecords(header, records)) };
}

export interface ImportSelection {
  tables: ImportTable[];
  refusedFiles: RefusedFile[];
}

export async function readImportFiles(files: readonly ImportFile[]): Promise<ImportSelection> {
  const selection: ImportSelection = { tables: [], refusedFiles: [] };
  for (const file of files) {
    const result = await readImportFile(file);
    if ('refusal' in result) selection.refusedFiles.push(result);
    else selection.tables.push(result);
  }
  return selection;
}
