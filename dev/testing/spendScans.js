import { randomUUID } from 'node:crypto';

import { SAMPLE_BARCODES } from '../sampleCatalog/sampleBarcodes.js';

/** Counts `scanCount` scans for an API caller on today's date in this process's time zone. */
export async function spendScans(caller, scanCount) {
  const utcOffsetMinutes = -new Date().getTimezoneOffset();
  for (let index = 0; index < scanCount; index += 1) {
    const scan = { scanId: randomUUID(), barcode: SAMPLE_BARCODES.piura, utcOffsetMinutes };
    await caller.call('lookupBarcode', scan);
  }
}
