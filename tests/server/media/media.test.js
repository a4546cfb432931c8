import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { LIMITS } from '../../../common/limits.js';
import { storeImage } from '../../../server/src/media/images.js';
import { MediaError } from '../../../server/src/media/mediaFiles.js';
import { storeVideo } from '../../../server/src/media/videos.js';
import { createImage, FLYOVER_PATH } from '../../fixtures/media.js';
import { startTestService } from '../../support/testService.js';

const { http, settings, stop } = await startTestService();
const { mediaDirectory } = settings;
after(stop);

async function writeSourceFile(bytes) {
  const path = join(mediaDirectory, `${randomUUID()}.jpg`);
  await writeFile(path, bytes);
  return path;
}

const storeImageBytes = async (bytes) => storeImage(mediaDirectory, await writeSourceFile(bytes));
const storePng = async (width, height) =>
  storeImageBytes(await createImage(width, height).png().toBuffer());
const fetchMetadata = async (url) => sharp((await http.get(url).expect(200)).body).metadata();

test('a photograph is stored upright', async () => {
  const photograph = createImage(60, 40).withMetadata({ orientation: 6 }).jpeg();
  const { width, height } = await fetchMetadata(await storeImageBytes(await photograph.toBuffer()));
  assert.deepEqual([width, height], [40, 60]);
});

test('a photograph loses its metadata', async () => {
  const photograph = createImage(60, 40)
    .withExif({ IFD3: { GPSLatitude: '55/1 30/1 0/1' } })
    .jpeg();
  const { exif } = await fetchMetadata(await storeImageBytes(await photograph.toBuffer()));
  assert.equal(exif, undefined);
});

test('a requested width is rounded up to a step, and never enlarges', async () => {
  const url = await storePng(1000, 500);
  const renditions = await Promise.all(
    [200, 200, 201, 5000].map((width) => fetchMetadata(`${url}?w=${width}`)),
  );
  assert.deepEqual(
    renditions.map(({ width }) => width),
    [200, 200, 400, 1000],
  );
});

test('a width that is not a positive integer is refused', async () => {
  await http.get(`${await storePng(10, 10)}?w=wide`).expect(422);
});

test('media may be cached for ever and used from any origin', async () => {
  await http
    .get(await storePng(10, 10))
    .expect('Cache-Control', 'public, max-age=31536000, immutable')
    .expect('Access-Control-Allow-Origin', '*')
    .expect('Cross-Origin-Resource-Policy', 'cross-origin');
});

test('a video is served by byte range', async () => {
  const url = await storeVideo(mediaDirectory, FLYOVER_PATH);
  const { body } = await http
    .get(url)
    .set('Range', 'bytes=4-19')
    .expect('Content-Type', 'video/mp4')
    .expect(206);
  assert.deepEqual(body, (await readFile(FLYOVER_PATH)).subarray(4, 20));
});

test('a range past the end of a video is 416', async () => {
  const url = await storeVideo(mediaDirectory, FLYOVER_PATH);
  await http
    .get(url)
    .set('Range', 'bytes=9999999-')
    .expect('Content-Range', /^bytes \*\/\d+$/)
    .expect(416);
});

test('only stored files are served', async () => {
  await writeFile(join(mediaDirectory, 'notes.txt'), 'private');
  for (const name of ['notes.txt', '..%2Fnotes.txt', `${'0'.repeat(32)}.webp?w=200`]) {
    await http.get(`/media/${name}`).expect(404);
  }
});

test('an SVG is refused whatever its extension', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  await assert.rejects(storeImageBytes(svg), /not a JPEG, PNG or WebP/);
});

test('a truncated picture is refused', async () => {
  for (const format of ['png', 'jpeg']) {
    const bytes = await createImage(900, 900).toFormat(format).toBuffer();
    for (const byteCount of [10, 30, bytes.length / 2]) {
      await assert.rejects(storeImageBytes(bytes.subarray(0, byteCount)), MediaError);
    }
  }
});

test('a picture over 50 megapixels is refused', async () => {
  await assert.rejects(storePng(10_000, 5001), /limit of 50 megapixels/);
});

test('a picture is not accepted as a video', async () => {
  const path = await writeSourceFile(await createImage(9, 9).png().toBuffer());
  await assert.rejects(storeVideo(mediaDirectory, path), /not an MP4 or MOV/);
});

test('a video over 500 MB is refused', async () => {
  const path = await writeSourceFile(await readFile(FLYOVER_PATH));
  await truncate(path, LIMITS.videoBytes + 1);
  await assert.rejects(storeVideo(mediaDirectory, path), /limit of 500 MB/);
});
