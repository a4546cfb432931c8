import { getSeasonYear } from '../golf/index.js';
import { validateRound } from './round.schema.js';

// A round's key is `round:{partition}:{id}`. The partition is 'inProgress' or a finished round's
// year, so the keys alone say which records a screen needs.
export const IN_PROGRESS = 'inProgress';
const KEY_PATTERN = /^round:(inProgress|\d{4}):(.+)$/;

export const getPartition = (round) =>
  round.status === 'finished' ? String(getSeasonYear(round)) : IN_PROGRESS;

const formatKey = ({ partition, id }) => `round:${partition}:${id}`;

/** The `[key, value]` pair under which `round` is stored. */
export const toStorageEntry = (round) => [
  formatKey({ partition: getPartition(round), id: round.id }),
  JSON.stringify(round),
];

function parseRecord(text, { partition, id }) {
  try {
    const { round } = validateRound(JSON.parse(text));
    return round?.id === id && getPartition(round) === partition ? round : null;
  } catch {
    return null;
  }
}

/** Reads and writes round records. The caller runs one write at a time. */
export function createRoundRecords(storage) {
  const keysById = new Map();
  const getKeys = (id) => keysById.get(id) ?? [];
  const rememberKey = (id, key) => keysById.set(id, [...new Set([...getKeys(id), key])]);

  /** `[{ id, partition }]` for every stored round, from the keys alone. */
  async function listLocations() {
    const partitionsById = new Map();
    for (const key of await storage.getAllKeys()) {
      const [, partition, id] = KEY_PATTERN.exec(key) ?? [];
      if (!id) continue;
      rememberKey(id, key);
      // A kill while a round is finished or reopened leaves both keys. The scores are the same or
      // newer under the in-progress key.
      if (partitionsById.get(id) !== IN_PROGRESS) partitionsById.set(id, partition);
    }
    return [...partitionsById].map(([id, partition]) => ({ id, partition }));
  }

  async function readTexts(keys) {
    try {
      const textsByKey = new Map(await storage.multiGet(keys));
      return keys.map((key) => textsByKey.get(key));
    } catch {
      // One bad row fails the whole batch, so read the rows singly.
      return Promise.all(keys.map((key) => storage.getItem(key).catch(() => null)));
    }
  }

  /** The round at each of `locations`, or null where it is unreadable. */
  async function readRounds(locations) {
    const texts = await readTexts(locations.map(formatKey));
    return locations.map((location, index) => parseRecord(texts[index], location));
  }

  async function writeRound(round) {
    const [key, text] = toStorageEntry(round);
    // Queued changes are written together, so the in-progress record can lack scores that `round`
    // has. It is the one read if its removal below is interrupted, so update it first.
    const inProgressKey = formatKey({ partition: IN_PROGRESS, id: round.id });
    if (key !== inProgressKey && getKeys(round.id).includes(inProgressKey)) {
      await storage.setItem(...toStorageEntry({ ...round, status: 'inProgress' }));
    }
    await storage.setItem(key, text);
    rememberKey(round.id, key);
    const staleKeys = getKeys(round.id).filter((storedKey) => storedKey !== key);
    if (staleKeys.length > 0) await storage.multiRemove(staleKeys);
    keysById.set(round.id, [key]);
  }

  /** Stores rounds whose ids are new. multiSet is atomic only on Android, hence the rollback. */
  async function insertRounds(rounds) {
    const entries = rounds.map(toStorageEntry);
    const keys = entries.map(([key]) => key);
    try {
      await storage.multiSet(entries);
    } catch (error) {
      await storage.multiRemove(keys);
      throw error;
    }
    rounds.forEach((round, index) => rememberKey(round.id, keys[index]));
  }

  async function removeRound(id) {
    if (keysById.has(id)) await storage.multiRemove(getKeys(id));
    keysById.delete(id);
  }

  return { listLocations, readRounds, writeRound, insertRounds, removeRound };
}
