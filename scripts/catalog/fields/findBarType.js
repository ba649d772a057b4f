import { findGlossaryEntries } from '../../../functions/shared/ingredients/findGlossaryEntries.js';
import { splitIngredientText } from '../../../functions/shared/ingredients/splitIngredientText.js';
import { splitWords } from '../../../functions/shared/normalizeText.js';

const MIN_DARK_COCOA_PERCENT = 60;
const MAX_COCOA_PERCENTS = { white: 50, milk: 72, other: 55 };

const NAME_PATTERNS = {
  dark: /\b(dark|noirs?|(extra)?fondente\w*|unsweetened|negro|nero|amargo|puur|\w*bitter|bittersweet|semi ?sweet|dunkle|mork)\b/,
  milk: /(?<!\b(sans|senza|sin|no|without|ohne) )\b((oat|dairy)?milk|lait|latte|leche|melk|ljus|\w*milch\w*)\b(?! free)/,
  white: /\b(white|blancs?|bianco|blanco|weisse?|witte?)\b/,
  other: /\b(ruby|rubis|blonde?|dulcey)\b/,
};
const CATEGORY_PATTERNS = {
  dark: /dark-chocolate|black-chocolate|chocolats?-noir/,
  milk: /milk-chocolate|chocolats?-au-lait/,
  white: /white-chocolate|chocolats?-blanc/,
};
const INGREDIENT_PATTERNS = {
  dark: /^(\w+ )?(dark chocolate|chocolat noir|cioccolato fondente)/,
  milk: /^(\w+ )?(milk chocolate|chocolat (au )?lait|cioccolato al latte)/,
  white: /^(\w+ )?(white chocolate|chocolat blanc|cioccolato bianco)/,
};

function listMatchingTypes(patterns, text, cocoaPercent) {
  return Object.keys(patterns).filter(
    (type) => patterns[type].test(text) && !(cocoaPercent > MAX_COCOA_PERCENTS[type]),
  );
}

function inferType(ingredientText, cocoaPercent) {
  if (cocoaPercent >= MIN_DARK_COCOA_PERCENT) return 'dark';

  const { ingredients } = splitIngredientText(ingredientText);
  const keys = ingredients.flatMap(findGlossaryEntries).map((entry) => entry.key);
  const hasMilk = keys.includes('milk powder') || keys.includes('milk');
  if (keys.includes('cocoa mass') && hasMilk) return 'milk';
  return keys[0] === 'cocoa mass' ? 'dark' : 'other';
}

/** Returns the type of an Open Food Facts product, from the first field that names exactly one. */
export function findBarType({ name, genericName, categories, ingredientText }, cocoaPercent) {
  const toWords = (text) => splitWords(text).join(' ').replace('dark milk', 'milk');
  const typeLists = [
    listMatchingTypes(NAME_PATTERNS, toWords(name), cocoaPercent),
    listMatchingTypes(CATEGORY_PATTERNS, categories.join(), cocoaPercent),
    listMatchingTypes(NAME_PATTERNS, toWords(genericName), cocoaPercent),
    listMatchingTypes(INGREDIENT_PATTERNS, toWords(ingredientText), cocoaPercent),
  ];
  const statedType = typeLists.find((types) => types.length === 1)?.[0];
  return statedType ?? inferType(ingredientText, cocoaPercent);
}
