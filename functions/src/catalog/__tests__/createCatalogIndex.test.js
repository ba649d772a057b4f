import { randomBytes, randomUUID } from 'node:crypto';

import { Query } from 'firebase-admin/firestore';

import { connectToEmulators } from '../../../../dev/backend/connectToEmulators.js';
import { generateSampleCatalog } from '../../../../dev/sampleCatalog/generateSampleCatalog.js';
import { storeTestBar } from '../../../../dev/testing/storeTestBar.js';
import { waitUntil } from '../../../../dev/testing/waitUntil.js';
import { writeBars } from '../../../../scripts/catalog/writeBars.js';
import { compactCatalogSnapshot, writeCatalogSnapshot } from '../catalogSnapshot.js';
import { createCatalogIndex } from '../createCatalogIndex.js';

let firestore;
let timeMs;
let catalogIndex;

async function searchNames(query) {
  return (await catalogIndex.search({ query })).bars.map((bar) => bar.name);
}

async function countChunks() {
  return (await firestore.collection('catalogSnapshotChunks').select().get()).size;
}

beforeEach(() => {
  ({ firestore } = connectToEmulators({ projectId: `demo-${randomUUID()}` }));
  timeMs = 0;
  catalogIndex = createCatalogIndex(firestore, () => timeMs);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await firestore.terminate();
});

it('loads a snapshot without reading its bars, then the later changes', async () => {
  await storeTestBar(firestore, { name: 'Alpha' });
  await writeCatalogSnapshot(firestore);
  await storeTestBar(firestore, { name: 'Beta' });
  const runQuery = jest.spyOn(Query.prototype, 'get');

  const { bars } = await catalogIndex.getCatalog();

  expect(bars.map((bar) => bar.name)).toEqual(['Alpha', 'Beta']);
  expect(runQuery).toHaveBeenCalledTimes(1);
  expect((await runQuery.mock.results[0].value).size).toBe(1);
});

it('spares a cold instance the reads of a burst of changes that another instance saw', async () => {
  const { id } = await storeTestBar(firestore, { name: 'Alpha' });
  await writeCatalogSnapshot(firestore);
  await catalogIndex.getCatalog();
  await storeTestBar(firestore, { id, status: 'pending' });
  await Promise.all(Array.from({ length: 25 }, () => storeTestBar(firestore, { name: 'Beta' })));
  await waitUntil(async () => {
    timeMs += 5000;
    await catalogIndex.getCatalog();
    expect((await firestore.doc('catalogSnapshots/format1').get()).get('patch')).toBeDefined();
  });
  const runQuery = jest.spyOn(Query.prototype, 'get');

  const { bars } = await createCatalogIndex(firestore).getCatalog();

  expect(bars.map((bar) => bar.name)).toEqual(Array(25).fill('Beta'));
  expect((await runQuery.mock.results.at(-1).value).size).toBe(0);
});

it('reads nothing for a search shortly after another', async () => {
  await storeTestBar(firestore, { name: 'Alpha' });
  await searchNames('alpha');
  const runQuery = jest.spyOn(Query.prototype, 'get');
  timeMs += 1000;

  expect(await searchNames('alpha')).toEqual(['Alpha']);
  expect(runQuery).not.toHaveBeenCalled();
});

it('answers from memory while it refreshes in the background', async () => {
  await catalogIndex.getCatalog();
  await storeTestBar(firestore, { name: 'Alpha' });
  timeMs += 3000;

  expect(await searchNames('alpha')).toEqual([]);
  await waitUntil(async () => expect(await searchNames('alpha')).toEqual(['Alpha']));
});

it.each([
  ['renamed', { name: 'Omega' }, ['Omega']],
  ['merged', { name: 'Alpha', mergedIntoBarId: randomUUID() }, []],
  ['unpublished', { name: 'Alpha', status: 'pending' }, []],
])('shows a %s bar in the first search after 5 idle seconds', async (change, facts, expected) => {
  const { id } = await storeTestBar(firestore, { name: 'Alpha' });
  await searchNames('alpha');
  await storeTestBar(firestore, { id, ...facts });
  timeMs += 5000;

  expect(await searchNames('omega')).toEqual(expected);
  expect(await searchNames('alpha')).toEqual([]);
});

it('keeps the same bars array while nothing changes', async () => {
  await storeTestBar(firestore);
  const { bars } = await catalogIndex.getCatalog();
  timeMs += 5000;

  expect((await catalogIndex.getCatalog()).bars).toBe(bars);
});

it('recovers after a failed load', async () => {
  await storeTestBar(firestore, { name: 'Alpha' });
  jest.spyOn(Query.prototype, 'get').mockRejectedValueOnce(new Error('Firestore is unavailable'));

  await expect(searchNames('alpha')).rejects.toThrow('Firestore is unavailable');
  expect(await searchNames('alpha')).toEqual(['Alpha']);
});

it('follows an import of more bars than one refresh reads', async () => {
  await catalogIndex.getCatalog();
  const changes = generateSampleCatalog({ barCount: 520 }).map((bar) => ({ bar }));
  await writeBars(firestore, changes);
  timeMs += 5000;

  expect((await catalogIndex.getCatalog()).bars).toHaveLength(520);
});

it('splits a snapshot that exceeds the document size limit', async () => {
  const storeLargeBar = () =>
    storeTestBar(firestore, { imageUrl: randomBytes(400_000).toString('hex') });
  await Promise.all([storeLargeBar(), storeLargeBar(), storeLargeBar()]);

  await writeCatalogSnapshot(firestore);

  expect(await countChunks()).toBe(2);
  expect((await catalogIndex.getCatalog()).bars).toHaveLength(3);
});

it('compacts only after a change, and keeps the last two snapshots', async () => {
  await compactCatalogSnapshot(firestore);
  await compactCatalogSnapshot(firestore);
  expect(await countChunks()).toBe(1);

  for (const name of ['Alpha', 'Beta']) {
    await storeTestBar(firestore, { name });
    await compactCatalogSnapshot(firestore);
  }
  expect(await countChunks()).toBe(2);
});
