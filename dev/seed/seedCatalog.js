import { stageBarWrite } from '../../functions/src/catalog/barRepository.js';
import { buildBar } from '../../functions/src/catalog/buildBar.js';
import { writeCatalogSnapshot } from '../../functions/src/catalog/catalogSnapshot.js';
import { FEATURED_BARS } from '../sampleCatalog/featuredBars.js';

export async function seedCatalog({ firestore }) {
  const batch = firestore.batch();
  for (const facts of Object.values(FEATURED_BARS)) {
    stageBarWrite(firestore, batch, { bar: buildBar(facts) });
  }
  await batch.commit();
  await writeCatalogSnapshot(firestore);
}
