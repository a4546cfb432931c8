import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readAllContent } from '../../../server/src/content/dumpContent.js';
import { startContentFixture } from '../../support/contentFixture.js';
import { createGuest } from '../../support/signInGuest.js';

const { service, content, publishRecords, fetchBody } = await startContentFixture();

const readStoredContent = () => readAllContent(service.db, service.clock.now());
const changeHole = (index, changes) =>
  content.holes.with(index, { ...content.holes[index], ...changes });
const buildItem = (section, name, changes) => ({
  restaurantId: 'The Bar',
  section,
  name,
  ...changes,
});
const publishMenu = (menuItems) =>
  publishRecords({ restaurants: [{ name: 'The Bar' }], menuItems });
const fetchItemNames = async () => (await fetchBody('/menu-items')).map(({ name }) => name);

const TIMES = { startsAt: '2027-07-01T09:00', endsAt: '2027-12-01T09:00' };
const MINIMAL_CONTENT = {
  promotions: [{ title: 'Twilight', body: 'After five.', ...TIMES }],
  events: [{ title: 'Quiz', capacity: 10, maxPartySize: 2, ...TIMES }],
  restaurants: [{ name: 'The Bar', hoursText: 'Daily' }],
  menuItems: [
    buildItem('Drinks', 'Cola', { priceText: '£2' }),
    buildItem('Drinks', 'Cola', { priceText: '£3' }),
  ],
  holes: content.holes.map(({ number, par, strokeIndex, lengthsByTee }) => ({
    number,
    par,
    strokeIndex,
    lengthsByTee,
  })),
  tips: [{ title: 'Wind', body: 'Keep it low.' }],
};

test('a file with no ids, club or optional fields loads every record', async () => {
  await publishRecords(MINIMAL_CONTENT);
  const stored = await readStoredContent();
  for (const [listName, records] of Object.entries(MINIMAL_CONTENT)) {
    assert.equal(stored[listName].length, records.length, listName);
  }
});

test('loading a file twice changes nothing', async () => {
  await publishRecords(MINIMAL_CONTENT);
  const expected = await readStoredContent();
  service.clock.advance(3_600_000);
  await publishRecords(MINIMAL_CONTENT);
  assert.deepEqual(await readStoredContent(), expected);
});

test('a record that matches by id keeps the fields it omits', async () => {
  await publishRecords(content);
  await publishRecords({ promotions: [{ id: 'twilight', title: 'Sunset golf' }] });
  assert.deepEqual(await fetchBody('/promotions'), [
    { ...content.promotions[0], title: 'Sunset golf' },
  ]);
});

test('a record with an unknown id matches by its natural key', async () => {
  await publishRecords(content);
  await publishRecords({
    restaurants: [{ id: 7, name: 'the bar' }],
    menuItems: [buildItem('Drinks', 'Cola', { restaurantId: 7 })],
  });
  const items = await fetchBody('/menu-items');
  assert.deepEqual(
    items.map(({ restaurantId }) => restaurantId),
    ['bar', 'bar'],
  );
});

test('a time without an offset is read in the zone that the same file sets', async () => {
  await publishRecords({
    ...MINIMAL_CONTENT,
    club: { name: 'Links', timeZone: 'America/New_York' },
  });
  for (const path of ['/promotions', '/events']) {
    const [{ startsAt, endsAt }] = await fetchBody(path);
    assert.deepEqual(
      [startsAt, endsAt],
      ['2027-07-01T09:00:00-04:00', '2027-12-01T09:00:00-05:00'],
    );
  }
});

test("an event's default cutoffs follow a new start", async () => {
  await publishRecords({ events: [{ ...MINIMAL_CONTENT.events[0], id: 'quiz' }] });
  await publishRecords({ events: [{ id: 'quiz', startsAt: '2027-11-30T19:00' }] });
  const [{ bookingCutoff, cancelCutoff }] = await fetchBody('/events');
  const expected = '2027-11-30T19:00:00+00:00';
  assert.deepEqual([bookingCutoff, cancelCutoff], [expected, expected]);
});

test("a menu takes the file's order, with each section together", async () => {
  await publishMenu([buildItem('Mains', 'Pie'), buildItem('Starters', 'Soup')]);
  await publishMenu([
    buildItem('Starters', 'Soup'),
    buildItem('Mains', 'Pie'),
    buildItem('Starters', 'Pâté'),
  ]);
  assert.deepEqual(await fetchItemNames(), ['Soup', 'Pâté', 'Pie']);
});

test('section names that differ only in letter case are published as one section', async () => {
  await publishMenu([
    buildItem('Mains', 'Pie'),
    buildItem('Sides', 'Peas'),
    buildItem('mains', 'Stew'),
  ]);
  const sections = (await fetchBody('/menu-items')).map(({ section }) => section);
  assert.deepEqual(sections, ['Mains', 'Mains', 'Sides']);
});

test('updating one item leaves it in its position', async () => {
  await publishMenu([buildItem('Mains', 'Pie'), buildItem('Mains', 'Stew')]);
  await publishMenu([buildItem('Mains', 'Pie', { priceText: '£9' })]);
  assert.deepEqual(await fetchItemNames(), ['Pie', 'Stew']);
});

test('a changed item moves menuUpdatedAt', async () => {
  await publishRecords(content);
  await publishRecords({ menuItems: [{ id: 'soup', priceText: '£7' }] });
  assert.match((await fetchBody('/restaurants'))[0].menuUpdatedAt, /^2027-07-10T12:/);
});

test('one invalid record publishes nothing', async () => {
  const expected = await readStoredContent();
  await assert.rejects(publishRecords({ ...content, tips: [{ title: 'No body' }] }));
  assert.deepEqual(await readStoredContent(), expected);
});

test('a capacity below the places sold names the event', async () => {
  await publishRecords(content);
  await (await createGuest(service)).bookEvent(content.events[0], 4).expect(201);
  const events = [{ ...content.events[0], capacity: 3 }];
  await assert.rejects(
    publishRecords({ events }),
    /events\[0\] "Harvest Supper": capacity: 4 places/,
  );
});

const [promotion] = MINIMAL_CONTENT.promotions;
const REFUSALS = [
  ['a list in place of the file', [], /file: .*expected object/],
  ['a misspelt list name', { menuitems: [] }, /Unrecognized key: "menuitems"/],
  ['a record that is not an object', { tips: [null] }, /tips\.0: Expected an object/],
  [
    'a repeated id',
    { tips: [content.tips[0], content.tips[0]] },
    /tips\.1\.id: "first-tee" is used twice/,
  ],
  [
    'an unknown time zone',
    { club: { name: 'Links', timeZone: 'Mars/Base' } },
    /club: timeZone: Choose/,
  ],
  [
    'an end before the start',
    { promotions: [{ ...promotion, endsAt: '2027-01-01T00:00' }] },
    /promotions\[0\] "Twilight": endsAt: The end must/,
  ],
  ['a NUL character', { promotions: [{ ...promotion, body: 'a\0b' }] }, /body: Remove the NUL/],
  [
    'a script URL',
    { promotions: [{ ...promotion, imageUrl: 'javascript:alert(1)' }] },
    /imageUrl: Use an uploaded file/,
  ],
  [
    'a missing picture',
    { promotions: [{ ...promotion, imageUrl: 'absent.png' }] },
    /imageUrl: There is no file at .*absent\.png/,
  ],
  [
    'a path outside the directory',
    { promotions: [{ ...promotion, imageUrl: '../other.png' }] },
    /imageUrl: .* is outside the directory/,
  ],
  [
    'an unknown restaurant',
    { menuItems: [buildItem('Mains', 'Pie')] },
    /menuItems\[0\] "Pie": restaurantId: Give the id or name/,
  ],
  [
    'an invalid restaurant that has items',
    { ...content, restaurants: [{ id: 'bar', name: '' }] },
    /restaurants\[0\] "": name: Fill this in/,
  ],
  [
    'a par of 6',
    { holes: changeHole(2, { par: 6 }) },
    /holes\[2\] \(hole 3\): par: .* from 3 to 5/,
  ],
  ['a repeated hole', { holes: changeHole(1, { number: 1 }) }, /number: Hole 1 is given twice/],
  [
    'a repeated stroke index',
    { holes: changeHole(1, { strokeIndex: 11 }) },
    /strokeIndex: Holes 1 and 2 both have stroke index 11/,
  ],
  [
    "a tee's repeated stroke index",
    { holes: changeHole(1, { strokeIndexesByTee: { red: 11 } }) },
    /stroke index 11 from the red tees/,
  ],
  [
    'a tee in two spellings',
    { holes: changeHole(1, { lengthsByTee: { White: 400 } }) },
    /\(hole 2\): lengthsByTee: The tee "White" is spelt "white" elsewhere/,
  ],
  ['nine holes', { holes: content.holes.slice(0, 9) }, /18 holes are needed, and this card has 9/],
];

for (const [description, records, expectedMessage] of REFUSALS) {
  test(`the error for ${description} says where it is`, async () => {
    await assert.rejects(publishRecords(records), expectedMessage);
  });
}
