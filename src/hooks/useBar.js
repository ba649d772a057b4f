import { skipToken, useQuery } from '@tanstack/react-query';

import { getBarCacheEntry } from '../data/cachedResponses.js';
import { useApiQuery } from './useApiQuery.js';
import { useAppStore } from './useRuntime.js';
import { useViewer } from './useViewer.js';

export function getBarSummaryKey(barId, userId) {
  return ['barSummary', barId, userId];
}

/**
 * Returns `bar`, the full bar once it is loaded or cached, and `summary`, which is also available
 * before that and offline when the bar was opened with `useOpenBar` or is in the journal.
 */
export function useBar(barId) {
  const { userId } = useViewer();
  const { data, ...query } = useApiQuery(
    'getBar',
    { barId },
    { cacheEntry: getBarCacheEntry(barId) },
  );
  const { data: openedSummary } = useQuery({
    queryKey: getBarSummaryKey(barId, userId),
    queryFn: skipToken,
  });
  const journalSummary = useAppStore('journal', (state) => state.journal.bars.get(barId));
  const summary = data?.bar ?? openedSummary ?? journalSummary;
  return { ...query, bar: data?.bar, summary };
}
