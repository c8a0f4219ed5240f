import { z } from 'zod/v3';

// Schema messages are keys of the `validation` translations, so forms and the server share each rule.

export const MAX_NAME_LENGTH = 40;

export const nameSchema = z.string().trim().min(1, 'nameRequired').max(MAX_NAME_LENGTH, 'nameTooLong');

export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'timeRequired');

/** A document id. It excludes `/`, which would change the document path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);
