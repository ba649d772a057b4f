import { getBackendUrls, getPublicHost } from './addresses.js';

/** Returns the variables for running the Expo CLI on the dev entry point without Expo's services. */
export function getExpoEnvironment() {
  const { apiUrl, authEmulatorUrl } = getBackendUrls();
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: getPublicHost(),
    EXPO_PUBLIC_DEV_API_URL: apiUrl,
    EXPO_PUBLIC_DEV_AUTH_EMULATOR_URL: authEmulatorUrl,
  };
}
