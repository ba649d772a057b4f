import * as SecureStore from 'expo-secure-store';

/** 500 code points take at most 2,000 bytes; some iOS releases refuse values above 2,048. */
const CHUNK_PATTERN = /[^]{1,500}/gu;
/** A backup restored on another phone must not carry over the session or the device id. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let lastOperation = Promise.resolve();

/** Serializes operations, because each one spans several entries. */
function enqueue(operation) {
  const result = lastOperation.then(operation);
  lastOperation = Promise.allSettled([result]);
  return result;
}

/** SecureStore accepts only letters, digits, "_", "." and "-"; Firebase's keys have ":" and "[". */
function encodeKey(key) {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

/** A manifest is `{ slot, chunkCount }`, stored under the encoded key itself. */
async function readManifest(key) {
  return JSON.parse(await SecureStore.getItemAsync(encodeKey(key), OPTIONS));
}

function listChunkKeys(key, { slot, chunkCount }) {
  return Array.from({ length: chunkCount }, (_item, index) => `${encodeKey(key)}.${slot}.${index}`);
}

function deleteEntries(entryKeys) {
  return Promise.all(entryKeys.map((entryKey) => SecureStore.deleteItemAsync(entryKey, OPTIONS)));
}

async function readValue(key) {
  const manifest = await readManifest(key);
  if (!manifest) return null;
  const chunks = await Promise.all(
    listChunkKeys(key, manifest).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
  );
  return chunks.includes(null) ? null : chunks.join('');
}

/** Fills the unused slot and then switches the manifest, so a failed write keeps the old value. */
async function writeValue(key, value) {
  const previousManifest = await readManifest(key);
  const chunks = value.match(CHUNK_PATTERN) ?? [];
  const manifest = { slot: previousManifest?.slot === 0 ? 1 : 0, chunkCount: chunks.length };

  for (const [index, chunkKey] of listChunkKeys(key, manifest).entries()) {
    await SecureStore.setItemAsync(chunkKey, chunks[index], OPTIONS);
  }
  await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(manifest), OPTIONS);
  if (previousManifest) await deleteEntries(listChunkKeys(key, previousManifest));
}

async function removeValue(key) {
  const manifest = await readManifest(key);
  if (!manifest) return;
  await deleteEntries(listChunkKeys(key, manifest));
  await deleteEntries([encodeKey(key)]);
}

/** Strings of any length under any key, in the keychain. `getItem` resolves to null if absent. */
export const secureStorage = {
  getItem: (key) => enqueue(() => readValue(key)),
  setItem: (key, value) => enqueue(() => writeValue(key, value)),
  removeItem: (key) => enqueue(() => removeValue(key)),
};
