import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from './fileService';

export function createExpoFileService(): FileService {
  return {
    async pickFiles() {
      // Android providers label CSV files with many MIME types, so a filter would hide some of them.
      const picked = await File.pickFileAsync({ multipleFiles: true });
      if (picked.canceled) return [];
      return picked.result.map((file) => ({
        name: file.name,
        sizeBytes: file.size,
        readBytes: () => file.bytes(),
      }));
    },

    async shareCsvFile({ name, text }) {
      // The receiving app may read the file after the sheet has closed, so it stays until the next export.
      const directory = new Directory(Paths.cache, 'export');
      if (directory.exists) directory.delete();
      directory.create();
      const file = new File(directory, name);
      file.create();
      await file.write(text);
      await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
    },
  };
}
