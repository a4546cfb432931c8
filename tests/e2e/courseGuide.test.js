import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { buildClubContent } from '../fixtures/clubContent.js';
import { offsetPosition } from '../fixtures/holePositions.js';
import { publishContent } from '../support/publishContent.js';
import { waitUntil } from '../support/waitUntil.js';
import { assertAccessible } from './support/accessibility.js';
import { startEnvironment } from './support/environment.js';

const content = buildClubContent();
const greenCentre = content.holes[0].green.centre;
const fairwayPosition = offsetPosition(greenCentre, { north: -152 });
content.holes[0].flyoverUrl = '/media/missing.mp4';
content.holes[1].flyoverUrl = 'media/flyovers/hole-02.mp4';

let environment;
before(async () => {
  environment = await startEnvironment();
  await publishContent(environment.service, content, 'dev/demo');
});
afterEach(() => environment.closePhones());
after(() => environment.stop());

// `realLocation` leaves src/device/location.js unwrapped, reading Chromium's geolocation.
const openGuide = (options) =>
  environment.openPhone({
    path: 'course/1',
    permissions: ['geolocation'],
    devOptions: { realLocation: true },
    ...options,
  });

/** Repeats the fix, as a GPS receiver does, until the centre distance reads `expectedDistance`. */
const standAt = ({ context, page }, { lat, lng }, expectedDistance) =>
  waitUntil(async () => {
    await context.setGeolocation({ latitude: lat, longitude: lng, accuracy: 3 });
    return page.getByLabel(`Centre ${expectedDistance}`).isVisible();
  });

test('acceptance check 8: with location denied, distances show "—" and a Settings button', async () => {
  const phone = await openGuide({ permissions: [] });

  await phone.getButton('Settings').waitFor();

  assert.equal(await phone.getText('—').count(), 3);
});

test('acceptance check 9: at the centre of the green, the centre distance shows 0 yd', async () => {
  const phone = await openGuide();

  await standAt(phone, greenCentre, '0 yd');

  const centreText = await phone.page.getByLabel('Centre 0 yd').innerText();
  assert.deepEqual(centreText.split(/\s+/), ['CENTRE', '0', 'yd']);
});

test('distances start when a denied permission is granted', async () => {
  const phone = await openGuide({ permissions: [] });
  await phone.getButton('Settings').waitFor();

  await phone.context.grantPermissions(['geolocation']);
  await standAt(phone, fairwayPosition, '152 yd');

  assert.equal(await phone.getButton('Settings').count(), 0);
});

test('no request carries a position', async () => {
  const phone = await openGuide();
  await standAt(phone, fairwayPosition, '152 yd');
  await standAt(phone, greenCentre, '0 yd');

  // A relaunch requests every list again, now that the phone has known a position.
  const earlierRequestCount = phone.requests.length;
  await phone.launch('course/1');
  await standAt(phone, greenCentre, '0 yd');
  await waitUntil(() =>
    phone.requests.slice(earlierRequestCount).some(({ url }) => url === '/menu-items'),
  );

  const hasPayload = ({ url, body }) => body !== '' || !/^\/[a-z-]+$/.test(url);
  assert.deepEqual(phone.requests.filter(hasPayload), []);
  assert.doesNotMatch(JSON.stringify(phone.requests), /55\.5|-1\.[56]/);
});

test('a tap on the map measures to that spot and on to the green', async () => {
  const phone = await openGuide({ path: 'course/1?teeName=white', permissions: [] });
  const readYards = async (name) => {
    const text = await phone.page.getByTestId('map-label').filter({ hasText: name }).innerText();
    return Number(text.match(/\d+/)[0]);
  };

  // On the line of play, a little over half-way up this 390-yard hole.
  await phone.page.getByLabel('Map of hole 1').tap({ position: { x: 253, y: 235 } });

  const toTarget = await readYards('To here');
  assert.ok(toTarget > 195 && toTarget < 220, `${toTarget} yards to the target`);
  assert.ok(Math.abs(toTarget + (await readYards('To green')) - 390) <= 1);
});

test('the course, its maps, distances and tips work offline', async () => {
  const phone = await openGuide();
  await phone.getText('Start left').waitFor();

  await phone.setNetwork('offline');
  await phone.launch('course');
  await phone.getText(/^Last updated/).waitFor();
  await phone.page.getByRole('button', { name: /^Hole 1,/ }).click();
  await standAt(phone, fairwayPosition, '152 yd');

  assert.match(await phone.page.getByTestId('map-label').innerText(), /Bunker\s+123/);
  await phone.getText('Start left').waitFor();
});

test('a flyover is requested only when it is played', async () => {
  const phone = await openGuide({ path: 'course/2' });
  const hasRequestedVideo = () => phone.requests.some(({ url }) => url.endsWith('.mp4'));
  await waitUntil(() => phone.requests.some(({ url }) => url === '/menu-items'));
  assert.equal(hasRequestedVideo(), false);

  await phone.getButton('Play flyover').click();

  await phone.page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  assert.equal(hasRequestedVideo(), true);
});

test('a flyover that fails to load says "Video unavailable"', async () => {
  const phone = await openGuide();

  await phone.getButton('Play flyover').click();

  await phone.getText('Video unavailable').waitFor();
});

test('the course screens are accessible on a small phone with large text', async () => {
  const phone = await openGuide({ path: 'course', size: 'small', fontScale: 2 });
  const firstHole = phone.page.getByRole('button', { name: /^Hole 1,/ });
  await firstHole.waitFor();
  await assertAccessible(phone.page);

  await firstHole.click();
  await standAt(phone, fairwayPosition, '152 yd');
  await assertAccessible(phone.page);

  await phone.getButton('Pro tips').click();
  await phone.getText('Choose hole').waitFor();
  await assertAccessible(phone.page);
});
