import { getScoreBand } from '../../functions/shared/score.js';
import { formatCocoaPercent, joinDetails } from './formatText.js';

const MAX_LISTED_COUNTRY_COUNT = 2;

export function listOriginCountries(bar) {
  return [...new Set(bar.origins.map((origin) => origin.country))];
}

/** "Alder & Pod · 72%" */
export function formatShortBarDetails(bar) {
  return joinDetails([bar.makerName, formatCocoaPercent(bar.cocoaPercent)]);
}

/** "Alder & Pod · Madagascar · 72%" */
export function formatBarDetails(bar) {
  const countries = listOriginCountries(bar);
  const originText =
    countries.length > MAX_LISTED_COUNTRY_COUNT
      ? `${countries.length} origins`
      : countries.join(', ');
  return joinDetails([bar.makerName, originText, formatCocoaPercent(bar.cocoaPercent)]);
}

export function isLabelScore(bar) {
  return bar.scoreSource?.kind === 'label';
}

/** Returns the score as a screen reader announces it. */
export function describeScore(bar) {
  if (bar.score === null) return 'Not yet scored';
  const description = `Score ${bar.score}, ${getScoreBand(bar.score).label}`;
  return isLabelScore(bar) ? `${description}, based on the label` : description;
}
