import assert from 'node:assert/strict';
import { readdir, utimes } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { after, test } from 'node:test';
import { storeImage } from '../../../server/src/media/images.js';
import { listReferencedMedia } from '../../../server/src/media/media.queries.js';
import { deleteUnreferencedMedia } from '../../../server/src/media/mediaCleanup.js';
import { buildClubContent } from '../../fixtures/clubContent.js';
import { createImage } from '../../fixtures/media.js';
import { publishContent } from '../../support/publishContent.js';
import { startTestService } from '../../support/testService.js';

const service = await startTestService();
after(service.stop);
const { db, http } = service;
const { mediaDirectory } = service.settings;

const getTimeInDays = (dayCount) => new Date(Date.now() + dayCount * 24 * 3_600_000);
const setClubPicture = (imageUrl) => publishContent(service, { club: { name: 'Links', imageUrl } });

async function runCleanupOnDays(...dayCounts) {
  for (const dayCount of dayCounts) {
    await deleteUnreferencedMedia({ db, mediaDirectory, now: getTimeInDays(dayCount) });
  }
}

/** Each `width` gives a different stored file. */
async function storePicture(width) {
  const sourcePath = join(mediaDirectory, 'source.png');
  await createImage(width, 10).toFile(sourcePath);
  return storeImage(mediaDirectory, sourcePath);
}

test('an unreferenced picture and its renditions are deleted, and no other file', async () => {
  const url = await storePicture(10);
  await http.get(`${url}?w=200`).expect(200);
  await runCleanupOnDays(0, 31);
  const paths = await readdir(mediaDirectory, { recursive: true });
  assert.deepEqual(paths.sort(), ['renditions', 'source.png']);
});

test('a referenced picture is kept', async () => {
  const url = await storePicture(11);
  await setClubPicture(url);
  await runCleanupOnDays(0, 31);
  await http.get(url).expect(200);
});

test('the retention period starts when the last reference is removed', async () => {
  const url = await storePicture(12);
  await runCleanupOnDays(0);
  await setClubPicture(url);
  await runCleanupOnDays(1);
  await setClubPicture(null);
  await runCleanupOnDays(100, 129);
  await http.get(url).expect(200);
});

test('a picture that was uploaded again is kept', async () => {
  const url = await storePicture(13);
  await utimes(join(mediaDirectory, basename(url)), getTimeInDays(30), getTimeInDays(30));
  await runCleanupOnDays(0, 31);
  await http.get(url).expect(200);
});

test('every URL column in the database counts as a reference', async () => {
  await publishContent(service, buildClubContent());
  const { rows: columns } = await db.query(`
    SELECT table_name AS "table", column_name AS "column" FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name LIKE '%url'`);
  for (const { table, column } of columns) {
    await db.query(`UPDATE ${table} SET ${column} = '/media/${table}.${column}'`);
  }
  assert.deepEqual(
    new Set(await listReferencedMedia(db)),
    new Set(columns.map(({ table, column }) => `${table}.${column}`)),
  );
});
