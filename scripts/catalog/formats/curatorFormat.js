import { BAR_TYPES } from '../../../functions/shared/barTypes.js';
import { splitIngredientText } from '../../../functions/shared/ingredients/splitIngredientText.js';
import { MAX_INGREDIENTS_LENGTH, MAX_NAME_LENGTH } from '../../../functions/shared/limits.js';
import { splitWords } from '../../../functions/shared/normalizeText.js';
import { cleanBarName } from '../fields/cleanBarName.js';
import { cleanFlavorNotes } from '../fields/cleanFlavorNotes.js';
import { cleanMakerName, createMakerKey } from '../fields/makerNames.js';
import { parseImageUrl } from '../fields/parseImageUrl.js';
import { parseNutrition } from '../fields/parseNutrition.js';
import { parseCuratorCells, splitList } from './parseCuratorCells.js';

const DEFAULT_SOURCE = { name: 'Nibnote curators', url: null };
/** Third-party files that are distributed in this format without the source columns. */
const SOURCES_BY_FILE_NAME = new Map([
  ['craft_bars.csv', { name: 'The Chocolate Bar Project', url: 'https://chocolatebarproject.com' }],
]);

function getSource(row, fileName) {
  if (!row.source) return SOURCES_BY_FILE_NAME.get(fileName) ?? DEFAULT_SOURCE;
  return { name: row.source, url: /^https:\/\/\S+$/.test(row.source_url) ? row.source_url : null };
}

function findSkipReason(row) {
  if (splitWords(row.name).length === 0) return 'name is empty';
  if (!cleanMakerName(row.maker)) return `maker must name a maker, received "${row.maker}"`;
  if (!BAR_TYPES.includes(row.type.toLowerCase())) {
    return `type must be one of ${BAR_TYPES.join(', ')}, received "${row.type}"`;
  }
  const overlongColumn = Object.keys(row).find(
    (column) => row[column].length > getMaxLength(column),
  );
  return overlongColumn && `${overlongColumn} exceeds ${getMaxLength(overlongColumn)} characters`;
}

function getMaxLength(column) {
  return ['name', 'maker', 'source'].includes(column) ? MAX_NAME_LENGTH : MAX_INGREDIENTS_LENGTH;
}

function createKey({ barcodes, makerName, cocoaPercent, origins }, rawName) {
  if (barcodes.length > 0) return `curator:${barcodes[0]}`;
  const countries = origins.map((origin) => origin.country);
  const parts = [createMakerKey(makerName), rawName, String(cocoaPercent ?? ''), ...countries];
  return `curator:${parts.map((part) => splitWords(part).join('')).join('/')}`;
}

/** The cell is a list, whose items may contain commas, or else the pasted text of a label. */
function parseIngredients(row) {
  const label = splitIngredientText(row.ingredients);
  const isList = row.ingredients.includes(';') && !label.allergenStatement;
  const statements = [label.allergenStatement, row.allergen_statement].filter(Boolean);
  return {
    ingredients: isList ? splitList(row.ingredients) : label.ingredients,
    allergenStatement: statements.join(' ') || null,
  };
}

function parseRow(row, context) {
  const skipReason = findSkipReason(row);
  if (skipReason) return { skipReason };

  const nutritionCells = {
    energyKcal: row.energy_kcal,
    energyKj: row.energy_kj,
    fat: row.fat,
    sugars: row.sugars,
    protein: row.protein,
  };
  const facts = {
    ...parseCuratorCells(row, context.reportWarning),
    makerName: cleanMakerName(row.maker),
    type: row.type.toLowerCase(),
    ...parseIngredients(row),
    flavorNotes: cleanFlavorNotes(row.flavor_notes),
    nutrition: parseNutrition(nutritionCells, context.reportWarning),
    imageUrl: parseImageUrl(row.image_url, context),
    source: getSource(row, context.fileName),
  };
  const name = cleanBarName(row.name, facts);
  return { record: { key: createKey(facts, row.name), format: 'curator', name, ...facts } };
}

export const curatorFormat = {
  name: 'curator format',
  requiredColumns: ['name', 'maker', 'type'],
  optionalColumns: [
    'barcodes',
    'maker_country',
    'origins',
    'cocoa_percent',
    'ingredients',
    'allergen_statement',
    'flavor_notes',
    'awards',
    'score',
    'image_url',
    'energy_kcal',
    'energy_kj',
    'fat',
    'sugars',
    'protein',
    'source',
    'source_url',
  ],
  listColumns: ['barcodes', 'origins', 'ingredients', 'flavor_notes', 'awards'],
  reportsUnknownColumns: true,
  parseRow,
};
