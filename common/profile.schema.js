import { z } from 'zod';
import { createTextSchema } from './fields.schema.js';
import { HANDICAP_INDEX_RANGE } from './limits.js';

const HANDICAP_MESSAGE = 'Enter a handicap index from +10.0 to 54.0';

// Empty, or at least five digits with the usual punctuation.
const PHONE_PATTERN = /^(\(?\+?([\s().-]*\d){5,})?$/;

// A number copied from the phone's contacts can carry direction marks and non-breaking hyphens.
const normalisePhone = (text) => text.replace(/[\u200E\u202A-\u202E]/g, '').replace(/\u2011/g, '-');

export const profileSchema = z.object({
  name: createTextSchema(80),
  phone: createTextSchema(30)
    .overwrite(normalisePhone)
    .regex(PHONE_PATTERN, 'Enter a phone number like 01632 960123')
    .nullable(),
  handicapIndex: z
    .number(HANDICAP_MESSAGE)
    .min(HANDICAP_INDEX_RANGE.min, HANDICAP_MESSAGE)
    .max(HANDICAP_INDEX_RANGE.max, HANDICAP_MESSAGE)
    .nullable(),
  notifyEvents: z.boolean(),
  pushToken: createTextSchema(500).nullable(),
});
