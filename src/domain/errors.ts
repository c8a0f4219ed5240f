/** Every failure that the app explains to the user. Each code is a key of the `errors` translations. */
export const ERROR_CODES = [
  'unknown',
  'offline',
  'permissionDenied',
  'unauthenticated',
  'invalidInput',
  'tooManyAttempts',
  'wrongPassword',
  'wrongCredentials',
  'emailInUse',
  'weakPassword',
  'accountDisabled',
  'recentLoginRequired',
  'babyLimitReached',
  'babyNotFound',
  'ownerRequired',
  'ownerCannotLeave',
  'memberNotFound',
  'ownsBabies',
  'premiumRequired',
  'codeUnknown',
  'codeUsed',
  'codeExpired',
  'codeRevoked',
  'alreadyMember',
  'memberLimitReached',
  'storeUnavailable',
  'purchaseFailed',
  'purchaseInvalid',
  'purchaseOwnedByOtherAccount',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}
