import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { callbackify } from 'node:util';
import { LIMITS } from '../../../../common/limits.js';
import { describeSizeLimit } from '../../media/mediaFiles.js';

/** A file input's name selects its size limit. */
export const MAX_BYTES_BY_INPUT = {
  image: LIMITS.imageBytes,
  video: LIMITS.videoBytes,
  spreadsheet: LIMITS.spreadsheetBytes,
  geoJson: LIMITS.geoJsonBytes,
};

/**
 * A multer storage engine that streams to `directory`. multer's own size limit drops the fields
 * after the file, so this one discards the excess bytes and sets `error`, which keeps the form.
 */
export function createUploadStorage(directory) {
  async function writeUpload(_request, file) {
    const maxBytes = MAX_BYTES_BY_INPUT[file.fieldname];
    let size = 0;
    async function* discardExcess(chunks) {
      for await (const chunk of chunks) {
        size += chunk.length;
        if (size <= maxBytes) yield chunk;
      }
    }

    const path = join(directory, randomUUID());
    await mkdir(directory, { recursive: true });
    try {
      await pipeline(file.stream, discardExcess, createWriteStream(path));
    } catch (error) {
      await rm(path, { force: true });
      throw error;
    }
    return { path, size, error: size > maxBytes ? describeSizeLimit(maxBytes) : undefined };
  }

  return {
    _handleFile: callbackify(writeUpload),
    _removeFile: callbackify((_request, file) => rm(file.path, { force: true })),
  };
}
