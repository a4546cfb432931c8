import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { listHoles } from '../course/course.queries.js';
import { getTeeValue, listTeeNames } from '../course/scorecardRules.js';
import { eventResponseSchema } from '../events/events.schema.js';
import { formatHoles } from '../imports/report.js';
import { listReferencedMedia } from '../media/media.queries.js';
import { MEDIA_URL_PREFIX } from '../media/mediaFiles.js';
import { describeRecord } from './loadErrors.js';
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
function describeUnknownFields(content) {
  return Object.entries(content).flatMap(([listName, records]) => {
    const fields = new Set([records].flat().flatMap(Object.keys));
    return [...fields]
      .filter((field) => field !== 'id' && !FIELDS_BY_LIST[listName].includes(field))
      .map((field) => `${listName}: ignored the unknown field ${JSON.stringify(field)}.`);
  });
}

/** A file that counts places as sold elsewhere would otherwise oversell the event unnoticed. */
const describeIgnoredPlaces = (events) =>
  events.flatMap((event, index) =>
    event.placesLeft < event.capacity
      ? `${describeRecord('events', index, event)}: ignored placesLeft, which only bookings lower.`
      : [],
  );

/** A hole's `lengthsByTee` replaces the stored one whole, so a partial one removes lengths. */
function describeMissingLengths(holes) {
  return listTeeNames(holes).flatMap((teeName) => {
    const numbers = holes
      .filter((hole) => getTeeValue(hole.lengthsByTee, teeName) === null)
      .map(({ number }) => number);
    return numbers.length > 0
      ? `holes: there is no ${teeName} length for ${formatHoles(numbers)}.`
      : [];
  });
}

/** A message for each published media URL that has no file in `mediaDirectory`. */
export async function describeMissingMedia({ db, mediaDirectory }) {
  const fileNames = await listReferencedMedia(db);
  return fileNames
    .filter((fileName) => !existsSync(join(mediaDirectory, fileName)))
    .map((fileName) => `MEDIA_DIR has no file for ${MEDIA_URL_PREFIX}${fileName}.`);
}

/** The warnings for `content`, once it has been loaded. */
export async function listLoadWarnings(context, content) {
  return [
    ...describeUnknownFields(content),
    ...describeIgnoredPlaces(content.events ?? []),
    ...describeMissingLengths(content.holes ? await listHoles(context.db) : []),
    ...(await describeMissingMedia(context)),
  ];
}
