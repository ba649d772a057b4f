const ANDROID_MAX_VALUE_LENGTH = 2 * 1024 * 1024;

/** The AsyncStorage functions that the app uses. Set `isFull` to make writes fail. */
export function createMemoryStorage() {
  const values = new Map();
  const storage = {
    values,
    isFull: false,
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(entries) {
      if (storage.isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      if (entries.some(([, value]) => value.length > ANDROID_MAX_VALUE_LENGTH)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      entries.forEach(([key, value]) => values.set(key, value));
    },
  };
  return storage;
}
