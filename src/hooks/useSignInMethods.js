import { z } from 'zod';

import { useApiQuery } from './useApiQuery.js';
import { useServices } from './useRuntime.js';

const CACHE_ENTRY = {
  name: 'signInMethods',
  schema: z.object({ hasPhoneCodes: z.boolean(), passkeyPlatforms: z.array(z.string()) }),
};

/**
 * Returns which of the optional sign-in methods are configured for this platform. The
 * server decides on phone codes and passkeys, so both are off while `hasLoadFailed`.
 */
export function useSignInMethods() {
  const { googleSignIn, passkeys } = useServices();
  const { data, error, refetch } = useApiQuery(
    'getSignInMethods',
    {},
    { isPublic: true, cacheEntry: CACHE_ENTRY },
  );
  return {
    hasLoadFailed: Boolean(error) && !data,
    reload: () => refetch(),
    hasGoogle: googleSignIn.isAvailable,
    hasPhoneCodes: data?.hasPhoneCodes ?? false,
    hasPasskeys:
      Boolean(data?.passkeyPlatforms.includes(passkeys.platform)) && passkeys.isSupported(),
  };
}
