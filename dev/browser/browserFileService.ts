import type { FileService } from '../../src/services/files/fileService';

export function createBrowserFileService(): FileService {
  return {};
}
