import assert from 'node:assert/strict';
import { test } from 'node:test';
import { generateHistory } from '../../../dev/demo/history/generateHistory.js';
import { addDemoHistory } from '../../../dev/demo/history/index.js';
import { createStorageStandIn } from '../../../dev/standIns/storage.js';
import { getSeasonYear } from '../../../src/golf/index.js';
import { compareSeasons, getForm, toSeasonCards } from '../../../src/golf/season/index.js';
import { validateRound } from '../../../src/services/round.schema.js';
import { createRoundsStore } from '../../../src/services/rounds.store.js';
import { buildClubContent } from '../../fixtures/clubContent.js';

const course = buildClubContent();

const generateCards = (today, year) =>
  toSeasonCards(
    generateHistory({ course, today }).filter((round) => getSeasonYear(round) === year),
  );

function launchStore(storage, getContent = async (name) => course[name]) {
  const clock = { now: () => new Date(2027, 6, 1).getTime() };
  return createRoundsStore(addDemoHistory({}, { storage, clock, clubService: { getContent } }));
}

for (const today of ['2027-01-01', '2027-01-08', '2028-02-29', '2029-12-31']) {
  test(`on ${today} every round is valid and none is in the future`, () => {
    const rounds = generateHistory({ course, today });

    assert.equal(new Set(rounds.map(getSeasonYear)).size, 2);
    for (const round of rounds) {
      assert.deepEqual(validateRound(round), { round });
      assert.ok(round.date <= today, round.date);
    }
  });
}

test('by 4 January the season has enough rounds for form', () => {
  assert.notEqual(getForm(generateCards('2027-01-04', 2027)), null);
});

test('this season averages better than the last', () => {
  const comparison = compareSeasons(
    generateCards('2027-07-01', 2027),
    generateCards('2027-07-01', 2026),
  );

  assert.equal(comparison.averageGross.change.isImprovement, true);
});

test('a deleted round stays deleted on the next launch', async () => {
  const storage = createStorageStandIn();
  const store = launchStore(storage);
  const { rounds } = await store.loadRounds();
  await store.deleteRound(rounds[0].id);

  assert.deepEqual((await launchStore(storage).loadRounds()).rounds, rounds.slice(1));
});

test('a launch that cannot reach the service leaves the history to the next', async (context) => {
  context.mock.method(console, 'warn', () => {});
  const storage = createStorageStandIn();
  await launchStore(storage, () => Promise.reject(new Error('Network Error'))).loadRounds();

  assert.notEqual((await launchStore(storage).loadRounds()).rounds.length, 0);
});
