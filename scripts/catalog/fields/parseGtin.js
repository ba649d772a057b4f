import { parseBarcode } from '../../../functions/shared/barcode.js';

const UPC_A_LENGTH = 12;

/** Returns `{ gtin }` with the GTIN-14 of `text`, or `{ problem }`. */
export function parseGtin(text) {
  // Spreadsheets drop the leading zeros of a UPC-A; the check digit still validates it.
  const digits = text
    .normalize('NFKC')
    .replace(/^\d{9,11}$/, (code) => code.padStart(UPC_A_LENGTH, '0'));
  const { status, gtins } = parseBarcode(digits);
  if (status === 'storeCode') return { problem: `barcode ${text} is an in-store code` };
  if (status === 'invalid') return { problem: `barcode "${text}" is not a valid GTIN` };
  // Of the two readings of eight digits, a scanner reports EAN-8, the last, far more often.
  return { gtin: gtins.at(-1) };
}
