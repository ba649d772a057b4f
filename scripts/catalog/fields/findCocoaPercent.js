import { normalizeText } from '../../../functions/shared/normalizeText.js';
import { parseCocoaPercent } from './parseNumbers.js';

/** Lower values describe a filling or a single ingredient. */
const MIN_COCOA_PERCENT = 20;
const PERCENT = '(?<![\\d.,])(\\d{2,3}(?:[.,]\\d+)?) ?%';
const OTHER_SUBJECT =
  '(?:de |di |d|of )?(?:less|moins|meno|menos|weniger|sucres?|sugars?|zuccher|noisette|hazelnut|nocciol|amande|almond|vegan|vegetal|plant|natur|bio\\b|organic|free|extra free|gratuit|pur beurre|equitable|fair)';
const NAME_PATTERN = new RegExp(`(?<!(?:^| )[-+])${PERCENT}(?! ?${OTHER_SUBJECT})`);
const COCOA_NAME_PATTERN = new RegExp(
  `(?:noir|dark|fondente|negro|cacao|cocoa)[ -]*${PERCENT}|${PERCENT} ?(?:de |di )?(?:cacao|cocoa|dark)`,
);
const MINIMUM = '(?:min(?:imum|imo|destens)?\\.?|au moins|at least)';
/** "Cacao" that is not part of an ingredient such as "beurre de cacao". */
const TOTAL_COCOA =
  '(?:kakao(?:anteil|gehalt)|solidos de cacao|(?<!(?:de|di) )(?:cacao|cocoa|kakao))';
/** The declarations that labels require, such as "Cacao : 70% minimum" or "cocoa solids 31%". */
const DECLARATION_PATTERNS = [
  `${TOTAL_COCOA}[ :(]*(?:${MINIMUM}[ :=]*${PERCENT}|${PERCENT} ?\\(?(?:au )?min)`,
  `cocoa solids[ :(]*(?:${MINIMUM} )?${PERCENT}`,
  `${PERCENT} ?(?:${MINIMUM} (?:de |di |of )?(?:cacao|cocoa)|de cacao|cacao min|cocoa solids)`,
].map((source) => new RegExp(source));

function matchPercent(pattern, text) {
  const groups = pattern.exec(normalizeText(text))?.slice(1) ?? [];
  return parseCocoaPercent(groups.find(Boolean) ?? '');
}

/** Returns the cocoa percentage that an Open Food Facts product states, or null. */
export function findCocoaPercent({ name, genericName, ingredientText, cocoaText }) {
  const candidates = [
    matchPercent(NAME_PATTERN, name),
    matchPercent(COCOA_NAME_PATTERN, name),
    ...DECLARATION_PATTERNS.map((pattern) => matchPercent(pattern, ingredientText)),
    matchPercent(COCOA_NAME_PATTERN, genericName),
    parseCocoaPercent(cocoaText),
  ];
  return candidates.find((percent) => percent >= MIN_COCOA_PERCENT) ?? null;
}
