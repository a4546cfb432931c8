import { createStorageStandIn } from '../../../dev/standIns/storage.js';
import { createRoundsStore } from '../../../src/services/rounds.store.js';
import { RETRY_DELAY_MS } from '../../../src/services/roundWriteQueue.js';
import { buildRound, buildRoundEntries } from '../../fixtures/rounds.js';

const liveRound = buildRound({ id: 'live', status: 'inProgress' });
const juneRound = buildRound({ id: 'june', date: '2027-06-12' });
const julyRound = buildRound({ id: 'july', date: '2027-07-01' });
const lastYearRound = buildRound({ id: 'last-year', date: '2026-12-31' });
const diskError = new Error('Disk full');

function createStore(rounds = [], rawEntries = []) {
  const storage = createStorageStandIn(new Map([...buildRoundEntries(rounds), ...rawEntries]));
  return { storage, store: createRoundsStore(storage) };
}

const readAfterRelaunch = async (storage) => (await createRoundsStore(storage).loadRounds()).rounds;

describe('reading', () => {
  test('finding the round in progress reads no finished round', async () => {
    const { storage, store } = createStore([liveRound, juneRound, lastYearRound]);
    jest.spyOn(storage, 'multiGet');
    await store.loadRounds('inProgress');
    expect(storage.multiGet.mock.calls).toEqual([[['round:inProgress:live']]]);
  });

  test("a year lists that year's finished rounds, newest first", async () => {
    const { store } = createStore([liveRound, juneRound, julyRound, lastYearRound]);
    expect((await store.loadRounds('2027')).rounds).toEqual([julyRound, juneRound]);
  });

  test('the years come from the keys', async () => {
    const { store } = createStore([lastYearRound, liveRound, juneRound]);
    await store.loadKeys();
    expect(store.index.getYearList().years).toEqual([2027, 2026]);
  });

  test.each([
    ['truncated', '{"version":1,'],
    ['newer', '{"version":2}'],
    ['misfiled', JSON.stringify(lastYearRound)],
  ])('a %s record is counted and hides no other', async (_, text) => {
    const { store } = createStore([juneRound], [['round:2027:bad', text]]);
    expect(await store.loadRounds()).toMatchObject({ rounds: [juneRound], unreadableCount: 1 });
  });

  test('a failed batch read falls back to single reads', async () => {
    const { storage, store } = createStore([juneRound, julyRound]);
    jest.spyOn(storage, 'multiGet').mockRejectedValue(diskError);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(diskError);
    expect(await store.loadRounds()).toMatchObject({ rounds: [julyRound], unreadableCount: 1 });
  });

  test('a failure to list the keys is reported until a retry succeeds', async () => {
    const { storage, store } = createStore([juneRound]);
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(diskError);
    expect((await store.loadRounds()).hasFailed).toBe(true);
    expect(await store.loadRounds()).toMatchObject({ hasFailed: false, rounds: [juneRound] });
  });
});

describe('saving', () => {
  test('a slow write is not overtaken by a later one', async () => {
    const { storage, store } = createStore();
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      storage.entries.set(key, value);
    });
    store.saveRound(liveRound);
    await jest.advanceTimersByTimeAsync(10);
    store.saveRound({ ...liveRound, currentHole: 2 });
    await jest.advanceTimersByTimeAsync(100);
    expect(await readAfterRelaunch(storage)).toMatchObject([{ currentHole: 2 }]);
  });

  test('a failed write is reported until a retry stores the round', async () => {
    const { storage, store } = createStore();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(diskError);
    await store.saveRound(liveRound);
    expect(store.saveFailure.getValue()).toBe(true);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(store.saveFailure.getValue()).toBe(false);
    expect(await readAfterRelaunch(storage)).toEqual([liveRound]);
  });

  test("finishing moves the record to its year's key", async () => {
    const { storage, store } = createStore([liveRound]);
    await store.loadRounds();
    await store.saveRound({ ...liveRound, status: 'finished' });
    expect([...storage.entries.keys()]).toEqual(['round:2027:live']);
  });

  test.each([
    ['inProgress', 'finished'],
    ['finished', 'inProgress'],
  ])(
    'a kill between %s and %s keys leaves one round, in progress',
    async (firstStatus, secondStatus) => {
      const { storage } = createStore(
        [firstStatus, secondStatus].map((status) => ({ ...liveRound, status })),
      );
      expect(await readAfterRelaunch(storage)).toEqual([liveRound]);
    },
  );

  test('a kill while finishing keeps the scores that were queued with it', async () => {
    const { storage, store } = createStore([
      buildRound({ id: 'live', status: 'inProgress', players: [{}] }),
    ]);
    await store.loadRounds();
    jest.spyOn(storage, 'multiRemove').mockReturnValue(new Promise(() => {}));
    store.saveRound(liveRound);
    store.saveRound({ ...liveRound, status: 'finished' });
    await jest.advanceTimersByTimeAsync(0);
    expect(await readAfterRelaunch(storage)).toEqual([liveRound]);
  });

  test("a change to a round in progress keeps the identity of a year's list", async () => {
    const { store } = createStore([liveRound, juneRound]);
    const roundList = await store.loadRounds('2027');
    await store.saveRound({ ...liveRound, currentHole: 2 });
    expect(store.index.getRoundList('2027')).toBe(roundList);
  });
});

describe('deleting', () => {
  test('a pending retry does not bring a deleted round back', async () => {
    const { storage, store } = createStore();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(diskError);
    await store.saveRound(liveRound);
    await store.deleteRound('live');
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(storage.entries.size).toBe(0);
  });

  test('a failure rejects and keeps the round', async () => {
    const { storage, store } = createStore([juneRound]);
    await store.loadRounds();
    jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(diskError);
    await expect(store.deleteRound('june')).rejects.toBe(diskError);
    expect((await store.loadRounds()).rounds).toEqual([juneRound]);
  });
});

describe('adding many', () => {
  test('stored and repeated ids are skipped', async () => {
    const { store } = createStore([juneRound]);
    expect(await store.addRounds([juneRound, julyRound, julyRound])).toEqual({
      addedCount: 1,
      skippedCount: 2,
    });
  });

  test('an unreadable record is not overwritten', async () => {
    const { storage, store } = createStore([], [['round:2027:june', '{"version":2}']]);
    await store.addRounds([juneRound]);
    expect([...storage.entries.values()]).toEqual(['{"version":2}']);
  });

  test('a write that fails part-way is rolled back', async () => {
    const { storage, store } = createStore([lastYearRound]);
    jest.spyOn(storage, 'multiSet').mockImplementationOnce(async ([[key, value]]) => {
      storage.entries.set(key, value);
      throw diskError;
    });
    await expect(store.addRounds([juneRound, julyRound])).rejects.toBe(diskError);
    expect(await readAfterRelaunch(storage)).toEqual([lastYearRound]);
  });
});
