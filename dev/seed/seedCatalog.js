import { writeBars } from '../../scripts/catalog/writeBars.js';
import { generateSampleCatalog } from '../sampleCatalog/generateSampleCatalog.js';

/** Fills an empty database with `barCount` sample bars. */
export async function seedCatalog({ firestore }, { barCount } = {}) {
  const bars = generateSampleCatalog({ barCount });
  await writeBars(
    firestore,
    bars.map((bar) => ({ bar })),
  );
}
