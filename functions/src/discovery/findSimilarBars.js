import { toBarSummary } from '../../shared/barSummary.js';
import { sortByScore } from '../../shared/search/barOrder.js';
import { getBarFeatures } from './getBarFeatures.js';
import { MAKER_LIMITS, selectVariedBars } from './selectVariedBars.js';

const SIMILAR_BAR_COUNT = 10;

const SHARED_FEATURE_POINTS = {
  inclusion: 4,
  flavor: 2,
  country: 2,
  family: 0.7,
  maker: 0,
  type: 0,
};
/** Hazelnuts in only one of two bars make them different, whatever else they share. */
const UNSHARED_INCLUSION_POINTS = -2;
const EQUAL_COCOA_POINTS = 2;
const MAX_COCOA_DIFFERENCE_PERCENT = 10;
const POINTS_PER_SCORE_POINT = 0.01;

/** Returns 1 for equal percentages, falling to 0 at the maximum difference. */
function measureCocoaCloseness(first, second) {
  if (first.cocoaPercent === null || second.cocoaPercent === null) return 0;
  const difference = Math.abs(first.cocoaPercent - second.cocoaPercent);
  return Math.max(0, 1 - difference / MAX_COCOA_DIFFERENCE_PERCENT);
}

function measureSimilarity(bar, candidate) {
  const barFeatures = getBarFeatures(bar);
  let points = EQUAL_COCOA_POINTS * measureCocoaCloseness(bar, candidate);
  for (const feature of getBarFeatures(candidate)) {
    if (barFeatures.includes(feature)) points += SHARED_FEATURE_POINTS[feature.kind];
    else if (feature.kind === 'inclusion') points += UNSHARED_INCLUSION_POINTS;
  }
  return points;
}

function explainSimilarity(bar, candidate) {
  const listSharedLabels = (...kinds) =>
    getBarFeatures(bar)
      .filter((feature) => kinds.includes(feature.kind))
      .filter((feature) => getBarFeatures(candidate).includes(feature))
      .map((feature) => feature.label);
  const flavorText = listSharedLabels('inclusion', 'flavor')
    .slice(0, 2)
    .join(' and ')
    .toLowerCase();
  const [country] = listSharedLabels('country');
  const [family] = listSharedLabels('family');

  if (flavorText) return country ? `Also ${flavorText}, from ${country}` : `Also ${flavorText}`;
  if (country) return `Also from ${country}`;
  if (family) return `Also has ${family.toLowerCase()} notes`;
  return bar.cocoaPercent === candidate.cocoaPercent
    ? `Also ${bar.cocoaPercent}% cocoa`
    : 'About as much cocoa';
}

/** Returns `{ bar, reason }` for the bars of the same type that have the most in common with `bar`. */
export function findSimilarBars(bar, catalogBars) {
  const rankedBars = sortByScore(catalogBars)
    .filter((candidate) => candidate.type === bar.type)
    .map((candidate) => ({ candidate, similarity: measureSimilarity(bar, candidate) }))
    .filter(({ similarity }) => similarity > 0)
    .map(({ candidate, similarity }) => ({
      candidate,
      points: similarity + (candidate.score ?? 0) * POINTS_PER_SCORE_POINT,
    }))
    .sort((first, second) => second.points - first.points)
    .map(({ candidate }) => candidate);

  // Selecting `bar` first applies the limits to it, which excludes it and its other batches.
  return selectVariedBars([bar, ...rankedBars], SIMILAR_BAR_COUNT + 1, MAKER_LIMITS)
    .slice(1)
    .map((candidate) => ({
      bar: toBarSummary(candidate),
      reason: explainSimilarity(bar, candidate),
    }));
}
