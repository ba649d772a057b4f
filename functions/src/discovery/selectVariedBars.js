/**
 * Returns the first `count` of `rankedBars` that keep every limit. A limit `{ getKey, maxCount }`
 * allows `maxCount` bars per key; a bar whose key is null is exempt from it.
 */
export function selectVariedBars(rankedBars, count, limits) {
  const selectedBars = [];
  function isWithinLimit(bar, { getKey, maxCount }) {
    const key = getKey(bar);
    return key === null || selectedBars.filter((other) => getKey(other) === key).length < maxCount;
  }

  for (const bar of rankedBars) {
    if (selectedBars.length === count) break;
    if (limits.every((limit) => isWithinLimit(bar, limit))) selectedBars.push(bar);
  }
  return selectedBars;
}

export const MAKER_LIMITS = [
  { getKey: (bar) => bar.makerId, maxCount: 2 },
  // Batches of one bar differ only after the first comma of the name.
  { getKey: (bar) => `${bar.makerId}/${bar.name.split(',')[0]}`, maxCount: 1 },
];
