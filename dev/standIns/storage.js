/** The part of AsyncStorage that the app uses, over a Map that tests can inspect. */
export function createStorageStandIn(entries = new Map()) {
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async setItem(key, value) {
      entries.set(key, value);
    },
    async multiSet(pairs) {
      pairs.forEach(([key, value]) => entries.set(key, value));
    },
    async removeItem(key) {
      entries.delete(key);
    },
    async multiRemove(keys) {
      keys.forEach((key) => entries.delete(key));
    },
  };
}
