import { BAR_TYPE_LABELS } from '../../../functions/shared/barTypes.js';
import { splitWords } from '../../../functions/shared/normalizeText.js';
import { groupBy } from './groupBy.js';

/** A name that is empty or only says "chocolate" in some language. */
const UNINFORMATIVE_NAME_PATTERN =
  /^((choc|ciocc|schok)olat?[a-z]{0,2}|schokolade|cacao|cocoa|bio|\d+| )*$/;

function isPresent(value) {
  return value !== undefined && value !== null && value.length !== 0;
}

function findFact(records, field) {
  return records.find((record) => isPresent(record[field]))?.[field];
}

function keepFirstOfEach(items, getKey) {
  return [...groupBy(items, getKey).values()].map(([item]) => item);
}

function selectName(records, type) {
  if (records[0].format === 'curator' && records[0].name) return records[0].name;

  const names = [
    ...records.map((record) => record.name),
    ...records.map((record) => record.genericName),
  ];
  const name = names.find(
    (text = '') => !UNINFORMATIVE_NAME_PATTERN.test(splitWords(text).join(' ')),
  );
  return name ?? (type === 'other' ? 'Chocolate' : `${BAR_TYPE_LABELS[type]} Chocolate`);
}

/** Takes the origins of the most trusted record, with a region from another where they lack one. */
function selectOrigins(records) {
  const regionalOrigins = records
    .flatMap((record) => record.origins ?? [])
    .filter((origin) => origin.region);
  const origins = (findFact(records, 'origins') ?? []).map((origin) =>
    origin.region
      ? origin
      : (regionalOrigins.find(({ country }) => country === origin.country) ?? origin),
  );
  return keepFirstOfEach(origins, (origin) => origin.id);
}

export function listBarcodes(records) {
  return [...new Set(records.flatMap((record) => record.barcodes ?? []))];
}

/** Returns the facts of one bar from its `records`, which are ordered most trusted first. */
export function combineRecords(records) {
  // A review only has codes for the ingredients; a label names them, and the allergens.
  const labelsFirst = [...records.filter((record) => record.format !== 'review'), ...records];
  const type = findFact(records, 'type');
  return {
    barcodes: listBarcodes(records),
    name: selectName(records, type),
    makerName: findFact(records, 'makerName'),
    origins: selectOrigins(records),
    cocoaPercent: findFact(records, 'cocoaPercent') ?? null,
    type,
    ingredients: findFact(labelsFirst, 'ingredients') ?? [],
    allergenStatement: findFact(records, 'allergenStatement') ?? null,
    flavorNotes: findFact(records, 'flavorNotes') ?? [],
    nutrition: findFact(records, 'nutrition') ?? null,
    awards: findFact(records, 'awards') ?? [],
    imageUrl: findFact(records, 'imageUrl') ?? null,
    expertTasting: findFact(records, 'expertTasting') ?? null,
    scoreOverride: findFact(records, 'scoreOverride') ?? null,
    sources: keepFirstOfEach(
      records.flatMap((record) => record.source ?? []),
      (source) => source.name,
    ),
  };
}
