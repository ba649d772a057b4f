import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

function createGoogleError(cause) {
  const error = new Error(`Google sign-in failed: ${cause.message}`, { cause });
  return Object.assign(error, { code: 'google/failed' });
}

/**
 * `requestIdToken()` runs the authorization code flow with PKCE in the system browser and resolves
 * to Google's ID token, or to null when the user cancels. `isAvailable` is false without the
 * platform's OAuth `clientId`.
 */
export function createGoogleSignIn(clientId) {
  const redirectUri = `${applicationId}:/oauthredirect`;

  async function runAuthorizationFlow() {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email'],
      prompt: 'select_account',
    });
    const result = await request.promptAsync(discovery);
    if (result.type === 'error' && result.error.code !== 'access_denied') throw result.error;
    if (result.type !== 'success') return null;

    const extraParams = { code_verifier: request.codeVerifier };
    const exchange = { clientId, redirectUri, code: result.params.code, extraParams };
    return (await exchangeCodeAsync(exchange, discovery)).idToken;
  }

  return {
    isAvailable: Boolean(clientId),
    requestIdToken: () =>
      runAuthorizationFlow().catch((cause) => Promise.reject(createGoogleError(cause))),
  };
}
