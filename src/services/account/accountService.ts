export type AccountService = object;
