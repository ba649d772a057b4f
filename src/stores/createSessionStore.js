import { onIdTokenChanged } from 'firebase/auth';
import { createStore } from 'zustand/vanilla';

export const selectUserId = (state) => state.user?.id ?? null;

export async function createSessionStore({ services, onStop }) {
  const { auth } = services;
  const store = createStore(() => ({
    user: null,

    /** Resolves to `{ userId, idToken }`, or to null for a guest. */
    async getCredentials() {
      await auth.authStateReady();
      const { currentUser } = auth;
      return currentUser && { userId: currentUser.uid, idToken: await currentUser.getIdToken() };
    },
  }));

  onStop(
    onIdTokenChanged(auth, (firebaseUser) =>
      store.setState({ user: firebaseUser && { id: firebaseUser.uid, email: firebaseUser.email } }),
    ),
  );
  return store;
}
