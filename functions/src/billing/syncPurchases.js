import * as logger from 'firebase-functions/logger';

import { HOUR_MS } from '../../shared/durations.js';
import { consumeRateLimit } from '../firestore/consumeRateLimit.js';
import { isGrantActive, toGrant } from './grants.js';
import { linkPurchase } from './linkPurchase.js';
import { updatePurchase } from './purchaseRepository.js';
import {
  getEntitlementReferences,
  listCallerGrants,
  readEntitlement,
  resolveEntitlement,
} from './readEntitlement.js';
import { ReceiptError } from './ReceiptError.js';
import { recheckPurchase } from './recheckPurchases.js';
import { recordPurchase } from './recordPurchase.js';

/** Each Play receipt spends the project's API quota. A carrier's customers can share an address. */
export const SYNC_RATE_LIMIT = { name: 'receipt verifications', maxCount: 300, windowMs: HOUR_MS };

function getReceiptStatus(purchase, { userId, deviceId }, now) {
  if (purchase.transaction.state === 'pending') return 'pending';
  if (!isGrantActive(toGrant(purchase), now)) return 'inactive';
  if (userId) return purchase.userId === userId ? 'granted' : 'otherAccount';
  return purchase.deviceIds.includes(deviceId) ? 'granted' : 'deviceLimit';
}

async function redeemReceipt(services, caller, receipt, isRestore) {
  try {
    const verified = await services.receiptVerifiers[receipt.store].verifyReceipt(receipt);
    const purchase = await recordPurchase(services, verified, (stored) =>
      linkPurchase(stored, caller, { isRestore }),
    );
    return { status: getReceiptStatus(purchase, caller, services.getNow()) };
  } catch (error) {
    if (!(error instanceof ReceiptError)) throw error;
    logger.warn(`A receipt from store ${receipt.store} is ${error.status}`, error);
    return { status: error.status };
  }
}

async function refreshGrant(services, caller, { purchaseId, needsAccount, isRecheckDue }) {
  if (needsAccount) {
    await updatePurchase(services, purchaseId, (purchase) =>
      linkPurchase(purchase, caller, { isRestore: false }),
    );
  }
  if (isRecheckDue) {
    const snapshot = await services.firestore.collection('purchases').doc(purchaseId).get();
    await recheckPurchase(services, snapshot);
  }
}

/** Attaches the device's ownerless purchases to the account, and rechecks those that are due. */
async function refreshEntitlement(services, caller) {
  const { firestore, getNow } = services;
  const now = getNow();
  const snapshots = await firestore.getAll(...getEntitlementReferences(firestore, caller));
  const staleGrants = listCallerGrants(snapshots)
    .map(({ purchaseId, userId, recheckAt }) => ({
      purchaseId,
      needsAccount: caller.userId !== null && userId === null,
      isRecheckDue: recheckAt !== null && recheckAt <= now.toISOString(),
    }))
    .filter(({ needsAccount, isRecheckDue }) => needsAccount || isRecheckDue);
  if (staleGrants.length === 0) return resolveEntitlement(snapshots, now);

  for (const grant of staleGrants) await refreshGrant(services, caller, grant);
  return readEntitlement(services, caller);
}

export async function syncPurchases(services, caller, { receipts, isRestore }) {
  if (receipts.length > 0) {
    const subject = caller.ipAddress ?? caller.deviceId;
    await consumeRateLimit(services, { ...SYNC_RATE_LIMIT, subject });
  }
  const results = await Promise.all(
    receipts.map((receipt) => redeemReceipt(services, caller, receipt, isRestore)),
  );
  return {
    results,
    entitlement: await refreshEntitlement(services, caller),
    serverTime: services.getNow().toISOString(),
  };
}
