/** Signs in as `email`. The Auth emulator accepts a token's claims as JSON in place of the token. */
export function createFakeGoogleSignIn({ email = 'google-user@example.test' } = {}) {
  return {
    isAvailable: true,
    requestIdToken: async () => JSON.stringify({ sub: email, email, email_verified: true }),
  };
}
