import { randomUUID } from 'node:crypto';

import { createFakeReceipt } from '../billing/fakeReceipts.js';

/**
 * Buys Premium for an API caller's device and account, and resolves to the receipt. `fields` are
 * those of `createFakeReceipt`. The default plan is lifetime, which holds at any test clock.
 */
export async function grantPremium(caller, fields) {
  const receipt = createFakeReceipt({ purchaseKey: randomUUID(), planId: 'lifetime', ...fields });
  await caller.call('syncPurchases', { receipts: [receipt] });
  return receipt;
}
