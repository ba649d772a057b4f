import { DAY_MS } from '../../functions/shared/durations.js';
import { findPlan } from '../../functions/shared/plans.js';

const TOKEN_PREFIX = 'fake:';
const PERIOD_MS_BY_PLAN_ID = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** Returns a receipt that only the dev backend accepts. `fields` override its transaction's. */
export function createFakeReceipt({ purchaseKey, planId = 'monthly', ...fields }) {
  const { productId, isSubscription } = findPlan(planId);
  const now = new Date();
  const transaction = {
    planId,
    state: 'purchased',
    expiresAt: isSubscription
      ? new Date(now.getTime() + PERIOD_MS_BY_PLAN_ID[planId]).toISOString()
      : null,
    isTrial: false,
    purchasedAt: now.toISOString(),
    observedAt: now.toISOString(),
    ...fields,
  };
  const token = `${TOKEN_PREFIX}${JSON.stringify({ purchaseKey, transaction })}`;
  return { store: 'appStore', productId, token };
}

/** Returns the `purchaseKey` and `transaction` of a fake receipt, or null for any other receipt. */
export function decodeFakeReceipt({ token }) {
  return token.startsWith(TOKEN_PREFIX) ? JSON.parse(token.slice(TOKEN_PREFIX.length)) : null;
}
