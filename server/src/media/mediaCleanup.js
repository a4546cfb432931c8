import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { IMAGE_WIDTHS } from '../../../common/limits.js';
import { startBackgroundLoop } from '../backgroundLoop.js';
import { runContentTransaction } from '../content/content.queries.js';
import { getRenditionPath } from './images.js';
import { listReferencedMedia, saveUnreferencedMedia } from './media.queries.js';
import { STORED_NAME_PATTERN } from './mediaFiles.js';

const DAY_MS = 24 * 3_600_000;
// Cached content on phones, open forms and recent database backups may still refer to a file.
const RETENTION_MS = 30 * DAY_MS;

async function deleteMediaFile(mediaDirectory, fileName) {
  const renditionPaths = IMAGE_WIDTHS.map((width) => getRenditionPath(fileName, width));
  for (const path of [...renditionPaths, fileName]) {
    await rm(join(mediaDirectory, path), { force: true });
  }
}

/** Deletes the stored pictures and videos that no record has referred to for `RETENTION_MS`. */
export async function deleteUnreferencedMedia({ db, mediaDirectory, now }) {
  if (!existsSync(mediaDirectory)) return;
  await runContentTransaction(db, async (tx) => {
    const referencedNames = new Set(await listReferencedMedia(tx));
    const unreferencedNames = (await readdir(mediaDirectory)).filter(
      (fileName) => STORED_NAME_PATTERN.test(fileName) && !referencedNames.has(fileName),
    );
    for (const { fileName, foundAt } of await saveUnreferencedMedia(tx, unreferencedNames, now)) {
      // Uploading the same file again rewrites it before its record is saved.
      const { mtime } = await stat(join(mediaDirectory, fileName));
      const isExpired = now - Math.max(foundAt, mtime) > RETENTION_MS;
      if (isExpired) await deleteMediaFile(mediaDirectory, fileName);
    }
  });
}

export const startMediaCleanup = ({ db, clock, settings: { mediaDirectory }, logger }) =>
  startBackgroundLoop({
    name: 'media cleanup',
    intervalMs: DAY_MS,
    runTask: () => deleteUnreferencedMedia({ db, mediaDirectory, now: clock.now() }),
    logger,
  });
