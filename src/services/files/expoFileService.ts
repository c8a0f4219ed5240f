import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { AuthService } from '../auth/authService';
import type { FileService } from './fileService';

export function createExpoFileService(auth: AuthService): FileService {
  const exportDirectory = new Directory(Paths.cache, 'export');

  function deleteLastExport() {
    if (exportDirectory.exists) exportDirectory.delete();
  }

  // The receiving app may read the file after the share sheet has closed, so it stays until the next export or
  // the sign-out.
  auth.subscribeToUser((user) => {
    if (!user) deleteLastExport();
  });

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
      deleteLastExport();
      exportDirectory.create();
      const file = new File(exportDirectory, name);
      file.create();
      await file.write(text);
      await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
    },
  };
}
