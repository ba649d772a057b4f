import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress, constants } from 'node:zlib';

import { FieldPath, Timestamp } from 'firebase-admin/firestore';

import { deleteQueryResults } from '../firestore/deleteQueryResults.js';
import { retryOnConflict } from '../firestore/retryOnConflict.js';
import { isListedBar } from './barRepository.js';
import {
  applyBarChanges,
  getSettledTime,
  queryBarsChangedAfter,
  toBarChanges,
  toIndexedBar,
} from './catalogChanges.js';

/** A snapshot in another format is ignored until `compactCatalogSnapshot` replaces it. */
const SNAPSHOT_FORMAT = 1;
const READ_PAGE_SIZE = 1000;
const BARS_PER_CHUNK = 5000;
/** More changes than this indicate an import, which writes a whole snapshot itself. */
const MAX_PATCH_BAR_COUNT = 2000;
/** Firestore limits a document to 1 MiB. */
const MAX_DOCUMENT_BYTES = 1_000_000;
const COMPRESSION_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

const compress = promisify(brotliCompress);
const decompress = promisify(brotliDecompress);

function encodeJson(value) {
  return compress(JSON.stringify(value), COMPRESSION_OPTIONS);
}

async function decodeJson(bytes) {
  return JSON.parse(await decompress(bytes));
}

function getManifestReference(firestore) {
  return firestore.collection('catalogSnapshots').doc(`format${SNAPSHOT_FORMAT}`);
}

function getChunkCollection(firestore) {
  return firestore.collection('catalogSnapshotChunks');
}

/** Reads in pages, so that only one page of full documents is in memory. */
async function readListedBars(firestore) {
  const query = firestore.collection('bars').orderBy(FieldPath.documentId()).limit(READ_PAGE_SIZE);
  let page = await query.get();
  const { readTime } = page;
  const bars = [];
  for (;;) {
    const storedBars = page.docs.map((document) => document.data());
    bars.push(...storedBars.filter(isListedBar).map(toIndexedBar));
    if (page.size < READ_PAGE_SIZE) return { bars, readTime };
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

async function encodeChunks(bars) {
  if (bars.length <= BARS_PER_CHUNK) {
    const bytes = await encodeJson(bars);
    if (bytes.length <= MAX_DOCUMENT_BYTES) return [bytes];
  }
  const splitIndex = Math.min(BARS_PER_CHUNK, Math.ceil(bars.length / 2));
  return [
    ...(await encodeChunks(bars.slice(0, splitIndex))),
    ...(await encodeChunks(bars.slice(splitIndex))),
  ];
}

/** Stores the listed bars in a few compressed documents. Call it after a bulk write. */
export async function writeCatalogSnapshot(firestore) {
  const previousManifest = (await getManifestReference(firestore).get()).data();
  const { bars, readTime } = await readListedBars(firestore);

  const chunkIds = [];
  for (const bytes of await encodeChunks(bars)) {
    chunkIds.push(randomUUID());
    await getChunkCollection(firestore).doc(chunkIds.at(-1)).set({ bytes, readTime });
  }
  await getManifestReference(firestore).set({ chunkIds, readTime });

  // The previous chunks stay, because an instance may be between its manifest and chunk reads.
  if (previousManifest) {
    const chunks = getChunkCollection(firestore);
    await deleteQueryResults(chunks.where('readTime', '<', previousManifest.readTime));
  }
}

/** Rewrites the snapshot if a bar changed since, so that a cold start has few changes to read. */
export async function compactCatalogSnapshot(firestore) {
  const manifest = (await getManifestReference(firestore).get()).data();
  if (manifest) {
    const changedBars = queryBarsChangedAfter(firestore, getSettledTime(manifest.readTime));
    if ((await changedBars.limit(1).get()).empty) return;
  }
  await writeCatalogSnapshot(firestore);
}

/** Returns the `barChanges` that the manifest adds to its chunks, and the time that they cover. */
async function readPatch({ patch, readTime }) {
  if (!patch) return { barChanges: [], readTime };
  return { barChanges: await decodeJson(patch.bytes), readTime: patch.readTime };
}

async function attemptPatch(firestore) {
  const manifest = await getManifestReference(firestore).get();
  if (!manifest.exists) return;
  const { barChanges, readTime } = await readPatch(manifest.data());
  const changes = await queryBarsChangedAfter(firestore, readTime).limit(MAX_PATCH_BAR_COUNT).get();
  const patchedBars = new Map([...barChanges, ...toBarChanges(changes.docs)]);
  if (changes.empty || patchedBars.size >= MAX_PATCH_BAR_COUNT) return;

  const patch = {
    bytes: await encodeJson([...patchedBars]),
    readTime: getSettledTime(changes.readTime),
  };
  if (patch.bytes.length > MAX_DOCUMENT_BYTES || patch.readTime <= readTime) return;
  await manifest.ref.update({ patch }, { lastUpdateTime: manifest.updateTime });
}

/** Copies the bars changed since the snapshot into its manifest, where they cost no extra read. */
export function patchCatalogSnapshot(firestore) {
  return retryOnConflict(() => attemptPatch(firestore));
}

function createCatalog(bars) {
  return { bars, barsById: new Map(bars.map((bar) => [bar.id, bar])) };
}

/** Returns the `catalog` as of `readTime`. Without a snapshot every bar counts as changed. */
export async function readCatalogSnapshot(firestore) {
  const manifest = (await getManifestReference(firestore).get()).data();
  if (!manifest) return { catalog: createCatalog([]), readTime: Timestamp.fromMillis(0) };

  const references = manifest.chunkIds.map((id) => getChunkCollection(firestore).doc(id));
  const bars = [];
  for (const chunk of await firestore.getAll(...references)) {
    bars.push(...(await decodeJson(chunk.get('bytes'))));
  }
  const { barChanges, readTime } = await readPatch(manifest);
  return { catalog: applyBarChanges(createCatalog(bars), barChanges), readTime };
}
