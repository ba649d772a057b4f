import { z } from 'zod';

import { parseEnvironment } from '../../shared/parseEnvironment.js';
import { ReceiptError } from '../billing/ReceiptError.js';
import { createPlayVerifier } from './createPlayVerifier.js';

const PLAY_API_URL = 'https://androidpublisher.googleapis.com';
const PLAY_OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const appStoreSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.coerce.number().int().positive(),
  APPLE_ROOT_CERTIFICATES: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.base64())),
});
const playSchema = z.object({ ANDROID_PACKAGE_NAME: z.string() });

async function loadAppStoreVerifier(environment) {
  const settings = parseEnvironment(appStoreSchema, environment);
  const { createAppStoreVerifier } = await import('./createAppStoreVerifier.js');
  return createAppStoreVerifier({
    rootCertificates: settings.APPLE_ROOT_CERTIFICATES.map((text) => Buffer.from(text, 'base64')),
    bundleId: settings.APPLE_BUNDLE_ID,
    appId: settings.APPLE_APP_ID,
    enableOnlineChecks: true,
  });
}

async function loadPlayVerifier(environment) {
  const settings = parseEnvironment(playSchema, environment);
  const { GoogleAuth } = await import('google-auth-library');
  const googleAuth = new GoogleAuth({ scopes: PLAY_OAUTH_SCOPE });
  return createPlayVerifier({
    apiUrl: PLAY_API_URL,
    packageName: settings.ANDROID_PACKAGE_NAME,
    getAccessToken: () => googleAuth.getAccessToken(),
    getNow: () => new Date(),
  });
}

/**
 * Defers `loadVerifier` to the first use, which keeps its library out of every cold start. A store
 * without valid configuration is unavailable, and the rest of the API still works.
 */
function createLazyVerifier(loadVerifier) {
  let verifierPromise;
  function getVerifier() {
    verifierPromise ??= loadVerifier().catch((error) => {
      throw new ReceiptError('unavailable', error.message, { cause: error });
    });
    return verifierPromise;
  }
  return {
    verifyReceipt: async (receipt) => (await getVerifier()).verifyReceipt(receipt),
    verifyNotification: async (payload) => (await getVerifier()).verifyNotification(payload),
  };
}

export function createBillingAdapters(environment) {
  return {
    receiptVerifiers: {
      appStore: createLazyVerifier(() => loadAppStoreVerifier(environment)),
      play: createLazyVerifier(() => loadPlayVerifier(environment)),
    },
  };
}
