import { z } from 'zod';
import {
  createDecimalSchema,
  createIntegerSchema,
  createRequiredTextSchema,
  makeOptional,
} from '../content/fields.schema.js';

// The range of the World Handicap System.
const slopeRatingSchema = createIntegerSchema(55, 155);

// The name is an object key in the app, so it cannot be one such as `constructor`.
export const teeNameSchema = createRequiredTextSchema(40).refine(
  (name) => !(name in Object.prototype),
  'Choose another name',
);

export const nineRatingSchema = z.object({
  courseRating: createDecimalSchema(20, 45),
  slopeRating: slopeRatingSchema,
});

export const teeSchema = z
  .object({
    name: teeNameSchema,
    courseRating: makeOptional(createDecimalSchema(45, 90)),
    slopeRating: makeOptional(slopeRatingSchema),
    frontNine: makeOptional(nineRatingSchema),
    backNine: makeOptional(nineRatingSchema),
  })
  .superRefine(({ courseRating, slopeRating }, context) => {
    if ((courseRating === null) === (slopeRating === null)) return;
    context.addIssue({
      code: 'custom',
      path: [courseRating === null ? 'courseRating' : 'slopeRating'],
      message: 'Give both the course rating and the slope, or neither',
    });
  });
