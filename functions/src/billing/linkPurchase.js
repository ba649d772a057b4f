export const MAX_DEVICE_COUNT = 5;

function linkDevice(deviceIds, deviceId, isRestore) {
  if (deviceIds.includes(deviceId)) return deviceIds;
  if (deviceIds.length >= MAX_DEVICE_COUNT && !isRestore) return deviceIds;
  return [...deviceIds, deviceId].slice(-MAX_DEVICE_COUNT);
}

/**
 * Returns `purchase` linked to the caller's device and account. Only a restore takes it from
 * another holder: from its account, or from its oldest device when it has the maximum.
 */
export function linkPurchase(purchase, caller, { isRestore }) {
  const userId = isRestore
    ? (caller.userId ?? purchase.userId)
    : (purchase.userId ?? caller.userId);
  return {
    ...purchase,
    userId,
    deviceIds: linkDevice(purchase.deviceIds, caller.deviceId, isRestore),
  };
}
