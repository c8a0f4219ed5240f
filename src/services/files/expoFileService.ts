import type { FileService } from './fileService';

export function createExpoFileService(): FileService {
  return {};
}
