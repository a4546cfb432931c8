import { ALL_ROUNDS, createRoundIndex } from './roundIndex.js';
import { createRoundRecords, getPartition } from './roundRecords.store.js';
import { createRoundWriteQueue } from './roundWriteQueue.js';

const toIndexEntry = (round) => ({ id: round.id, partition: getPartition(round), round });

/** The rounds on this phone. A record is read when a screen first asks for it, then kept in memory. */
export function createRoundsStore(storage) {
  const records = createRoundRecords(storage);
  const writeQueue = createRoundWriteQueue(records);
  const index = createRoundIndex();
  const isUnknown = ({ id }) => !index.getEntry(id);

  async function readKeys() {
    if (index.getStatus() === 'ready') return;
    try {
      index.setEntries((await records.listLocations()).filter(isUnknown));
      index.setStatus('ready');
    } catch {
      index.setStatus('failed');
    }
  }

  async function loadKeys() {
    if (index.getStatus() !== 'ready') await writeQueue.enqueueTask(readKeys);
  }

  async function loadEntries(entries) {
    const unreadEntries = entries.filter((entry) => entry.round === undefined);
    if (unreadEntries.length === 0) return;
    const rounds = await records.readRounds(unreadEntries);
    // An entry that was saved or deleted during the read is newer than what was read.
    const readEntries = unreadEntries.flatMap((entry, entryIndex) =>
      index.getEntry(entry.id) === entry ? { ...entry, round: rounds[entryIndex] } : [],
    );
    if (readEntries.length > 0) index.setEntries(readEntries);
  }

  /** `scope` is a partition or ALL_ROUNDS. Resolves to that scope's round list. */
  async function loadRounds(scope = ALL_ROUNDS) {
    await loadKeys();
    await loadEntries(index.listEntries(scope));
    return index.getRoundList(scope);
  }

  async function loadRound(id) {
    await loadKeys();
    const entry = index.getEntry(id);
    if (entry) await loadEntries([entry]);
  }

  /** Applies at once. The promise never rejects: `saveFailure` reports a failed write. */
  function saveRound(round) {
    index.setEntries([toIndexEntry(round)]);
    return writeQueue.saveRound(round);
  }

  /** Saves `getNextRound(round)` if round `id` is loaded and the result differs. */
  async function updateRound(id, getNextRound) {
    const round = index.getEntry(id)?.round;
    const nextRound = round && getNextRound(round);
    if (nextRound !== round) await saveRound(nextRound);
  }

  /** Rejects, and keeps the round, if the storage fails. */
  async function deleteRound(id) {
    await writeQueue.removeRound(id);
    index.deleteEntry(id);
  }

  /** Stores the validated `rounds` whose ids are new: all of them, or none and a rejection. */
  const addRounds = (rounds) =>
    writeQueue.enqueueTask(async () => {
      await readKeys();
      if (index.getStatus() === 'failed') throw new Error('storage.getAllKeys failed');
      const roundsById = new Map(rounds.filter(isUnknown).map((round) => [round.id, round]));
      const newRounds = [...roundsById.values()];
      if (newRounds.length > 0) {
        await records.insertRounds(newRounds);
        index.setEntries(newRounds.map(toIndexEntry));
      }
      return { addedCount: newRounds.length, skippedCount: rounds.length - newRounds.length };
    });

  return {
    index,
    saveFailure: writeQueue.saveFailure,
    retrySave: writeQueue.flushRounds,
    loadKeys,
    loadRounds,
    loadRound,
    saveRound,
    updateRound,
    deleteRound,
    addRounds,
  };
}
