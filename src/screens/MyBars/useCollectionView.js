import { useDeferredValue, useMemo, useState } from 'react';

import { buildCollectionRows } from '../../domain/collectionRows.js';
import {
  EMPTY_COLLECTION_FILTERS,
  filterCollectionRows,
} from '../../domain/filterCollectionRows.js';
import { sortCollectionRows } from '../../domain/sortCollectionRows.js';
import { useJournal } from '../../hooks/useJournal.js';

export const SORT_OPTIONS = [
  { value: 'newest', label: 'Newest', field: 'date', isAscending: false },
  { value: 'oldest', label: 'Oldest', field: 'date', isAscending: true },
  { value: 'rating', label: 'My rating', field: 'rating', isAscending: false },
  { value: 'score', label: 'Score', field: 'score', isAscending: false },
  { value: 'mostCocoa', label: 'Most cocoa', field: 'cocoaPercent', isAscending: false },
  { value: 'leastCocoa', label: 'Least cocoa', field: 'cocoaPercent', isAscending: true },
];

function createFilters({ flavorTag, originCountry, minCocoaPercent, maxCocoaPercent }) {
  const hasCocoaRange = minCocoaPercent !== undefined || maxCocoaPercent !== undefined;
  if (!flavorTag && !originCountry && !hasCocoaRange) return null;
  return {
    ...EMPTY_COLLECTION_FILTERS,
    flavorTags: flavorTag ? [flavorTag] : [],
    countries: originCountry ? [originCountry] : [],
    cocoaRange: hasCocoaRange ? { min: minCocoaPercent ?? 0, max: maxCocoaPercent ?? 100 } : null,
  };
}

/** `query` and `filters` are null while their controls are closed. */
function createCriteria(routeParams = {}) {
  const tab = routeParams.tab === 'submissions' ? 'submissions' : 'all';
  return { tab, query: null, filters: createFilters(routeParams) };
}

/** Holds the tab, search, filters and sort of My Bars. New `routeParams` replace the first three. */
export function useCollectionView(routeParams) {
  const journal = useJournal();
  const [criteria, setCriteria] = useState(() => createCriteria(routeParams));
  const [sortValue, setSortValue] = useState(SORT_OPTIONS[0].value);
  const [appliedParams, setAppliedParams] = useState(routeParams);
  if (routeParams !== appliedParams) {
    setAppliedParams(routeParams);
    if (routeParams) setCriteria(createCriteria(routeParams));
  }

  const allRows = useMemo(() => {
    const sort = SORT_OPTIONS.find(({ value }) => value === sortValue);
    return sortCollectionRows(buildCollectionRows(journal), sort);
  }, [journal, sortValue]);
  const { tab, filters } = criteria;
  const query = useDeferredValue(criteria.query ?? '');
  const rows = useMemo(
    () => (tab === 'submissions' ? [] : filterCollectionRows(allRows, { tab, query, filters })),
    [allRows, filters, query, tab],
  );

  return {
    criteria,
    sortValue,
    allRows,
    rows,
    setSortValue,
    changeCriteria: (changes) => setCriteria((current) => ({ ...current, ...changes })),
  };
}
