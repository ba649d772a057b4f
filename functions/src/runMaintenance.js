import { compactCatalogSnapshot } from './catalog/catalogSnapshot.js';
import { deleteAbandonedPhotos } from './media/photoCleanup.js';

export async function runMaintenance(services) {
  await compactCatalogSnapshot(services.firestore);
  await deleteAbandonedPhotos(services);
}
