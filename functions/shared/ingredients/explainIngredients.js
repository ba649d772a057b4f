import { isSweetening } from './scoreLabel.js';

const MAX_NOTE_COUNT = 12;

/** Ingredients that weigh too little to change the share of sugar. */
const MINOR_KEYS = ['lecithin', 'soy lecithin', 'sunflower lecithin', 'emulsifier', 'vanilla'];

/** A general entry adds nothing beside one of its specific forms. */
const SPECIFIC_KEYS = {
  cocoa: ['cocoa bean', 'cocoa mass', 'cocoa powder'],
  lecithin: ['soy lecithin', 'sunflower lecithin'],
  soy: ['soy lecithin'],
  milk: ['milk powder'],
  'vegetable fat': ['palm fat', 'shea fat', 'coconut oil'],
  sweetener: ['sugar alcohol', 'stevia'],
};

/** Returns the sugar of a bar that is otherwise all cocoa, or null for any other recipe. */
function findOnlySugar(entriesByIngredient) {
  if (entriesByIngredient.some((entries) => entries.length === 0)) return null;
  const otherEntries = entriesByIngredient
    .flat()
    .filter((entry) => entry.role !== 'cocoa' && !MINOR_KEYS.includes(entry.key));
  return otherEntries.length === 1 && otherEntries[0].role === 'sugar' ? otherEntries[0] : null;
}

/** In another language the glossary finds some allergens and the cocoa, but never the sugar. */
function isUnsupportedLanguage(entriesByIngredient) {
  const hasUnknownItem = entriesByIngredient.some((entries) => entries.length === 0);
  return hasUnknownItem && !entriesByIngredient.flat().some(isSweetening);
}

/** Returns one "Name: explanation" for each distinct ingredient, in label order. */
export function explainIngredients(entriesByIngredient, cocoaPercent) {
  if (isUnsupportedLanguage(entriesByIngredient)) return [];
  const entries = [...new Set(entriesByIngredient.flat())];
  const keys = entries.map((entry) => entry.key);
  const hasSugarShare = cocoaPercent > 0 && cocoaPercent < 100;
  const onlySugar = hasSugarShare ? findOnlySugar(entriesByIngredient) : null;
  return entries
    .filter((entry) => entry.explanation)
    .filter((entry) => !SPECIFIC_KEYS[entry.key]?.some((key) => keys.includes(key)))
    .slice(0, MAX_NOTE_COUNT)
    .map((entry) =>
      entry === onlySugar
        ? `${entry.name}: The only sweetener, about ${Math.round(100 - cocoaPercent)}% of the bar.`
        : `${entry.name}: ${entry.explanation}`,
    );
}
