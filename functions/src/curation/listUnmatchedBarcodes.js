import { formatGtin } from '../../shared/barcode.js';
import { DAY_MS } from '../../shared/durations.js';
import { getBarcodeReference } from '../catalog/barRepository.js';
import { queryPendingSubmissions } from './reviewQueue.js';

const PERIOD_DAY_COUNT = 30;
const MAX_SCAN_COUNT = 10_000;
const MAX_RESULT_COUNT = 100;

/** `scanEvents` are ordered newest first. */
function rankBarcodes(scanEvents) {
  const talliesByGtin = new Map();
  for (const { barcode: gtin, userOrDeviceId, at } of scanEvents) {
    const tally = talliesByGtin.get(gtin) ?? { gtin, scanCount: 0, shopperIds: new Set(), at };
    tally.scanCount += 1;
    tally.shopperIds.add(userOrDeviceId);
    talliesByGtin.set(gtin, tally);
  }
  return [...talliesByGtin.values()].sort(
    (first, second) =>
      second.scanCount - first.scanCount || second.shopperIds.size - first.shopperIds.size,
  );
}

/** Returns the first `MAX_RESULT_COUNT` tallies whose barcode has not joined the catalog since. */
async function selectStillUnmatched(firestore, tallies) {
  const unmatched = [];
  let offset = 0;
  while (offset < tallies.length && unmatched.length < MAX_RESULT_COUNT) {
    const page = tallies.slice(offset, offset + MAX_RESULT_COUNT);
    const references = page.map(({ gtin }) => getBarcodeReference(firestore, gtin));
    const snapshots = await firestore.getAll(...references);
    unmatched.push(...page.filter((tally, index) => !snapshots[index].exists));
    offset += MAX_RESULT_COUNT;
  }
  return unmatched.slice(0, MAX_RESULT_COUNT);
}

async function readSubmissionIdsByGtin(firestore) {
  const { docs } = await queryPendingSubmissions(firestore).select('barcodes').get();
  return new Map(
    docs.flatMap((document) => document.get('barcodes').map((gtin) => [gtin, document.id])),
  );
}

/** Counts the scan events on each request, so a deleted account leaves nothing in the list. */
export async function listUnmatchedBarcodes({ firestore, getNow }) {
  const periodStart = new Date(getNow().getTime() - PERIOD_DAY_COUNT * DAY_MS).toISOString();
  const [{ docs }, submissionIdsByGtin] = await Promise.all([
    firestore
      .collection('scanEvents')
      .where('result', '==', 'unmatched')
      .where('at', '>=', periodStart)
      .orderBy('at', 'desc')
      .limit(MAX_SCAN_COUNT)
      .select('barcode', 'userOrDeviceId', 'at')
      .get(),
    readSubmissionIdsByGtin(firestore),
  ]);
  const tallies = rankBarcodes(docs.map((document) => document.data()));
  const barcodes = (await selectStillUnmatched(firestore, tallies)).map((tally) => ({
    barcode: formatGtin(tally.gtin),
    scanCount: tally.scanCount,
    shopperCount: tally.shopperIds.size,
    lastScannedAt: tally.at,
    submissionId: submissionIdsByGtin.get(tally.gtin) ?? null,
  }));
  return { barcodes, since: docs.length < MAX_SCAN_COUNT ? periodStart : docs.at(-1).get('at') };
}
