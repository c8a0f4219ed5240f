import * as z from 'zod/mini';

// Schema messages are keys of the `validation` translations, so forms and the server share each rule.

export const MAX_NAME_LENGTH = 40;

export const nameSchema = z
  .string()
  .check(z.trim(), z.minLength(1, 'nameRequired'), z.maxLength(MAX_NAME_LENGTH, 'nameTooLong'));

export const clockTimeSchema = z.iso.time({ precision: -1, error: 'timeRequired' });

/** A document id. It excludes `/`, which would change the document path. */
export const idSchema = z.string().check(z.regex(/^[A-Za-z0-9-]{1,128}$/));
