/** Returns the documents that hold the caller's entitlement, for use in one `getAll`. */
export function getEntitlementReferences(firestore, { userId, deviceId }) {
  const deviceReference = firestore.collection('devices').doc(deviceId);
  return userId ? [deviceReference, firestore.collection('users').doc(userId)] : [deviceReference];
}

/** Combines the snapshots of `getEntitlementReferences` at the time `now`. */
export function resolveEntitlement(snapshots, now) {
  const isPremium = snapshots.some(
    (snapshot) => snapshot.get('lifetime') || snapshot.get('premiumUntil') > now.toISOString(),
  );
  return { isPremium };
}

export async function readEntitlement({ firestore, getNow }, caller) {
  const snapshots = await firestore.getAll(...getEntitlementReferences(firestore, caller));
  return resolveEntitlement(snapshots, getNow());
}
