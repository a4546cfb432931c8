import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileTypeFromFile } from 'file-type';
import { LIMITS } from '../../../common/limits.js';
import {
  assertFileSize,
  hashFile,
  MEDIA_URL_PREFIX,
  MediaError,
  writeAtomically,
} from './mediaFiles.js';

// The containers that both iOS and Android play.
const EXTENSIONS_BY_MIME_TYPE = {
  'video/mp4': 'mp4',
  'video/x-m4v': 'mp4',
  'video/quicktime': 'mov',
};

export const VIDEO_MIME_TYPES = Object.keys(EXTENSIONS_BY_MIME_TYPE);

/** Stores the video at `sourcePath` without reading it into memory. Resolves to its URL. */
export async function storeVideo(mediaDirectory, sourcePath) {
  await assertFileSize(sourcePath, LIMITS.videoBytes);
  const fileType = await fileTypeFromFile(sourcePath);
  const extension = EXTENSIONS_BY_MIME_TYPE[fileType?.mime];
  if (!extension) throw new MediaError('This file is not an MP4 or MOV video');
  const fileName = `${await hashFile(sourcePath)}.${extension}`;
  await writeAtomically(join(mediaDirectory, fileName), (path) => copyFile(sourcePath, path));
  return MEDIA_URL_PREFIX + fileName;
}
