import { toBarSummary } from '../barSummary.js';
import { PAGE_SIZE } from '../limits.js';
import { compareByRecency, compareByScore, sortByRecency, sortByScore } from './barOrder.js';
import { createBarFilter } from './createBarFilter.js';
import { createWordIndex } from './createWordIndex.js';
import { matchQuery } from './matchQuery.js';
import { matchWrapperText } from './matchWrapperText.js';

const MATCH_COMPARATORS = {
  relevance: (first, second) =>
    second.relevance - first.relevance || compareByScore(first.bar, second.bar),
  score: (first, second) => compareByScore(first.bar, second.bar),
  newest: (first, second) => compareByRecency(first.bar, second.bar),
};

function selectPage(sortedBars, pageNumber) {
  const offset = ((pageNumber ?? 1) - 1) * PAGE_SIZE;
  return {
    bars: sortedBars.slice(offset, offset + PAGE_SIZE).map(toBarSummary),
    totalCount: sortedBars.length,
  };
}

/**
 * Returns `searchBars(bars, input)`, which resolves to the response of the API call of that name.
 * `bars` come from `toSearchableBar`. Only a search with text builds or updates the word index.
 */
export function createBarSearch() {
  const index = createWordIndex();
  let previousSearch = Promise.resolve();

  async function matchText(bars, { query, wrapperText }) {
    await index.update(bars);
    return wrapperText ? matchWrapperText(index, wrapperText) : matchQuery(index, bars, query);
  }

  // An update spans several tasks, and no other search may read the index in between.
  function enqueueMatch(bars, input) {
    const runMatch = () => matchText(bars, input);
    previousSearch = previousSearch.then(runMatch, runMatch);
    return previousSearch;
  }

  return async function searchBars(bars, input) {
    const passesFilters = createBarFilter(input);
    if (!input.wrapperText && !input.query?.trim()) {
      const sortedBars = input.sort === 'newest' ? sortByRecency(bars) : sortByScore(bars);
      return selectPage(sortedBars.filter(passesFilters), input.pageNumber);
    }

    const { matches, isPartialMatch } = await enqueueMatch(bars, input);
    const sortedBars = matches
      .filter(({ bar }) => passesFilters(bar))
      .sort(MATCH_COMPARATORS[input.sort ?? 'relevance'])
      .map(({ bar }) => bar);
    return {
      ...selectPage(sortedBars, input.pageNumber),
      ...(isPartialMatch && sortedBars.length > 0 && { isPartialMatch }),
    };
  };
}
