import { getFlavorTag } from '../../functions/shared/flavorTags.js';
import { memoizeByReference } from '../../functions/shared/memoizeByReference.js';
import { normalizeText, splitWords } from '../../functions/shared/normalizeText.js';

/** A row must satisfy every filter, and any one value of a list. */
export const EMPTY_COLLECTION_FILTERS = {
  types: [],
  countries: [],
  makerIds: [],
  flavorTags: [],
  minRating: null,
  cocoaRange: null,
  isBuyAgain: false,
};

const TAB_PREDICATES = {
  all: () => true,
  tasted: (row) => row.latestTasting !== null,
  wantToTry: (row) => row.latestTasting === null,
};

/** The tags that the user tasted, or the catalog's tags for a bar that they have yet to taste. */
export function getRowFlavorTags({ bar, tastings }) {
  return tastings.length > 0 ? tastings.flatMap(({ flavorTags }) => flavorTags) : bar.flavorTags;
}

function isInRange(value, { min, max }) {
  return value !== null && value >= min && value <= max;
}

function createFilterPredicates(filters) {
  const { types, countries, makerIds, flavorTags, minRating, cocoaRange, isBuyAgain } = filters;
  return [
    types.length > 0 && (({ bar }) => types.includes(bar.type)),
    makerIds.length > 0 && (({ bar }) => makerIds.includes(bar.makerId)),
    countries.length > 0 &&
      (({ bar }) => bar.origins.some(({ country }) => countries.includes(country))),
    flavorTags.length > 0 &&
      ((row) => getRowFlavorTags(row).some((key) => flavorTags.includes(key))),
    minRating !== null && (({ latestTasting }) => latestTasting?.rating >= minRating),
    cocoaRange !== null && (({ bar }) => isInRange(bar.cocoaPercent, cocoaRange)),
    isBuyAgain && (({ latestTasting }) => latestTasting?.buyAgain === true),
  ].filter(Boolean);
}

// Records are immutable, so each text is normalized once instead of on every keystroke.
const getBarText = memoizeByReference(({ name, makerName, origins, cocoaPercent }) => {
  const originNames = origins.flatMap(({ country, region }) => [country, region]);
  return normalizeText([name, makerName, cocoaPercent, ...originNames].join(' '));
});

const getTastingText = memoizeByReference(({ note, flavorTags }) => {
  const tagLabels = flavorTags.map((key) => getFlavorTag(key).label);
  return normalizeText([note, ...tagLabels].join(' '));
});

/** A query without letters or digits, such as an emoji, is searched as typed. */
function splitQuery(query) {
  const words = splitWords(query);
  return words.length > 0 ? words : query.split(/\s+/).filter(Boolean);
}

function createWordPredicate(word) {
  return ({ bar, tastings }) =>
    getBarText(bar).includes(word) ||
    tastings.some((tasting) => getTastingText(tasting).includes(word));
}

export function filterCollectionRows(rows, { tab = 'all', query = '', filters = {} }) {
  const predicates = [
    TAB_PREDICATES[tab],
    ...createFilterPredicates({ ...EMPTY_COLLECTION_FILTERS, ...filters }),
    ...splitQuery(query).map(createWordPredicate),
  ];
  return predicates.reduce((matchingRows, predicate) => matchingRows.filter(predicate), rows);
}
