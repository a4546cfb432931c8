import { z } from 'zod';
import { idSchema } from '../../../common/fields.schema.js';

// The file's structure only. A record's fields are parsed after merging it with the stored record.

const OBJECT_MESSAGE = 'Expected an object';
const LIST_MESSAGE = 'Expected a list';

const recordIdSchema = z.preprocess((id) => (Number.isInteger(id) ? String(id) : id), idSchema);

function checkUniqueIds(records, context) {
  const seenIds = new Set();
  for (const [index, { id }] of records.entries()) {
    if (id && seenIds.has(id)) {
      context.addIssue({ code: 'custom', path: [index, 'id'], message: `"${id}" is used twice` });
    }
    seenIds.add(id);
  }
}

const listSchema = z
  .array(z.looseObject({ id: recordIdSchema.nullish() }, OBJECT_MESSAGE), LIST_MESSAGE)
  .superRefine(checkUniqueIds)
  .default([]);

export const loadFileSchema = z.strictObject({
  club: z.looseObject({ tees: listSchema }, OBJECT_MESSAGE).optional(),
  promotions: listSchema,
  events: listSchema,
  restaurants: listSchema,
  menuItems: listSchema,
  holes: listSchema,
  tips: listSchema,
});
