import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { publishContent } from '../../../support/publishContent.js';
import { signInStaff } from '../../../support/signInStaff.js';
import { startTestService } from '../../../support/testService.js';
import { openPreview } from '../../imports/support/openPreview.js';

const SHEET = 'Section\tName\tPrice\nHot\tTea\t£3\nHot\tPie\t£8';

const service = await startTestService();
const staff = await signInStaff(service);
after(() => service.stop());

let restaurantId;
beforeEach(() => {
  restaurantId = randomUUID();
  return publishContent(service, {
    restaurants: [{ id: restaurantId, name: `Hut ${restaurantId}`, hoursText: '' }],
    menuItems: ['Tea', 'Broth'].map((name) => ({
      restaurantId,
      section: 'Hot',
      name,
      priceText: '£2',
    })),
  });
});

const previewMenu = (text, choices) =>
  openPreview(staff, `/console/imports/menu?restaurantId=${restaurantId}`, text, choices);

async function fetchItems() {
  const { body } = await service.http.get('/menu-items');
  return body.filter((item) => item.restaurantId === restaurantId);
}
const fetchPrices = async () =>
  (await fetchItems()).map(({ name, priceText }) => `${name} ${priceText}`);

test('the preview says what is added, changed and removed', async () => {
  const { text } = await previewMenu(SHEET);
  assert.match(text, /Tea £3 Price was £2 Changed Pie £8 New Broth £2 Removed/);
});

test('a whole menu replaces the stored one', async () => {
  await (await previewMenu(SHEET)).publish().expect('Location', `/console/menus/${restaurantId}`);
  assert.deepEqual(await fetchPrices(), ['Tea £3', 'Pie £8']);
});

test('part of a menu leaves the other items', async () => {
  await (await previewMenu(SHEET, { mode: 'merge' })).publish().expect(303);
  assert.deepEqual(await fetchPrices(), ['Tea £3', 'Broth £2', 'Pie £8']);
});

test('one bad row publishes nothing', async () => {
  await (await previewMenu(`${SHEET}\nHot\t\t£4`)).publish().expect(422);
  assert.deepEqual(await fetchPrices(), ['Tea £2', 'Broth £2']);
});

test("the editor's choices are published", async () => {
  const choices = { 'role:column%20A': 'name', 'mark:vg': 'vegan', currency: '€' };
  await (await previewMenu('Plat,Price,Tags\nDhal,9,VG', choices)).publish().expect(303);
  const [{ name, priceText, dietaryTags }] = await fetchItems();
  assert.deepEqual([name, priceText, dietaryTags], ['Dhal', '€9', ['vegan']]);
});

test('a sheet of prices keeps the descriptions and dietary tags of its items', async () => {
  await (await previewMenu('Name,Description,Allergens\nPie,Bakewell,nuts')).publish().expect(303);
  await (await previewMenu('Name,Price\nPie,£5')).publish().expect(303);
  const [{ description, priceText, dietaryTags }] = await fetchItems();
  assert.deepEqual([description, priceText, dietaryTags], ['Bakewell', '£5', ['contains nuts']]);
});

test('markup in a sheet stays text', async () => {
  const { html, text } = await previewMenu('Name,Tags,<em>x</em>\n<em>Pie</em>,<em>,<em>');
  assert.doesNotMatch(html, /<em>/);
  assert.match(text, /<em>Pie<\/em>/);
});

test('an unknown restaurant is not found', () =>
  staff.http.get('/console/imports/menu?restaurantId=gone').expect(404));
