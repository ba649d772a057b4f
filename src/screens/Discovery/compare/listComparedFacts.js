import { BAR_TYPE_LABELS } from '../../../../functions/shared/barTypes.js';
import { ALLERGEN_LABELS } from '../../../../functions/shared/ingredients/allergens.js';
import { formatCocoaPercent, formatNumber, formatOrigin } from '../../../domain/formatText.js';

function formatAllergens(allergenKeys) {
  return allergenKeys.map((key) => ALLERGEN_LABELS[key]).join(', ');
}

function createNutrientFact(label, key, unit) {
  const formatValue = ({ nutrition }) =>
    Number.isFinite(nutrition?.[key]) && `${formatNumber(nutrition[key])} ${unit}`;
  return { label, formatValue };
}

/** An empty allergen cell must not read as "free from". */
const NO_ALLERGEN_TEXT = 'Check the wrapper';

export const OVERVIEW_FACTS = [
  { label: 'Cocoa', formatValue: (bar) => formatCocoaPercent(bar.cocoaPercent) },
  { label: 'Type', formatValue: (bar) => BAR_TYPE_LABELS[bar.type] },
  { label: 'Origin', formatValue: (bar) => bar.origins.map(formatOrigin).join('\n') },
  { label: "Maker's country", formatValue: (bar) => bar.makerCountry },
  {
    label: 'Awards',
    formatValue: (bar) =>
      bar.awards
        .map(({ level, name, year }) => [level, name, year].filter(Boolean).join(', '))
        .join('\n'),
  },
];

export const LABEL_FACTS = [
  { label: 'In order', isLongText: true, formatValue: (bar) => bar.ingredients.join('\n') },
  {
    label: 'Contains',
    missingText: NO_ALLERGEN_TEXT,
    formatValue: (bar) => formatAllergens(bar.allergens.contains),
  },
  {
    label: 'May contain',
    missingText: NO_ALLERGEN_TEXT,
    formatValue: (bar) => formatAllergens(bar.allergens.mayContain),
  },
];

export const NUTRITION_FACTS = [
  createNutrientFact('Energy', 'energyKcal', 'kcal'),
  createNutrientFact('Fat', 'fat', 'g'),
  createNutrientFact('Sugars', 'sugars', 'g'),
  createNutrientFact('Protein', 'protein', 'g'),
];

/** Returns the `facts` that at least one of `bars` has, with `values` in the order of `bars`. */
export function listComparedFacts(facts, bars) {
  return facts
    .map(({ formatValue, ...fact }) => ({ ...fact, values: bars.map(formatValue) }))
    .filter(({ values }) => values.some(Boolean));
}
