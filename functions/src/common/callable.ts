import { HttpsError, onCall, type CallableOptions } from 'firebase-functions/https';
import { z } from 'zod/v3';

import { AppError } from '../../../src/domain/errors';
import { SECOND_MS } from '../../../src/domain/time/duration';
import { idSchema } from '../../../src/domain/validation';

const envelopeSchema = z.object({ requestId: idSchema });

export interface CallContext {
  userId: string;
  /** The name in the caller's ID token, if it has one. */
  tokenName: string | undefined;
  /** When the caller last entered their password. */
  authenticatedAt: number;
  /** Equal for every retry of one user action. */
  requestId: string;
  now: number;
}

function parseInput<T>(schema: z.ZodType<T>, data: unknown): T {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new HttpsError('invalid-argument', result.error.message, { code: 'invalidInput' });
}

/** Defines a callable that requires sign-in, validates its input and passes `AppError` codes to the client. */
export function defineCallable<Input, Output>(
  createSchema: (now: number) => z.ZodType<Input>,
  handleCall: (input: Input, context: CallContext) => Promise<Output>,
  options: CallableOptions = {},
) {
  return onCall(options, async ({ auth, data }) => {
    if (!auth)
      throw new HttpsError('unauthenticated', 'request.auth is missing', { code: 'unauthenticated' });
    const now = Date.now();
    const { requestId } = parseInput(envelopeSchema, data);
    const input = parseInput(createSchema(now), data);
    const authenticatedAt = auth.token.auth_time * SECOND_MS;
    try {
      return await handleCall(input, {
        userId: auth.uid,
        tokenName: auth.token.name,
        authenticatedAt,
        requestId,
        now,
      });
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      throw new HttpsError('failed-precondition', error.message, { code: error.code });
    }
  });
}
