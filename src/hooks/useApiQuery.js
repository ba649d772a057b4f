import { useQuery } from '@tanstack/react-query';

import { useRuntime } from './useRuntime.js';
import { useViewer } from './useViewer.js';

/** A private response is keyed by its viewer, so it never shows for another account or tier. */
export function getQueryKey(callName, input, viewer) {
  return [callName, input, viewer];
}

export async function cacheResponse(responseCache, cacheEntry, response) {
  if (cacheEntry.isCacheable?.(response) ?? true)
    await responseCache.write(cacheEntry.name, response);
}

/**
 * Reads from the API with TanStack Query. `isPublic` marks a response that is the same for every
 * caller. With a `cacheEntry` (`{ name, schema, isCacheable? }`) the response is kept on the device
 * and is the `data` until a fresh one arrives; `error` can therefore be set along with `data`.
 */
export function useApiQuery(callName, input = {}, { isPublic, cacheEntry, ...queryOptions } = {}) {
  const { api, responseCache } = useRuntime();
  const viewer = useViewer();

  const networkQuery = useQuery({
    queryKey: getQueryKey(callName, input, isPublic ? null : viewer),
    async queryFn({ signal }) {
      const response = await api.call(callName, input, { signal, isPublic });
      if (cacheEntry) cacheResponse(responseCache, cacheEntry, response);
      return response;
    },
    ...queryOptions,
  });
  const cacheQuery = useQuery({
    queryKey: ['responseCache', cacheEntry?.name],
    queryFn: () => responseCache.read(cacheEntry.name, cacheEntry.schema),
    enabled: Boolean(cacheEntry) && !networkQuery.data,
    gcTime: 0,
  });

  const data = networkQuery.data ?? cacheQuery.data ?? undefined;
  return {
    data,
    error: cacheQuery.isLoading ? null : networkQuery.error,
    isLoading: !data && (networkQuery.isLoading || cacheQuery.isLoading),
    isFetching: networkQuery.isFetching,
    refetch: networkQuery.refetch,
  };
}
