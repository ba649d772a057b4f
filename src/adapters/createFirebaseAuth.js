import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';

export function createFirebaseAuth(firebaseConfig, secureStorage) {
  return initializeAuth(initializeApp(firebaseConfig), {
    persistence: getReactNativePersistence(secureStorage),
  });
}
