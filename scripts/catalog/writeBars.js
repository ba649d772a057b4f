import pMap from 'p-map';

import { getBarReference, stageBarWrite } from '../../functions/src/catalog/barRepository.js';
import { writeCatalogSnapshot } from '../../functions/src/catalog/catalogSnapshot.js';
import { createReporter } from './createReporter.js';

const PLANS_PER_BATCH = 200;
const BATCH_CONCURRENCY = 4;
const PROGRESS_INTERVAL_BATCHES = 5;

/**
 * Writes `plans`, then the catalog snapshot. A plan is a list of `{ bar, previousBar? }` that is
 * written atomically. A bar in `updateTimesById` is written only if it has not changed since.
 */
export async function writeBars(
  firestore,
  plans,
  { updateTimesById = new Map(), reporter = createReporter() } = {},
) {
  const batchCount = Math.ceil(plans.length / PLANS_PER_BATCH);

  async function commitBatch(batchIndex) {
    const startIndex = batchIndex * PLANS_PER_BATCH;
    if (batchIndex % PROGRESS_INTERVAL_BATCHES === 0) {
      reporter.reportProgress(`Writing bar ${startIndex + 1} of ${plans.length}`);
    }
    const batch = firestore.batch();
    for (const write of plans.slice(startIndex, startIndex + PLANS_PER_BATCH).flat()) {
      const { id } = write.bar;
      const lastUpdateTime = updateTimesById.get(id);
      // `set` takes no precondition, so an update that changes nothing carries it.
      if (lastUpdateTime) batch.update(getBarReference(firestore, id), { id }, { lastUpdateTime });
      stageBarWrite(firestore, batch, write);
    }
    await batch.commit();
  }

  await pMap(Array(batchCount).keys(), commitBatch, { concurrency: BATCH_CONCURRENCY });
  await writeCatalogSnapshot(firestore);
}
