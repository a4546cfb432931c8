import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { listStaff } from '../../../server/src/console/staff/staff.queries.js';
import { readAllContent } from '../../../server/src/content/dumpContent.js';
import { createDatabase } from '../../../server/src/db/database.js';
import { createImage, FLYOVER_PATH } from '../../fixtures/media.js';
import { startContentFixture } from '../../support/contentFixture.js';
import { createTestDatabase } from '../../support/testDatabase.js';

const { service, content, publishRecords } = await startContentFixture();
const directory = await mkdtemp(join(tmpdir(), 'marram-club-'));
after(() => rm(directory, { recursive: true }));

const { DATABASE_URL, MEDIA_DIR } = service.environment;

function runClub(args, settings = { DATABASE_URL, MEDIA_DIR }) {
  const options = { cwd: directory, env: { ...process.env, ...settings } };
  return promisify(execFile)(process.execPath, [resolve('server/bin/club.js'), ...args], options);
}

async function publishEveryKindOfContent() {
  await createImage(300, 200).toFile(join(directory, 'picture.png'));
  await copyFile(FLYOVER_PATH, join(directory, 'flyover.mp4'));
  await publishRecords(content);
  const tees = [{ name: 'white', courseRating: 71.1, slopeRating: 129 }];
  const outlines = {
    lineOfPlay: [
      [-1.6, 55.5],
      [-1.6, 55.503],
    ],
  };
  const changes = {
    club: { timeZone: 'Europe/London', imageUrl: 'picture.png', tees },
    promotions: [{ title: 'Ended', startsAt: '2020-01-01T00:00', endsAt: '2020-02-01T00:00' }],
    events: [{ id: 'supper', imageUrl: 'picture.png', status: 'cancelled' }],
    restaurants: [{ id: 'bar', weeklyHours: [{ day: 5, opens: '18:00', closes: '01:00' }] }],
    holes: [{ number: 1, flyoverUrl: 'flyover.mp4', parsByTee: { red: 5 }, outlines }],
  };
  await publishRecords(changes, directory);
}

test('a dump loads into an empty database and gives the same content', async (context) => {
  await publishEveryKindOfContent();
  const database = await createTestDatabase();
  const db = createDatabase({ databaseUrl: database.url, logger: console });
  context.after(() => db.close().then(database.drop));

  await runClub(['dump', 'backup']);
  const mediaDirectory = join(directory, 'restored-media');
  await runClub(['load', 'backup/content.json'], {
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDirectory,
  });

  const now = service.clock.now();
  assert.deepEqual(await readAllContent(db, now), await readAllContent(service.db, now));
  assert.deepEqual(await readdir(mediaDirectory), await readdir(MEDIA_DIR));
});

test('add-staff stores the address in lower case', async () => {
  await runClub(['add-staff', 'Ruth@Example.com']);
  assert.equal((await listStaff(service.db))[0].email, 'ruth@example.com');
});

test('load prints the invalid record and exits with 1', async () => {
  await writeFile(join(directory, 'invalid.json'), '\uFEFF{ "tips": [{ "title": "Wind" }] }');
  const stderr = 'Nothing was published:\n  tips[0] "Wind": body: Fill this in\n';
  await assert.rejects(runClub(['load', 'invalid.json']), { code: 1, stderr });
});

test('load warns of a field that it ignores', async () => {
  const tips = [{ title: 'Wind', body: 'Keep it low.', hole: 3 }];
  await writeFile(join(directory, 'misspelt.json'), JSON.stringify({ ...content, tips }));
  const { stderr } = await runClub(['load', 'misspelt.json']);
  assert.equal(stderr, 'Warning: tips: ignored the unknown field "hole".\n');
});

test('load names a file that is not JSON', async () => {
  await writeFile(join(directory, 'truncated.json'), '{ "tips": ');
  await assert.rejects(runClub(['load', 'truncated.json']), {
    code: 1,
    stderr: /^Cannot read truncated\.json as JSON/,
  });
});

test('load refuses a file saved as Windows-1252', async () => {
  await writeFile(
    join(directory, 'windows.json'),
    '{ "tips": [{ "title": "Hire", "body": "£5" }] }',
    'latin1',
  );
  await assert.rejects(runClub(['load', 'windows.json']), { code: 1, stderr: /Save it as UTF-8/ });
});

test('preview needs no database', async () => {
  await writeFile(join(directory, 'menu.csv'), 'Section,Name,Price\nMains,Pie,£9\n');
  const { stdout } = await runClub(['preview', 'menu', 'menu.csv'], { DATABASE_URL: '' });
  assert.equal(JSON.parse(stdout).menuItems[0].name, 'Pie');
});

test('an unknown command prints the usage', async () => {
  await assert.rejects(runClub(['publish']), { code: 1, stderr: /^Usage: / });
});
