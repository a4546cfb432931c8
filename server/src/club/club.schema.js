import { IANAZone } from 'luxon';
import { z } from 'zod';
import { emailSchema } from '../../../common/fields.schema.js';
import {
  createBlankableTextSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  mediaUrlSchema,
} from '../content/fields.schema.js';
import { createDailyExpirySchema } from './clubTime.js';

const TIME_ZONE_MESSAGE = 'Choose a time zone, like Europe/London';

export const COURSE_CONDITIONS = ['open', 'restricted', 'closed'];

export const clubSchema = z.object({
  name: createRequiredTextSchema(120),
  timeZone: z.string(TIME_ZONE_MESSAGE).refine(IANAZone.isValidZone, TIME_ZONE_MESSAGE),
  address: createBlankableTextSchema(300),
  phone: createBlankableTextSchema(40),
  email: createBlankableTextSchema(254).refine(
    (email) => email === '' || emailSchema.safeParse(email).success,
    'Enter an e-mail address like name@example.com',
  ),
  visitorNotes: createBlankableTextSchema(5000),
  imageUrl: mediaUrlSchema,
  mapCredit: createOptionalTextSchema(300),
});

export const createCourseStatusSchema = ({ timeZone, now }) =>
  z.object({
    condition: z.enum(COURSE_CONDITIONS, 'Choose open, restricted or closed'),
    note: createBlankableTextSchema(300),
    expiresAt: createDailyExpirySchema({ timeZone, now }),
  });
