import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { MINUTE_MS, SECOND_MS } from '../../functions/shared/durations.js';
import { PAGE_SIZE } from '../../functions/shared/limits.js';
import { createCachedBarSearch } from '../data/createCachedBarSearch.js';
import { useRuntime } from './useRuntime.js';

/** Keystrokes within this time share one index of the cached bars. */
const CACHED_INDEX_LIFETIME_MS = 30 * SECOND_MS;

async function searchCachedBars({ queryClient, responseCache }, input, fallbackError) {
  const search = await queryClient.fetchQuery({
    queryKey: ['cachedBarSearch'],
    queryFn: () => createCachedBarSearch(responseCache),
    staleTime: CACHED_INDEX_LIFETIME_MS,
  });
  return { ...(await search(input)), fallbackError };
}

/** The first page decides whether all pages come from the server or from the cached bars. */
async function fetchPage(runtime, searchInput, { pageParam, signal }) {
  const input = { ...searchInput, pageNumber: pageParam.pageNumber };
  if (pageParam.fallbackError) return searchCachedBars(runtime, input, pageParam.fallbackError);
  try {
    const isPublic = !input.flavorTags?.length;
    return await runtime.api.call('searchBars', input, { signal, isPublic });
  } catch (error) {
    const isRefused = error.status === 400 || error.code === 'premium_required';
    if (signal.aborted || isRefused || input.pageNumber > 1) throw error;
    const page = await searchCachedBars(runtime, input, error);
    if (page.totalCount === 0) throw error;
    return page;
  }
}

function getNextPageParam({ totalCount, fallbackError }, pages) {
  const hasMore = pages.length * PAGE_SIZE < totalCount;
  return hasMore ? { pageNumber: pages.length + 1, fallbackError } : null;
}

/** A catalog change between two requests can move a bar onto the next page as well. */
function joinPages(pages) {
  const bars = pages.flatMap((page) => page.bars);
  return [...new Map(bars.map((bar) => [bar.id, bar])).values()];
}

/**
 * Runs `searchBars` with `input`, page by page. The previous `bars` stay while a new input loads,
 * and `resultKey` changes when they are replaced. When the request fails, `bars` come from the
 * cache and `fallbackError` is set.
 */
export function useBarSearch(input, { enabled = true } = {}) {
  const runtime = useRuntime();
  const query = useInfiniteQuery({
    queryKey: ['searchBars', input],
    async queryFn(context) {
      return { ...(await fetchPage(runtime, input, context)), inputKey: JSON.stringify(input) };
    },
    initialPageParam: { pageNumber: 1 },
    getNextPageParam,
    placeholderData: keepPreviousData,
    staleTime: ({ state }) => (state.data?.pages[0].fallbackError ? 0 : MINUTE_MS),
    enabled,
  });
  const pages = query.data?.pages;
  const bars = useMemo(() => pages && joinPages(pages), [pages]);

  return {
    bars,
    resultKey: pages?.[0].inputKey,
    totalCount: pages?.[0].totalCount,
    isPartialMatch: Boolean(pages?.[0].isPartialMatch),
    fallbackError: pages?.[0].fallbackError,
    isFetching: query.isFetching,
    error: query.error,
    isNextPageError: query.isFetchNextPageError,
    hasNextPage: query.hasNextPage,
    fetchNextPage: () => query.fetchNextPage({ cancelRefetch: false }),
    refetch: query.refetch,
  };
}
