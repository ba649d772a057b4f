/** The server has stored these purchases as paid, so the store need not deliver them again. */
const STORED_STATUSES = ['granted', 'otherAccount', 'deviceLimit', 'inactive'];
/** The reasons for having no Premium, the most useful to the user first. */
const REFUSAL_STATUSES = ['otherAccount', 'deviceLimit', 'pending', 'unavailable', 'rejected'];

function summarizeResults(results, entitlement) {
  if (entitlement.isPremium) return 'granted';
  const statuses = results.map((result) => result.status);
  return REFUSAL_STATUSES.find((status) => statuses.includes(status)) ?? 'inactive';
}

/** Converts `premiumUntil` to the device's clock, which may be wrong. Lifetime gives null. */
function getRelockTimeMs({ isPremium, lifetime, premiumUntil }, serverTime) {
  if (!isPremium || lifetime) return null;
  return Date.now() + Date.parse(premiumUntil) - Date.parse(serverTime);
}

/**
 * Sends StorePurchases to the server and finishes those that it stored. Resolves to the caller's
 * `entitlement`, with `relockAtMs` added, and one receipt `status` that sums up the results.
 */
export async function redeemPurchases(api, purchases, { userId, isRestore }) {
  const receipts = purchases.map((purchase) => purchase.receipt);
  const { results, entitlement, serverTime } = await api.call(
    'syncPurchases',
    { receipts, isRestore },
    { userId },
  );
  // A purchase that fails to finish stays with the store, and the next sync finishes it.
  purchases
    .filter((purchase, index) => STORED_STATUSES.includes(results[index].status))
    .forEach((purchase) => purchase.finish().catch(console.warn));
  return {
    entitlement: { ...entitlement, relockAtMs: getRelockTimeMs(entitlement, serverTime) },
    status: summarizeResults(results, entitlement),
  };
}
