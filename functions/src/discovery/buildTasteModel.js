import { getBarFeatures, getFlavorFeatures } from './getBarFeatures.js';

const MIN_LOVED_RATING = 4;

/** The baseline starts at this rating, which counts as `BASELINE_PRIOR_COUNT` ratings. */
const NEUTRAL_RATING = 3.25;
const BASELINE_PRIOR_COUNT = 2;
/** Each average includes this many neutral observations, so one rating cannot decide a ranking. */
const FEATURE_PRIOR_COUNT = 2;
const COCOA_BANDWIDTH_PERCENT = 6;

const FEATURE_WEIGHTS = {
  flavor: 0.7,
  inclusion: 0.7,
  family: 0.6,
  country: 1,
  maker: 0.3,
  type: 1,
};
const COCOA_WEIGHT = 1;

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns one observation per bar, from the first of its `tastings`, which are newest first. */
function collectObservations(tastings, barsById) {
  const latestTastings = new Map(tastings.toReversed().map((tasting) => [tasting.barId, tasting]));
  const ratingSum = sumValues([...latestTastings.values()].map((tasting) => tasting.rating));
  const baseline =
    (ratingSum + NEUTRAL_RATING * BASELINE_PRIOR_COUNT) /
    (latestTastings.size + BASELINE_PRIOR_COUNT);

  return [...latestTastings.values()].map(({ barId, rating, flavorTags }) => {
    const bar = barsById.get(barId);
    return {
      features: new Set([...(bar ? getBarFeatures(bar) : []), ...getFlavorFeatures(flavorTags)]),
      cocoaPercent: bar?.cocoaPercent ?? null,
      residual: rating - baseline,
      isLoved: rating >= MIN_LOVED_RATING,
    };
  });
}

function computeFeaturePreference(feature, observations) {
  const matches = observations.filter(({ features }) => features.has(feature));
  const residualSum = sumValues(matches.map(({ residual }) => residual));
  return {
    affinity:
      (FEATURE_WEIGHTS[feature.kind] * residualSum) / (matches.length + FEATURE_PRIOR_COUNT),
    lovedCount: matches.filter(({ isLoved }) => isLoved).length,
  };
}

/** Averages the residuals with a Gaussian kernel around `cocoaPercent`. */
function computeCocoaPreference(cocoaPercent, observations) {
  const neighbors = observations
    .filter((observation) => observation.cocoaPercent !== null)
    .map(({ residual, isLoved, cocoaPercent: ratedPercent }) => {
      const distance = Math.abs(ratedPercent - cocoaPercent) / COCOA_BANDWIDTH_PERCENT;
      return {
        residual,
        weight: Math.exp(-(distance ** 2) / 2),
        isLoved: isLoved && distance <= 0.5,
      };
    });
  const residualSum = sumValues(neighbors.map(({ residual, weight }) => residual * weight));
  const weightSum = sumValues(neighbors.map(({ weight }) => weight));
  return {
    affinity: (COCOA_WEIGHT * residualSum) / (weightSum + FEATURE_PRIOR_COUNT),
    lovedCount: neighbors.filter(({ isLoved }) => isLoved).length,
  };
}

/**
 * Learns preferences from `tastings`. `getPreferences(bar)` returns the `{ kind, label, affinity,
 * lovedCount }` that apply to `bar`, where `affinity` is in stars above the user's baseline.
 */
export function buildTasteModel(tastings, barsById) {
  const observations = collectObservations(tastings, barsById);
  const observedFeatures = new Set(observations.flatMap(({ features }) => [...features]));
  const featurePreferences = new Map(
    [...observedFeatures].map((feature) => [
      feature,
      { ...feature, ...computeFeaturePreference(feature, observations) },
    ]),
  );
  const cocoaPreferences = Array.from({ length: 101 }, (unused, cocoaPercent) => ({
    kind: 'cocoa',
    label: `${cocoaPercent}%`,
    ...computeCocoaPreference(cocoaPercent, observations),
  }));

  function getPreferences(bar) {
    const preferences = getBarFeatures(bar).map((feature) => featurePreferences.get(feature));
    if (bar.cocoaPercent !== null) preferences.push(cocoaPreferences[Math.round(bar.cocoaPercent)]);
    return preferences.filter(Boolean);
  }

  return { getPreferences, ratedBarCount: observations.length };
}
