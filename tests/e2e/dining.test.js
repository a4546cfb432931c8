import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { buildClubContent } from '../fixtures/clubContent.js';
import { publishContent } from '../support/publishContent.js';
import { waitUntil } from '../support/waitUntil.js';
import { startEnvironment } from './support/environment.js';
import { PICTURE_DIRECTORY, waitForPicture } from './support/pictures.js';

const environment = await startEnvironment();
afterEach(environment.closePhones);
after(environment.stop);

const content = buildClubContent();
const [soup] = content.menuItems;
content.restaurants[0].imageUrl = 'table.png';
content.restaurants[0].weeklyHours = [1, 2, 3, 4, 5, 6, 7].map((day) => ({
  day,
  opens: '00:00',
  closes: '00:00',
}));
for (const section of ['Mains', 'Desserts', 'Drinks']) {
  for (let number = 1; number <= 8; number += 1) {
    const dietaryTags = section === 'Mains' && number === 1 ? ['vegan'] : [];
    content.menuItems.push({
      ...soup,
      id: section + number,
      section,
      name: `${section} ${number}`,
      dietaryTags,
    });
  }
}
await publishContent(environment.service, content, PICTURE_DIRECTORY);

const listDishNames = ({ page }) => page.getByText(/^(Leek soup|\w+ \d)$/).allTextContents();

test('an open restaurant leads to its menu, with the updated date', async () => {
  const phone = await environment.openPhone({ path: 'dining' });
  await phone.getText('Open now').click();
  await phone.getText('Leek soup').waitFor();
  assert.equal(await phone.getText(/^Updated \d+ \w+ \d{4}$/).count(), 1);
});

test('the vegetarian filter keeps vegan dishes and drops untagged ones', async () => {
  const phone = await environment.openPhone({ path: 'dining/bar' });
  await phone.getText('Drinks 8').waitFor();
  await phone.page.getByRole('checkbox', { name: 'Vegetarian' }).click();
  await phone.getText('Mains 2').waitFor({ state: 'detached' });
  assert.deepEqual(await listDishNames(phone), ['Leek soup', 'Mains 1']);
});

test('a search with no match offers to show every dish', async () => {
  const phone = await environment.openPhone({ path: 'dining/bar' });
  await phone.page.getByLabel('Search the menu').fill('lobster');
  await phone.getButton('Show all dishes').click();
  await phone.getText('Drinks 8').waitFor();
  assert.equal((await listDishNames(phone)).length, 25);
});

test('the section bar scrolls a section to just under itself', async () => {
  const { page } = await environment.openPhone({ path: 'dining/bar' });
  await page.getByText('Drinks 8').waitFor();
  const tab = page.getByRole('tab', { name: 'Desserts' });
  await tab.click();
  const tabBox = await tab.boundingBox();
  const headingBox = await page.getByRole('heading', { name: 'Desserts' }).boundingBox();
  const gap = headingBox.y - (tabBox.y + tabBox.height);
  assert.ok(gap >= 0 && gap < 30, `gap=${gap}`);
});

test('menus and pictures that were never opened are available offline', async () => {
  const phone = await environment.openPhone();
  const response = await phone.page.waitForResponse('**/media/**');
  await response.finished();
  await waitUntil(() => phone.page.evaluate(() => localStorage.getItem('cache:v1:menuItems')));
  await phone.setNetwork('offline');
  await phone.launch('dining/bar');
  await phone.getText("You're offline").waitFor();
  await waitForPicture(phone.page, '/media/');
  await phone.getText('Drinks 8').waitFor();
  assert.equal((await listDishNames(phone)).length, 25);
});
