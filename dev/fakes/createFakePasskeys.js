import { createSoftwareAuthenticator } from './createSoftwareAuthenticator.js';

/** The passkeys adapter over a software authenticator, which forgets its key on a reload. */
export function createFakePasskeys() {
  const authenticator = createSoftwareAuthenticator();
  return {
    platform: 'ios',
    isSupported: () => true,
    createCredential: authenticator.createCredential,
    async signChallenge(options) {
      if (authenticator.hasCredential()) return authenticator.signChallenge(options);
      const error = new Error('The software authenticator holds no credential');
      throw Object.assign(error, { code: 'passkey/no-credential' });
    },
  };
}
