import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
} from 'firebase/auth';
import { Platform } from 'react-native';

import { PROJECT_ID } from '../backend/addresses.js';

let appCount = 0;

/** Firebase's storage keys contain the app name, which differs for each launch within a test. */
function omitAppName(storage, appName) {
  const toSharedKey = (key) => key.replace(appName, '[DEFAULT]');
  return {
    getItem: (key) => storage.getItem(toSharedKey(key)),
    setItem: (key, value) => storage.setItem(toSharedKey(key), value),
    removeItem: (key) => storage.removeItem(toSharedKey(key)),
  };
}

/** Returns a Firebase Auth instance that talks to the emulator and persists on the device. */
export function createEmulatorAuth({ authEmulatorUrl, secureStorage }) {
  appCount += 1;
  const app = initializeApp({ apiKey: 'dev', projectId: PROJECT_ID }, `dev-${appCount}`);
  const persistence =
    Platform.OS === 'web'
      ? browserLocalPersistence
      : getReactNativePersistence(omitAppName(secureStorage, app.name));
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, authEmulatorUrl, { disableWarnings: true });
  return auth;
}
