import MiniSearch from 'minisearch';

import { toBarSummary } from '../barSummary.js';
import { PAGE_SIZE } from '../limits.js';
import { splitWords } from '../normalizeText.js';
import { sortByRecency, sortByScore } from './barOrder.js';
import { createBarFilter } from './createBarFilter.js';

export function createBarSearch() {
  let indexedBars;
  let index;

  function findMatches(bars, { query, wrapperText }) {
    if (indexedBars !== bars) {
      const fields = ['name', 'makerName', 'flavorNotes', 'ingredientWords', 'cocoaPercent'];
      index = new MiniSearch({ fields, tokenize: splitWords });
      index.addAll(bars.map((bar, id) => ({ ...bar, id })));
      indexedBars = bars;
    }
    const options = { prefix: !wrapperText, fuzzy: 0.2, combineWith: wrapperText ? 'OR' : 'AND' };
    return index.search(wrapperText || query, options).map(({ id }) => bars[id]);
  }

  return async function searchBars(bars, input) {
    const hasText = Boolean(input.wrapperText || input.query?.trim());
    let matches = hasText ? findMatches(bars, input) : sortByScore(bars);
    if (input.sort === 'score') matches = sortByScore(matches);
    if (input.sort === 'newest') matches = sortByRecency(matches);
    const results = matches.filter(createBarFilter(input));
    const offset = ((input.pageNumber ?? 1) - 1) * PAGE_SIZE;
    return {
      bars: results.slice(offset, offset + PAGE_SIZE).map(toBarSummary),
      totalCount: results.length,
    };
  };
}
