import jwt from 'jsonwebtoken';

import { createSoftwareAuthenticator } from '../../../../dev/fakes/createSoftwareAuthenticator.js';
import { createApiCaller } from '../../../../dev/testing/createApiCaller.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { registerPasskey } from '../../../../dev/testing/registerPasskey.js';
import { startApiServer } from '../../../../dev/testing/startApiServer.js';
import { MINUTE_MS } from '../../../shared/durations.js';
import { MAX_PASSKEY_COUNT } from '../../../shared/schemas/authSchemas.js';

const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;

let server;
let guest;
let user;

beforeAll(async () => {
  server = await startApiServer();
});
beforeEach(async () => {
  guest = createApiCaller({ apiUrl: server.apiUrl });
  user = await createTestUser({ apiUrl: server.apiUrl });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.stop());

/** Returns the body of a finishPasskeySignIn request. */
async function signNewChallenge(authenticator) {
  const { challengeId, options } = await guest.call('startPasskeySignIn');
  return { challengeId, credential: await authenticator.signChallenge(options) };
}

async function sendAssertion(assertion) {
  const { body } = await guest.send('finishPasskeySignIn', assertion);
  return body.error?.reason ?? jwt.decode(body.customToken).uid;
}

describe('passkey sign-in', () => {
  it.each([
    ['iOS', undefined],
    ['Android', ANDROID_ORIGIN],
  ])('opens the account on %s', async (platform, origin) => {
    const { authenticator } = await registerPasskey(user, createSoftwareAuthenticator({ origin }));
    expect(await sendAssertion(await signNewChallenge(authenticator))).toBe(user.userId);
    const { account } = await user.call('getAccount');
    expect(account.passkeys).toMatchObject([{ lastUsedAt: expect.any(String) }]);
  });

  it('accepts an assertion once among parallel requests', async () => {
    const { authenticator } = await registerPasskey(user);
    const assertion = await signNewChallenge(authenticator);
    const outcomes = await Promise.all([1, 2, 3].map(() => sendAssertion(assertion)));
    expect(outcomes.filter((outcome) => outcome === user.userId)).toHaveLength(1);
  });

  it('refuses an expired challenge', async () => {
    const { authenticator } = await registerPasskey(user);
    const assertion = await signNewChallenge(authenticator);
    jest.spyOn(server.services, 'getNow').mockReturnValue(new Date(Date.now() + 6 * MINUTE_MS));
    expect(await sendAssertion(assertion)).toBe('passkey_rejected');
  });

  it('refuses the signature of another challenge', async () => {
    const { authenticator } = await registerPasskey(user);
    const assertion = await signNewChallenge(authenticator);
    const { credential } = await signNewChallenge(authenticator);
    assertion.credential.response.signature = credential.response.signature;
    expect(await sendAssertion(assertion)).toBe('passkey_rejected');
  });

  it.each([
    ['another user', async () => (await createTestUser()).userId],
    ['a document path', async () => 'users/a/b'],
  ])('refuses a user handle that names %s', async (description, getUserId) => {
    const { authenticator } = await registerPasskey(user);
    const assertion = await signNewChallenge(authenticator);
    assertion.credential.response.userHandle = Buffer.from(await getUserId()).toString('base64url');
    expect(await sendAssertion(assertion)).toBe('passkey_unknown');
  });

  it('refuses a removed passkey', async () => {
    const { authenticator, passkey } = await registerPasskey(user);
    await user.call('deletePasskey', { passkeyId: passkey.id });
    expect(await sendAssertion(await signNewChallenge(authenticator))).toBe('passkey_unknown');
  });

  it('refuses the passkey of a user who was deleted in the Firebase console', async () => {
    const { authenticator } = await registerPasskey(user);
    await server.services.auth.deleteUser(user.userId);
    expect(await sendAssertion(await signNewChallenge(authenticator))).toBe('passkey_unknown');
  });

  it('is refused and hidden without configuration', async () => {
    jest.replaceProperty(server.services, 'passkeyConfig', null);
    expect((await guest.send('startPasskeySignIn')).status).toBe(404);
    expect(await guest.call('getSignInMethods')).toMatchObject({ passkeyPlatforms: [] });
  });
});

describe('passkey registration', () => {
  it.each([
    ['another origin', { origin: 'https://other.example.test' }],
    ['no user verification', { verifiesUser: false }],
  ])('refuses an authenticator with %s', async (description, options) => {
    const registration = registerPasskey(user, createSoftwareAuthenticator(options));
    await expect(registration).rejects.toThrow('400: credential is invalid');
  });

  it('requires a verified e-mail address', async () => {
    await server.services.auth.updateUser(user.userId, { emailVerified: false });
    await expect(registerPasskey(user)).rejects.toThrow('403');
  });

  it("refuses another user's challenge", async () => {
    const { challengeId, options } = await user.call('startPasskeyRegistration');
    const credential = await createSoftwareAuthenticator().createCredential(options);
    const otherUser = await createTestUser({ apiUrl: server.apiUrl });
    const input = { challengeId, credential, name: 'Phone' };
    expect((await otherUser.send('finishPasskeyRegistration', input)).status).toBe(400);
  });

  it('stops at the limit', async () => {
    await Promise.all(Array.from({ length: MAX_PASSKEY_COUNT }, () => registerPasskey(user)));
    await expect(registerPasskey(user)).rejects.toThrow('409');
  });
});
