import { toBarSummary } from '../../shared/barSummary.js';
import { getBarcodeReference, readBar } from '../catalog/barRepository.js';

export async function findBarcodeOwnerIds(firestore, gtins) {
  const snapshots = await Promise.all(
    gtins.map((gtin) => getBarcodeReference(firestore, gtin).get()),
  );
  const barIds = snapshots.map((snapshot) => snapshot.get('barId')).filter(Boolean);
  return [...new Set(barIds)];
}

/** Responds like `searchBars`. Unlike `lookupBarcode`, it records no scan. */
export async function searchBarsByBarcode({ firestore }, caller, { barcode: gtins }) {
  const barIds = await findBarcodeOwnerIds(firestore, gtins);
  const bars = await Promise.all(barIds.map((barId) => readBar(firestore, barId)));
  return { bars: bars.map(toBarSummary), totalCount: bars.length };
}
