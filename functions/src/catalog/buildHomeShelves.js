import { toBarSummary } from '../../shared/barSummary.js';
import { memoizeByReference } from '../../shared/memoizeByReference.js';
import { sortByRecency, sortByScore } from '../../shared/search/barOrder.js';
import { collectOrigins } from './catalogDirectories.js';

const SHELF_SIZE = 12;
const MAX_BARS_PER_MAKER = 2;
const ORIGIN_SHELF_COUNT = 8;

function fillShelf(sortedBars) {
  const shelf = [];
  for (const bar of sortedBars) {
    const makerBars = shelf.filter(({ makerId }) => makerId !== null && makerId === bar.makerId);
    if (makerBars.length < MAX_BARS_PER_MAKER) shelf.push(toBarSummary(bar));
    if (shelf.length === SHELF_SIZE) break;
  }
  return shelf;
}

export const buildHomeShelves = memoizeByReference((bars) => {
  const barsByScore = sortByScore(bars);
  const largestCountries = collectOrigins(bars)
    .filter((origin) => origin.region === null)
    .sort((first, second) => second.barCount - first.barCount)
    .slice(0, ORIGIN_SHELF_COUNT);

  return {
    topScored: fillShelf(barsByScore.filter((bar) => bar.score !== null)),
    newest: fillShelf(sortByRecency(bars)),
    origins: largestCountries.map((origin) => ({
      origin,
      bars: fillShelf(barsByScore.filter((bar) => bar.countryIds.includes(origin.id))),
    })),
  };
});
