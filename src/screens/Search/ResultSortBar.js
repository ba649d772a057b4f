import { SortBar } from '../../components/SortBar.js';
import { formatCount } from '../../domain/formatText.js';

const BROWSE_SORT_OPTIONS = [
  { value: 'score', label: 'Score' },
  { value: 'newest', label: 'Newest' },
];
const QUERY_SORT_OPTIONS = [{ value: 'relevance', label: 'Relevance' }, ...BROWSE_SORT_OPTIONS];

function summarizeResults({ totalCount, isPartialMatch }) {
  if (totalCount === undefined) return '';
  if (isPartialMatch) return `No exact match · ${formatCount(totalCount, 'similar bar')}`;
  return formatCount(totalCount, 'bar');
}

/** The result count and the sort menu. There is nothing to sort after an error or without results. */
export function ResultSortBar({ results, hasQuery, sort, onChange }) {
  if (results.totalCount === 0 || (results.error && !results.bars)) return null;
  return (
    <SortBar
      summary={summarizeResults(results)}
      options={hasQuery ? QUERY_SORT_OPTIONS : BROWSE_SORT_OPTIONS}
      value={sort}
      onChange={onChange}
    />
  );
}
