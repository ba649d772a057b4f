import { parseBarcode } from '../../shared/barcode.js';
import { DAY_MS } from '../../shared/durations.js';
import { getBarcodeReference, readBar } from '../catalog/barRepository.js';
import { toBarDetail } from '../catalog/toBarDetail.js';
import { retryOnConflict, stageConditionalWrite } from '../firestore/retryOnConflict.js';
import { createFieldError } from '../http/ApiError.js';
import { findPendingSubmission } from '../submissions/findPendingSubmission.js';
import { getUserOrDeviceId, readScanQuota } from './scanQuota.js';

const COUNTER_RETENTION_MS = 3 * DAY_MS;
const EVENT_RETENTION_MS = 90 * DAY_MS;

function parseGtins({ barcode, symbology }) {
  const { status, gtins } = parseBarcode(barcode, symbology);
  if (status === 'valid') return gtins;
  const problem = status === 'storeCode' ? 'must not be an in-store code' : 'must be a valid GTIN';
  throw createFieldError('barcode', `${problem}, received ${JSON.stringify(barcode.slice(0, 40))}`);
}

/** Writes the ScanEvent and, unless the scan is blocked, the counter in one commit. */
function recordScan({ firestore, getNow }, caller, quota, { scanId, scanKey, gtin, result }) {
  const now = getNow();
  const userOrDeviceId = getUserOrDeviceId(caller);
  const batch = firestore.batch();
  if (result !== 'blocked') {
    stageConditionalWrite(batch, quota.counterSnapshot, {
      userOrDeviceId,
      scanKeys: [...quota.countedScanKeys, scanKey],
      expiresAt: new Date(now.getTime() + COUNTER_RETENTION_MS),
    });
  }
  batch.set(firestore.collection('scanEvents').doc(`${scanId}_${userOrDeviceId}`), {
    id: scanId,
    userOrDeviceId,
    barcode: gtin,
    result,
    at: now.toISOString(),
    expiresAt: new Date(now.getTime() + EVENT_RETENTION_MS),
  });
  return batch.commit();
}

async function attemptLookup(services, caller, { scanId, utcOffsetMinutes }, gtins) {
  const { firestore } = services;
  const barcodeReferences = gtins.map((gtin) => getBarcodeReference(firestore, gtin));
  const quota = await readScanQuota(services, caller, utcOffsetMinutes, barcodeReferences);
  const { countedScanKeys, scanLimit } = quota;
  const barcodeSnapshot = quota.otherSnapshots.find((snapshot) => snapshot.exists);

  // The key includes the barcode, so reusing a counted scanId does not make another lookup free.
  const scan = { scanId, scanKey: `${scanId}:${gtins[0]}`, gtin: barcodeSnapshot?.id ?? gtins[0] };
  const isCounted = countedScanKeys.includes(scan.scanKey);
  if (!isCounted && countedScanKeys.length >= scanLimit) {
    await recordScan(services, caller, quota, { ...scan, result: 'blocked' });
    return { result: 'blocked', scanCount: countedScanKeys.length, scanLimit };
  }

  const result = barcodeSnapshot ? 'matched' : 'unmatched';
  const [bar, submission] = await Promise.all([
    barcodeSnapshot && readBar(firestore, barcodeSnapshot.get('barId')),
    !barcodeSnapshot && findPendingSubmission(services, caller, gtins),
    !isCounted && recordScan(services, caller, quota, { ...scan, result }),
  ]);
  return {
    result,
    ...(bar && { bar: toBarDetail(bar, quota.entitlement) }),
    ...(submission && { submission }),
    scanCount: countedScanKeys.length + (isCounted ? 0 : 1),
    scanLimit,
  };
}

export function lookupBarcode(services, caller, input) {
  const gtins = parseGtins(input);
  return retryOnConflict(() => attemptLookup(services, caller, input, gtins));
}
