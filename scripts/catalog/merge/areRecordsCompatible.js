import { findIngredientSearchTerms } from '../../../functions/shared/ingredients/findIngredientSearchTerms.js';
import { splitWords } from '../../../functions/shared/normalizeText.js';

/** Sources word the base of every bar differently: "cocoa beans", "pâte de cacao", "nibs". */
const BASE_INGREDIENT_PATTERN =
  /ca?c[ao]{2}|kakao|chocolat|sucre|sugar|zucker|zucchero|azucar|sweetener/;

/** Returns what `ingredients` add to cocoa and sugar, as text that is equal across languages. */
function describeAdditions(ingredients) {
  const terms = ingredients.flatMap((ingredient) => {
    const words = splitWords(ingredient.replace(/\d/g, '')).join(' ');
    const glossaryTerms = findIngredientSearchTerms(ingredient);
    return glossaryTerms.length > 0 ? glossaryTerms : [words];
  });
  const additions = terms.filter((term) => term !== '' && !BASE_INGREDIENT_PATTERN.test(term));
  return [...new Set(additions)].sort().join();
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
