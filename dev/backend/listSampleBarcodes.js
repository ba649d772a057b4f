import { formatGtin } from '../../functions/shared/barcode.js';
import { readBar } from '../../functions/src/catalog/barRepository.js';

/** Returns `{ label, barcode }` of seeded bars: the best tasted ones, and one of each other kind. */
export async function listSampleBarcodes({ firestore, catalogIndex }) {
  const { bars } = await catalogIndex.getCatalog();
  const scannableBars = bars
    .filter((bar) => bar.hasBarcode)
    .sort((first, second) => second.score - first.score);
  const selectBars = (kind, count) =>
    scannableBars.filter((bar) => bar.scoreSource?.kind === kind).slice(0, count);
  const summaries = [
    ...selectBars('tasting', 3),
    ...selectBars('label', 1),
    ...selectBars(undefined, 1),
  ];

  const selectedBars = await Promise.all(summaries.map(({ id }) => readBar(firestore, id)));
  return selectedBars.map(({ name, barcodes }) => ({
    label: name,
    barcode: formatGtin(barcodes[0]),
  }));
}
