import type { ImportFile } from '../../domain/transfer/importFile';

export interface CsvFile {
  name: string;
  text: string;
}

export interface FileService {
  /** Opens the system file picker. Resolves to no files when the user cancels. */
  pickFiles(): Promise<ImportFile[]>;
  /** Opens the system share sheet. */
  shareCsvFile(file: CsvFile): Promise<void>;
}
