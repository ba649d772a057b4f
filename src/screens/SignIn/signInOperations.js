import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

function signIn({ stores, services }, signal, requestCredential) {
  return stores.session.getState().signIn(() => requestCredential(services.auth), signal);
}

export function signInWithPassword(runtime, { email, password }, signal) {
  return signIn(runtime, signal, (auth) => signInWithEmailAndPassword(auth, email, password));
}

export function createPasswordAccount(runtime, { email, password }, signal) {
  return signIn(runtime, signal, async (auth) => {
    const credential = await createUserWithEmailAndPassword(auth, email, password);
    // The account works without verification, and Profile offers to send the link again.
    sendEmailVerification(credential.user).catch(console.warn);
    return credential;
  });
}

/** Resolves for an unknown address too, so that the screen reveals no account. */
export async function requestPasswordReset({ services }, email) {
  try {
    await sendPasswordResetEmail(services.auth, email);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

export async function signInWithGoogle(runtime, signal) {
  const idToken = await runtime.services.googleSignIn.requestIdToken();
  if (!idToken || signal.aborted) return;
  const credential = GoogleAuthProvider.credential(idToken);
  await signIn(runtime, signal, (auth) => signInWithCredential(auth, credential));
}

/** `recipient` is `{ email }` or `{ phoneNumber }`. Resolves to `{ challengeId }`. */
export function requestCode({ api }, recipient, signal) {
  return api.call('requestSignInCode', recipient, { signal, isPublic: true });
}

export async function signInWithCode(runtime, attempt, signal) {
  const options = { signal, isPublic: true };
  const response = await runtime.api.call('verifySignInCode', attempt, options);
  await signIn(runtime, signal, (auth) => signInWithCustomToken(auth, response.customToken));
  if (response.wasPasswordRemoved) {
    const text = 'For your safety, the old password was removed. You can set one in Profile.';
    runtime.services.snackbar.show({ text });
  }
}

export async function signInWithPasskey(runtime, signal) {
  const callApi = (name, input) => runtime.api.call(name, input, { signal, isPublic: true });
  const { challengeId, options } = await callApi('startPasskeySignIn');
  const credential = await runtime.services.passkeys.signChallenge(options);
  if (!credential || signal.aborted) return;
  const { customToken } = await callApi('finishPasskeySignIn', { challengeId, credential });
  await signIn(runtime, signal, (auth) => signInWithCustomToken(auth, customToken));
}
