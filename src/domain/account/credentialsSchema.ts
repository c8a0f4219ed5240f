import * as z from 'zod/mini';

import { nameSchema } from '../validation';

const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z.pipe(z.string().check(z.trim()), z.email('emailInvalid'));

export const signInSchema = z.object({
  displayName: z.string(),
  email: emailSchema,
  password: z.string().check(z.minLength(1, 'passwordRequired')),
});

export const signUpSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: z.string().check(z.minLength(MIN_PASSWORD_LENGTH, 'passwordTooShort')),
});

export type Credentials = z.infer<typeof signUpSchema>;
