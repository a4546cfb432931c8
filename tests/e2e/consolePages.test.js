import assert from 'node:assert/strict';
import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { LIMITS } from '../../common/limits.js';
import { launchChromium } from '../../dev/chromium.js';
import { buildClubContent } from '../fixtures/clubContent.js';
import { FLYOVER_PATH } from '../fixtures/media.js';
import { publishContent } from '../support/publishContent.js';
import { startTestService } from '../support/testService.js';
import { findAxeViolations } from './support/accessibility.js';
import { CONSOLE_VIEWPORTS, openConsole } from './support/staffConsole.js';

const [browser, service] = await Promise.all([launchChromium(), startTestService()]);
const { page, context, close } = await openConsole({ browser, service }, { size: 'phone' });
beforeEach(() => context.clearPermissions());
after(() => close().finally(() => Promise.all([browser.close(), service.stop()])));

const LONG_NAME = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch and District';
const content = buildClubContent();
content.club.name = LONG_NAME;
content.promotions[0].title = LONG_NAME;
content.restaurants[0].name = LONG_NAME;
content.menuItems[0].section = LONG_NAME;
await publishContent(service, content);

const PAGE_PATHS = [
  '',
  '/status',
  '/pins',
  '/promotions',
  '/promotions/twilight/edit',
  '/menus',
  '/menus/bar',
  '/menus/bar/edit',
  '/menus/bar/items/soup/edit',
  '/course',
  '/course/tee',
  '/course/holes/1',
  '/tips',
  '/tips/new',
  '/staff',
  '/absent',
];

const fetchHole = async (number) => (await service.http.get('/holes')).body[number - 1];
const clickSave = () => page.getByRole('button', { name: 'Save', exact: true }).click();

async function setPosition({ lat, lng }, accuracy = 3) {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

async function locateTee() {
  await page.goto('/console/course/holes/1');
  await page.getByRole('button', { name: "I'm here: Tee" }).click();
}

for (const path of PAGE_PATHS) {
  test(`/console${path} fits a phone and has no serious axe violation`, async () => {
    await page.goto(`/console${path}`);
    assert.equal(
      await page.evaluate(() => document.documentElement.scrollWidth),
      CONSOLE_VIEWPORTS.phone.width,
    );
    assert.deepEqual(await findAxeViolations(page), []);
  });
}

test("the phone's menu leads to a section", async () => {
  await page.goto('/console');
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('link', { name: 'Pro tips' }).click();
  await page.getByRole('heading', { name: 'Pro tips' }).waitFor();
});

test('a greenkeeper sets a pin with one tap beside the flag', async () => {
  await setPosition(content.holes[11].green.centre);
  await page.goto('/console/pins');
  const pinForm = page.getByRole('form', { name: 'Pin 12' });
  await pinForm.getByRole('button', { name: 'Here' }).click();
  await pinForm.getByText('15 on').waitFor();
  assert.notEqual((await fetchHole(12)).pin, null);
});

test('pins are set and corrected tap after tap', async () => {
  await page.goto('/console/pins');
  for (const [name, preset, expectedText] of [
    ['Pin 2', 'Front', '5 on'],
    ['Pin 3', 'Middle', '15 on'],
    ['Pin 3', 'Back', '25 on'],
  ]) {
    const pinForm = page.getByRole('form', { name });
    await pinForm.getByRole('button', { name: preset }).click();
    await pinForm.getByText(expectedText, { exact: true }).waitFor();
  }
});

test("a tee's coordinates are taken from the phone's position", async () => {
  await setPosition({ lat: 55.5001, lng: -1.5987 });
  await locateTee();
  await page.getByText('Found to within 3 m.').waitFor();
  assert.equal(await page.getByLabel('Tee', { exact: true }).inputValue(), '55.500100, -1.598700');
});

test('a rough position leaves the coordinates alone', async () => {
  await setPosition({ lat: 56, lng: -2 }, 80);
  await locateTee();
  await page.getByText('good to only 80 m').waitFor();
  assert.match(await page.getByLabel('Tee', { exact: true }).inputValue(), /^55\.5/);
});

test('a denied location says how to allow it', async () => {
  await context.grantPermissions([]);
  await locateTee();
  await page.getByText('Allow this site to use your location').waitFor();
});

test('choosing a flyover takes its poster from the video', async () => {
  await page.goto('/console/course/holes/2');
  await page.getByLabel('Video').setInputFiles(FLYOVER_PATH);
  await page.locator('img[src^="blob:"]').waitFor();
  await clickSave();
  await page.getByText('Hole 2 saved').waitFor();
  assert.match((await fetchHole(2)).flyoverPosterUrl, /^\/media\/\w+\.webp$/);
});

test('an oversized picture is refused before it is sent', async () => {
  const path = join(service.settings.mediaDirectory, 'oversized.jpg');
  await writeFile(path, '');
  await truncate(path, LIMITS.imageBytes + 1);
  await page.goto('/console/club');
  await page.getByLabel('Picture').setInputFiles(path);
  await page.getByText('larger than the limit of 20 MB').waitFor();
  assert.equal(await page.getByLabel('Picture').inputValue(), '');
});

test('leaving a form with typed text asks first', async () => {
  await page.goto('/console/tips/new');
  await page.getByLabel('Title').click();
  await page.keyboard.type('Wind');
  const dialogDismissed = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.getByRole('link', { name: 'Pro tips' }).click({ noWaitAfter: true });
  await dialogDismissed;
  assert.equal(await page.getByLabel('Title').inputValue(), 'Wind');
});

test('deleting asks first', async () => {
  await page.goto('/console/tips/first-tee/edit');
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByText('No tips yet').waitFor();
});
