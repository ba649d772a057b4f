import { finishAccountDeletions } from './auth/finishAccountDeletions.js';
import { recheckDuePurchases } from './billing/recheckPurchases.js';
import { compactCatalogSnapshot } from './catalog/catalogSnapshot.js';
import { resumeFollowUps } from './curation/followUps.js';
import { deleteAbandonedPhotos } from './media/photoCleanup.js';

/** Runs every periodic job. One that fails does not stop the others, but fails the run. */
export async function runMaintenance(services) {
  const results = await Promise.allSettled([
    compactCatalogSnapshot(services.firestore),
    deleteAbandonedPhotos(services),
    finishAccountDeletions(services),
    recheckDuePurchases(services),
    resumeFollowUps(services),
  ]);
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} maintenance jobs failed`);
}
