import { z } from 'zod';
import { COURSE_CONDITIONS } from '../club/club.schema.js';
import {
  greenSchema,
  holeNumberSchema,
  lengthSchema,
  outlinesSchema,
  parSchema,
  strokeIndexSchema,
} from '../course/course.schema.js';
import { nineRatingSchema } from '../course/tees.schema.js';
import { openingPeriodSchema } from '../dining/dining.schema.js';
import { positionSchema } from './fields.schema.js';

const text = z.string();
const optionalText = text.nullable();
const clubTime = z.iso.datetime({ offset: true });

const tee = z.object({
  name: text,
  courseRating: z.number().nullable(),
  slopeRating: z.int().nullable(),
  frontNine: nineRatingSchema.nullable(),
  backNine: nineRatingSchema.nullable(),
});

const club = z.object({
  name: text,
  timeZone: text,
  utcOffsets: z.array(z.object({ startsAt: clubTime, minutes: z.int() })),
  address: text,
  phone: text,
  email: text,
  visitorNotes: text,
  imageUrl: optionalText,
  mapCredit: optionalText,
  courseStatus: z
    .object({ condition: z.enum(COURSE_CONDITIONS), note: text, expiresAt: clubTime })
    .nullable(),
  tees: z.array(tee),
});

const promotion = z.object({
  id: text,
  title: text,
  body: text,
  imageUrl: optionalText,
  startsAt: clubTime,
  endsAt: clubTime,
});

const restaurant = z.object({
  id: text,
  name: text,
  hoursText: text,
  imageUrl: optionalText,
  weeklyHours: z.array(openingPeriodSchema).nullable(),
  menuUpdatedAt: clubTime,
});

const menuItem = z.object({
  id: text,
  restaurantId: text,
  section: text,
  name: text,
  description: text,
  priceText: text,
  dietaryTags: z.array(text),
});

const hole = z.object({
  number: holeNumberSchema,
  name: optionalText,
  par: parSchema,
  strokeIndex: strokeIndexSchema,
  lengthsByTee: z.record(text, lengthSchema),
  parsByTee: z.record(text, parSchema),
  strokeIndexesByTee: z.record(text, strokeIndexSchema),
  tee: positionSchema.nullable(),
  green: greenSchema.nullable(),
  hazards: z.array(positionSchema.extend({ name: text })),
  outlines: outlinesSchema.nullable(),
  pin: positionSchema.extend({ expiresAt: clubTime }).nullable(),
  flyoverUrl: optionalText,
  flyoverPosterUrl: optionalText,
});

const tip = z.object({
  id: text,
  holeNumber: holeNumberSchema.nullable(),
  title: text,
  body: text,
  author: optionalText,
  authorRole: optionalText,
});

/** The body of each content route's 200 response, by path. */
export const CONTENT_RESPONSE_SCHEMAS = {
  '/club': club.meta({ id: 'Club' }),
  '/promotions': z.array(promotion.meta({ id: 'Promotion' })),
  '/restaurants': z.array(restaurant.meta({ id: 'Restaurant' })),
  '/menu-items': z.array(menuItem.meta({ id: 'MenuItem' })),
  '/holes': z.array(hole.meta({ id: 'Hole' })),
  '/tips': z.array(tip.meta({ id: 'ProTip' })),
};
