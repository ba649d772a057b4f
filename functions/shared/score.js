/** [rating, score] points that align the five-point tasting scale with the score bands. */
const RATING_SCORE_POINTS = [
  [1, 10],
  [2, 30],
  [3, 55],
  [3.5, 75],
  [4, 90],
  [5, 100],
];

export const SCORE_BANDS = [
  { key: 'outstanding', label: 'Outstanding', minScore: 85 },
  { key: 'veryGood', label: 'Very good', minScore: 70 },
  { key: 'good', label: 'Good', minScore: 50 },
  { key: 'fair', label: 'Fair', minScore: 0 },
];

export function getScoreBand(score) {
  return SCORE_BANDS.find((band) => score >= band.minScore);
}

/** Interpolates a tasting `rating` from 1 to 5 to an integer score. */
export function convertRatingToScore(rating) {
  if (!(rating >= 1 && rating <= 5)) {
    throw new RangeError(`rating must be from 1 to 5, received ${rating}`);
  }
  const upperIndex = RATING_SCORE_POINTS.findIndex(
    ([pointRating], index) => index > 0 && rating <= pointRating,
  );
  const [lowerRating, lowerScore] = RATING_SCORE_POINTS[upperIndex - 1];
  const [upperRating, upperScore] = RATING_SCORE_POINTS[upperIndex];
  const fraction = (rating - lowerRating) / (upperRating - lowerRating);
  return Math.round(lowerScore + fraction * (upperScore - lowerScore));
}
