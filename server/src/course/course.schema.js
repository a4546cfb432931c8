import { z } from 'zod';
import { HOLE_COUNT } from '../../../common/limits.js';
import { createDailyExpirySchema } from '../club/clubTime.js';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  latitudeSchema,
  longitudeSchema,
  makeOptional,
  mediaUrlSchema,
  positionSchema,
  reportIssues,
} from '../content/fields.schema.js';
import { findScorecardIssues } from './scorecardRules.js';
import { teeNameSchema } from './tees.schema.js';

export const holeNumberSchema = createIntegerSchema(1, HOLE_COUNT);
export const parSchema = createIntegerSchema(3, 5);
export const strokeIndexSchema = createIntegerSchema(1, HOLE_COUNT);
export const lengthSchema = createIntegerSchema(1, 999);

const createByTeeSchema = (valueSchema) =>
  z.record(teeNameSchema, valueSchema, 'Give a number for each tee, named in 1 to 40 characters');

export const holeCardSchema = z.object({
  number: holeNumberSchema,
  par: parSchema,
  strokeIndex: strokeIndexSchema,
  lengthsByTee: createByTeeSchema(lengthSchema).refine(
    (lengths) => Object.keys(lengths).length > 0,
    'Give the length from at least one tee',
  ),
  parsByTee: createByTeeSchema(parSchema).default({}),
  strokeIndexesByTee: createByTeeSchema(strokeIndexSchema).default({}),
});

export const scorecardSchema = z
  .array(holeCardSchema)
  .superRefine(reportIssues(findScorecardIssues));

const coordinateSchema = z.tuple(
  [longitudeSchema, latitudeSchema],
  'Give a [longitude, latitude] pair',
);
const lineSchema = z.array(coordinateSchema);
const ringsSchema = z.array(lineSchema.min(3, 'An outline needs 3 points or more')).default([]);

export const outlinesSchema = z.object({
  fairways: ringsSchema,
  greens: ringsSchema,
  bunkers: ringsSchema,
  water: ringsSchema,
  tees: ringsSchema,
  streams: z.array(lineSchema.min(2, 'A line needs 2 points or more')).default([]),
  lineOfPlay: lineSchema.default([]),
});

export const greenSchema = z.object({
  front: positionSchema,
  centre: positionSchema,
  back: positionSchema,
});

export const hazardNameSchema = createRequiredTextSchema(80);

export const holeMapSchema = z.object({
  number: holeNumberSchema,
  tee: makeOptional(positionSchema),
  green: makeOptional(greenSchema),
  hazards: z.array(positionSchema.extend({ name: hazardNameSchema })).default([]),
  outlines: makeOptional(outlinesSchema),
});

export const holeDetailsSchema = z.object({
  number: holeNumberSchema,
  name: createOptionalTextSchema(80),
  flyoverUrl: mediaUrlSchema,
  flyoverPosterUrl: mediaUrlSchema,
});

export const createPinSchema = ({ timeZone, now }) =>
  positionSchema.extend({ expiresAt: createDailyExpirySchema({ timeZone, now }) });

export const createHoleSchema = ({ timeZone, now }) =>
  z.object({
    ...holeCardSchema.shape,
    ...holeMapSchema.shape,
    ...holeDetailsSchema.shape,
    pin: makeOptional(createPinSchema({ timeZone, now })),
  });
