import { isListedBar, readBar } from '../catalog/barRepository.js';
import { findBarcodeOwnerIds } from './searchBarsByBarcode.js';
import { toEditableBar } from './toEditableBar.js';

const MAX_DUPLICATE_COUNT = 4;

async function findSimilarBarIds(catalogIndex, { makerName, name, cocoaPercent }) {
  const wrapperLines = [makerName, name, cocoaPercent && `${cocoaPercent}%`].filter(Boolean);
  // The name alone finds a duplicate whose maker is misspelled or missing.
  const results = await Promise.all([
    catalogIndex.search({ wrapperText: wrapperLines.join('\n') }),
    catalogIndex.search({ query: name }),
  ]);
  return results.flatMap(({ bars }) => bars.map((bar) => bar.id));
}

/** Returns the listed bars that may be `bar`: those with one of `gtins`, then similar ones. */
export async function findLikelyDuplicates({ firestore, catalogIndex }, bar, gtins) {
  const idLists = await Promise.all([
    findBarcodeOwnerIds(firestore, gtins),
    findSimilarBarIds(catalogIndex, bar),
  ]);
  const barIds = [...new Set(idLists.flat())]
    .filter((barId) => barId !== bar.id)
    .slice(0, MAX_DUPLICATE_COUNT);
  const candidates = await Promise.all(barIds.map((barId) => readBar(firestore, barId)));
  // The index lags behind a merge, so a candidate may have resolved to another bar.
  return candidates
    .filter((candidate, index) => candidate?.id === barIds[index] && isListedBar(candidate))
    .map(toEditableBar);
}
