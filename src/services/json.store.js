/** The value stored under `key`, or null. For caches and settings, which can be rebuilt. */
export async function readJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

export const writeJson = (storage, key, value) => storage.setItem(key, JSON.stringify(value));
