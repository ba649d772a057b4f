import { splitWords } from '../../../functions/shared/normalizeText.js';
import { cleanFlavorNotes } from '../fields/cleanFlavorNotes.js';
import { cleanReviewName } from '../fields/cleanReviewName.js';
import { findCountry } from '../fields/countries.js';
import { cleanMakerName } from '../fields/makerNames.js';
import { findOriginsInText, resolveOrigin } from '../fields/origins.js';
import { parseCocoaPercent, parseDecimal } from '../fields/parseNumbers.js';

const SOURCE = { name: 'Flavors of Cacao', url: 'https://flavorsofcacao.com' };
const INGREDIENTS_BY_CODE = new Map([
  ['B', 'Cocoa beans'],
  ['S', 'Sugar'],
  ['S*', 'Sweetener'],
  ['C', 'Cocoa butter'],
  ['V', 'Vanilla'],
  ['L', 'Lecithin'],
  ['Sa', 'Salt'],
]);

export const REVIEW_KEY_COLUMNS = [
  'ref',
  'company_manufacturer',
  'specific_bean_origin_or_bar_name',
  'cocoa_percent',
];

/** `ref` alone is not a key: it numbers a tasting session of several bars. */
export function createReviewKey(row) {
  return `review:${REVIEW_KEY_COLUMNS.map((column) => splitWords(row[column]).join('')).join('/')}`;
}

/** Expands a cell such as "3- B,S,C". A partial list would mislead, so an unknown code voids it. */
function parseIngredientCodes(text, reportWarning) {
  const codes = text.match(/[A-Za-z]+\*?/g) ?? [];
  if (codes.every((code) => INGREDIENTS_BY_CODE.has(code))) {
    return codes.map((code) => INGREDIENTS_BY_CODE.get(code));
  }
  reportWarning(`ignored ingredients "${text}", which has an unknown code`);
  return [];
}

function parseOrigins(countryText, name) {
  if (countryText === 'Blend') return findOriginsInText(name);
  // "U.S.A. (Puerto Rico)" names the territory in parentheses.
  const territory = /\((.+)\)/.exec(countryText)?.[1];
  const origin = resolveOrigin(territory ?? countryText, name);
  return origin ? [origin] : [];
}

function parseRow(row, { reportWarning }) {
  const makerName = cleanMakerName(row.company_manufacturer);
  const name = cleanReviewName(row.specific_bean_origin_or_bar_name);
  const rating = parseDecimal(row.rating);
  if (!makerName) return { skipReason: 'company_manufacturer is empty' };
  if (!name) return { skipReason: 'specific_bean_origin_or_bar_name is empty' };
  if (!(rating >= 1 && rating <= 5)) {
    return { skipReason: `rating must be from 1 to 5, received "${row.rating}"` };
  }
  const cocoaPercent = parseCocoaPercent(row.cocoa_percent);
  if (row.cocoa_percent && cocoaPercent === null) {
    reportWarning(
      `ignored cocoa_percent "${row.cocoa_percent}", expected a percentage such as 70%`,
    );
  }

  return {
    record: {
      key: createReviewKey(row),
      format: 'review',
      name,
      makerName,
      makerCountry: findCountry(row.company_location),
      origins: parseOrigins(row.country_of_bean_origin, name),
      cocoaPercent,
      type: 'dark',
      ingredients: parseIngredientCodes(row.ingredients, reportWarning),
      flavorNotes: cleanFlavorNotes(row.most_memorable_characteristics),
      expertTasting: { rating, publisher: SOURCE.name, year: parseDecimal(row.review_date) },
      source: SOURCE,
    },
  };
}

export const flavorsOfCacaoFormat = {
  name: 'Flavors of Cacao',
  requiredColumns: [...REVIEW_KEY_COLUMNS, 'rating'],
  optionalColumns: [
    'company_location',
    'review_date',
    'country_of_bean_origin',
    'ingredients',
    'most_memorable_characteristics',
  ],
  parseRow,
};
