import { z } from 'zod';
import { createTextSchema, emailSchema } from '../../common/fields.schema.js';
import { LIMITS, SIGN_IN_CODE } from '../../common/limits.js';
import { profileSchema } from '../../common/profile.schema.js';
import { parseHandicapIndex } from '../golf/index.js';

const NAME_MESSAGE = 'Enter your name';

const { name, phone, handicapIndex } = profileSchema.shape;
const requiredName = name.min(1, NAME_MESSAGE);

const toNullIfBlank = (text) => text.trim() || null;

export const bookingFormSchema = z.object({
  partySize: z.number(),
  isWaitingList: z.boolean().optional(),
  note: createTextSchema(LIMITS.noteLength),
});

export const SIGN_IN_STEP_SCHEMAS = {
  email: z.object({ email: emailSchema }),
  code: z.object({
    code: z.string().length(SIGN_IN_CODE.length, `Enter the ${SIGN_IN_CODE.length}-digit code`),
  }),
  name: z.object({ name: requiredName }),
};

/** While signed in the address is the account's, and the club needs a name for its guest lists. */
export const accountFormSchema = z.object({
  name: requiredName,
  phone: z.preprocess(toNullIfBlank, phone),
  handicapIndex: z.preprocess(parseHandicapIndex, handicapIndex),
});

/** A draft may be empty, but its details need a name that says whose they are. */
export const draftFormSchema = accountFormSchema
  .extend({
    name,
    email: z.preprocess(toNullIfBlank, emailSchema.nullable()).transform((email) => email ?? ''),
  })
  .refine((draft) => draft.name !== '' || (draft.phone === null && draft.handicapIndex === null), {
    path: ['name'],
    message: NAME_MESSAGE,
  });
