export type FileService = object;
