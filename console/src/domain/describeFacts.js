import { formatGtin } from '../../../functions/shared/barcode.js';
import { BAR_TYPE_LABELS } from '../../../functions/shared/barTypes.js';
import { getFlavorTag } from '../../../functions/shared/flavorTags.js';
import { formatCocoaPercent, formatOrigin, joinDetails } from '../../../src/domain/formatText.js';

export const NUTRIENTS = [
  { key: 'energyKcal', label: 'Energy', unit: 'kcal' },
  { key: 'fat', label: 'Fat', unit: 'g' },
  { key: 'sugars', label: 'Sugars', unit: 'g' },
  { key: 'protein', label: 'Protein', unit: 'g' },
];

function formatNutrition(nutrition) {
  return joinDetails(
    NUTRIENTS.filter(({ key }) => Number.isFinite(nutrition[key])).map(
      ({ key, label, unit }) => `${label} ${nutrition[key]} ${unit}`,
    ),
  );
}

/** The path of an uploaded photo is a random id, which tells a curator nothing. */
function formatImageUrl(url) {
  return /\/photos\/\w+\.jpg$/.test(url) ? 'A contributor’s photo' : url;
}

function createListFormatter(formatItem, separator = ', ') {
  return (items) => items.map(formatItem).join(separator);
}

/** The facts of bars and makers that curators read. `makerId` is shown through `makerName`. */
const FACTS = {
  name: { label: 'Name' },
  makerName: { label: 'Maker' },
  makerCountry: { label: 'Maker country' },
  country: { label: 'Country' },
  type: { label: 'Type', format: (type) => BAR_TYPE_LABELS[type] },
  cocoaPercent: { label: 'Cocoa', format: formatCocoaPercent },
  origins: { label: 'Origins', format: createListFormatter(formatOrigin, '; ') },
  barcodes: { label: 'Barcodes', format: createListFormatter(formatGtin) },
  ingredients: { label: 'Ingredients', format: createListFormatter(String) },
  allergenStatement: { label: 'Allergen statement' },
  flavorNotes: { label: 'Flavor notes', format: createListFormatter(String) },
  nutrition: { label: 'Nutrition', format: formatNutrition },
  awards: {
    label: 'Awards',
    format: createListFormatter(({ level, name, year }) => joinDetails([name, year, level]), '; '),
  },
  imageUrl: { label: 'Photo', format: formatImageUrl },
  expertTasting: {
    label: 'Expert tasting',
    format: ({ rating, publisher, year }) => joinDetails([`${rating} of 5`, publisher, year]),
  },
  scoreOverride: { label: 'Score override' },
  curatedFlavorWheel: {
    label: 'Flavor wheel',
    format: createListFormatter(({ tag, intensity }) => `${getFlavorTag(tag).label} ${intensity}`),
  },
  sources: { label: 'Sources', format: createListFormatter(({ name }) => name) },
};

export function isDisplayedFact(field) {
  return field in FACTS;
}

export function getFactLabel(field) {
  return FACTS[field].label;
}

/** Returns an empty string for an absent value. */
export function formatFact(field, value) {
  const { format = String } = FACTS[field];
  return value === null ? '' : format(value);
}
