import { formatCount } from '../../domain/formatText.js';

/** `ratedBarCount` is undefined while the recommendations load. */
export function describeRecommendationBasis(ratedBarCount) {
  if (ratedBarCount === undefined) return 'Picked for your taste';
  if (ratedBarCount === 0) return 'A good start. Rate bars to make it yours.';
  return `Based on ${formatCount(ratedBarCount, 'bar')} you rated`;
}
