import { memoizeByReference } from '../memoizeByReference.js';

function compareStrings(first, second) {
  return Number(first > second) - Number(first < second);
}

function subtractScores(first, second) {
  return (second.score ?? -1) - (first.score ?? -1);
}

// Both orders end with the id, so they are total and pages neither repeat nor skip a bar.

/** Highest score first and unscored bars last, then newest first. */
export function compareByScore(first, second) {
  return (
    subtractScores(first, second) ||
    compareStrings(second.createdAt, first.createdAt) ||
    compareStrings(first.id, second.id)
  );
}

export function compareByRecency(first, second) {
  return compareStrings(second.createdAt, first.createdAt) || compareByScore(first, second);
}

export const sortByScore = memoizeByReference((bars) => [...bars].sort(compareByScore));
export const sortByRecency = memoizeByReference((bars) => [...bars].sort(compareByRecency));
