import { findGlossaryEntries } from './findGlossaryEntries.js';

/** Returns the English words for the ingredients in `text`: "noisettes" gives ["hazelnut"]. */
export function findIngredientSearchTerms(text) {
  return [...new Set(findGlossaryEntries(text).flatMap((entry) => entry.key.split(' ')))];
}
