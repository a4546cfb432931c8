import { readJson, writeJson } from './json.store.js';

// One key per list, because Android limits a row to 2 MB. Raise the version when a record changes.
const getStorageKey = (name) => `cache:v1:${name}`;

/** Query options for the copy of `name` on the device: `{ data, updatedAt }`, or null. */
export const createStoredCopyQuery = ({ storage }, name) => ({
  queryKey: ['storedCopy', name],
  queryFn: () => readJson(storage, getStorageKey(name)),
  staleTime: Infinity,
});

/** Stores `data` as the copy of `name`. A failed write is reported in `isSaved`. */
export async function storeCopy({ storage, clock }, name, data) {
  const copy = { data, updatedAt: clock.now() };
  try {
    await writeJson(storage, getStorageKey(name), copy);
    return { ...copy, isSaved: true };
  } catch {
    return { ...copy, isSaved: false };
  }
}

export const getFreshCopyKey = (name) => ['freshCopy', name];

/** Query options that call `fetchData` and store what it returns. */
export const createFreshCopyQuery = (capabilities, name, fetchData) => ({
  queryKey: getFreshCopyKey(name),
  async queryFn({ signal }) {
    const data = await fetchData();
    // A cancelled request has been superseded, so its reply must not reach the storage.
    return signal.aborted ? null : storeCopy(capabilities, name, data);
  },
});

export const removeStoredCopy = ({ storage }, name) => storage.removeItem(getStorageKey(name));
