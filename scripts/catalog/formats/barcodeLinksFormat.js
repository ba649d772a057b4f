import { parseGtin } from '../fields/parseGtin.js';
import { createReviewKey, REVIEW_KEY_COLUMNS } from './flavorsOfCacaoFormat.js';

function parseRow(row) {
  const { gtin, problem } = parseGtin(row.barcode);
  if (problem) return { skipReason: problem };
  return {
    record: {
      key: `link:${gtin}`,
      format: 'link',
      barcodes: [gtin],
      linkedKey: createReviewKey(row),
    },
  };
}

export const barcodeLinksFormat = {
  name: 'barcode links',
  requiredColumns: ['barcode', ...REVIEW_KEY_COLUMNS],
  optionalColumns: [],
  parseRow,
};
