import { z } from 'zod';

import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage.js';
import { createResponseCache } from '../createResponseCache.js';
import { CACHE_SCOPE, createScopedStorage, getAccountScope } from '../createScopedStorage.js';

function createCache() {
  const keyValueStorage = createMemoryStorage();
  return {
    keyValueStorage,
    cache: createResponseCache(createScopedStorage(keyValueStorage, CACHE_SCOPE)),
  };
}

describe('createResponseCache', () => {
  it('evicts the least recently written of 501 entries', async () => {
    const { cache } = createCache();
    await Promise.all(
      Array.from({ length: 501 }, (item, index) => cache.write(`bars/${index}`, index)),
    );
    const values = await cache.readAll('bars/', z.number());
    expect({ count: values.length, oldest: Math.min(...values) }).toEqual({
      count: 500,
      oldest: 1,
    });
  });

  it("leaves an account's records when it is cleared", async () => {
    const { cache, keyValueStorage } = createCache();
    await createScopedStorage(keyValueStorage, getAccountScope('user-1')).write({ note: 'kept' });
    await cache.write('bars/1', 1);
    await cache.clear();
    expect([...keyValueStorage.values.keys()]).toEqual(['v1/account.user-1/note']);
  });

  it('resumes caching after the storage was full', async () => {
    const { cache, keyValueStorage } = createCache();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    keyValueStorage.isFull = true;
    await cache.write('bars/1', 1);
    keyValueStorage.isFull = false;
    await cache.write('bars/2', 2);
    expect(await cache.readAll('bars/', z.number())).toEqual([2]);
  });
});
