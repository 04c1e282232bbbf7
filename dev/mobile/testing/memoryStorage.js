/** The `storage` service in memory. While `isFull` is set, writes reject. */
export function createMemoryStorage(entries = []) {
  const values = new Map(entries);
  const storage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),

    async multiSet(pairs) {
      if (storage.isFull) throw new Error("The database or disk is full.");
      for (const [key, value] of pairs) values.set(key, value);
    },

    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}
