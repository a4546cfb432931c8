import { z } from 'zod';
import {
  createBlankableTextSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  makeOptional,
  mediaUrlSchema,
} from '../content/fields.schema.js';

const TIME_MESSAGE = 'Enter a time like 08:30';

const timeOfDaySchema = z.string(TIME_MESSAGE).regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_MESSAGE);

export const openingPeriodSchema = z.object({
  day: createIntegerSchema(1, 7),
  opens: timeOfDaySchema,
  closes: timeOfDaySchema,
});

export const restaurantSchema = z.object({
  name: createRequiredTextSchema(120),
  hoursText: createBlankableTextSchema(500),
  imageUrl: mediaUrlSchema,
  weeklyHours: makeOptional(
    z.array(openingPeriodSchema).transform((periods) => (periods.length > 0 ? periods : null)),
  ),
});

export const menuItemSchema = z.object({
  section: createRequiredTextSchema(120),
  name: createRequiredTextSchema(200),
  description: createBlankableTextSchema(1000),
  priceText: createBlankableTextSchema(100),
  dietaryTags: z
    .array(createRequiredTextSchema(60), 'Give a list of words, like ["vegan"]')
    .max(20, 'Use 20 tags or fewer')
    .transform((tags) => [...new Set(tags.map((tag) => tag.toLowerCase()))])
    .default([]),
});
