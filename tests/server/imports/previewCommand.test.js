import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { runPreviewCommand } from '../../../server/src/imports/previewCommand.js';
import { buildCourseFeatures, toGeoJson } from './support/courseMaps.js';
import { buildCardRows, CARD, toCsv } from './support/sheets.js';

const directory = await mkdtemp(join(tmpdir(), 'marram-preview-'));
const inputPath = join(directory, 'input');
after(() => rm(directory, { recursive: true }));

async function runPreview(kind, content, ...options) {
  await writeFile(inputPath, content);
  const result = { stderr: '' };
  await runPreviewCommand([kind, inputPath, ...options], {
    log: (text) => Object.assign(result, JSON.parse(text)),
    error: (text) => (result.stderr += `${text}\n`),
  });
  return result;
}

test('the club command prints JSON, and warnings apart, with no settings or database', async () => {
  await writeFile(inputPath, toCsv(buildCardRows()));
  const args = ['server/bin/club.js', 'preview', 'scorecard', inputPath];
  const { stdout, stderr } = await promisify(execFile)(process.execPath, args, { env: {} });
  assert.deepEqual(JSON.parse(stdout), { holes: CARD });
  assert.match(stderr, /^Warning: Lengths were read as yards.*--unit metres/);
});

test("applies a scorecard's options", async () => {
  const rows = buildCardRows({ Tiger: () => 100, Second: () => 5 });
  const mapping = ['--map', 'Tiger=tee', '--map', 'column G=womens-par'];
  const choices = ['--unit', 'meters', '--womens-tees', 'red,tiger'];
  const { holes } = await runPreview('scorecard', toCsv(rows), ...mapping, ...choices);
  assert.deepEqual([holes[0].lengthsByTee.tiger, holes[0].parsByTee], [109, { red: 5, tiger: 5 }]);
});

test('lists the roles when a message asks for one', async () => {
  const { stderr } = await runPreview('menu', 'Name,Members\nDhal,9');
  assert.match(stderr, /ROLE is one of: section, name, description, price/);
});

test("applies a menu's options", async () => {
  const options = ['--tag', 'VG=vegan', '--currency', '£'];
  const { menuItems } = await runPreview('menu', 'Name,Price,Tags\nDhal,9,VG', ...options);
  assert.deepEqual([menuItems[0].priceText, menuItems[0].dietaryTags], ['£9', ['vegan']]);
});

test('previews nine holes and says that 18 are needed', async () => {
  const { holes, stderr } = await runPreview('scorecard', toCsv(buildCardRows().slice(0, 10)));
  assert.equal(holes.length, 9);
  assert.match(stderr, /18 holes are needed/);
});

test('names what a card of lengths lacks', async () => {
  const { stderr } = await runPreview(
    'scorecard',
    toCsv(buildCardRows().map((row) => row.toSpliced(1, 2))),
  );
  assert.match(stderr, /no par for any hole.\n.*no stroke index for any hole/);
});

test('previews a course', async () => {
  assert.equal((await runPreview('course', toGeoJson(buildCourseFeatures()))).holes.length, 18);
});

test('fails with every row that has an error', async () => {
  await assert.rejects(runPreview('menu', 'Name,Price\n,2\nTea,2\n,3'), /Row 2: .*\nRow 4: /);
});

const MISUSES = [
  ['an unknown kind', ['wines', ''], /Usage:/],
  ['an option of another kind', ['menu', '', '--unit', 'yards'], /--unit does not apply/],
  ['an unknown unit', ['scorecard', '', '--unit', 'feet'], /yards or metres/],
  ['a mapping with no role', ['menu', '', '--map', 'Name'], /NAME=VALUE/],
  ['an unknown role', ['menu', 'Name\nTea', '--map', 'Name=colour'], /Use one of: section, name/],
];
for (const [name, args, expected] of MISUSES) {
  test(`refuses ${name}`, () => assert.rejects(runPreview(...args), expected));
}
