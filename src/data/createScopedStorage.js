const FORMAT_VERSION = 1;
/** AsyncStorage's multiGet is quadratic in its key count, and each chunk yields the JS thread. */
const READ_CHUNK_SIZE = 250;

export const DEVICE_SCOPE = 'device';
export const CACHE_SCOPE = 'cache';

/** Returns the scope of one account's data; the guest's when `userId` is null. */
export function getAccountScope(userId) {
  return userId ? `account.${userId}` : 'guest';
}

/** Returns null for a missing or corrupt record, which stays in storage until it is rewritten. */
function parseRecord(key, text, schema) {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    console.warn(`Skipped the unreadable record ${key}: ${error.name}`);
    return null;
  }
}

/** Returns a JSON store over the keys `v<format version>/<scope>/<name>` of `keyValueStorage`. */
export function createScopedStorage(keyValueStorage, scope) {
  const keyPrefix = `v${FORMAT_VERSION}/${scope}/`;

  async function listKeys(namePrefix) {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(keyPrefix + namePrefix));
  }

  async function read(name, schema) {
    const key = keyPrefix + name;
    return parseRecord(key, await keyValueStorage.getItem(key), schema);
  }

  /** Returns the valid records whose names start with `namePrefix`. */
  async function readAll(namePrefix, schema) {
    const keys = await listKeys(namePrefix);
    const records = [];
    for (let index = 0; index < keys.length; index += READ_CHUNK_SIZE) {
      const entries = await keyValueStorage.multiGet(keys.slice(index, index + READ_CHUNK_SIZE));
      records.push(...entries.map(([key, text]) => parseRecord(key, text, schema)));
    }
    return records.filter((record) => record !== null);
  }

  /** Writes an object of records by name in one storage call. */
  async function write(recordsByName) {
    const entries = Object.entries(recordsByName).map(([name, record]) => [
      keyPrefix + name,
      JSON.stringify(record),
    ]);
    if (entries.length > 0) await keyValueStorage.multiSet(entries);
  }

  async function removeKeys(keys) {
    if (keys.length > 0) await keyValueStorage.multiRemove(keys);
  }

  return {
    read,
    readAll,
    write,
    listNames: async (namePrefix) =>
      (await listKeys(namePrefix)).map((key) => key.slice(keyPrefix.length)),
    remove: (names) => removeKeys(names.map((name) => keyPrefix + name)),
    clear: async () => removeKeys(await listKeys('')),
  };
}
