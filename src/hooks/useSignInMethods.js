import { z } from 'zod';

import { useApiQuery } from './useApiQuery.js';
import { useServices } from './useRuntime.js';

const CACHE_ENTRY = {
  name: 'signInMethods',
  schema: z.object({ hasPhoneCodes: z.boolean(), passkeyPlatforms: z.array(z.string()) }),
};

/** Returns which of the optional sign-in methods are configured for this platform. */
export function useSignInMethods() {
  const { googleSignIn, passkeys } = useServices();
  const { data } = useApiQuery('getSignInMethods', {}, { isPublic: true, cacheEntry: CACHE_ENTRY });
  return {
    hasGoogle: googleSignIn.isAvailable,
    hasPhoneCodes: data?.hasPhoneCodes ?? false,
    hasPasskeys:
      Boolean(data?.passkeyPlatforms.includes(passkeys.platform)) && passkeys.isSupported(),
  };
}
