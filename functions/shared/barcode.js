const GTIN_LENGTH = 14;
const VALID_LENGTHS = [8, 12, 13, 14];
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]*?\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;
const UPC_E_PATTERN = /^[01]\d{7}$/;

export const SYMBOLOGIES = ['ean13', 'ean8', 'upc_a', 'upc_e', 'qr'];

/** Returns the GS1 check digit for `digits`, a GTIN without its last digit. */
export function computeCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (weightedSum % 10)) % 10);
}

function isValidGtin(digits) {
  return (
    /^\d+$/.test(digits) &&
    /[1-9]/.test(digits) &&
    VALID_LENGTHS.includes(digits.length) &&
    computeCheckDigit(digits.slice(0, -1)) === digits.at(-1)
  );
}

/** Restores the zeros that UPC-E suppresses; its sixth data digit encodes their position. */
function expandUpcE(digits) {
  const numberSystem = digits[0];
  const data = digits.slice(1, 7);
  const checkDigit = digits[7];
  const mode = Number(data[5]);
  if (mode <= 2) {
    return `${numberSystem}${data.slice(0, 2)}${mode}0000${data.slice(2, 5)}${checkDigit}`;
  }
  if (mode <= 4) {
    return `${numberSystem}${data.slice(0, mode)}00000${data.slice(mode, 5)}${checkDigit}`;
  }
  return `${numberSystem}${data.slice(0, 5)}0000${mode}${checkDigit}`;
}

function listCandidates(text, symbology) {
  const digitalLinkMatch = DIGITAL_LINK_PATTERN.exec(text);
  if (digitalLinkMatch) return [digitalLinkMatch[1]];
  if (symbology === 'qr') return [];

  const digits = text.replace(/[\s-]/g, '');
  if (!UPC_E_PATTERN.test(digits) || symbology === 'ean8') return [digits];
  if (symbology === 'upc_e') return [expandUpcE(digits)];
  return [expandUpcE(digits), digits];
}

/** GS1 reserves the GTIN-13 prefixes 02, 04 and 20-29 and the GTIN-8 prefix 2 for in-store use. */
function isStoreCode(gtin) {
  return /^0(02|04|2)/.test(gtin) || gtin.startsWith('0000002');
}

/**
 * Normalizes scanned or typed `text` to GTIN-14. Without a `symbology`, eight digits can be valid
 * as both UPC-E and EAN-8; `gtins` then holds both, UPC-E first.
 *
 * @returns {{ status: 'valid' | 'storeCode' | 'invalid', gtins: string[] }}
 */
export function parseBarcode(text, symbology) {
  const candidates = listCandidates(text.trim(), symbology)
    .filter(isValidGtin)
    .map((digits) => digits.padStart(GTIN_LENGTH, '0'));
  if (candidates.length === 0) return { status: 'invalid', gtins: [] };

  const gtins = candidates.filter((gtin) => !isStoreCode(gtin));
  return { status: gtins.length > 0 ? 'valid' : 'storeCode', gtins };
}

/** Returns a GTIN-14 as a wrapper prints it: its shortest form of 8, 12, 13 or 14 digits. */
export function formatGtin(gtin) {
  const significantLength = gtin.replace(/^0+/, '').length;
  return gtin.slice(-VALID_LENGTHS.find((length) => length >= significantLength));
}
