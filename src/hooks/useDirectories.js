import { MAKERS_CACHE_ENTRY, ORIGINS_CACHE_ENTRY } from '../data/cachedDirectories.js';
import { useApiQuery } from './useApiQuery.js';

function useDirectory(callName, cacheEntry, queryOptions) {
  const options = { isPublic: true, cacheEntry, ...queryOptions };
  const { data, ...query } = useApiQuery(callName, {}, options);
  return { ...query, entries: data?.[cacheEntry.name] };
}

/** Returns the query state with the catalog's makers as `entries`, undefined until loaded. */
export function useMakers(queryOptions) {
  return useDirectory('listMakers', MAKERS_CACHE_ENTRY, queryOptions);
}

/** Returns the query state with the catalog's origins as `entries`, undefined until loaded. */
export function useOrigins(queryOptions) {
  return useDirectory('listOrigins', ORIGINS_CACHE_ENTRY, queryOptions);
}
