import { FREE_SCAN_LIMIT, PREMIUM_SCAN_LIMIT } from '../../shared/limits.js';
import { getLocalDay } from '../../shared/localDay.js';
import { getEntitlementReferences, resolveEntitlement } from '../billing/readEntitlement.js';

export function getUserOrDeviceId({ userId, deviceId }) {
  return userId ?? deviceId;
}

/**
 * Reads the caller's counter for the local day, their entitlement and `otherReferences` in one
 * round trip. The counter lists the counted scan ids, which makes a retried scan idempotent.
 */
export async function readScanQuota(services, caller, utcOffsetMinutes, otherReferences = []) {
  const { firestore, getNow } = services;
  const now = getNow();
  const counterId = `${getUserOrDeviceId(caller)}_${getLocalDay(now, utcOffsetMinutes)}`;

  const [counterSnapshot, ...snapshots] = await firestore.getAll(
    firestore.collection('scanQuotas').doc(counterId),
    ...otherReferences,
    ...getEntitlementReferences(firestore, caller),
  );
  const entitlement = resolveEntitlement(snapshots.slice(otherReferences.length), now);
  return {
    counterSnapshot,
    countedScanKeys: counterSnapshot.get('scanKeys') ?? [],
    scanLimit: entitlement.isPremium ? PREMIUM_SCAN_LIMIT : FREE_SCAN_LIMIT,
    entitlement,
    otherSnapshots: snapshots.slice(0, otherReferences.length),
  };
}

export async function getScanQuota(services, caller, { utcOffsetMinutes }) {
  const { countedScanKeys, scanLimit } = await readScanQuota(services, caller, utcOffsetMinutes);
  return { scanCount: countedScanKeys.length, scanLimit };
}
