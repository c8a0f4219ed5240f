import { z } from 'zod/v3';

import { AppError, ERROR_CODES, type ErrorCode } from '../../domain/errors';

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'offline',
  'auth/wrong-password': 'wrongPassword',
  // Production Auth returns this code for both a wrong password and an unknown address.
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/requires-recent-login': 'recentLoginRequired',
  'functions/deadline-exceeded': 'offline',
  'functions/unavailable': 'offline',
  'deadline-exceeded': 'offline',
  unavailable: 'offline',
  'invalid-argument': 'invalidInput',
  'permission-denied': 'permissionDenied',
  unauthenticated: 'unauthenticated',
};

const firebaseErrorSchema = z.object({ code: z.string() });
const callableErrorSchema = z.object({ details: z.object({ code: z.enum(ERROR_CODES) }) });

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const serverCode = callableErrorSchema.safeParse(error).data?.details.code;
  const firebaseCode = firebaseErrorSchema.safeParse(error).data?.code ?? '';
  const code = serverCode ?? ERROR_CODE_BY_FIREBASE_CODE[firebaseCode] ?? 'unknown';
  return new AppError(code, String(error), { cause: error });
}

export function rethrowAsAppError(error: unknown): never {
  throw toAppError(error);
}
