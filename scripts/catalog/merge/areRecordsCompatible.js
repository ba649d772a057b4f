import { findGlossaryEntries } from '../../../functions/shared/ingredients/findGlossaryEntries.js';
import { splitWords } from '../../../functions/shared/normalizeText.js';

/** Sources word these differently for one recipe: "cocoa beans", "pâte de cacao", "nibs". */
const BASE_INGREDIENT_PATTERN = /^cocoa(?! butter)|chocolate|sugar|emulsifier|flavor/;

function identifyIngredient(ingredient) {
  const glossaryKeys = findGlossaryEntries(ingredient).map((entry) => entry.key);
  if (glossaryKeys.length === 0) return [splitWords(ingredient.replace(/\d/g, '')).join(' ')];
  return glossaryKeys
    .filter((key) => !BASE_INGREDIENT_PATTERN.test(key))
    .map((key) => key.replace(/^milk .*/, 'milk').replace('sunflower lecithin', 'lecithin'));
}

/** Returns what `ingredients` add to cocoa and sugar, as text that is equal across languages. */
function describeAdditions(ingredients) {
  return [...new Set(ingredients.flatMap(identifyIngredient))].sort().join();
}

function haveDifferentIngredients({ ingredients: first = [] }, { ingredients: second = [] }) {
  if (first.length === 0 || second.length === 0) return false;
  return describeAdditions(first) !== describeAdditions(second);
}

function isOriginAmong(origin, origins) {
  return origins.some(
    ({ country, region }) =>
      country === origin.country && (!region || !origin.region || region === origin.region),
  );
}

function haveDifferentOrigins({ origins: first = [] }, { origins: second = [] }) {
  if (first.length === 0 || second.length === 0) return false;
  return first.length !== second.length || first.some((origin) => !isOriginAmong(origin, second));
}

/** Returns whether no fact that both records state shows them to be different bars. */
export function areRecordsCompatible(first, second) {
  const haveDifferentTypes = Boolean(first.type && second.type) && first.type !== second.type;
  return (
    !haveDifferentTypes &&
    !haveDifferentOrigins(first, second) &&
    !haveDifferentIngredients(first, second)
  );
}
