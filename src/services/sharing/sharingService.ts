export type SharingService = object;
