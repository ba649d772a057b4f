import { randomUUID } from 'node:crypto';

/** Resolves to the `lookupBarcode` response that `caller` gets for a new scan of `barcode`. */
export function lookUpBarcode(caller, barcode) {
  return caller.call('lookupBarcode', { scanId: randomUUID(), barcode, utcOffsetMinutes: 0 });
}
