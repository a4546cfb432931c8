import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createStorageStandIn } from '../../../dev/standIns/storage.js';
import { MAX_NAME_LENGTH, scoreStoredRound, STROKE_RANGE } from '../../../src/golf/index.js';
import { parseBackup } from '../../../src/services/backup.schema.js';
import { createRoundsStore } from '../../../src/services/rounds.store.js';
import { buildRound, buildRoundEntries } from '../../fixtures/rounds.js';

const ANDROID_STORAGE_BYTES = 6 * 1024 * 1024;
const SQLITE_PAGE_BYTES = 4096;

// These files are what released versions wrote. If a test of them fails, fix the app, not the file.
const readFixture = (name) => readFileSync(`tests/fixtures/storedFormats/${name}`, 'utf8');

const VERSION_1_RESULTS = [
  { players: [{ name: 'Ann Lee', holesPlayed: 3, gross: null, points: 5 }] },
  {
    players: [
      { name: 'Ann Lee', isOwner: true, gross: 90, net: 72, points: 36 },
      { name: "Søn O'Neil", isOwner: false, gross: 75, net: 75, points: 33 },
    ],
    match: { winner: 'A', text: '3&2' },
  },
];

test('rounds stored in version 1 open with the same results', async () => {
  const entries = new Map(Object.entries(JSON.parse(readFixture('storage-v1.json'))));

  const { rounds } = await createRoundsStore(createStorageStandIn(entries)).loadRounds();

  expect(rounds.map(scoreStoredRound)).toMatchObject(VERSION_1_RESULTS);
});

test('a version 1 backup opens with the same results', () => {
  const { rounds } = parseBackup(readFixture('backup-v1.json'));

  expect(rounds.map(scoreStoredRound)).toMatchObject(VERSION_1_RESULTS);
});

test("500 of the largest rounds take under half of Android's 6 MB", () => {
  const players = ['white', 'yellow', 'red', 'blue'].map((tee) => ({
    name: '藤'.repeat(MAX_NAME_LENGTH),
    tee,
    handicapIndex: 53.9,
    strokes: Array(18).fill(STROKE_RANGE.max),
  }));
  const rounds = Array.from({ length: 500 }, () =>
    buildRound({ id: randomUUID(), format: 'match', players }),
  );

  // At worst, each row takes whole pages of the database.
  let totalBytes = 0;
  for (const [key, value] of buildRoundEntries(rounds)) {
    totalBytes += Math.ceil(Buffer.byteLength(key + value) / SQLITE_PAGE_BYTES) * SQLITE_PAGE_BYTES;
  }

  expect(totalBytes).toBeLessThan(ANDROID_STORAGE_BYTES / 2);
});
