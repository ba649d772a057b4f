import { deviceAdapters } from '../../src/adapters/deviceAdapters.js';
import { createFakeDevice } from '../fakes/createFakeDevice.js';
import { createFakeNetwork } from '../fakes/createFakeNetwork.js';

/** A phone keeps its real adapters, except those that need a store, Google or an HTTPS domain. */
export function createPhoneDevice() {
  const { passkeys, network, ...realAdapters } = deviceAdapters;
  return createFakeDevice({ ...realAdapters, network: createFakeNetwork(network) });
}
