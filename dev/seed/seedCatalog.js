import { importCatalogFiles } from '../../scripts/catalog/importCatalogFiles.js';
import { formatCoverage, measureCoverage } from '../../scripts/catalog/measureCoverage.js';
import { writeBars } from '../../scripts/catalog/writeBars.js';
import { generateSampleCatalog } from '../sampleCatalog/generateSampleCatalog.js';

/** Fills an empty database from `catalogDirectory`, or without one with `barCount` sample bars. */
export async function seedCatalog(services, { catalogDirectory, barCount } = {}) {
  if (catalogDirectory) {
    const { bars } = await importCatalogFiles(services, [catalogDirectory]);
    console.log(formatCoverage(measureCoverage(bars)));
    return;
  }
  const plans = generateSampleCatalog({ barCount }).map((bar) => [{ bar }]);
  await writeBars(services.firestore, plans);
}
