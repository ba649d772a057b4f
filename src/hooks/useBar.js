import { getBarCacheEntry } from '../data/cachedResponses.js';
import { useApiQuery } from './useApiQuery.js';
import { useRuntime } from './useRuntime.js';
import { useViewer } from './useViewer.js';

export function getBarSummaryKey(barId, userId) {
  return ['barSummary', barId, userId];
}

/**
 * Returns `bar`, the full bar once it is loaded or cached, and `summary`, which is also available
 * before that and offline when the bar was opened with `useOpenBar`.
 */
export function useBar(barId) {
  const { queryClient } = useRuntime();
  const { userId } = useViewer();
  const { data, ...query } = useApiQuery(
    'getBar',
    { barId },
    { cacheEntry: getBarCacheEntry(barId) },
  );
  const summary = data?.bar ?? queryClient.getQueryData(getBarSummaryKey(barId, userId));
  return { ...query, bar: data?.bar, summary };
}
