import { BAR_TYPE_LABELS } from '../../shared/barTypes.js';
import { getFlavorTag } from '../../shared/flavorTags.js';
import { sortByScore } from '../../shared/search/barOrder.js';
import { MAKER_LIMITS, selectVariedBars } from './selectVariedBars.js';

export const RECOMMENDATION_COUNT = 20;

const STARS_PER_SCORE_POINT = 0.015;
const UNSCORED_BAR_SCORE = 30;

const getCountry = (bar) => bar.origins[0]?.country ?? null;

/** One loved origin would otherwise fill the whole list. */
const PERSONAL_LIMITS = [...MAKER_LIMITS, { getKey: getCountry, maxCount: 4 }];

/** Without ratings, a spread of origins and flavors teaches the most about a user's taste. */
const STARTER_LIMITS = [
  ...MAKER_LIMITS,
  { getKey: getCountry, maxCount: 2 },
  { getKey: (bar) => bar.flavorTags[0] ?? null, maxCount: 2 },
];

const REASON_SUBJECTS = {
  flavor: (label) => label,
  inclusion: (label) => label,
  family: (label) => `${label} notes`,
  country: (label) => `From ${label}`,
  maker: (label) => `By ${label}`,
  type: (label) => (label === 'other' ? 'A specialty bar' : `${BAR_TYPE_LABELS[label]} chocolate`),
  cocoa: (label) => `Around ${label} cocoa`,
};

/** Of two similar affinities, the more specific one makes the better reason. */
const REASON_WEIGHTS = {
  flavor: 2,
  inclusion: 2,
  country: 1.5,
  maker: 2,
  family: 1,
  cocoa: 0.7,
  type: 0.5,
};

function predictAppeal(bar, tasteModel) {
  const scoreAppeal = (bar.score ?? UNSCORED_BAR_SCORE) * STARS_PER_SCORE_POINT;
  return tasteModel.getPreferences(bar).reduce((sum, { affinity }) => sum + affinity, scoreAppeal);
}

/** Returns `bars` from the most to the least promising for `tasteModel`; ties keep score order. */
export function rankBars(bars, tasteModel) {
  return sortByScore(bars)
    .map((bar) => ({ bar, appeal: predictAppeal(bar, tasteModel) }))
    .sort((first, second) => second.appeal - first.appeal)
    .map(({ bar }) => bar);
}

export function selectRecommendedBars(rankedBars, tasteModel) {
  const limits = tasteModel.ratedBarCount === 0 ? STARTER_LIMITS : PERSONAL_LIMITS;
  return selectVariedBars(rankedBars, RECOMMENDATION_COUNT, limits);
}

function explainByScore({ score, flavorTags, origins }) {
  if (score === null) return 'Something new to try';
  if (flavorTags.length > 0) {
    return `Scored ${score}, with ${getFlavorTag(flavorTags[0]).label.toLowerCase()} notes`;
  }
  return origins.length > 0 ? `Scored ${score}, from ${origins[0].country}` : `Scored ${score}`;
}

function explainByPreference({ kind, label, lovedCount }) {
  const lovedText = lovedCount === 1 ? 'a bar' : `${lovedCount} bars`;
  return `${REASON_SUBJECTS[kind](label)}, like ${lovedText} you loved`;
}

/**
 * Returns for each of `bars` the text that tells the user why it is recommended. A preference
 * weighs less each time it is cited, so a bar with another good reason gives that one.
 */
export function explainRecommendations(bars, tasteModel) {
  const citationCounts = new Map();
  const getCitationCount = (preference) => citationCounts.get(preference) ?? 0;
  const getWeight = (preference) =>
    (preference.affinity * REASON_WEIGHTS[preference.kind]) /
    (1 + getCitationCount(preference)) ** 2;

  return bars.map((bar) => {
    const [preference] = tasteModel
      .getPreferences(bar)
      .filter(({ affinity, lovedCount }) => affinity > 0 && lovedCount > 0)
      .sort((first, second) => getWeight(second) - getWeight(first));
    if (!preference) return explainByScore(bar);
    citationCounts.set(preference, getCitationCount(preference) + 1);
    return explainByPreference(preference);
  });
}
