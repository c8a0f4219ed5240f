export type EventImportService = object;
