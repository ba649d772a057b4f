import { parseDecimal } from './parseNumbers.js';

const KJ_PER_KCAL = 4.184;
const KCAL_PER_GRAM = { fat: 9, sugars: 4, protein: 4 };
/** Rounding on labels lets the nutrients' energy exceed the stated energy slightly. */
const ENERGY_TOLERANCE_FACTOR = 1.15;
/** Per 100 g of chocolate. Values per serving, the usual mistake, fall below these ranges. */
const PLAUSIBLE_RANGES = {
  energyKcal: [350, 750],
  fat: [15, 70],
  sugars: [0, 75],
  protein: [0, 35],
};

function isInRange(field, value) {
  const [min, max] = PLAUSIBLE_RANGES[field];
  return value === null || (value >= min && value <= max);
}

function parseQuantity(text) {
  return parseDecimal(text.replace(/ ?(g|kcal|kj)$/i, ''));
}

function parseEnergyKcal(cells) {
  const energyKj = parseQuantity(cells.energyKj);
  const values = [parseQuantity(cells.energyKcal), energyKj && energyKj / KJ_PER_KCAL]
    .filter((value) => value !== null)
    .map(Math.round);
  return values.find((value) => isInRange('energyKcal', value)) ?? values[0] ?? null;
}

function parseGrams(text) {
  const grams = parseQuantity(text);
  return grams === null ? null : Math.round(grams * 10) / 10;
}

function isPlausible(nutrition) {
  const { energyKcal, fat, sugars, protein } = nutrition;
  const nutrientKcal = Object.entries(KCAL_PER_GRAM).reduce(
    (sum, [field, kcalPerGram]) => sum + (nutrition[field] ?? 0) * kcalPerGram,
    0,
  );
  return (
    Object.entries(nutrition).every(([field, value]) => isInRange(field, value)) &&
    (fat ?? 0) + (sugars ?? 0) + (protein ?? 0) <= 100 &&
    (energyKcal === null || nutrientKcal <= energyKcal * ENERGY_TOLERANCE_FACTOR)
  );
}

/**
 * Returns the nutrition per 100 g from the texts in `cells` (`energyKcal`, `energyKj`, `fat`,
 * `sugars`, `protein`). One implausible value discredits the others, so it gives null.
 */
export function parseNutrition(cells, reportWarning) {
  const texts = Object.values(cells).filter((text) => text !== '');
  if (texts.length === 0) return null;

  const nutrition = {
    energyKcal: parseEnergyKcal(cells),
    fat: parseGrams(cells.fat),
    sugars: parseGrams(cells.sugars),
    protein: parseGrams(cells.protein),
  };
  const areNumbers = texts.every((text) => parseQuantity(text) !== null);
  if (areNumbers && isPlausible(nutrition)) return nutrition;
  reportWarning(`ignored implausible nutrition ${JSON.stringify(cells)}`);
  return null;
}
