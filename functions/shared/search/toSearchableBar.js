import { toBarSummary } from '../barSummary.js';
import { findIngredientSearchTerms } from '../ingredients/findIngredientSearchTerms.js';
import { splitWords } from '../normalizeText.js';

function joinDistinctWords(texts) {
  const words = texts.flatMap(splitWords).filter((word) => !/^\d+$/.test(word));
  return [...new Set(words)].join(' ');
}

/**
 * Returns the summary of `bar` with the other fields that search reads. `bar` is a stored bar, a
 * bar detail or a summary. `getCountryId` maps a country name to the id of its origin.
 */
export function toSearchableBar(bar, getCountryId) {
  const ingredients = bar.ingredients ?? [];
  return {
    ...toBarSummary(bar),
    countryIds: [...new Set(bar.origins.map(({ country }) => getCountryId(country)))],
    flavorNotes: bar.flavorNotes ?? [],
    translatedNameWords: joinDistinctWords(findIngredientSearchTerms(bar.name)),
    ingredientWords: joinDistinctWords([
      ...ingredients,
      ...ingredients.flatMap((ingredient) => findIngredientSearchTerms(ingredient)),
    ]),
  };
}
