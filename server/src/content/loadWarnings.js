import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { eventResponseSchema } from '../events/events.schema.js';
import { listReferencedMedia } from '../media/media.queries.js';
import { MEDIA_URL_PREFIX } from '../media/mediaFiles.js';
import { CONTENT_RESPONSE_SCHEMAS } from './responses.schema.js';

const listRecordFields = (path) => Object.keys(CONTENT_RESPONSE_SCHEMAS[path].element.shape);

const FIELDS_BY_LIST = {
  club: Object.keys(CONTENT_RESPONSE_SCHEMAS['/club'].shape),
  promotions: listRecordFields('/promotions'),
  events: Object.keys(eventResponseSchema.shape),
  restaurants: listRecordFields('/restaurants'),
  menuItems: [...listRecordFields('/menu-items'), 'restaurant'],
  holes: listRecordFields('/holes'),
  tips: listRecordFields('/tips'),
};

/** A message for each field of a loaded file that no record has, such as a misspelt `priceText`. */
export function describeUnknownFields(content) {
  return Object.entries(content).flatMap(([listName, records]) => {
    const fields = new Set([records].flat().flatMap(Object.keys));
    return [...fields]
      .filter((field) => field !== 'id' && !FIELDS_BY_LIST[listName].includes(field))
      .map((field) => `${listName}: ignored the unknown field ${JSON.stringify(field)}.`);
  });
}

/** A message for each published media URL that has no file in `mediaDirectory`. */
export async function describeMissingMedia({ db, mediaDirectory }) {
  const fileNames = await listReferencedMedia(db);
  return fileNames
    .filter((fileName) => !existsSync(join(mediaDirectory, fileName)))
    .map((fileName) => `MEDIA_DIR has no file for ${MEDIA_URL_PREFIX}${fileName}.`);
}
