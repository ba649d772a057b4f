import pMap from 'p-map';

import { stageBarWrite } from '../../functions/src/catalog/barRepository.js';
import { writeCatalogSnapshot } from '../../functions/src/catalog/catalogSnapshot.js';

const BARS_PER_BATCH = 200;
const BATCH_CONCURRENCY = 4;

/** Writes `changes` (`{ bar, previousBar? }`) in batches, then the catalog snapshot. */
export async function writeBars(firestore, changes) {
  const batchCount = Math.ceil(changes.length / BARS_PER_BATCH);
  const batches = Array.from({ length: batchCount }, (unused, index) =>
    changes.slice(index * BARS_PER_BATCH, (index + 1) * BARS_PER_BATCH),
  );

  async function commitBatch(batchChanges) {
    const batch = firestore.batch();
    for (const change of batchChanges) stageBarWrite(firestore, batch, change);
    await batch.commit();
  }
  await pMap(batches, commitBatch, { concurrency: BATCH_CONCURRENCY });
  await writeCatalogSnapshot(firestore);
}
