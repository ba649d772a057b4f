import { toBarSummary } from '../barSummary.js';
import { PAGE_SIZE } from '../limits.js';
import { compareByRecency, compareByScore, sortByRecency, sortByScore } from './barOrder.js';
import { createBarFilter } from './createBarFilter.js';
import { createWordIndex } from './createWordIndex.js';
import { matchQuery } from './matchQuery.js';
import { matchWrapperText } from './matchWrapperText.js';
import { selectFirstItems } from './selectFirstItems.js';

const MATCH_COMPARATORS = {
  relevance: (first, second) =>
    second.relevance - first.relevance || compareByScore(first.bar, second.bar),
  score: (first, second) => compareByScore(first.bar, second.bar),
  newest: (first, second) => compareByRecency(first.bar, second.bar),
};

function selectPage(sortedBars, pageEnd) {
  return sortedBars.slice(pageEnd - PAGE_SIZE, pageEnd).map(toBarSummary);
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
    return wrapperText ? matchWrapperText(index, wrapperText) : matchQuery(index, query);
  }

  // An update and a match each span several tasks, so they must not overlap with another search.
  function enqueueMatch(bars, input) {
    const runMatch = () => matchText(bars, input);
    previousSearch = previousSearch.then(runMatch, runMatch);
    return previousSearch;
  }

  return async function searchBars(bars, input) {
    const passesFilters = createBarFilter(input);
    const pageEnd = (input.pageNumber ?? 1) * PAGE_SIZE;
    if (!input.wrapperText && !input.query?.trim()) {
      const sortedBars = input.sort === 'newest' ? sortByRecency(bars) : sortByScore(bars);
      const filteredBars = sortedBars.filter(passesFilters);
      return { bars: selectPage(filteredBars, pageEnd), totalCount: filteredBars.length };
    }

    const { matches, isPartialMatch } = await enqueueMatch(bars, input);
    const filteredMatches = matches.filter(({ bar }) => passesFilters(bar));
    const compareMatches = MATCH_COMPARATORS[input.sort ?? 'relevance'];
    const firstBars = selectFirstItems(filteredMatches, pageEnd, compareMatches).map(
      ({ bar }) => bar,
    );
    return {
      bars: selectPage(firstBars, pageEnd),
      totalCount: filteredMatches.length,
      ...(isPartialMatch && filteredMatches.length > 0 && { isPartialMatch }),
    };
  };
}
