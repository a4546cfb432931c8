import { isAbsolute, relative, resolve, sep } from 'node:path';
import { storeImage } from '../media/images.js';
import { MEDIA_URL_PREFIX, MediaError } from '../media/mediaFiles.js';
import { storeVideo } from '../media/videos.js';
import { toContentErrors } from './loadErrors.js';

const URL_SCHEME_PATTERN = /^[a-z][a-z\d+.-]+:/i;

export const STORE_BY_MEDIA_FIELD = {
  imageUrl: storeImage,
  flyoverUrl: storeVideo,
  flyoverPosterUrl: storeImage,
};

const isFilePath = (value) =>
  typeof value === 'string' &&
  value !== '' &&
  !value.startsWith(MEDIA_URL_PREFIX) &&
  !URL_SCHEME_PATTERN.test(value);

/** A load file may come from anyone, so it cannot publish files from elsewhere on the server. */
function resolveSourcePath(sourceDirectory, filePath) {
  const sourcePath = resolve(sourceDirectory, filePath);
  const relativePath = relative(sourceDirectory, sourcePath);
  if (relativePath.split(sep)[0] === '..' || isAbsolute(relativePath)) {
    throw new MediaError(`${filePath} is outside the directory of the load file`);
  }
  return sourcePath;
}

/** A copy of `input` in which each media path is replaced by the URL of its stored file. */
export async function storeMediaFields({ mediaDirectory, sourceDirectory, errors }, record, input) {
  const result = { ...input };
  for (const [field, storeFile] of Object.entries(STORE_BY_MEDIA_FIELD)) {
    if (!isFilePath(input[field])) continue;
    try {
      result[field] = await storeFile(
        mediaDirectory,
        resolveSourcePath(sourceDirectory, input[field]),
      );
    } catch (error) {
      if (!(error instanceof MediaError)) throw error;
      errors.push({ record, field, message: error.message });
      result[field] = null;
    }
  }
  return result;
}

/**
 * Stores the media of `input` and parses it with `schema`. Faults are added to `context.errors`
 * under the label `record`, and an invalid input resolves to undefined.
 */
export async function parseRecord(context, record, schema, input) {
  const result = schema.safeParse(await storeMediaFields(context, record, input));
  if (!result.success) context.errors.push(...toContentErrors(record, result.error.issues));
  return result.data;
}
