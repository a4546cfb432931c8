import { z } from 'zod';
import { createTextSchema } from '../../../common/fields.schema.js';

// Staff read these messages beside a form field, and after a field's name in `club load`.

const REQUIRED_MESSAGE = 'Fill this in';
const MEDIA_URL_MESSAGE = 'Use an uploaded file or an https:// address';
const MEDIA_PATH_PATTERN = /^\/media\/\w[\w.-]*$/;

export const createRequiredTextSchema = (maxLength) =>
  z.string(REQUIRED_MESSAGE).pipe(createTextSchema(maxLength).min(1, REQUIRED_MESSAGE));

/** An absent value becomes null. */
export const makeOptional = (schema) => schema.nullable().default(null);

/** Empty or absent text becomes null. */
export const createOptionalTextSchema = (maxLength) =>
  makeOptional(createTextSchema(maxLength).transform((text) => text || null));

/** Null or absent text becomes the empty string. */
export const createBlankableTextSchema = (maxLength) =>
  createOptionalTextSchema(maxLength).transform((text) => text ?? '');

export function createIntegerSchema(min, max) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

export function createDecimalSchema(min, max, message = `Enter a number from ${min} to ${max}`) {
  return z.number(message).min(min, message).max(max, message);
}

const isMediaUrl = (url) =>
  MEDIA_PATH_PATTERN.test(url) || (url.startsWith('https://') && URL.canParse(url));

export const mediaUrlSchema = createOptionalTextSchema(2000).refine(
  (url) => url === null || isMediaUrl(url),
  MEDIA_URL_MESSAGE,
);

export const latitudeSchema = createDecimalSchema(-90, 90, 'Enter a latitude from -90 to 90');
export const longitudeSchema = createDecimalSchema(-180, 180, 'Enter a longitude from -180 to 180');

export const positionSchema = z.object(
  { lat: latitudeSchema, lng: longitudeSchema },
  'Enter a latitude and longitude, like 55.61230, -1.71450',
);

/** A `superRefine` callback that reports each `{ path, message }` that `findIssues(value)` returns. */
export const reportIssues = (findIssues) => (value, context) => {
  if (context.issues.length > 0) return;
  for (const issue of findIssues(value)) context.addIssue({ code: 'custom', ...issue });
};
