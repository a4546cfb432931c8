import { z } from 'zod';
import { emailSchema } from '../../../common/fields.schema.js';
import { SIGN_IN_CODE } from '../../../common/limits.js';

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE.length}-digit code`;

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = codeRequestSchema.extend({
  code: z
    .string(CODE_MESSAGE)
    .trim()
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE.length}}$`), CODE_MESSAGE),
});

export const sessionResponseSchema = z.object({ token: z.string() });
