import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, test } from 'node:test';
import { LIMITS } from '../../../common/limits.js';
import { createImage } from '../../fixtures/media.js';
import { startContentFixture } from '../../support/contentFixture.js';
import { getInputValue, getPageText, signInStaff } from '../../support/signInStaff.js';
import { waitUntil } from '../../support/waitUntil.js';

const { service, content, publishRecords, fetchBody } = await startContentFixture();
const staff = await signInStaff(service);
beforeEach(() =>
  publishRecords({ ...content, club: { ...content.club, timeZone: 'Europe/London' } }),
);

const PROMOTION_PATH = '/console/promotions/twilight/edit';
const EDITOR_PATHS = [
  PROMOTION_PATH,
  '/console/club',
  '/console/status',
  '/console/pins/sheet',
  '/console/menus/bar/edit',
  '/console/menus/bar/items/soup/edit',
  '/console/menus/bar/items/soup/section',
  '/console/course/scorecard',
  '/console/course/holes/1',
  '/console/course/tee',
  '/console/tips/first-tee/edit',
  '/console/staff/new',
];

const image = await createImage(40, 30).png().toBuffer();
const submitPromotion = async (changes, files) =>
  (await staff.openEditor(PROMOTION_PATH)).submit(changes, files);
const fetchPromotion = async () => (await fetchBody('/promotions'))[0];

test('a saved edit is in the very next API response', async () => {
  await fetchPromotion();
  await submitPromotion({ title: 'Sunset golf' });
  assert.equal((await fetchPromotion()).title, 'Sunset golf');
});

test("times are typed in the club's zone, on either side of a clock change", async () => {
  await submitPromotion({ startsAt: '2027-07-01T09:00', endsAt: '2027-11-01T09:00' });
  const { startsAt, endsAt } = await fetchPromotion();
  assert.deepEqual([startsAt, endsAt], ['2027-07-01T09:00:00+01:00', '2027-11-01T09:00:00+00:00']);
});

test('an unedited time in the repeated hour does not move', async () => {
  const endsAt = '2027-10-31T01:30:45+00:00';
  await publishRecords({ promotions: [{ id: 'twilight', endsAt }] });
  await submitPromotion({ title: 'Sunset golf' });
  assert.equal((await fetchPromotion()).endsAt, endsAt);
});

test('a failed form names the field', async () => {
  const response = await submitPromotion({ endsAt: '2028-03-26T01:30' });
  assert.equal(response.status, 422);
  assert.match(getPageText(response), /Ends: The clocks go forward/);
});

test('a failed form keeps what was typed, as text', async () => {
  const title = '"><script>alert(1)</script>';
  const response = await submitPromotion({ title, endsAt: '' });
  assert.equal(getInputValue(response, 'title'), title);
  assert.doesNotMatch(response.text, /<script>alert/);
});

test('a failed form keeps its uploaded picture', async () => {
  const response = await submitPromotion({ title: '' }, { image });
  await service.http.get(getInputValue(response, 'imageUrl')).expect('Content-Type', 'image/webp');
});

test('a picture can be removed', async () => {
  await submitPromotion({}, { image });
  assert.match((await fetchPromotion()).imageUrl, /^\/media\//);
  await submitPromotion({ 'remove:imageUrl': 'yes' });
  assert.equal((await fetchPromotion()).imageUrl, null);
});

test('an upload that is not a picture names the field', async () => {
  const response = await submitPromotion({}, { image: Buffer.from('<html>') });
  assert.match(getPageText(response), /Picture: This file is not a JPEG/);
});

test('an oversized upload names the limit and keeps the form', async () => {
  const response = await submitPromotion(
    { title: 'Typed' },
    { image: Buffer.alloc(LIMITS.imageBytes + 1) },
  );
  assert.match(getPageText(response), /Picture: This file is larger than the limit of 20 MB/);
  assert.equal(getInputValue(response, 'title'), 'Typed');
});

test('a body over every limit is refused before it is read', async () => {
  const response = await staff.http
    .post(PROMOTION_PATH)
    .set('Content-Length', 2 * LIMITS.videoBytes)
    .expect(413);
  assert.match(getPageText(response), /A video can be up to 500 MB/);
});

test('an upload leaves no temporary file', async () => {
  await submitPromotion({}, { image });
  const uploadDirectory = join(service.settings.mediaDirectory, 'uploads');
  assert.ok(await waitUntil(async () => (await readdir(uploadDirectory)).length === 0));
});

test('of two editors who save at once, one is told', async () => {
  const { submit } = await staff.openEditor(PROMOTION_PATH);
  const responses = await Promise.all([submit({ title: 'First' }), submit({ title: 'Second' })]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [303, 409]);
});

test('a load counts as an edit, and the form shows both versions', async () => {
  const { submit } = await staff.openEditor(PROMOTION_PATH);
  await publishRecords({ promotions: [{ id: 'twilight', title: 'Theirs' }] });
  const response = await submit({ title: 'Mine' }).expect(409);
  assert.match(getPageText(response), /Title is now "Theirs"\. Saving will replace that/);
  assert.equal(getInputValue(response, 'title'), 'Mine');
});

test("after a conflict the form has the other editor's change to an unedited field", async () => {
  const { submit } = await staff.openEditor(PROMOTION_PATH);
  await submitPromotion({ title: 'Theirs' });
  assert.equal(getInputValue(await submit({ body: 'Mine' }).expect(409), 'title'), 'Theirs');
});

test('saving again after a conflict succeeds', async () => {
  const { submit } = await staff.openEditor(PROMOTION_PATH);
  await submitPromotion({ title: 'Theirs' });
  const conflictResponse = await submit({ title: 'Mine' });
  await submit({ title: 'Mine', _baseline: getInputValue(conflictResponse, '_baseline') });
  assert.equal((await fetchPromotion()).title, 'Mine');
});

test('saving a deleted record does not restore it', async () => {
  const { submit } = await staff.openEditor(PROMOTION_PATH);
  await staff.postForm('/console/promotions/twilight/delete').expect(303);
  await submit().expect(404);
  assert.deepEqual(await fetchBody('/promotions'), []);
});

test('an address that names no record is 404', async () => {
  for (const path of [
    'tips/%00/edit',
    'menus/absent',
    'course/holes/19',
    'course/holes/x',
    'course/tee?name=gold',
  ]) {
    await staff.http.get(`/console/${path}`).expect(404);
  }
});

for (const path of EDITOR_PATHS) {
  test(`${path} saves or refuses any text, without a server error`, async () => {
    for (const text of ['', 'a\0b', '-1', '1e99', '__proto__', 'x'.repeat(11_000), ['1', '2']]) {
      const { values, submit } = await staff.openEditor(path);
      const { status } = await submit(
        Object.fromEntries(Object.keys(values).map((name) => [name, text])),
      );
      assert.ok([303, 422].includes(status), `status ${status} for ${String(text).slice(0, 20)}`);
    }
  });
}
