import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { buildClubContent } from '../fixtures/clubContent.js';
import { buildCourseFeatures, toGeoJson } from '../server/imports/support/courseMaps.js';
import { buildCardRows, toCsv, transposeRows } from '../server/imports/support/sheets.js';
import { publishContent } from '../support/publishContent.js';
import { findAxeViolations } from './support/accessibility.js';
import { startEnvironment } from './support/environment.js';
import { openConsole } from './support/staffConsole.js';

const environment = await startEnvironment();
afterEach(environment.closePhones);
after(environment.stop);

async function assertUsable(page) {
  assert.deepEqual(await findAxeViolations(page), []);
  assert.equal(
    await page.evaluate(() => document.documentElement.scrollWidth),
    page.viewportSize().width,
  );
}

test('staff paste a scorecard on a phone, see each choice in the preview, and publish it', async () => {
  const { page, close } = await openConsole(environment, { size: 'phone' });
  const rows = transposeRows(buildCardRows({ Tiger: () => 500 }));
  await page.goto('/console/imports/scorecard');
  await page.getByLabel('Or paste the cells').fill(toCsv(rows, { delimiter: '\t' }).toString());
  await assertUsable(page);
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.waitForURL(/scorecard\/./);

  await page.getByLabel('What Tiger holds').selectOption('Lengths from a tee');
  await page.getByRole('columnheader', { name: 'tiger' }).waitFor();
  await page.getByLabel('Tee for Tiger').fill('Medal');
  await page.keyboard.press('Tab');
  await page.getByRole('columnheader', { name: 'medal' }).waitFor();
  await page.getByLabel('Metres').check();
  await page.getByRole('cell', { name: '9846' }).waitFor();
  await assertUsable(page);

  await page.getByRole('button', { name: 'Publish scorecard' }).click();
  await page.getByText('The scorecard is published').waitFor();
  const { body: holes } = await environment.service.http.get('/holes');
  assert.deepEqual(holes[0].lengthsByTee, { medal: 547, white: 372, red: 306 });
  await close();
});

test("staff import a course map, and guests see its credit in a hole's guide", async () => {
  await publishContent(environment.service, buildClubContent());
  const { page, close } = await openConsole(environment);
  const buffer = toGeoJson(buildCourseFeatures({ changes: { 4: { green: null } } }));
  await page.goto('/console/course');
  await page.getByRole('link', { name: 'Import map' }).click();
  await page
    .getByLabel('GeoJSON file')
    .setInputFiles({ name: 'export.geojson', mimeType: 'application/geo+json', buffer });
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.waitForURL(/imports\/course\/./);

  await page.getByText('Hole 4 has no green of its own').waitFor();
  assert.equal(await page.getByRole('img', { name: /^Map of hole/ }).count(), 18);
  await assertUsable(page);
  await page.getByRole('button', { name: 'Publish map' }).click();
  await page.getByText('The course map is published').waitFor();
  await close();

  const phone = await environment.openPhone({ path: 'course/7' });
  await phone
    .getText(/OpenStreetMap contributors/)
    .first()
    .waitFor();
});
