import { onIdTokenChanged, reload, updateCurrentUser } from 'firebase/auth';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { readStoredUser, toSessionUser, writeStoredUser } from '../data/storedUser.js';
import { finishUnconfirmedDeletion } from './accountDeletion.js';
import { subscribeToValue } from './subscribeToValue.js';

const SIGN_OUT_MARKER_NAME = 'isSignOutPending';
const EXPECTED_RELOAD_ERROR_CODES = [
  'auth/network-request-failed',
  'auth/user-disabled',
  'auth/user-token-expired',
];

export const selectUserId = (state) => state.user?.id ?? null;

/**
 * Holds `user` (null for a guest), `hasSessionEnded` (Firebase, not the user, signed them out) and
 * `pendingAction`, which a guest started and the sign-in prompt resumes.
 */
export async function createSessionStore(runtime) {
  const { services, api, stores, deviceStorage, getAccountStorage, onStop } = runtime;
  const { auth, files, secureStorage } = services;
  let firebaseUser = null;
  let pendingTransitionCount = 0;

  function adoptUser(nextFirebaseUser, { hasSessionEnded = false } = {}) {
    firebaseUser = nextFirebaseUser;
    const user = firebaseUser && toSessionUser(firebaseUser);
    if (shallow(user, store.getState().user)) return;
    store.setState({ user, hasSessionEnded });
    writeStoredUser(secureStorage, user).catch(console.warn);
    if (!user) files.removeExports().catch(console.warn);
  }

  function handleAuthChange() {
    const { currentUser } = auth;
    const userId = selectUserId(store.getState());
    if (currentUser) {
      if (currentUser.uid === userId || pendingTransitionCount === 0) adoptUser(currentUser);
    } else if (userId) {
      adoptUser(null, { hasSessionEnded: true });
      finishUnconfirmedDeletion(getAccountStorage(userId)).catch(console.warn);
    }
  }

  /** During a sign-in or sign-out, only that `operation` decides which user the app adopts. */
  async function runTransition(operation) {
    pendingTransitionCount += 1;
    try {
      return await operation();
    } finally {
      pendingTransitionCount -= 1;
    }
  }

  /** Runs a Firebase sign-in call. It cannot be aborted, so a success after `signal` is undone. */
  function signIn(requestCredential, signal) {
    return runTransition(async () => {
      const { user } = await requestCredential();
      if (signal.aborted) {
        await updateCurrentUser(auth, firebaseUser);
        return;
      }
      adoptUser(user);
      // This creates the user document. Profile repeats the call, which makes up for a failure.
      api.call('getAccount', {}, { userId: user.uid }).catch(console.warn);
    });
  }

  /**
   * Firebase queues a sign-out behind its start-up request, which can take 60 s. If the app is
   * closed meanwhile, the marker makes the next launch sign out instead of restoring the user.
   */
  async function endFirebaseSession() {
    await deviceStorage.write({ [SIGN_OUT_MARKER_NAME]: true }).catch(console.warn);
    await auth.signOut();
    await deviceStorage.remove([SIGN_OUT_MARKER_NAME]);
  }

  /** The account's data stays on the device, so unsynced writes are sent at its next sign-in. */
  function signOut() {
    adoptUser(null);
    // Deleting the account can make Firebase end the session just before the user does.
    store.setState({ hasSessionEnded: false });
    return runTransition(endFirebaseSession);
  }

  /** Resolves to `{ userId, idToken }`, or to null for a guest. An expired token is refreshed. */
  async function getCredentials() {
    await authReady;
    return firebaseUser && { userId: firebaseUser.uid, idToken: await firebaseUser.getIdToken() };
  }

  /** Picks up a verified address. Firebase signs out a user who was deleted or revoked. */
  async function refreshUser() {
    if (!firebaseUser) return;
    await reload(firebaseUser).catch((error) => {
      if (!EXPECTED_RELOAD_ERROR_CODES.includes(error.code)) console.warn(error);
    });
  }

  const [storedUser, isSignOutPending] = await Promise.all([
    readStoredUser(secureStorage),
    deviceStorage.read(SIGN_OUT_MARKER_NAME, z.boolean()),
  ]);
  const store = createStore(() => ({
    user: storedUser,
    hasSessionEnded: false,
    pendingAction: null,
    signIn,
    signOut,
    getCredentials,
    refreshUser,
  }));
  if (isSignOutPending) signOut().catch(console.warn);
  else if (auth.currentUser) adoptUser(auth.currentUser);
  const authReady = auth.authStateReady().then(handleAuthChange);

  onStop(onIdTokenChanged(auth, handleAuthChange));
  onStop(subscribeToValue(stores.connectivity, (state) => state.resumeCount, refreshUser));
  return store;
}
