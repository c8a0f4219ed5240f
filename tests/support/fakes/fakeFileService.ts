import type { ImportFile } from '../../../src/domain/transfer/importFile';
import type { CsvFile } from '../../../src/services/files/fileService';

export function createFakeFileService() {
  const files = {
    /** What the user chooses in the next file picker. */
    pickedFiles: [] as ImportFile[],
    sharedFiles: [] as CsvFile[],
    pickFiles: async (): Promise<ImportFile[]> => files.pickedFiles,
    shareCsvFile: async (file: CsvFile): Promise<void> => void files.sharedFiles.push(file),
  };
  return files;
}
