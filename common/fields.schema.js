import { z } from 'zod';

// PostgreSQL stores neither NUL nor, in jsonb, an unpaired surrogate.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Trimmed text of at most `maxLength` characters; empty is allowed. */
export const createTextSchema = (maxLength) =>
  z
    .string('Enter some text')
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the NUL or broken character');

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'An id has 1 to 64 letters, digits, hyphens or underscores');

export const emailSchema = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'Use 254 characters or fewer')
  .pipe(z.email('Enter an e-mail address like name@example.com'));
