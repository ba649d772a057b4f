import { useState } from 'react';

import { formatCocoaRange } from '../../domain/cocoaRanges.js';
import { useViewer } from '../../hooks/useViewer.js';

const NO_FILTERS = { originIds: [], makerIds: [], flavorTags: [] };
/** Prefix matching starts at two letters, so searching for one would flash the empty state. */
const FIRST_KEYSTROKE_PATTERN = /^[a-z\d]$/i;

function hasAnyFilter({ type, originIds, makerIds, flavorTags, ...cocoaRange }) {
  const selectedCount = originIds.length + makerIds.length + flavorTags.length;
  return Boolean(type || selectedCount > 0 || formatCocoaRange(cocoaRange));
}

/** Holds what the user entered on the Search tab. `filters` has the fields of `searchBars`. */
export function useSearchState() {
  const { isPremium } = useViewer();
  const [text, setText] = useState('');
  const [chosenFilters, setChosenFilters] = useState(NO_FILTERS);
  const [chosenSort, setSort] = useState('relevance');

  const query = FIRST_KEYSTROKE_PATTERN.test(text.trim()) ? '' : text.trim();
  // Premium can expire while a flavor is selected.
  const filters = isPremium ? chosenFilters : { ...chosenFilters, flavorTags: [] };
  return {
    text,
    setText,
    query,
    filters,
    hasFilters: hasAnyFilter(filters),
    changeFilters: (changes) => setChosenFilters((previous) => ({ ...previous, ...changes })),
    clearFilters: () => setChosenFilters(NO_FILTERS),
    sort: chosenSort === 'relevance' && query === '' ? 'score' : chosenSort,
    setSort,
  };
}
