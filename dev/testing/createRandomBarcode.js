import { randomInt } from 'node:crypto';

import { computeCheckDigit } from '../../functions/shared/barcode.js';

/** Returns a valid EAN-13 in 9528, a range that the sample catalog leaves unused. */
export function createRandomBarcode() {
  const digits = `9528${String(randomInt(1e8)).padStart(8, '0')}`;
  return digits + computeCheckDigit(digits);
}
