import { explainIngredients } from './explainIngredients.js';
import { findAllergens, findScopedEntries } from './findAllergens.js';
import { scoreLabel } from './scoreLabel.js';

function findPresentEntries(ingredient) {
  return findScopedEntries(ingredient)
    .filter(({ scope }) => scope === 'present')
    .map(({ entry }) => entry);
}

/** Derives the allergen lines, the label score and the ingredient explanations of a bar. */
export function analyzeIngredients({
  ingredients,
  allergenStatement = null,
  origins = [],
  cocoaPercent = null,
}) {
  const entriesByIngredient = ingredients.map(findPresentEntries);
  return {
    allergens: findAllergens([...ingredients, allergenStatement ?? '']),
    labelScore: scoreLabel(entriesByIngredient, origins),
    ingredientNotes: explainIngredients(entriesByIngredient, cocoaPercent),
  };
}
