import { initializeApp } from 'firebase/app';
import { browserSessionPersistence, initializeAuth } from 'firebase/auth';

/** A curator's session ends when the tab closes. */
export function createAuth(apiKey) {
  return initializeAuth(initializeApp({ apiKey }), { persistence: browserSessionPersistence });
}
