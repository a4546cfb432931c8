import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  makeOptional,
} from '../content/fields.schema.js';
import { holeNumberSchema } from './course.schema.js';

export const tipSchema = z.object({
  holeNumber: makeOptional(holeNumberSchema),
  title: createRequiredTextSchema(200),
  body: createRequiredTextSchema(5000),
  author: createOptionalTextSchema(120),
  authorRole: createOptionalTextSchema(120),
});
