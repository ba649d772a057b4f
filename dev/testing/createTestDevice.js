import { createScopedStorage, DEVICE_SCOPE } from '../../src/data/createScopedStorage.js';
import { loadDeviceId } from '../../src/data/loadDeviceId.js';
import { createFakeDevice } from '../fakes/createFakeDevice.js';
import { createApiCaller } from './createApiCaller.js';

/** Returns a fake device past the Welcome screen. Its `guest` calls the API with the device's id. */
export async function createTestDevice(overrides) {
  const device = createFakeDevice(overrides);
  await createScopedStorage(device.keyValueStorage, DEVICE_SCOPE).write({ hasSeenWelcome: true });
  return { ...device, guest: createApiCaller({ deviceId: await loadDeviceId(device) }) };
}
