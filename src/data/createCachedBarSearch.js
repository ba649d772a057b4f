import { createBarSearch } from '../../functions/shared/search/createBarSearch.js';
import { toSearchableBar } from '../../functions/shared/search/toSearchableBar.js';
import { ORIGINS_CACHE_ENTRY } from './cachedDirectories.js';
import { readCachedBars } from './cachedResponses.js';

/** Resolves to `search(input)`, the server's search over the bars that are cached now. */
export async function createCachedBarSearch(responseCache) {
  const [cachedBars, directory] = await Promise.all([
    readCachedBars(responseCache),
    responseCache.read(ORIGINS_CACHE_ENTRY.name, ORIGINS_CACHE_ENTRY.schema),
  ]);
  const origins = [...(directory?.origins ?? []), ...cachedBars.flatMap((bar) => bar.origins)];
  const countryIds = new Map(
    origins.filter(({ region }) => region === null).map(({ country, id }) => [country, id]),
  );
  const bars = cachedBars.map((bar) => toSearchableBar(bar, (country) => countryIds.get(country)));
  const searchBars = createBarSearch();
  return (input) => searchBars(bars, input);
}
