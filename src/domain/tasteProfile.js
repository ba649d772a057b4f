import { FLAVOR_FAMILY_LABELS, getFlavorTag } from '../../functions/shared/flavorTags.js';
import { listOriginCountries } from './describeBar.js';

export const MIN_PROFILE_TASTING_COUNT = 3;
export const MIN_LIKED_RATING = 3.5;
export const TOP_TAG_COUNT = 5;

/** The upper bounds reach just below the next bucket, because a percentage can be fractional. */
const COCOA_BUCKETS = [
  { label: '<50', minCocoaPercent: 0, maxCocoaPercent: 49.99 },
  { label: '50s', minCocoaPercent: 50, maxCocoaPercent: 59.99 },
  { label: '60s', minCocoaPercent: 60, maxCocoaPercent: 69.99 },
  { label: '70s', minCocoaPercent: 70, maxCocoaPercent: 79.99 },
  { label: '80s', minCocoaPercent: 80, maxCocoaPercent: 89.99 },
  { label: '90+', minCocoaPercent: 90, maxCocoaPercent: 100 },
];

/** Returns `{ key, count }` for each distinct key, the most frequent first. */
function countByFrequency(keys) {
  const counts = new Map();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return [...counts]
    .map(([key, count]) => ({ key, count }))
    .sort((first, second) => second.count - first.count || (first.key < second.key ? -1 : 1));
}

function computeCocoaHistogram(percents) {
  return COCOA_BUCKETS.map((bucket) => {
    const isInBucket = (percent) =>
      percent >= bucket.minCocoaPercent && percent <= bucket.maxCocoaPercent;
    return { ...bucket, count: percents.filter(isInBucket).length };
  });
}

/** Uses only the charted tags, so that the summary agrees with the chart. */
function findTopFamily(topTagWeights) {
  const families = topTagWeights
    .flatMap(({ key, count }) => Array(count).fill(getFlavorTag(key)?.family))
    .filter((family) => family && family !== 'other');
  return countByFrequency(families)[0]?.key ?? null;
}

function computeOriginAverages(tastings, getBar) {
  const totals = new Map();
  for (const { barId, rating } of tastings) {
    for (const country of listOriginCountries(getBar(barId))) {
      const { ratingSum, count } = totals.get(country) ?? { ratingSum: 0, count: 0 };
      totals.set(country, { ratingSum: ratingSum + rating, count: count + 1 });
    }
  }
  return [...totals]
    .map(([country, { ratingSum, count }]) => ({
      country,
      count,
      averageRating: ratingSum / count,
    }))
    .sort(
      (first, second) => second.averageRating - first.averageRating || second.count - first.count,
    );
}

/**
 * Computes the profile of `tastings`; `getBar(barId)` returns a bar's summary. Tag weights and the
 * cocoa histogram count the liked tastings, and origin averages count all of them.
 */
export function computeTasteProfile(tastings, getBar) {
  const likedTastings = tastings.filter(({ rating }) => rating >= MIN_LIKED_RATING);
  const tagWeights = countByFrequency(likedTastings.flatMap(({ flavorTags }) => flavorTags));
  const likedPercents = likedTastings
    .map(({ barId }) => getBar(barId).cocoaPercent)
    .filter((cocoaPercent) => cocoaPercent !== null)
    .sort((first, second) => first - second);

  return {
    tastingCount: tastings.length,
    likedCount: likedTastings.length,
    buyAgainCount: tastings.filter(({ buyAgain }) => buyAgain).length,
    tagWeights,
    topFamily: findTopFamily(tagWeights.slice(0, TOP_TAG_COUNT)),
    originAverages: computeOriginAverages(tastings, getBar),
    medianCocoaPercent: likedPercents[Math.floor(likedPercents.length / 2)] ?? null,
    cocoaHistogram: computeCocoaHistogram(likedPercents),
  };
}

/** Returns one sentence about `profile`, such as "You like fruity bars around 72%". */
export function summarizeTasteProfile({ likedCount, topFamily, medianCocoaPercent }) {
  if (likedCount === 0) return "You haven't found your favorite yet";
  if (!topFamily && medianCocoaPercent === null) return 'Tag some flavors to find your style';

  const familyAdjective =
    topFamily === 'dairy' ? 'creamy' : FLAVOR_FAMILY_LABELS[topFamily]?.toLowerCase();
  const cocoaPhrase = medianCocoaPercent !== null && `around ${Math.round(medianCocoaPercent)}%`;
  return ['You like', familyAdjective, 'bars', cocoaPhrase].filter(Boolean).join(' ');
}
