import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileTypeFromFile } from 'file-type';
import { LIMITS } from '../../../common/limits.js';
import {
  assertFileSize,
  hashContent,
  hashFile,
  MEDIA_URL_PREFIX,
  MediaError,
  writeAtomically,
} from './mediaFiles.js';

export const IMAGE_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/avif',
  'image/gif',
];
const MAX_STORED_EDGE_PIXELS = 2400;
const WEBP_OPTIONS = { quality: 86, effort: 2 };

/** libvips takes 20 MB, and a process that serves stored renditions never needs it. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // Each file is read once, so the libvips cache would only hold memory.
  sharp.cache(false);
  return sharp;
}

/** sharp drops all metadata, including the GPS position, unless asked to keep it. */
async function encodeImage(sourcePath) {
  const sharp = await loadSharp();
  const { width, height, format, exif, xmp } = await sharp(sourcePath, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > LIMITS.imagePixels) {
    const megapixels = LIMITS.imagePixels / 1_000_000;
    throw new MediaError(`This picture is larger than the limit of ${megapixels} megapixels`);
  }
  // A file from `club dump` is already encoded; another pass would lose quality and change its URL.
  const hasStoredName = basename(sourcePath) === `${await hashFile(sourcePath)}.webp`;
  if (hasStoredName && format === 'webp' && !exif && !xmp) return readFile(sourcePath);
  return sharp(sourcePath, { autoOrient: true, failOn: 'error' })
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .webp(WEBP_OPTIONS)
    .toBuffer();
}

/** Stores an upright WebP copy of the picture at `sourcePath`. Resolves to its URL. */
export async function storeImage(mediaDirectory, sourcePath) {
  await assertFileSize(sourcePath, LIMITS.imageBytes);
  const fileType = await fileTypeFromFile(sourcePath);
  if (!IMAGE_MIME_TYPES.includes(fileType?.mime)) {
    throw new MediaError('This file is not a JPEG, PNG or WebP picture');
  }
  const encoded = await encodeImage(sourcePath).catch((error) => {
    if (error instanceof MediaError) throw error;
    throw new MediaError('This picture is damaged and cannot be read', { cause: error });
  });
  const fileName = `${await hashContent([encoded])}.webp`;
  await writeAtomically(join(mediaDirectory, fileName), (path) => writeFile(path, encoded));
  return MEDIA_URL_PREFIX + fileName;
}

export const getRenditionPath = (fileName, width) => join('renditions', `${width}-${fileName}`);

/**
 * Returns `getRendition(fileName, width)`, which resolves to the path, within `mediaDirectory`, of
 * that stored picture at that width. It renders on first use, and concurrent calls share the work.
 */
export function createRenditionCache(mediaDirectory) {
  const pendingByPath = new Map();

  async function renderImage(fileName, width, outputPath) {
    const sharp = await loadSharp();
    await writeAtomically(outputPath, (temporaryPath) =>
      sharp(join(mediaDirectory, fileName))
        .resize({ width, withoutEnlargement: true })
        .webp(WEBP_OPTIONS)
        .toFile(temporaryPath),
    );
  }

  return async function getRendition(fileName, width) {
    const relativePath = getRenditionPath(fileName, width);
    const path = join(mediaDirectory, relativePath);
    if (!pendingByPath.has(path) && !existsSync(path)) {
      const pending = renderImage(fileName, width, path).finally(() => pendingByPath.delete(path));
      pendingByPath.set(path, pending);
    }
    await pendingByPath.get(path);
    return relativePath;
  };
}
