import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { FREE_SCAN_LIMIT, PREMIUM_SCAN_LIMIT } from '../../functions/shared/limits.js';
import { getLocalDay } from '../../functions/shared/localDay.js';
import { selectUserId } from './createSessionStore.js';
import { subscribeToValue } from './subscribeToValue.js';

const usageSchema = z.object({ day: z.string(), scanCount: z.number() });
const pendingScanSchema = z.object({
  scanId: z.string(),
  barcode: z.string(),
  symbology: z.string().nullable(),
  createdAt: z.string(),
});

function getUtcOffsetMinutes() {
  return -new Date().getTimezoneOffset();
}

function getToday() {
  return getLocalDay(new Date(), getUtcOffsetMinutes());
}

export function getScanLimit(isPremium) {
  return isPremium ? PREMIUM_SCAN_LIMIT : FREE_SCAN_LIMIT;
}

/** Holds today's scan count, as last reported by the server, and the PendingScan. */
export async function createScanStore({ api, stores, deviceStorage, getAccountStorage, onStop }) {
  const getUserId = () => selectUserId(stores.session.getState());

  async function readStoredCount(userId) {
    const usage = await getAccountStorage(userId).read('scanUsage', usageSchema);
    return usage?.day === getToday() ? usage.scanCount : 0;
  }

  /** Calls the API and records the `scanCount` of the response for the account that asked. */
  async function callAndRecordCount(callName, input, options) {
    const userId = getUserId();
    const response = await api.call(
      callName,
      { ...input, utcOffsetMinutes: getUtcOffsetMinutes() },
      options,
    );
    if (userId === getUserId()) {
      const { scanCount } = response;
      store.setState({ scanCount });
      getAccountStorage(userId)
        .write({ scanUsage: { day: getToday(), scanCount } })
        .catch(console.warn);
    }
    return response;
  }

  function refreshScanCount(options) {
    return callAndRecordCount('getScanQuota', {}, options);
  }

  async function lookupBarcode(scan, options) {
    try {
      return await callAndRecordCount('lookupBarcode', scan, options);
    } catch (error) {
      // The server counts a request that reached it, even if the app no longer waits for it.
      if (error.code === 'cancelled') refreshScanCount().catch(console.warn);
      throw error;
    }
  }

  async function reloadStoredCount() {
    store.setState({ scanCount: await readStoredCount(getUserId()) });
  }

  const [scanCount, pendingScan] = await Promise.all([
    readStoredCount(getUserId()),
    deviceStorage.read('pendingScan', pendingScanSchema),
  ]);
  const store = createStore((set) => ({
    scanCount,
    pendingScan,
    lookupBarcode,
    refreshScanCount,
    savePendingScan({ scanId, barcode, symbology }) {
      const scan = { scanId, barcode, symbology, createdAt: new Date().toISOString() };
      set({ pendingScan: scan });
      deviceStorage.write({ pendingScan: scan }).catch(console.warn);
    },
    clearPendingScan() {
      set({ pendingScan: null });
      deviceStorage.remove(['pendingScan']).catch(console.warn);
    },
  }));

  onStop(subscribeToValue(stores.session, selectUserId, reloadStoredCount));
  onStop(subscribeToValue(stores.connectivity, (state) => state.resumeCount, reloadStoredCount));
  return store;
}
