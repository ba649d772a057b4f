import * as SecureStore from 'expo-secure-store';
import * as WebBrowser from 'expo-web-browser';
import fc from 'fast-check';
import * as NativePasskeys from 'react-native-passkeys';

import { createFakePasskeys } from '../../../dev/fakes/createFakePasskeys.js';
import { createFakeSecureStorage } from '../../../dev/fakes/createFakeSecureStorage.js';
import { createGoogleSignIn } from '../createGoogleSignIn.js';
import { passkeys } from '../passkeys.js';
import { secureStorage } from '../secureStorage.js';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'test.example.nibnote' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: randomFillSync,
    digestStringAsync: async (_algorithm, text) =>
      createHash('sha256').update(text).digest('base64'),
  };
});

afterEach(() => jest.restoreAllMocks());

describe('secureStorage', () => {
  const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';
  const keychain = new Map();

  /** Enforces the key alphabet of SecureStore and the value size of older iOS releases. */
  async function setKeychainEntry(key, value) {
    if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048) throw new Error('Refused');
    keychain.set(key, Buffer.from(value).toString());
  }

  beforeEach(() => {
    keychain.clear();
    SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
    SecureStore.setItemAsync.mockImplementation(setKeychainEntry);
    SecureStore.deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));
  });

  it.each([
    ['real', secureStorage],
    ['fake', createFakeSecureStorage()],
  ])(
    'the %s adapter returns the last value of each key until it is removed',
    async (_name, storage) => {
      const keyArbitrary = fc.oneof(
        fc.constantFrom(FIREBASE_KEY, 'a', 'a.0.0', ':', '_58_'),
        fc.string({ minLength: 1 }),
      );
      const valueArbitrary = fc.string({ unit: 'binary', maxLength: 1500, size: 'max' });

      await fc.assert(
        fc.asyncProperty(fc.array(fc.tuple(keyArbitrary, valueArbitrary)), async (writes) => {
          await Promise.all(writes.map(([key, value]) => storage.setItem(key, value)));
          for (const [key, value] of new Map(writes)) {
            expect(await storage.getItem(key)).toBe(value);
            await storage.removeItem(key);
            expect(await storage.getItem(key)).toBeNull();
          }
          expect(keychain.size).toBe(0);
        }),
        { numRuns: 30 },
      );
    },
  );

  it('keeps the previous value when a write fails halfway', async () => {
    await secureStorage.setItem(FIREBASE_KEY, 'a'.repeat(3000));
    SecureStore.setItemAsync
      .mockImplementationOnce(setKeychainEntry)
      .mockRejectedValueOnce(new Error('Locked'));

    await expect(secureStorage.setItem(FIREBASE_KEY, 'b'.repeat(3000))).rejects.toThrow('Locked');

    expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('a'.repeat(3000));
  });
});

describe('passkeys', () => {
  it.each([
    ['real', passkeys],
    ['fake', createFakePasskeys()],
  ])('the %s adapter reports a device without a passkey', async (_name, adapter) => {
    NativePasskeys.get.mockRejectedValue({ code: 'Passkey Get', message: 'NoCredentials' });
    await expect(adapter.signChallenge({})).rejects.toMatchObject({
      code: 'passkey/no-credential',
    });
  });

  it('passes the options to the native module and returns its credential', async () => {
    NativePasskeys.create.mockImplementation(async ({ challenge }) => ({ id: challenge }));
    expect(await passkeys.createCredential({ challenge: 'abc' })).toEqual({ id: 'abc' });
  });

  it.each([
    { code: 'ERR_USER_CANCELLED', message: 'Der Vorgang wurde abgebrochen.' },
    { code: 'Passkey Get', message: 'UserCancelled' },
  ])('resolves to null for the cancellation $code', async (error) => {
    NativePasskeys.get.mockRejectedValue(error);
    expect(await passkeys.signChallenge({})).toBeNull();
  });

  it.each([
    [{ code: 'ERR_BIOMETRIC', message: 'Biometrics must be enabled' }, 'passkey/no-biometrics'],
    [{ code: 'Passkey Get', message: 'NotConfigured' }, 'passkey/failed'],
  ])('reports %j as %s', async (error, code) => {
    NativePasskeys.get.mockRejectedValue(error);
    await expect(passkeys.signChallenge({})).rejects.toMatchObject({ code });
  });
});

describe('createGoogleSignIn', () => {
  const googleSignIn = createGoogleSignIn('client-id');

  function redirectWith(parameters) {
    WebBrowser.openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
      const state = new URL(url).searchParams.get('state');
      return {
        type: 'success',
        url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}`,
      };
    });
  }

  it('is unavailable without a client id', () => {
    expect(createGoogleSignIn(undefined).isAvailable).toBe(false);
  });

  it('exchanges the code with its PKCE verifier for an ID token', async () => {
    redirectWith({ code: 'the-code' });
    const tokens = { access_token: 'access-token', id_token: 'id-token' };
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json(tokens));

    expect(await googleSignIn.requestIdToken()).toBe('id-token');

    expect(Object.fromEntries(new URLSearchParams(fetchSpy.mock.calls[0][1].body))).toMatchObject({
      client_id: 'client-id',
      code: 'the-code',
      code_verifier: expect.stringMatching(/^\w{43,128}$/),
      redirect_uri: 'test.example.nibnote:/oauthredirect',
    });
  });

  it('resolves to null when the browser is closed', async () => {
    WebBrowser.openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
    expect(await googleSignIn.requestIdToken()).toBeNull();
  });

  it('resolves to null when the user declines', async () => {
    redirectWith({ error: 'access_denied' });
    expect(await googleSignIn.requestIdToken()).toBeNull();
  });

  it.each([{ error: 'invalid_request' }, { code: 'the-code', state: 'other-state' }])(
    'rejects the redirect %j',
    async (parameters) => {
      redirectWith(parameters);
      await expect(googleSignIn.requestIdToken()).rejects.toMatchObject({ code: 'google/failed' });
    },
  );
});
