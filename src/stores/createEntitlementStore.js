import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { DAY_MS } from '../../functions/shared/durations.js';
import { redeemPurchases } from '../data/redeemPurchases.js';
import { selectUserId } from './createSessionStore.js';
import { subscribeToValue } from './subscribeToValue.js';

const entitlementSchema = z.looseObject({
  isPremium: z.boolean(),
  lifetime: z.boolean(),
  premiumUntil: z.string().nullable(),
  relockAtMs: z.number().nullable(),
  subscription: z.looseObject({ planId: z.string(), store: z.string() }).nullable(),
});

function toState(entitlement) {
  const isCurrent = entitlement?.relockAtMs === null || entitlement?.relockAtMs > Date.now();
  return { entitlement, isPremium: isCurrent && entitlement.isPremium };
}

/** Calls `onExpiry` when the subscription in `store` ends. Returns the function that stops. */
function watchExpiry(store, onExpiry) {
  let timer;
  function scheduleCheck() {
    clearTimeout(timer);
    const { isPremium, entitlement } = store.getState();
    if (!isPremium || entitlement.relockAtMs === null) return;
    const remainingMs = entitlement.relockAtMs - Date.now();
    // setTimeout overflows beyond 24 days.
    timer = setTimeout(remainingMs > 0 ? scheduleCheck : onExpiry, Math.min(remainingMs, DAY_MS));
  }
  scheduleCheck();
  const unsubscribe = store.subscribe(scheduleCheck);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/**
 * Holds the entitlement that the server last reported for the account or guest, and `syncStatus`,
 * the receipt status of that sync. `purchasePlan`, `restorePurchases` and `refreshEntitlement`
 * never reject: they resolve to a receipt status, to a Billing status, or to `offline`,
 * `storeUnavailable`, `unreachable`, or `unconfirmed` for a payment that the server lacks.
 */
export async function createEntitlementStore({ api, services, stores, getAccountStorage, onStop }) {
  const { billing } = services;
  const getUserId = () => selectUserId(stores.session.getState());
  const isOnline = () => stores.connectivity.getState().isOnline;
  const readStoredEntitlement = (userId) =>
    getAccountStorage(userId).read('entitlement', entitlementSchema);
  let lastSync = Promise.resolve();

  async function sendPurchases(purchases, isRestore) {
    const userId = getUserId();
    const { entitlement, status } = await redeemPurchases(api, purchases, { userId, isRestore });
    if (userId === getUserId()) {
      store.setState({ ...toState(entitlement), syncStatus: status });
      getAccountStorage(userId).write({ entitlement }).catch(console.warn);
    }
    return status;
  }

  /** Runs one sync at a time, so that an earlier response never replaces a later one. */
  function syncPurchases(purchases, { isRestore = false } = {}) {
    lastSync = lastSync.then(() => sendPurchases(purchases, isRestore)).catch(() => 'unreachable');
    return lastSync;
  }

  /** An account has its Premium even on a device whose store is unavailable. */
  function listStorePurchases() {
    return billing.entitlements().catch(() => []);
  }

  async function refreshEntitlement() {
    return syncPurchases(await listStorePurchases());
  }

  /** Like `refreshEntitlement`, but a guest who never bought costs no request. */
  async function reconcileEntitlement() {
    const { entitlement } = store.getState();
    store.setState(toState(entitlement));
    const purchases = await listStorePurchases();
    if (getUserId() || entitlement?.isPremium || purchases.length > 0) syncPurchases(purchases);
  }

  async function switchAccount(userId) {
    store.setState({ ...toState(null), syncStatus: null });
    const entitlement = await readStoredEntitlement(userId);
    if (userId !== getUserId()) return;
    if (!store.getState().entitlement) store.setState(toState(entitlement));
    await refreshEntitlement();
  }

  async function purchasePlan(planId) {
    if (!isOnline()) return 'offline';
    const { status, purchase } = await billing.purchase(planId);
    if (status === 'alreadyOwned') return refreshEntitlement();
    if (status === 'unavailable') return 'storeUnavailable';
    if (status !== 'purchased') return status;
    const syncStatus = await syncPurchases([purchase]);
    return ['unreachable', 'unavailable'].includes(syncStatus) ? 'unconfirmed' : syncStatus;
  }

  async function restorePurchases() {
    if (!isOnline()) return 'offline';
    return billing.restore().then(
      (purchases) => (purchases ? syncPurchases(purchases, { isRestore: true }) : 'cancelled'),
      () => 'storeUnavailable',
    );
  }

  const storedEntitlement = await readStoredEntitlement(getUserId());
  const store = createStore(() => ({
    ...toState(storedEntitlement),
    syncStatus: null,
    purchasePlan,
    restorePurchases,
    refreshEntitlement,
  }));

  onStop(billing.subscribe((purchase) => syncPurchases([purchase])));
  onStop(watchExpiry(store, reconcileEntitlement));
  onStop(subscribeToValue(stores.session, selectUserId, switchAccount));
  onStop(subscribeToValue(stores.connectivity, (state) => state.resumeCount, reconcileEntitlement));
  reconcileEntitlement();
  return store;
}
