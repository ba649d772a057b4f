import { formatGtin, parseBarcode } from '../../../functions/shared/barcode.js';
import { barChangesSchema } from '../../../functions/shared/schemas/curationSchemas.js';
import { NUTRIENTS } from '../domain/describeFacts.js';
import { findFieldErrors } from '../domain/findFieldErrors.js';

/** Each item of these fields has its own inputs, and so its own errors. */
const NESTED_FIELDS = ['awards', 'nutrition'];

export function formatOriginOption({ country, region }) {
  return region ? `${country} / ${region}` : country;
}

function parseOriginOption(text) {
  const [country, ...regionParts] = text.split('/');
  return { country: country.trim(), region: regionParts.join('/').trim() || null };
}

/** Eight digits that are also a valid UPC-E would parse to a second barcode, so they stay padded. */
function formatBarcodeOption(gtin) {
  const text = formatGtin(gtin);
  return parseBarcode(text).gtins.length > 1 ? gtin : text;
}

function parseText(text) {
  return text.trim() || null;
}

/** A number input holds a string while it is empty or unfinished. */
function parseNumber(value) {
  return value === '' ? null : Number(value);
}

function mapNutrients(getValue) {
  return Object.fromEntries(NUTRIENTS.map(({ key }) => [key, getValue(key)]));
}

function parseNutrition(values) {
  const nutrition = mapNutrients((key) => parseNumber(values[key]));
  return Object.values(nutrition).every((value) => value === null) ? null : nutrition;
}

/** Converts the value of an input to that of `barChangesSchema`, where the two differ. */
const PARSERS_BY_FIELD = {
  makerName: parseText,
  allergenStatement: parseText,
  imageUrl: parseText,
  cocoaPercent: parseNumber,
  scoreOverride: parseNumber,
  nutrition: parseNutrition,
  awards: (awards) => awards.map((award) => ({ ...award, level: parseText(award.level) })),
  origins: (options) => options.map(parseOriginOption),
  ingredients: (text) => text.split('\n').map(parseText).filter(Boolean),
};

export function toFormValues(bar) {
  return {
    name: bar.name,
    type: bar.type,
    makerName: bar.makerName ?? '',
    cocoaPercent: bar.cocoaPercent ?? '',
    origins: bar.origins.map(formatOriginOption),
    barcodes: bar.barcodes.map(formatBarcodeOption),
    ingredients: bar.ingredients.join('\n'),
    allergenStatement: bar.allergenStatement ?? '',
    flavorNotes: bar.flavorNotes,
    nutrition: mapNutrients((key) => bar.nutrition?.[key] ?? ''),
    awards: bar.awards.map((award) => ({ ...award, level: award.level ?? '' })),
    imageUrl: bar.imageUrl ?? '',
    scoreOverride: bar.scoreOverride ?? '',
    curatedFlavorWheel: bar.curatedFlavorWheel,
  };
}

export function pickEditedValues(values, initialValues) {
  const isEdited = ([field, value]) =>
    JSON.stringify(value) !== JSON.stringify(initialValues[field]);
  return Object.fromEntries(Object.entries(values).filter(isEdited));
}

/** Only edited fields are sent, because the server protects each one from later imports. */
export function toBarChanges(editedValues) {
  return Object.fromEntries(
    Object.entries(editedValues).map(([field, value]) => {
      const parseValue = PARSERS_BY_FIELD[field];
      return [field, parseValue ? parseValue(value) : value];
    }),
  );
}

export function findBarErrors(changes) {
  const getFieldPath = (path) => (NESTED_FIELDS.includes(path[0]) ? path.join('.') : path[0]);
  return findFieldErrors(barChangesSchema, changes, getFieldPath);
}
