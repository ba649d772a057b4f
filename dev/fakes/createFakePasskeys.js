import { createSoftwareAuthenticator } from './createSoftwareAuthenticator.js';

/** The passkeys adapter over a software authenticator, which forgets its key on a reload. */
export function createFakePasskeys() {
  const authenticator = createSoftwareAuthenticator();
  return {
    platform: 'ios',
    // Hermes has no Web Crypto, so a dev build on a phone hides passkeys.
    isSupported: () => Boolean(globalThis.crypto?.subtle),
    createCredential: authenticator.createCredential,
    async signChallenge(options) {
      if (authenticator.hasCredential()) return authenticator.signChallenge(options);
      const error = new Error('The software authenticator holds no credential');
      throw Object.assign(error, { code: 'passkey/no-credential' });
    },
  };
}
