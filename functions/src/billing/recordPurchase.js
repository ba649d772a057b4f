import { createPurchaseId, updatePurchase } from './purchaseRepository.js';

/**
 * What a receipt verifier (`services.receiptVerifiers[store].verifyReceipt(receipt)`) resolves to.
 * It rejects with a ReceiptError. Times are ISO strings.
 *
 * @typedef {object} VerifiedPurchase
 * @property {'appStore' | 'play'} store
 * @property {string} purchaseKey Identifies the purchase across renewals.
 * @property {object} transaction `planId`, `state` (purchased, pending or revoked), `expiresAt`,
 *   `isTrial`, `purchasedAt` and `observedAt`, the time at which the store stated these facts.
 * @property {object} [renewal] `willRenew`, `hasBillingIssue`, `graceUntil` and `observedAt`.
 * @property {string} [replacedPurchaseKey] The purchase that this one replaces.
 * @property {object} [receipt] The receipt to verify again at `recheckAt`.
 * @property {string} [recheckAt]
 */

/**
 * A signed transaction stays valid after a refund and notifications arrive in any order, so the
 * latest billing period wins, and within a period the store's latest statement.
 */
function selectLatestTransaction(stored, received) {
  if (!stored) return received;
  if (stored.purchasedAt !== received.purchasedAt) {
    return received.purchasedAt > stored.purchasedAt ? received : stored;
  }
  return received.observedAt > stored.observedAt ? received : stored;
}

function selectLatestRenewal(stored, received) {
  if (!stored || !received) return received ?? stored;
  return received.observedAt > stored.observedAt ? received : stored;
}

function mergeVerifiedPurchase(purchase, verified) {
  return {
    ...purchase,
    store: verified.store,
    transaction: selectLatestTransaction(purchase.transaction, verified.transaction),
    renewal: selectLatestRenewal(purchase.renewal, verified.renewal),
    trialUsed: purchase.trialUsed || verified.transaction.isTrial,
    receipt: verified.receipt ?? null,
    recheckAt: verified.recheckAt ?? null,
  };
}

/** Stores a VerifiedPurchase, applies `updateHolders` in the same commit and returns the result. */
export async function recordPurchase(services, verified, updateHolders = (purchase) => purchase) {
  const { store, purchaseKey, replacedPurchaseKey } = verified;
  const purchase = await updatePurchase(services, createPurchaseId(store, purchaseKey), (stored) =>
    updateHolders(mergeVerifiedPurchase(stored, verified)),
  );
  if (replacedPurchaseKey) {
    await updatePurchase(services, createPurchaseId(store, replacedPurchaseKey), (replaced) => ({
      ...replaced,
      isReplaced: true,
      recheckAt: null,
    }));
  }
  return purchase;
}
