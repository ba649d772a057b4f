import { applicationId } from 'expo-application';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { findPlan, findPlanByProductId, PLANS } from '../../functions/shared/plans.js';
import { getTrial, selectPlayOffer, toStorePlan } from './storeProducts.js';

/**
 * A StorePurchase is `{ receipt, finish() }`. The server verifies the `receipt`; `finish` tells the
 * store that the purchase is delivered.
 *
 * @typedef {object} Billing
 * @property {'appStore' | 'play'} store
 * @property {Function} getPlans Resolves to `{ id, displayPrice, price, trial }` for each plan on
 *   sale. `trial` is null or `{ count, unit }`, with the unit day, week, month or year.
 * @property {Function} getTrialEligibility Resolves to whether the store would apply the trials.
 * @property {Function} purchase Takes a plan id and resolves to `{ status, purchase? }`, with the
 *   status purchased, pending, cancelled, alreadyOwned, unavailable or failed.
 * @property {Function} entitlements Resolves to the store account's current StorePurchases.
 * @property {Function} restore Like `entitlements`, after a refresh that may ask for a password.
 *   Resolves to null when the user cancels.
 * @property {Function} subscribe Calls a listener with each StorePurchase that arrives outside
 *   `purchase`, such as a renewal or an approved pending purchase. Returns the unsubscribe function.
 * @property {Function} openSubscriptionSettings Takes the plan id of the subscription.
 */

const STATUS_BY_ERROR_CODE = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'alreadyOwned',
  'duplicate-purchase': 'alreadyOwned',
  'billing-unavailable': 'unavailable',
  'iap-not-available': 'unavailable',
  'init-connection': 'unavailable',
  'item-unavailable': 'unavailable',
  'network-error': 'unavailable',
  'not-prepared': 'unavailable',
  'query-product': 'unavailable',
  'service-disconnected': 'unavailable',
  'service-error': 'unavailable',
  'service-timeout': 'unavailable',
  'sku-not-found': 'unavailable',
};

function getStore() {
  return Platform.OS === 'ios' ? 'appStore' : 'play';
}

function toStorePurchase(purchase) {
  return {
    receipt: { store: getStore(), productId: purchase.productId, token: purchase.purchaseToken },
    async finish() {
      if (purchase.isAcknowledgedAndroid) return;
      await iap.finishTransaction({ purchase, isConsumable: false });
    },
  };
}

function isPlanPurchase({ productId, purchaseToken }) {
  return Boolean(purchaseToken) && findPlanByProductId(productId) !== null;
}

function toPurchaseResult(purchase) {
  if (purchase.purchaseState === 'pending') return { status: 'pending' };
  return { status: 'purchased', purchase: toStorePurchase(purchase) };
}

function toErrorResult(error) {
  return { status: STATUS_BY_ERROR_CODE[error.code] ?? 'failed' };
}

/** Runs before every request, because Play can drop the connection at any time. */
async function connect() {
  if (await iap.initConnection()) return;
  throw Object.assign(new Error('initConnection returned false'), { code: 'init-connection' });
}

async function fetchProducts() {
  await connect();
  return iap.fetchProducts({ skus: PLANS.map((plan) => plan.productId), type: 'all' });
}

async function getPlans() {
  const products = await fetchProducts();
  return PLANS.flatMap((plan) => {
    const product = products.find(({ id }) => id === plan.productId);
    return product ? [toStorePlan(plan.id, product)] : [];
  });
}

async function getTrialEligibility() {
  const trialProduct = (await fetchProducts()).find(getTrial);
  if (!trialProduct) return false;
  if (Platform.OS !== 'ios') return true;
  return iap.isEligibleForIntroOfferIOS(trialProduct.subscriptionGroupIdIOS);
}

async function buildPurchaseRequest({ productId: sku, isSubscription }) {
  const request = { apple: { sku }, google: { skus: [sku] } };
  if (isSubscription && Platform.OS === 'android') {
    const [product] = await iap.fetchProducts({ skus: [sku], type: 'subs' });
    const offerToken = selectPlayOffer(product).offerTokenAndroid;
    request.google.subscriptionOffers = [{ sku, offerToken }];
  }
  return { type: isSubscription ? 'subs' : 'in-app', request };
}

async function entitlements() {
  await connect();
  return (await iap.getAvailablePurchases()).filter(isPlanPurchase).map(toStorePurchase);
}

async function restore() {
  await connect();
  try {
    await iap.restorePurchases();
  } catch (error) {
    if (toErrorResult(error).status === 'cancelled') return null;
    throw error;
  }
  return entitlements();
}

function openSubscriptionSettings(planId) {
  const skuAndroid = findPlan(planId).productId;
  return iap.deepLinkToSubscriptions({ skuAndroid, packageNameAndroid: applicationId });
}

/** Returns the Billing of the App Store or Google Play. */
export function createStoreBilling() {
  let requestedProductId = null;

  /** The outcome arrives on a listener, through `requestPurchase`, or both; the first one counts. */
  function requestPlan(plan, request) {
    const subscriptions = [];
    requestedProductId = plan.productId;
    return new Promise((resolve, reject) => {
      const resolvePurchase = (purchase) => purchase && resolve(toPurchaseResult(purchase));
      subscriptions.push(
        iap.purchaseUpdatedListener((purchase) => {
          if (purchase.productId === plan.productId) resolvePurchase(purchase);
        }),
        iap.purchaseErrorListener(reject),
      );
      iap.requestPurchase(request).then((result) => resolvePurchase([result].flat()[0]), reject);
    }).finally(() => {
      requestedProductId = null;
      subscriptions.forEach((subscription) => subscription.remove());
    });
  }

  async function purchase(planId) {
    const plan = findPlan(planId);
    try {
      await connect();
      return await requestPlan(plan, await buildPurchaseRequest(plan));
    } catch (error) {
      return toErrorResult(error);
    }
  }

  function subscribe(listener) {
    const subscription = iap.purchaseUpdatedListener((update) => {
      const isRequested = update.productId === requestedProductId;
      if (!isRequested && isPlanPurchase(update)) listener(toStorePurchase(update));
    });
    return () => subscription.remove();
  }

  return {
    store: getStore(),
    getPlans,
    getTrialEligibility,
    purchase,
    entitlements,
    restore,
    subscribe,
    openSubscriptionSettings,
  };
}
