import { z } from 'zod/v3';

import { nameSchema } from '../validation';

const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z.string().trim().email('emailInvalid');

export const signInSchema = z.object({
  displayName: z.string(),
  email: emailSchema,
  password: z.string().min(1, 'passwordRequired'),
});

export const signUpSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, 'passwordTooShort'),
});

export type Credentials = z.infer<typeof signUpSchema>;
