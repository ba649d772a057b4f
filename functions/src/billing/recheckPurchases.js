import * as logger from 'firebase-functions/logger';

import { DAY_MS, HOUR_MS } from '../../shared/durations.js';
import { isGrantActive, toGrant } from './grants.js';
import { updatePurchase } from './purchaseRepository.js';
import { ReceiptError } from './ReceiptError.js';
import { recordPurchase } from './recordPurchase.js';

const BATCH_SIZE = 20;
const MAX_BATCH_COUNT = 100;

/** Play rejects a token 60 days after its expiry. Any other failure changes no entitlement. */
function postponeRecheck(purchase, { status }, now) {
  if (status === 'rejected' && !isGrantActive(toGrant(purchase), now)) {
    return { ...purchase, recheckAt: null };
  }
  const delayMs = status === 'rejected' ? DAY_MS : HOUR_MS;
  return { ...purchase, recheckAt: new Date(now.getTime() + delayMs).toISOString() };
}

/** Asks the store for the current state of a stored purchase, and resolves to whether it answered. */
export async function recheckPurchase(services, purchaseSnapshot) {
  const { store, receipt } = purchaseSnapshot.data();
  try {
    await recordPurchase(services, await services.receiptVerifiers[store].verifyReceipt(receipt));
    return true;
  } catch (error) {
    if (!(error instanceof ReceiptError)) throw error;
    logger.warn(`The recheck of purchase ${purchaseSnapshot.id} failed`, error);
    await updatePurchase(services, purchaseSnapshot.id, (purchase) =>
      postponeRecheck(purchase, error, services.getNow()),
    );
    return error.status === 'rejected';
  }
}

/** Finds the renewals, expiries and refunds of Play purchases, which send no notification. */
export async function recheckDuePurchases(services) {
  const dueQuery = services.firestore
    .collection('purchases')
    .where('recheckAt', '<=', services.getNow().toISOString())
    .limit(BATCH_SIZE);

  for (let batchCount = 0; batchCount < MAX_BATCH_COUNT; batchCount += 1) {
    const { docs } = await dueQuery.get();
    const answers = await Promise.all(docs.map((snapshot) => recheckPurchase(services, snapshot)));
    if (!answers.includes(true)) return;
  }
}
