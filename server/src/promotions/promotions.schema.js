import { z } from 'zod';
import { createInstantSchema } from '../club/clubTime.js';
import {
  createBlankableTextSchema,
  createRequiredTextSchema,
  mediaUrlSchema,
} from '../content/fields.schema.js';

export const createPromotionSchema = (timeZone) =>
  z
    .object({
      title: createRequiredTextSchema(200),
      body: createBlankableTextSchema(10_000),
      imageUrl: mediaUrlSchema,
      startsAt: createInstantSchema(timeZone),
      endsAt: createInstantSchema(timeZone),
    })
    .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
      path: ['endsAt'],
      message: 'The end must be after the start',
    });
