import { randomUUID } from 'node:crypto';

import { getBackendUrls, PROJECT_ID } from '../backend/addresses.js';
import { createApiCaller } from './createApiCaller.js';

/** Calls the Auth emulator's REST API, which accepts "owner" as an administrator's token. */
async function callAuthEmulator(path, body) {
  const { authEmulatorUrl } = getBackendUrls();
  const response = await fetch(`${authEmulatorUrl}/identitytoolkit.googleapis.com/v1/${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: 'Bearer owner' },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${path} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

export async function fetchIdToken({ email, password }) {
  const body = { email, password, returnSecureToken: true };
  return (await callAuthEmulator('accounts:signInWithPassword?key=test', body)).idToken;
}

/**
 * Creates an account and returns its `userId`, `email`, `password` and `idToken`, with the
 * functions of an API caller that is signed in to it.
 */
export async function createTestUser({
  isCurator = false,
  isEmailVerified = true,
  ...options
} = {}) {
  const credentials = { email: `${randomUUID()}@example.test`, password: randomUUID() };
  const { localId } = await callAuthEmulator(`projects/${PROJECT_ID}/accounts`, {
    ...credentials,
    emailVerified: isEmailVerified,
  });
  if (isCurator) {
    await callAuthEmulator(`projects/${PROJECT_ID}/accounts:update`, {
      localId,
      customAttributes: JSON.stringify({ curator: true }),
    });
  }
  const idToken = await fetchIdToken(credentials);
  return { userId: localId, ...credentials, idToken, ...createApiCaller({ ...options, idToken }) };
}
