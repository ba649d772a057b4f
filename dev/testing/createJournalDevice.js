import { randomUUID } from 'node:crypto';

import axios from 'axios';
import { createStore } from 'zustand/vanilla';

import { createApiClient } from '../../src/data/createApiClient.js';
import { createResponseCache } from '../../src/data/createResponseCache.js';
import {
  CACHE_SCOPE,
  createScopedStorage,
  getAccountScope,
} from '../../src/data/createScopedStorage.js';
import { createJournalStore } from '../../src/stores/createJournalStore.js';
import { getBackendUrls } from '../backend/addresses.js';
import { createMemoryStorage } from '../fakes/createMemoryStorage.js';

function toSessionState(user) {
  return { user: user && { id: user.userId, idToken: user.idToken } };
}

/**
 * Runs the journal store with the app's API client and storage, but without screens. `user` comes
 * from `createTestUser`; null is a guest. Setting `device.intercept(send, request)` injects
 * network faults, and `device.exchanges` lists the requests that reached the server.
 */
export async function createJournalDevice({
  user,
  isOnline = true,
  keyValueStorage = createMemoryStorage(),
  apiUrl = getBackendUrls().apiUrl,
}) {
  const session = createStore(() => toSessionState(user));
  const connectivity = createStore(() => ({ isOnline, resumeCount: 0 }));
  const cleanups = [];
  const createStorage = (scope) => createScopedStorage(keyValueStorage, scope);

  function post(callName, input, options) {
    async function send() {
      const response = await axios.post(`${apiUrl}/${callName}`, input, options);
      device.exchanges.push({ callName, input, output: response.data });
      return response;
    }
    return device.intercept(send, { callName, input });
  }

  async function getCredentials() {
    const { user: sessionUser } = session.getState();
    return sessionUser && { userId: sessionUser.id, idToken: sessionUser.idToken };
  }

  const runtime = {
    stores: { session, connectivity },
    getAccountStorage: (userId) => createStorage(getAccountScope(userId)),
    responseCache: createResponseCache(createStorage(CACHE_SCOPE)),
    api: createApiClient({
      http: { post },
      deviceId: randomUUID(),
      isOnline: () => connectivity.getState().isOnline,
      getCredentials,
    }),
    onStop: (cleanup) => cleanups.push(cleanup),
  };

  let store;
  const device = {
    keyValueStorage,
    responseCache: runtime.responseCache,
    exchanges: [],
    intercept: (send) => send(),
    getState: () => store.getState(),
    setUser: (nextUser) => session.setState(toSessionState(nextUser)),
    setOnline(isNowOnline) {
      const resumeCount = connectivity.getState().resumeCount + (isNowOnline ? 1 : 0);
      connectivity.setState({ isOnline: isNowOnline, resumeCount });
    },
    stop: () => Promise.all(cleanups.splice(0).map((cleanup) => cleanup())),
    /** Starts again from storage, and resolves after the first attempt to sync. */
    async restart() {
      await device.stop();
      store = await createJournalStore(runtime);
      await store.getState().sync();
    },
  };
  await device.restart();
  return device;
}
