import { convertRatingToScore, getScoreBand } from '../score.js';

describe('convertRatingToScore', () => {
  it.each([
    [1, 10],
    [2, 30],
    [2.5, 43],
    [3, 55],
    [3.5, 75],
    [3.75, 83],
    [4, 90],
    [5, 100],
  ])('maps rating %d to score %d', (rating, score) => {
    expect(convertRatingToScore(rating)).toBe(score);
  });

  it('rejects a rating outside the scale', () => {
    expect(() => convertRatingToScore(6)).toThrow('rating must be from 1 to 5, received 6');
  });
});

describe('getScoreBand', () => {
  it.each([
    [100, 'Outstanding'],
    [85, 'Outstanding'],
    [84, 'Very good'],
    [70, 'Very good'],
    [69, 'Good'],
    [50, 'Good'],
    [49, 'Fair'],
    [0, 'Fair'],
  ])('labels score %d as %s', (score, label) => {
    expect(getScoreBand(score).label).toBe(label);
  });
});
