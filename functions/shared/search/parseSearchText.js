import { splitWords } from '../normalizeText.js';

const PERCENT_PATTERN = /(\d{1,3}(?:[.,]\d{1,2})?)\s*(?:%|per\s?cent\b)/gi;
const WEIGHT_PATTERN = /\b\d{1,4}(?:[.,]\d{1,2})?\s*(?:g|gr|grams?|oz)(?![\p{L}\p{N}])/giu;
const MIN_BARE_PERCENT = 20;

function isBarePercent(word) {
  return /^\d{2,3}$/.test(word) && Number(word) >= MIN_BARE_PERCENT && Number(word) <= 100;
}

/**
 * Returns the normalized `words` and the `percents` of a query or wrapper text, without net
 * weights. If `text` has no percent sign, its `bareNumbers` from 20 to 100 are the percentages.
 */
export function parseSearchText(text) {
  const words = splitWords(text.replace(PERCENT_PATTERN, ' ').replace(WEIGHT_PATTERN, ' '));
  const percents = [...text.matchAll(PERCENT_PATTERN)].map(([, digits]) =>
    Number(digits.replace(',', '.')),
  );
  if (percents.length > 0) return { words, percents, bareNumbers: [] };
  const bareNumbers = words.filter(isBarePercent);
  return {
    words: words.filter((word) => !isBarePercent(word)),
    percents: bareNumbers.map(Number),
    bareNumbers,
  };
}
