import { IN_PROGRESS } from './roundRecords.store.js';

/** The scope that covers every partition. */
export const ALL_ROUNDS = 'all';
const YEARS_SNAPSHOT = 'years';

function compareNewestFirst(round, other) {
  const [key, otherKey] = [round, other].map(({ date, createdAt, id }) => date + createdAt + id);
  return key < otherKey ? 1 : -1;
}

/**
 * What is known of the stored rounds, in memory. An entry is `{ id, partition, round }`, where
 * `round` is undefined until it is read and null if it is unreadable. Snapshots keep their identity
 * until an entry in them changes, so a score entered re-renders no season.
 */
export function createRoundIndex() {
  const entries = new Map();
  const snapshots = new Map();
  const listeners = new Set();
  let status = 'loading';

  function publishChange(changedEntries) {
    for (const { partition } of changedEntries) {
      snapshots.delete(partition);
      if (partition !== IN_PROGRESS) snapshots.delete(YEARS_SNAPSHOT);
    }
    snapshots.delete(ALL_ROUNDS);
    listeners.forEach((listener) => listener());
  }

  function getSnapshot(name, buildSnapshot) {
    if (!snapshots.has(name)) snapshots.set(name, buildSnapshot(name));
    return snapshots.get(name);
  }

  const listEntries = (scope) =>
    [...entries.values()].filter(({ partition }) => scope === ALL_ROUNDS || partition === scope);

  function buildRoundList(scope) {
    const rounds = listEntries(scope).map((entry) => entry.round);
    return {
      rounds: rounds.filter(Boolean).sort(compareNewestFirst),
      unreadableCount: rounds.filter((round) => round === null).length,
      isLoading: status === 'loading' || rounds.includes(undefined),
      hasFailed: status === 'failed',
    };
  }

  function buildYearList() {
    const partitions = new Set(listEntries(ALL_ROUNDS).map((entry) => entry.partition));
    partitions.delete(IN_PROGRESS);
    const years = [...partitions].map(Number).sort((year, otherYear) => otherYear - year);
    return { years, isLoading: status === 'loading' };
  }

  return {
    listEntries,
    getEntry: (id) => entries.get(id),
    getStatus: () => status,
    getRoundList: (scope) => getSnapshot(scope, buildRoundList),
    getYearList: () => getSnapshot(YEARS_SNAPSHOT, buildYearList),
    setStatus(nextStatus) {
      status = nextStatus;
      snapshots.clear();
      publishChange([]);
    },
    setEntries(nextEntries) {
      const previousEntries = nextEntries.flatMap(({ id }) => entries.get(id) ?? []);
      nextEntries.forEach((entry) => entries.set(entry.id, entry));
      publishChange([...previousEntries, ...nextEntries]);
    },
    deleteEntry(id) {
      const entry = entries.get(id);
      if (entries.delete(id)) publishChange([entry]);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
