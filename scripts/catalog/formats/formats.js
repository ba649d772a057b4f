import { barcodeLinksFormat } from './barcodeLinksFormat.js';
import { curatorFormat } from './curatorFormat.js';
import { flavorsOfCacaoFormat } from './flavorsOfCacaoFormat.js';
import { openFoodFactsFormat } from './openFoodFactsFormat.js';

/**
 * A format's `parseRow(row, { fileName, keepsImageUrls, reportWarning })` returns `{ skipReason }`
 * or `{ record }`. A record has `key`, which identifies its row in every edition of the file,
 * `format`, and the bar facts that the row states. The cells of a format's `listColumns` keep their
 * line breaks.
 */
export const FORMATS = [
  barcodeLinksFormat,
  flavorsOfCacaoFormat,
  openFoodFactsFormat,
  curatorFormat,
];
