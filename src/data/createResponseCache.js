import { z } from 'zod';

const MAX_ENTRY_COUNT = 500;
const INDEX_NAME = 'index';
const indexSchema = z.array(z.string());

/**
 * Keeps API responses in `storage` and evicts the least recently written. It holds nothing that
 * the user wrote, so `clear` is always a safe way to free space.
 */
export function createResponseCache(storage) {
  let lastOperation = Promise.resolve();

  /** Serializes changes to the index. A failure only costs a cache entry, so it is logged. */
  function enqueue(operation) {
    lastOperation = lastOperation
      .then(operation)
      .catch((error) => console.warn(`The response cache was not updated: ${error.message}`));
    return lastOperation;
  }

  async function writeEntry(name, response) {
    const previousNames = (await storage.read(INDEX_NAME, indexSchema)) ?? [];
    const names = [name, ...previousNames.filter((previousName) => previousName !== name)];
    await storage.remove(names.slice(MAX_ENTRY_COUNT));
    await storage.write({ [name]: response, [INDEX_NAME]: names.slice(0, MAX_ENTRY_COUNT) });
  }

  return {
    read: storage.read,
    readAll: storage.readAll,
    write: (name, response) => enqueue(() => writeEntry(name, response)),
    clear: () => enqueue(storage.clear),
  };
}
