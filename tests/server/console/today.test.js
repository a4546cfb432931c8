import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { measureYards } from '../../../common/geometry.js';
import { formatPosition } from '../../../server/src/console/forms/fieldTypes.js';
import { startContentFixture } from '../../support/contentFixture.js';
import { getPageText, signInStaff } from '../../support/signInStaff.js';

const { service, content, publishRecords, fetchBody } = await startContentFixture();
const staff = await signInStaff(service);
beforeEach(() => publishRecords({ club: content.club, holes: content.holes }));

const { green } = content.holes[0];
const fetchFirstPin = async () => (await fetchBody('/holes'))[0].pin;
const fetchPageText = async (path) => getPageText(await staff.http.get(path).expect(200));
const postFirstPin = (fields) => staff.postForm('/console/pins/1', fields);
const submitPinSheet = async (changes) =>
  (await staff.openEditor('/console/pins/sheet')).submit(changes);

test('the checklist counts what has been published', async () => {
  assert.match(await fetchPageText('/console'), /3 of 7 done/);
});

test('the checklist goes when it is complete', async () => {
  await publishRecords(content);
  assert.doesNotMatch(await fetchPageText('/console'), /Get the app ready/);
});

test('a course status can be posted and withdrawn', async () => {
  await (await staff.openEditor('/console/status')).submit({ condition: 'closed' });
  assert.equal((await fetchBody('/club')).courseStatus.condition, 'closed');
  await staff.postForm('/console/status/delete');
  assert.equal((await fetchBody('/club')).courseStatus, null);
});

test('Back puts the pin 25 yards on a green 30 deep', async () => {
  await postFirstPin({ placement: 'back' }).expect(303);
  assert.equal(Math.round(measureYards(green.front, await fetchFirstPin())), 25);
});

test('a position on another green is refused', async () => {
  const response = await postFirstPin({
    position: formatPosition(content.holes[1].green.centre),
  }).expect(422);
  assert.match(getPageText(response), /your position is not on green 1/);
});

test('a pin that someone else has just set is not replaced', async () => {
  await postFirstPin({ placement: 'back' });
  const expected = await fetchFirstPin();
  await postFirstPin({ placement: 'front', previousPin: '' }).expect(409);
  assert.deepEqual(await fetchFirstPin(), expected);
});

test('a pin can be cleared', async () => {
  await postFirstPin({ placement: 'back' });
  await postFirstPin({ placement: 'none', previousPin: formatPosition(await fetchFirstPin()) });
  assert.equal(await fetchFirstPin(), null);
});

test('a typed pin sheet reads back the same', async () => {
  await submitPinSheet({ 'holes.0.yardsOn': '12', 'holes.0.yardsLeft': '5' });
  assert.match(await fetchPageText('/console/pins'), /Hole 1 12 on, 5 left/);
});

test('a pin sheet row cannot be both left and right', async () => {
  const response = await submitPinSheet({
    'holes.0.yardsOn': '12',
    'holes.0.yardsLeft': '5',
    'holes.0.yardsRight': '2',
  });
  assert.match(getPageText(response), /Hole 1 right: Give left or right, not both/);
});

test('saving the pin sheet does not round an unedited pin', async () => {
  await postFirstPin({
    position: formatPosition({ ...green.centre, lat: green.centre.lat + 0.00002 }),
  }).expect(303);
  const expected = await fetchFirstPin();
  await submitPinSheet({ 'holes.1.yardsOn': '9' });
  assert.deepEqual(await fetchFirstPin(), expected);
});
