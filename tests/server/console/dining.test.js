import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { startContentFixture } from '../../support/contentFixture.js';
import { getPageText, signInStaff } from '../../support/signInStaff.js';

const { service, content, publishRecords, fetchBody } = await startContentFixture();
const staff = await signInStaff(service);

const buildItem = (section, id) => ({ id, restaurantId: 'bar', section, name: id });
const menuItems = [
  buildItem('Starters', 'soup'),
  buildItem('Mains', 'pie'),
  buildItem('Starters', 'salad'),
  buildItem('Mains', 'stew'),
];
beforeEach(() => publishRecords({ restaurants: content.restaurants, menuItems }));

const submitEditor = async (path, changes) =>
  (await staff.openEditor(`/console/menus/${path}`)).submit(changes);
const postAction = (path, fields) => staff.postForm(`/console/menus/${path}`, fields).expect(303);
const fetchItemNames = async () => (await fetchBody('/menu-items')).map(({ name }) => name);
const fetchRestaurant = async () => (await fetchBody('/restaurants'))[0];

test('weekly hours keep two sittings and leave out closed days', async () => {
  await submitEditor('bar/edit', {
    'sittings.0.4.opens': '12:00',
    'sittings.0.4.closes': '14:30',
    'sittings.1.4.opens': '18:00',
    'sittings.1.4.closes': '01:00',
  });
  assert.deepEqual((await fetchRestaurant()).weeklyHours, [
    { day: 5, opens: '12:00', closes: '14:30' },
    { day: 5, opens: '18:00', closes: '01:00' },
  ]);
});

test('a day with no closing time is named', async () => {
  const response = await submitEditor('bar/edit', { 'sittings.0.0.opens': '12:00' });
  assert.match(getPageText(response), /Monday closes: Enter a time/);
});

test('two restaurants cannot share a name', async () => {
  assert.match(
    getPageText(await submitEditor('new', { name: 'the bar' })),
    /Name: That name is already in use/,
  );
});

test('a restaurant moves in the list', async () => {
  await submitEditor('new', { name: 'The Hut' });
  await postAction('bar/move', { direction: 'down' });
  assert.equal((await fetchRestaurant()).name, 'The Hut');
});

test('deleting a restaurant deletes its menu', async () => {
  await postAction('bar/delete');
  assert.deepEqual(await fetchItemNames(), []);
});

test('a new item goes last in its section', async () => {
  await submitEditor('bar/items/new', { section: 'Starters', name: 'olives' });
  assert.deepEqual(await fetchItemNames(), ['soup', 'salad', 'olives', 'pie', 'stew']);
});

test('ticked and typed tags are merged in lower case', async () => {
  await submitEditor('bar/items/soup/edit', {
    dietaryTags: ['vegan', 'dairy-free'],
    otherTags: 'Halal, vegan,',
  });
  assert.deepEqual((await fetchBody('/menu-items'))[0].dietaryTags, [
    'vegan',
    'dairy-free',
    'halal',
  ]);
});

test("editing an item moves the menu's updated date", async () => {
  await submitEditor('bar/items/soup/edit', { priceText: '£7' });
  assert.match((await fetchRestaurant()).menuUpdatedAt, /^2027-07-10/);
});

test('an item moves within its section', async () => {
  await postAction('bar/items/salad/move', { direction: 'up' });
  assert.deepEqual(await fetchItemNames(), ['salad', 'soup', 'pie', 'stew']);
});

test('the first item of a section cannot move up', async () => {
  await postAction('bar/items/pie/move', { direction: 'up' });
  assert.deepEqual(await fetchItemNames(), ['soup', 'salad', 'pie', 'stew']);
});

test('a section moves with its items', async () => {
  await postAction('bar/items/soup/section/move', { direction: 'down' });
  assert.deepEqual(await fetchItemNames(), ['pie', 'stew', 'soup', 'salad']);
});

test("changing an item's section keeps the order of the sections", async () => {
  await submitEditor('bar/items/soup/edit', { section: 'Mains' });
  assert.deepEqual(await fetchItemNames(), ['salad', 'pie', 'stew', 'soup']);
});

test("deleting a section's first item keeps the order of the sections", async () => {
  await postAction('bar/items/soup/delete');
  assert.deepEqual(await fetchItemNames(), ['salad', 'pie', 'stew']);
});

test('renaming a section renames it on every item', async () => {
  await submitEditor('bar/items/soup/section', { section: 'To begin' });
  const sections = (await fetchBody('/menu-items')).map(({ section }) => section);
  assert.deepEqual(sections, ['To begin', 'To begin', 'Mains', 'Mains']);
});
