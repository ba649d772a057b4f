import { createSoftwareAuthenticator } from '../fakes/createSoftwareAuthenticator.js';

/** Adds a passkey to the account of an API `caller`, and returns it with its `authenticator`. */
export async function registerPasskey(caller, authenticator = createSoftwareAuthenticator()) {
  const { challengeId, options } = await caller.call('startPasskeyRegistration');
  const credential = await authenticator.createCredential(options);
  const input = { challengeId, credential, name: 'Test phone' };
  const { passkey } = await caller.call('finishPasskeyRegistration', input);
  return { passkey, authenticator };
}
