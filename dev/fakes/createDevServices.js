import { createHttpClient } from '../../src/adapters/createHttpClient.js';
import { createMediaStore } from '../../src/adapters/createMediaStore.js';
import { createEmulatorAuth } from './createEmulatorAuth.js';

/** Returns the `services` of one launch of the app on `device`, connected to the emulators. */
export function createDevServices(device, { apiUrl, authEmulatorUrl }) {
  return {
    createMediaStore,
    ...device,
    apiUrl,
    http: device.httpFaults.install(createHttpClient(apiUrl)),
    auth: createEmulatorAuth({ authEmulatorUrl, secureStorage: device.secureStorage }),
  };
}
