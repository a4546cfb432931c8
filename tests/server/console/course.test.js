import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { startContentFixture } from '../../support/contentFixture.js';
import { getPageText, signInStaff } from '../../support/signInStaff.js';

const { service, content, publishRecords, fetchBody } = await startContentFixture();
const staff = await signInStaff(service);
beforeEach(() => publishRecords({ holes: content.holes }));

const submitEditor = async (path, changes) =>
  (await staff.openEditor(`/console/course/${path}`)).submit(changes);
const fetchFirstHole = async () => (await fetchBody('/holes'))[0];
const fetchTees = async () => (await fetchBody('/club')).tees;
const buildLengthFields = (length) =>
  Object.fromEntries(content.holes.map((_hole, index) => [`holes.${index}.length`, length]));

test('saving each form unedited changes nothing', async () => {
  for (const path of ['scorecard', 'tee?name=white', 'holes/1']) {
    assert.equal((await submitEditor(path)).status, 303);
  }
  assert.deepEqual(await fetchBody('/holes'), content.holes);
});

test('two holes can swap stroke indexes', async () => {
  await submitEditor('scorecard', { 'holes.0.strokeIndex': '5', 'holes.1.strokeIndex': '11' });
  assert.equal((await fetchFirstHole()).strokeIndex, 5);
});

test('a repeated stroke index names both holes', async () => {
  const response = await submitEditor('scorecard', { 'holes.1.strokeIndex': '11' });
  assert.match(
    getPageText(response),
    /Hole 2 stroke index: Holes 1 and 2 both have stroke index 11/,
  );
});

test('a tee can have its own par and stroke indexes', async () => {
  await submitEditor('tee?name=red', {
    'holes.0.par': '5',
    'holes.0.strokeIndex': '5',
    'holes.1.strokeIndex': '11',
  });
  const { parsByTee, strokeIndexesByTee } = await fetchFirstHole();
  assert.deepEqual([parsByTee, strokeIndexesByTee], [{ red: 5 }, { red: 5 }]);
});

test("a tee's own stroke index cannot repeat one from the main card", async () => {
  const response = await submitEditor('tee?name=red', { 'holes.1.strokeIndex': '11' });
  assert.match(getPageText(response), /Hole 2 own index: Holes 1 and 2 .* from the red tees/);
});

test('lengths typed in metres are published in yards', async () => {
  await submitEditor('tee', { name: 'blue', unit: 'metres', ...buildLengthFields('400') });
  assert.equal((await fetchFirstHole()).lengthsByTee.blue, 437);
});

test('a tee name that cannot be an object key is refused', async () => {
  const response = await submitEditor('tee', { name: '__proto__', ...buildLengthFields('400') });
  assert.match(getPageText(response), /Tee name: Choose another name/);
});

test('a rating may have a decimal comma', async () => {
  await submitEditor('tee?name=white', { courseRating: '71,1', slopeRating: '129' });
  assert.equal((await fetchTees())[0].courseRating, 71.1);
});

test('a course rating needs its slope', async () => {
  const response = await submitEditor('tee?name=white', { courseRating: '71.1' });
  assert.match(getPageText(response), /Slope rating: Give both/);
});

test('a renamed tee keeps its lengths', async () => {
  await submitEditor('tee?name=white', { name: 'black' });
  assert.deepEqual((await fetchFirstHole()).lengthsByTee, { black: 390, yellow: 370, red: 340 });
});

test('a deleted tee leaves the club', async () => {
  await staff.postForm('/console/course/tee/delete?name=yellow').expect(303);
  assert.deepEqual(
    (await fetchTees()).map(({ name }) => name),
    ['white', 'red'],
  );
});

test('a course with no tees is not published', async () => {
  for (const { name } of await fetchTees())
    await staff.postForm(`/console/course/tee/delete?name=${name}`);
  assert.deepEqual(await fetchBody('/holes'), []);
});

test('a hazard is removed by emptying it and added in a spare row', async () => {
  await submitEditor('holes/1', {
    'hazards.0.name': '',
    'hazards.0.position': '',
    'hazards.2.name': 'Burn',
    'hazards.2.position': '55.502 -1.5985',
  });
  assert.deepEqual((await fetchFirstHole()).hazards, [{ name: 'Burn', lat: 55.502, lng: -1.5985 }]);
});

test('a green needs all three points', async () => {
  const response = await submitEditor('holes/1', { 'green.back': '' });
  assert.match(getPageText(response), /Back of the green: Enter a latitude and longitude/);
});

test('a position that has lost its minus sign is refused', async () => {
  const response = await submitEditor('holes/1', { tee: '55.5, 1.5987' });
  assert.match(getPageText(response), /Tee: This is over 1000 yards from the centre of the green/);
});

test('editing the scorecard does not conflict with editing a map', async () => {
  const holeEditor = await staff.openEditor('/console/course/holes/1');
  await submitEditor('scorecard', { 'holes.0.par': '5' });
  await holeEditor.submit({ name: 'First Light' }).expect(303);
  assert.deepEqual(await fetchFirstHole(), { ...content.holes[0], name: 'First Light', par: 5 });
});
