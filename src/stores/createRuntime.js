import { QueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '../../functions/shared/durations.js';
import { createApiClient } from '../data/createApiClient.js';
import { createResponseCache } from '../data/createResponseCache.js';
import {
  CACHE_SCOPE,
  createScopedStorage,
  DEVICE_SCOPE,
  getAccountScope,
} from '../data/createScopedStorage.js';
import { loadDeviceId } from '../data/loadDeviceId.js';
import { createConnectivityStore } from './createConnectivityStore.js';
import { createEntitlementStore } from './createEntitlementStore.js';
import { createJournalStore } from './createJournalStore.js';
import { createPreferencesStore } from './createPreferencesStore.js';
import { createScanStore } from './createScanStore.js';
import { createSessionStore } from './createSessionStore.js';
import { createSubmissionStore } from './createSubmissionStore.js';
import { subscribeToValue } from './subscribeToValue.js';

function createQueryClient({ stores, onStop }) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The API client reports the offline state as an error, and screens offer Retry.
      queries: { networkMode: 'always', retry: false, staleTime: 5 * MINUTE_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const refetchStaleQueries = () =>
    queryClient.refetchQueries({
      type: 'active',
      predicate: (query) => query.isStale() || query.state.status === 'error',
    });
  onStop(subscribeToValue(stores.connectivity, (state) => state.resumeCount, refetchStaleQueries));
  onStop(() => queryClient.clear());
  return queryClient;
}

/**
 * Creates the API client, the caches and the stores of one app launch from `services`. It reads
 * only device storage, so the first screen never waits for the network.
 */
export async function createRuntime(services) {
  const cleanups = [];
  const stores = {};
  const createStorage = (scope) => createScopedStorage(services.keyValueStorage, scope);
  const runtime = {
    services,
    stores,
    deviceStorage: createStorage(DEVICE_SCOPE),
    getAccountStorage: (userId) => createStorage(getAccountScope(userId)),
    responseCache: createResponseCache(createStorage(CACHE_SCOPE)),
    api: createApiClient({
      http: services.http,
      deviceId: await loadDeviceId(services),
      isOnline: () => stores.connectivity.getState().isOnline,
      getCredentials: () => stores.session.getState().getCredentials(),
      onUnauthenticated: () => stores.session.getState().refreshUser(),
    }),
    onStop: (cleanup) => cleanups.unshift(cleanup),
    stop: () => cleanups.splice(0).forEach((cleanup) => cleanup()),
  };

  // A store may use the stores created before it.
  stores.connectivity = createConnectivityStore(runtime);
  runtime.queryClient = createQueryClient(runtime);
  stores.preferences = await createPreferencesStore(runtime);
  stores.session = await createSessionStore(runtime);
  stores.entitlement = await createEntitlementStore(runtime);
  stores.scan = await createScanStore(runtime);
  stores.journal = await createJournalStore(runtime);
  stores.submission = await createSubmissionStore(runtime);
  return runtime;
}
