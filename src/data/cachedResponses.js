import { z } from 'zod';

import { barDetailSchema, barSummarySchema, originSchema } from './barSchemas.js';

const BAR_NAME_PREFIX = 'bars/';
const barResponseSchema = z.object({ bar: barDetailSchema });
const shelfSchema = z.array(barSummarySchema);

export const HOME_CACHE_ENTRY = {
  name: 'homeShelves',
  schema: z.object({
    topScored: shelfSchema,
    newest: shelfSchema,
    origins: z.array(z.object({ origin: originSchema, bars: shelfSchema })),
  }),
};

export function getBarCacheEntry(barId) {
  return {
    name: BAR_NAME_PREFIX + barId,
    schema: barResponseSchema,
    // All accounts on the device share the cache, and a pending bar is private to its author.
    isCacheable: ({ bar }) => bar.status === 'published',
  };
}

/** Returns the bars of the cached shelves and the viewed bars, each once. */
export async function readCachedBars(responseCache) {
  const [shelves, barResponses] = await Promise.all([
    responseCache.read(HOME_CACHE_ENTRY.name, HOME_CACHE_ENTRY.schema),
    responseCache.readAll(BAR_NAME_PREFIX, barResponseSchema),
  ]);
  const shelfBars = shelves
    ? [...shelves.topScored, ...shelves.newest, ...shelves.origins.flatMap(({ bars }) => bars)]
    : [];
  const bars = [...shelfBars, ...barResponses.map(({ bar }) => bar)];
  return [...new Map(bars.map((bar) => [bar.id, bar])).values()];
}
