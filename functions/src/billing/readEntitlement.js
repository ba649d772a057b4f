import { findLatestSubscription, isGrantActive, summarizeGrants } from './grants.js';
import { getUserReference } from '../auth/userDocuments.js';
import { getDeviceReference } from './purchaseRepository.js';

/** Returns the documents that hold the caller's entitlement, for use in one `getAll`. */
export function getEntitlementReferences(firestore, { userId, deviceId }) {
  const deviceReference = getDeviceReference(firestore, deviceId);
  return userId ? [deviceReference, getUserReference(firestore, userId)] : [deviceReference];
}

/**
 * Returns the grants that serve the caller, each with its `purchaseId`. A device's grant serves
 * any guest on it, but no account other than the one that owns the purchase.
 */
export function listCallerGrants([deviceSnapshot, userSnapshot]) {
  const grantsByPurchaseId = { ...deviceSnapshot.get('grants'), ...userSnapshot?.get('grants') };
  return Object.entries(grantsByPurchaseId)
    .map(([purchaseId, grant]) => ({ purchaseId, ...grant }))
    .filter(({ userId }) => !userSnapshot || userId === null || userId === userSnapshot.id);
}

function toSubscription({ planId, store, isTrial, willRenew, hasBillingIssue }) {
  return { planId, store, isTrial, willRenew, hasBillingIssue };
}

/** Combines the snapshots of `getEntitlementReferences` at the time `now`. */
export function resolveEntitlement(snapshots, now) {
  const grants = listCallerGrants(snapshots);
  const activeGrants = grants.filter((grant) => isGrantActive(grant, now));
  const subscription = findLatestSubscription(activeGrants);
  const { lifetime, premiumUntil, trialUsed } = summarizeGrants(grants);
  return {
    isPremium: activeGrants.length > 0,
    lifetime,
    premiumUntil,
    trialUsed: trialUsed || snapshots[1]?.get('trialUsed') === true,
    subscription: subscription && toSubscription(subscription),
  };
}

export async function readEntitlement({ firestore, getNow }, caller) {
  const snapshots = await firestore.getAll(...getEntitlementReferences(firestore, caller));
  return resolveEntitlement(snapshots, getNow());
}
