import { DAY_MS, HOUR_MS } from '../../shared/durations.js';
import { findPlanByProductId } from '../../shared/plans.js';
import { ReceiptError } from '../billing/ReceiptError.js';

const RECHECK_INTERVAL_MS = DAY_MS;
/** A renewal can show some time after the expiry. */
const RENEWAL_RECHECK_INTERVAL_MS = HOUR_MS;

const PRODUCT_STATES = ['purchased', 'revoked', 'pending'];
const ENTITLED_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const UNPAID_STATES = ['PENDING', 'PENDING_PURCHASE_CANCELED'];
const FINAL_STATES = ['EXPIRED', 'PENDING_PURCHASE_CANCELED'];

function toIsoTime(time) {
  return time === undefined ? null : new Date(time).toISOString();
}

function getTransactionState(subscriptionState) {
  if (subscriptionState === 'PENDING') return 'pending';
  return ENTITLED_STATES.includes(subscriptionState) ? 'purchased' : 'revoked';
}

function getSubscriptionRecheckTime(subscriptionState, expiresAt, now) {
  if (FINAL_STATES.includes(subscriptionState)) return null;
  if (!ENTITLED_STATES.includes(subscriptionState)) {
    return toIsoTime(now.getTime() + RECHECK_INTERVAL_MS);
  }
  const remainingMs = Date.parse(expiresAt) - now.getTime();
  const delayMs = remainingMs > 0 ? remainingMs : RENEWAL_RECHECK_INTERVAL_MS;
  return toIsoTime(now.getTime() + Math.min(delayMs, RECHECK_INTERVAL_MS));
}

/** A deferred plan change lists both plans; the one that has not begun has no expiryTime. */
function findCurrentLineItem(lineItems = []) {
  const planItems = lineItems.filter((item) => findPlanByProductId(item.productId)?.isSubscription);
  if (planItems.length === 0) {
    throw new ReceiptError('rejected', 'lineItems holds no Premium subscription');
  }
  const getExpiryMs = (item) => (item.expiryTime ? Date.parse(item.expiryTime) : 0);
  return planItems.sort((first, second) => getExpiryMs(second) - getExpiryMs(first))[0];
}

/** Converts a SubscriptionPurchaseV2 resource to the fields of a VerifiedPurchase. */
export function parsePlaySubscription(resource, now) {
  const subscriptionState = resource.subscriptionState?.replace('SUBSCRIPTION_STATE_', '');
  const lineItem = findCurrentLineItem(resource.lineItems);
  const expiresAt = toIsoTime(lineItem.expiryTime);
  const observedAt = now.toISOString();
  return {
    transaction: {
      planId: findPlanByProductId(lineItem.productId).id,
      state: getTransactionState(subscriptionState),
      expiresAt,
      isTrial: lineItem.offerPhase?.freeTrial !== undefined,
      purchasedAt: null,
      observedAt,
    },
    renewal: {
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled === true,
      hasBillingIssue: subscriptionState === 'IN_GRACE_PERIOD',
      // Play extends expiryTime for the grace period.
      graceUntil: null,
      observedAt,
    },
    replacedPurchaseKey: UNPAID_STATES.includes(subscriptionState)
      ? null
      : resource.linkedPurchaseToken,
    recheckAt: getSubscriptionRecheckTime(subscriptionState, expiresAt, now),
  };
}

/** Converts a ProductPurchase resource to the fields of a VerifiedPurchase. */
export function parsePlayProduct(resource, plan, now) {
  if (resource.productId !== undefined && resource.productId !== plan.productId) {
    throw new ReceiptError('rejected', `productId ${resource.productId} is not ${plan.productId}`);
  }
  const state = PRODUCT_STATES[resource.purchaseState] ?? 'revoked';
  return {
    transaction: {
      planId: plan.id,
      state,
      expiresAt: null,
      isTrial: false,
      purchasedAt: null,
      observedAt: now.toISOString(),
    },
    recheckAt: state === 'revoked' ? null : toIsoTime(now.getTime() + RECHECK_INTERVAL_MS),
  };
}
