import { cleanBarName } from './cleanBarName.js';

/** Pack sizes, weights, prices, article numbers, emoji and markup. */
const LISTING_TEXT_PATTERNS = [
  /\((?:lot|pack|x ?\d|\d+ ?x)[^)]*\)/gi,
  /\b(?:lot de )?(?:\d+ ?x ?)?\d+(?:[.,]\d+)? ?(?:g|gr|grs|grammes|grams?|kg|oz)\b\.?(?: ?x ?\d+)?/gi,
  /\d+[.,]\d\d ?[€$£]\S*|[€$£] ?\d+[.,]\d\d|(?<= )\?+/g,
  /\blot de \d+\b|\bx ?\d+$|\b\d{6,}\b/gi,
  /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u200d|\ufe0f|[\ufffd*_"«»]/gu,
  /<\/?[a-z]+>|&(quot|nbsp)\b;?/gi,
];

/** Like `cleanBarName`, for a name that an Open Food Facts contributor copied from a shop. */
export function cleanProductName(text, facts) {
  const name = LISTING_TEXT_PATTERNS.reduce(
    (partialName, pattern) => partialName.replace(pattern, ' '),
    text.replaceAll('&amp;', '&'),
  );
  return cleanBarName(name, facts);
}
