import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTENT_RESPONSE_SCHEMAS } from '../../../server/src/content/responses.schema.js';
import { startContentFixture } from '../../support/contentFixture.js';
import { waitUntil } from '../../support/waitUntil.js';

const { service, content, publishRecords, fetchBody } = await startContentFixture();

const LIST_PATHS = {
  promotions: '/promotions',
  events: '/events',
  restaurants: '/restaurants',
  menuItems: '/menu-items',
  holes: '/holes',
  tips: '/tips',
};

const PROMOTIONS = [
  { title: 'Long', startsAt: '2027-07-01T00:00', endsAt: '2027-08-01T00:00' },
  { title: 'Short', startsAt: '2027-07-01T00:00', endsAt: '2027-07-12T00:00' },
  { title: 'Future', startsAt: '2027-07-11T00:00', endsAt: '2027-09-01T00:00' },
  { title: 'Ended', startsAt: '2027-06-01T00:00', endsAt: '2027-07-01T00:00' },
];

const fetchPromotionTitles = async () => (await fetchBody('/promotions')).map(({ title }) => title);

for (const [listName, path] of Object.entries(LIST_PATHS)) {
  test(`GET ${path} returns the loaded records`, async () => {
    await publishRecords(content);
    assert.deepEqual(await fetchBody(path), content[listName]);
  });
}

test('every list of a new club is empty', async () => {
  for (const path of Object.values(LIST_PATHS)) assert.deepEqual(await fetchBody(path), []);
});

test('GET /club returns the loaded club', async () => {
  await publishRecords(content);
  const utcOffsets = [{ startsAt: '2027-07-10T00:00:00+00:00', minutes: 0 }];
  assert.deepEqual(await fetchBody('/club'), { ...content.club, utcOffsets });
});

test('each response matches its documented schema', async () => {
  await publishRecords(content);
  for (const [path, schema] of Object.entries(CONTENT_RESPONSE_SCHEMAS)) {
    const body = await fetchBody(path);
    assert.deepEqual(schema.parse(body), body);
  }
});

test('only current promotions are listed, by end date', async () => {
  await publishRecords({ promotions: PROMOTIONS });
  assert.deepEqual(await fetchPromotionTitles(), ['Short', 'Long']);
});

test('a cached list gains a promotion when it starts', async () => {
  await publishRecords({ promotions: PROMOTIONS });
  await fetchPromotionTitles();
  service.clock.setTime('2027-07-11T00:00:00+01:00');
  assert.deepEqual(await fetchPromotionTitles(), ['Short', 'Long', 'Future']);
});

test('a cached list loses a promotion when it ends', async () => {
  await publishRecords({ promotions: PROMOTIONS.slice(0, 2) });
  await fetchPromotionTitles();
  service.clock.setTime('2027-07-12T00:00:00+01:00');
  assert.deepEqual(await fetchPromotionTitles(), ['Long']);
});

test("the course status lasts until the club's midnight", async () => {
  const club = { name: 'Pacific Links', timeZone: 'America/Los_Angeles' };
  await publishRecords({ club: { ...club, courseStatus: { condition: 'closed', note: 'Fog' } } });
  const expected = { condition: 'closed', note: 'Fog', expiresAt: '2027-07-11T00:00:00-07:00' };
  assert.deepEqual((await fetchBody('/club')).courseStatus, expected);

  service.clock.setTime(expected.expiresAt);
  assert.equal((await fetchBody('/club')).courseStatus, null);
});

test("a pin lasts until the club's midnight, whatever expiry it was loaded with", async () => {
  const position = content.holes[0].green.centre;
  await publishRecords({ holes: content.holes });
  await publishRecords({
    holes: [{ number: 1, pin: { ...position, expiresAt: '2027-08-01T00:00' } }],
  });
  const expiresAt = '2027-07-11T00:00:00+01:00';
  assert.deepEqual((await fetchBody('/holes'))[0].pin, { ...position, expiresAt });

  service.clock.setTime(expiresAt);
  assert.equal((await fetchBody('/holes'))[0].pin, null);
});

test('tees are derived from the lengths, longest first', async () => {
  const holes = content.holes.map((hole) => ({ ...hole, lengthsByTee: { red: 300, blue: 400 } }));
  await publishRecords({ holes });
  const { tees } = await fetchBody('/club');
  assert.deepEqual(
    tees.map(({ name }) => name),
    ['blue', 'red'],
  );
});

test("another process's write replaces the cached list", async () => {
  await publishRecords(content);
  await fetchBody('/tips');
  await service.db.query(`UPDATE tips SET title = 'Start right'`);
  assert.ok(await waitUntil(async () => (await fetchBody('/tips'))[0].title === 'Start right'));
});
