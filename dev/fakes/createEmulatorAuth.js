import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';

import { PROJECT_ID } from '../backend/addresses.js';

let appCount = 0;

export function createEmulatorAuth({ authEmulatorUrl }) {
  appCount += 1;
  const auth = initializeAuth(
    initializeApp({ apiKey: 'dev', projectId: PROJECT_ID }, `dev-${appCount}`),
  );
  connectAuthEmulator(auth, authEmulatorUrl, { disableWarnings: true });
  return auth;
}
