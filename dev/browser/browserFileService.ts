import type { ImportFile } from '../../src/domain/transfer/importFile';
import type { FileService } from '../../src/services/files/fileService';

function toImportFile(file: File): ImportFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** Picks with the browser's file dialog, and downloads in place of the share sheet. */
export function createBrowserFileService(): FileService {
  return {
    pickFiles: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
        input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toImportFile)));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
      }),

    async shareCsvFile({ name, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      URL.revokeObjectURL(href);
    },
  };
}
