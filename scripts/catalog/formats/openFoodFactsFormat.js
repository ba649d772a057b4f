import { splitIngredientText } from '../../../functions/shared/ingredients/splitIngredientText.js';
import { MAX_INGREDIENTS_LENGTH, MAX_NAME_LENGTH } from '../../../functions/shared/limits.js';
import { cleanProductName } from '../fields/cleanProductName.js';
import { findBarType } from '../fields/findBarType.js';
import { findCocoaPercent } from '../fields/findCocoaPercent.js';
import { findNonBarReason } from '../fields/findNonBarReason.js';
import { findProductOrigins } from '../fields/findProductOrigins.js';
import { selectBrand } from '../fields/makerNames.js';
import { parseGtin } from '../fields/parseGtin.js';
import { parseImageUrl } from '../fields/parseImageUrl.js';
import { parseNutrition } from '../fields/parseNutrition.js';

const CHOCOLATE_CATEGORY = 'en:chocolates';

function createSource(code) {
  const url = `https://world.openfoodfacts.org/product/${encodeURIComponent(code)}`;
  return { name: 'Open Food Facts', url, license: 'ODbL' };
}

function parseIngredients(text, reportWarning) {
  if (text.length <= MAX_INGREDIENTS_LENGTH) return splitIngredientText(text);
  reportWarning(`ignored ingredients_text, which exceeds ${MAX_INGREDIENTS_LENGTH} characters`);
  return { ingredients: [], allergenStatement: null };
}

function findSkipReason(product) {
  if (!product.categories.includes(CHOCOLATE_CATEGORY)) return `not in ${CHOCOLATE_CATEGORY}`;
  if (!/\p{L}|%/u.test(product.name)) return 'product_name is empty';
  if (product.name.length > MAX_NAME_LENGTH || product.makerName.length > MAX_NAME_LENGTH) {
    return `product_name or brands exceeds ${MAX_NAME_LENGTH} characters`;
  }
  if (!product.makerName) return 'brands names no maker';
  return findNonBarReason(product);
}

function toProduct(row) {
  return {
    name: row.product_name,
    genericName: row.generic_name.slice(0, MAX_NAME_LENGTH),
    makerName: selectBrand(row.brands),
    quantity: row.quantity,
    categories: row.categories_tags.split(','),
    ingredientText: row.ingredients_text.slice(0, MAX_INGREDIENTS_LENGTH),
    originText: row.origins,
    cocoaText: row.cocoa_100g,
  };
}

function parseRow(row, context) {
  const product = toProduct(row);
  const { gtin, problem } = parseGtin(row.code);
  const skipReason = findSkipReason(product) ?? problem;
  if (skipReason) return { skipReason };

  const { makerName } = product;
  const cocoaPercent = findCocoaPercent(product);
  const type = findBarType(product, cocoaPercent);
  const cleanName = (text) => cleanProductName(text, { makerName, cocoaPercent });
  const nutritionCells = {
    energyKcal: row.energy_kcal_100g,
    energyKj: row.energy_100g,
    fat: row.fat_100g,
    sugars: row.sugars_100g,
    protein: row.proteins_100g,
  };
  return {
    record: {
      key: `product:${gtin}`,
      format: 'product',
      barcodes: [gtin],
      name: cleanName(product.name),
      genericName: cleanName(product.genericName),
      makerName,
      origins: findProductOrigins(product),
      cocoaPercent,
      type,
      ...parseIngredients(row.ingredients_text, context.reportWarning),
      nutrition: parseNutrition(nutritionCells, context.reportWarning),
      imageUrl: parseImageUrl(row.image_url, context),
      source: createSource(row.code),
    },
  };
}

export const openFoodFactsFormat = {
  name: 'Open Food Facts',
  requiredColumns: ['code', 'product_name', 'brands', 'categories_tags'],
  optionalColumns: [
    'generic_name',
    'quantity',
    'origins',
    'ingredients_text',
    'image_url',
    'cocoa_100g',
    'energy_kcal_100g',
    'energy_100g',
    'fat_100g',
    'sugars_100g',
    'proteins_100g',
  ],
  // The export itself holds U+FFFD in text that contributors pasted.
  allowsUndecodedText: true,
  unquotedExport: { delimiter: '\t', requiredText: CHOCOLATE_CATEGORY },
  parseRow,
};
