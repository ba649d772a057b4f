import { toBarSummary } from '../barSummary.js';
import { splitWords } from '../normalizeText.js';

/**
 * Returns the summary of `bar` with the other fields that search reads. `bar` is a stored bar, a
 * bar detail or a summary. `getCountryId` maps a country name to the id of its origin.
 */
export function toSearchableBar(bar, getCountryId) {
  const words = (bar.ingredients ?? []).flatMap(splitWords);
  return {
    ...toBarSummary(bar),
    countryIds: [...new Set(bar.origins.map(({ country }) => getCountryId(country)))],
    flavorNotes: bar.flavorNotes ?? [],
    ingredientWords: [...new Set(words)].join(' '),
  };
}
