import { existsSync } from 'node:fs';
import { copyFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { getClub, getCourseStatus } from '../club/club.queries.js';
import { formatRecordTimes } from '../club/clubTime.js';
import { listPublishedHoles, listTees } from '../course/course.service.js';
import { listTips } from '../course/tips.queries.js';
import { listMenuItems, listRestaurants } from '../dining/dining.queries.js';
import { dumpEvents } from '../events/events.transfer.js';
import { MEDIA_URL_PREFIX, writeAtomically } from '../media/mediaFiles.js';
import { listPromotions } from '../promotions/promotions.queries.js';
import { runContentTransaction } from './content.queries.js';
import { STORE_BY_MEDIA_FIELD } from './parseRecord.js';

const DUMP_FILE_NAME = 'content.json';

/** Everything stored, including ended and future records, in the shape that `loadContent` takes. */
export function readAllContent(db, now) {
  return runContentTransaction(db, async (tx) => {
    const club = await getClub(tx);
    const courseStatus = await getCourseStatus(tx, now);
    const content = {
      // A club with no name has not been set up, and would not load.
      club: club.name ? { ...club, courseStatus, tees: await listTees(tx) } : undefined,
      promotions: await listPromotions(tx),
      events: await dumpEvents(tx, now),
      restaurants: await listRestaurants(tx),
      menuItems: await listMenuItems(tx),
      holes: await listPublishedHoles(tx, now),
      tips: await listTips(tx),
    };
    return formatRecordTimes(content, club.timeZone);
  });
}

/** Copies the stored media of `record` to `outputDirectory` and points its fields at the copies. */
async function exportMedia(record, { mediaDirectory, outputDirectory }) {
  for (const field of Object.keys(STORE_BY_MEDIA_FIELD)) {
    const url = record[field];
    if (!url?.startsWith(MEDIA_URL_PREFIX)) continue;
    const sourcePath = join(mediaDirectory, basename(url));
    if (!existsSync(sourcePath)) continue;
    record[field] = `media/${basename(url)}`;
    await writeAtomically(join(outputDirectory, record[field]), (path) =>
      copyFile(sourcePath, path),
    );
  }
}

/** Writes a load file and its media. Resolves to the file's path. */
export async function dumpContent({ db, mediaDirectory, now }, outputDirectory) {
  const content = await readAllContent(db, now);
  for (const record of Object.values(content).flat()) {
    await exportMedia(record, { mediaDirectory, outputDirectory });
  }
  const filePath = join(outputDirectory, DUMP_FILE_NAME);
  const json = `${JSON.stringify(content, null, 2)}\n`;
  await writeAtomically(filePath, (path) => writeFile(path, json));
  return filePath;
}
