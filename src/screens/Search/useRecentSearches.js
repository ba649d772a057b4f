import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { normalizeText } from '../../../functions/shared/normalizeText.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';

const RECORD_NAME = 'recentSearches';
const MAX_RECENT_SEARCH_COUNT = 6;
const recentSearchesSchema = z.array(z.string());

/** Returns the viewer's last queries, newest first, which are kept on the device. */
export function useRecentSearches() {
  const { queryClient, getAccountStorage } = useRuntime();
  const { userId } = useViewer();
  const storage = getAccountStorage(userId);
  const queryKey = [RECORD_NAME, userId];
  const { data } = useQuery({
    queryKey,
    queryFn: () => storage.read(RECORD_NAME, recentSearchesSchema),
  });
  const queries = data ?? [];

  function saveQueries(nextQueries) {
    queryClient.setQueryData(queryKey, nextQueries);
    storage.write({ [RECORD_NAME]: nextQueries }).catch(console.warn);
  }

  function addQuery(query) {
    if (query === '') return;
    const otherQueries = queries.filter((other) => normalizeText(other) !== normalizeText(query));
    saveQueries([query, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT));
  }

  return { queries, addQuery, clearQueries: () => saveQueries([]) };
}
