import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';

// A stored file is named by the hash of its bytes, so its URL can be cached for ever.

const HASH_LENGTH = 32;

export const MEDIA_URL_PREFIX = '/media/';
export const STORED_NAME_PATTERN = /^[0-9a-f]{32}\.(webp|mp4|mov)$/;

/** A refused file. Staff read the message. */
export class MediaError extends Error {}

export const formatMegabytes = (byteCount) => `${byteCount / 1024 / 1024} MB`;

export const describeSizeLimit = (maxBytes) =>
  `This file is larger than the limit of ${formatMegabytes(maxBytes)}`;

export async function assertFileSize(path, maxBytes) {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw new MediaError(`There is no file at ${path}`);
  if (stats.size > maxBytes) throw new MediaError(describeSizeLimit(maxBytes));
}

/** `chunks` is any iterable or stream of Buffers. */
export async function hashContent(chunks) {
  const hash = createHash('sha256');
  for await (const chunk of chunks) hash.update(chunk);
  return hash.digest('hex').slice(0, HASH_LENGTH);
}

export const hashFile = (path) => hashContent(createReadStream(path));

/** Calls `write` with a temporary path and renames the result, so no reader sees a partial file. */
export async function writeAtomically(path, write) {
  const temporaryPath = `${path}.${randomUUID()}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await write(temporaryPath);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
