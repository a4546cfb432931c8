import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { buildDemoContent } from '../../../dev/demo/content.js';

const { club, promotions, events, restaurants, holes } = buildDemoContent(
  Date.parse('2027-06-12T09:00:00Z'),
);
const imageUrls = [club, ...promotions, ...events, ...restaurants].map((record) => record.imageUrl);
const holesWithFlyover = holes.filter((hole) => hole.flyoverUrl);

const resolveMedia = (url) => join(import.meta.dirname, '../../../dev/demo', url);

async function readImageFormat(url) {
  const { format, width, height } = await sharp(resolveMedia(url)).metadata();
  return { format, width, height };
}

test('no two records share an illustration', () => {
  assert.equal(new Set(imageUrls).size, imageUrls.length);
});

test('each illustration is a 1600 by 800 PNG', async () => {
  for (const url of imageUrls) {
    assert.deepEqual(await readImageFormat(url), { format: 'png', width: 1600, height: 800 }, url);
  }
});

test('every hole but one has a flyover', () => {
  assert.equal(holesWithFlyover.length, 17);
});

test('each flyover is an MP4', async () => {
  for (const { flyoverUrl } of holesWithFlyover) {
    const { mime } = await fileTypeFromFile(resolveMedia(flyoverUrl));
    assert.equal(mime, 'video/mp4', flyoverUrl);
  }
});

test('each flyover has a JPEG poster', async () => {
  for (const { flyoverPosterUrl: url } of holesWithFlyover) {
    assert.deepEqual(await readImageFormat(url), { format: 'jpeg', width: 960, height: 540 }, url);
  }
});

test('the flyovers and posters total under 8 MB', () => {
  const byteCount = holesWithFlyover
    .flatMap((hole) => [hole.flyoverUrl, hole.flyoverPosterUrl])
    .reduce((sum, url) => sum + statSync(resolveMedia(url)).size, 0);
  assert.ok(byteCount < 8_000_000, `${byteCount} bytes`);
});
