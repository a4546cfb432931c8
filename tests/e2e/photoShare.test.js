import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, test } from 'node:test';
import exifr from 'exifr';
import sharp from 'sharp';
import { buildClubContent } from '../fixtures/clubContent.js';
import { publishContent } from '../support/publishContent.js';
import { startEnvironment } from './support/environment.js';

const environment = await startEnvironment();
afterEach(environment.closePhones);
after(environment.stop);
await publishContent(environment.service, buildClubContent());

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const FRAME_GREEN = [15, 82, 56];

// Stored on its side, as a camera does: upright it is 400 × 600, red above blue.
const originalPhoto = await sharp({
  create: { width: 300, height: 400, channels: 3, background: 'red' },
})
  .extend({ right: 300, background: 'blue' })
  .withMetadata({ orientation: 6 })
  .withExifMerge({
    IFD3: {
      GPSLatitudeRef: 'N',
      GPSLatitude: '55/1 30/1 0/1',
      GPSLongitudeRef: 'W',
      GPSLongitude: '1/1 36/1 0/1',
    },
  })
  .jpeg()
  .toBuffer();

async function openPhoneWithPhoto(options) {
  const phone = await environment.openPhone({ path: 'photo', ...options });
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.getButton('Library').click(),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: originalPhoto });
  await phone.getButton('Remove photo').waitFor();
  return phone;
}

async function sharePhoto(phone) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.getButton('Share photo').click(),
  ]);
  return readFile(await download.path());
}

/** `x` and `y` are fractions of the image's width and height. */
async function assertPixel(image, { x, y }, expectedColour) {
  const { width, height } = await sharp(image).metadata();
  const region = { left: Math.floor(width * x), top: Math.floor(height * y), width: 1, height: 1 };
  const pixel = [...(await sharp(image).extract(region).raw().toBuffer())];
  const isClose = expectedColour.every((value, index) => Math.abs(value - pixel[index]) < 20);
  assert.ok(isClose, `pixel at (${x}, ${y}) is ${pixel}, expected ${expectedColour}`);
}

test('the shared copy carries no GPS data', async () => {
  assert.equal((await exifr.gps(originalPhoto)).latitude, 55.5);
  const sharedImage = await sharePhoto(await openPhoneWithPhoto());
  assert.equal((await sharp(sharedImage).metadata()).exif, undefined);
});

test('the shared copy is upright', async () => {
  const sharedImage = await sharePhoto(await openPhoneWithPhoto());
  await assertPixel(sharedImage, { x: 0.9, y: 0.1 }, RED);
  await assertPixel(sharedImage, { x: 0.1, y: 0.9 }, BLUE);
});

test('a framed copy has the frame on the picture and no GPS data', async () => {
  const phone = await openPhoneWithPhoto({ deviceScaleFactor: 3 });
  await phone.page.getByRole('switch', { name: 'Add a frame' }).click();
  const sharedImage = await sharePhoto(phone);
  await assertPixel(sharedImage, { x: 0.5, y: 0.1 }, RED);
  await assertPixel(sharedImage, { x: 0.005, y: 0.1 }, FRAME_GREEN);
  await assertPixel(sharedImage, { x: 0.9, y: 0.95 }, FRAME_GREEN);
  assert.equal(await exifr.gps(sharedImage), undefined);
});

test('the caption goes to the clipboard', async () => {
  const phone = await openPhoneWithPhoto({ permissions: ['clipboard-read', 'clipboard-write'] });
  await phone.page.getByRole('textbox', { name: 'Caption' }).fill('A birdie on the 7th');
  await sharePhoto(phone);
  await phone.getText(/^Caption copied/).waitFor();
  assert.equal(
    await phone.page.evaluate(() => navigator.clipboard.readText()),
    'A birdie on the 7th',
  );
});

test('nothing is sent to the club', async () => {
  const phone = await openPhoneWithPhoto();
  await sharePhoto(phone);
  assert.deepEqual(
    phone.requests.filter(({ body }) => body !== ''),
    [],
  );
});

test('a cancelled picker keeps the draft and shows no error', async () => {
  const phone = await openPhoneWithPhoto();
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.getButton('Take photo').click(),
  ]);
  await chooser.element().dispatchEvent('cancel');
  await assertPixel(await sharePhoto(phone), { x: 0.5, y: 0.1 }, RED);
  assert.equal(await phone.page.getByRole('alert').count(), 0);
});

test('a denied permission is explained, with Settings', async () => {
  const phone = await environment.openPhone({ path: 'photo', devOptions: { denyPhotos: true } });
  await phone.getButton('Take photo').click();
  await phone.getText('The camera is not allowed').waitFor();
  assert.equal(await phone.getButton('Settings').count(), 1);
});
