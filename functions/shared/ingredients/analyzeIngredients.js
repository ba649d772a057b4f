import { ALLERGEN_KEYS } from './allergens.js';
import { explainIngredients } from './explainIngredients.js';
import { findScopedEntries } from './findScopedEntries.js';
import { scoreLabel } from './scoreLabel.js';

function selectEntries(scopedEntries, expectedScope) {
  return scopedEntries.filter(({ scope }) => scope === expectedScope).map(({ entry }) => entry);
}

function collectAllergens(scopedEntries) {
  const [contains, traces] = ['present', 'trace'].map((scope) => {
    const entries = selectEntries(scopedEntries, scope);
    return ALLERGEN_KEYS.filter((key) => entries.some((entry) => entry.allergen === key));
  });
  return { contains, mayContain: traces.filter((key) => !contains.includes(key)) };
}

/** Derives the allergen lines, the label score and the ingredient explanations of a bar. */
export function analyzeIngredients({
  ingredients,
  allergenStatement = null,
  origins = [],
  cocoaPercent = null,
  nutrition = null,
}) {
  const scopedEntriesByIngredient = ingredients.map(findScopedEntries);
  const statementEntries = findScopedEntries(allergenStatement ?? '');
  const entriesByIngredient = scopedEntriesByIngredient.map((scopedEntries) =>
    selectEntries(scopedEntries, 'present'),
  );
  return {
    allergens: collectAllergens([...scopedEntriesByIngredient.flat(), ...statementEntries]),
    labelScore: scoreLabel(entriesByIngredient, { origins, cocoaPercent, nutrition }),
    ingredientNotes: explainIngredients(entriesByIngredient, cocoaPercent),
  };
}
