import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { createFakeBilling } from '../../../dev/fakes/createFakeBilling.js';
import { createStoreBilling } from '../createStoreBilling.js';

jest.mock('expo-application', () => ({ applicationId: 'test.nibnote' }));
jest.mock('expo-iap', () => ({
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  isEligibleForIntroOfferIOS: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const YEARLY_PRODUCT_ID = 'nibnote.premium.yearly';
const MONTHLY_PRODUCT_ID = 'nibnote.premium.monthly';
const TRIAL = { paymentMode: 'free-trial', period: { unit: 'day', value: 7 }, periodCount: 1 };

function buildPlayOffer(offerTokenAndroid, prices, fields) {
  const pricingPhaseList = prices.map((price) => ({
    formattedPrice: `$${price}`,
    priceAmountMicros: String(Math.round(price * 1e6)),
  }));
  return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList }, ...fields };
}

function buildProducts(platform, hasTrial) {
  const buildProduct = (id, type, price) => ({
    id,
    platform,
    type,
    price,
    displayPrice: `$${price}`,
  });
  const lifetime = buildProduct('nibnote.premium.lifetime', 'in-app', 49.99);
  const monthly = buildProduct(MONTHLY_PRODUCT_ID, 'subs', 2.99);
  if (platform === 'ios') {
    const subscriptionOffers = [{ ...TRIAL, type: 'introductory' }];
    return [
      lifetime,
      monthly,
      { ...buildProduct(YEARLY_PRODUCT_ID, 'subs', 19.99), subscriptionOffers },
    ];
  }
  const trialOffer = buildPlayOffer('trial', [0, 19.99], { ...TRIAL, type: 'promotional' });
  const subscriptionOffers = [buildPlayOffer('base', [19.99]), ...(hasTrial ? [trialOffer] : [])];
  return [
    lifetime,
    { ...monthly, subscriptionOffers: [buildPlayOffer('base', [2.99])] },
    { ...buildProduct(YEARLY_PRODUCT_ID, 'subs', 0), subscriptionOffers },
  ];
}

function mockListenerRegistry(addListener) {
  const listeners = new Set();
  addListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => [...listeners].forEach((listener) => listener(event));
}

/** Makes the mocked expo-iap act as a store, with the controls of the fake Billing. */
function createMockedBilling(platform, { isTrialEligible = true, purchaseStatus } = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  const emitPurchase = mockListenerRegistry(iap.purchaseUpdatedListener);
  const emitError = mockListenerRegistry(iap.purchaseErrorListener);
  const purchases = [];
  let productId;

  function completePurchase() {
    purchases.push({ productId, purchaseToken: 'token', purchaseState: 'purchased' });
    emitPurchase(purchases.at(-1));
  }

  iap.initConnection.mockResolvedValue(true);
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(isTrialEligible);
  iap.getAvailablePurchases.mockImplementation(async () => purchases);
  iap.fetchProducts.mockImplementation(async ({ skus }) =>
    buildProducts(platform, isTrialEligible).filter(({ id }) => skus.includes(id)),
  );
  iap.requestPurchase.mockImplementation(async ({ request }) => {
    productId = request.apple.sku;
    if (!purchaseStatus) completePurchase();
    else if (purchaseStatus === 'cancelled') emitError({ code: 'user-cancelled' });
    else if (purchaseStatus === 'failed') throw new Error('declined');
    else if (platform === 'ios') emitError({ code: 'deferred-payment' });
    else emitPurchase({ productId, purchaseToken: 'token', purchaseState: 'pending' });
    return [];
  });
  return {
    ...createStoreBilling(),
    approvePendingPurchase: completePurchase,
    countUnfinishedPurchases: () => purchases.length - iap.finishTransaction.mock.calls.length,
  };
}

afterEach(() => {
  jest.restoreAllMocks();
  Object.values(iap)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset());
});

describe.each([
  ['the App Store', (options) => createMockedBilling('ios', options)],
  ['Google Play', (options) => createMockedBilling('android', options)],
  ['the fake', createFakeBilling],
])('the Billing of %s', (storeName, createBilling) => {
  it('lists the plans at their recurring prices', async () => {
    expect(await createBilling().getPlans()).toEqual([
      { id: 'yearly', displayPrice: '$19.99', price: 19.99, trial: { count: 7, unit: 'day' } },
      { id: 'monthly', displayPrice: '$2.99', price: 2.99, trial: null },
      { id: 'lifetime', displayPrice: '$49.99', price: 49.99, trial: null },
    ]);
  });

  it.each([true, false])('reports the trial eligibility %s', async (isTrialEligible) => {
    expect(await createBilling({ isTrialEligible }).getTrialEligibility()).toBe(isTrialEligible);
  });

  it('returns a purchase once, and leaves finishing it to the caller', async () => {
    const billing = createBilling();
    const listener = jest.fn();
    billing.subscribe(listener);

    const { status, purchase } = await billing.purchase('monthly');

    expect(status).toBe('purchased');
    expect(purchase.receipt).toMatchObject({ store: billing.store, productId: MONTHLY_PRODUCT_ID });
    expect(listener).not.toHaveBeenCalled();
    expect(billing.countUnfinishedPurchases()).toBe(1);
    await purchase.finish();
    expect(billing.countUnfinishedPurchases()).toBe(0);
  });

  it.each(['cancelled', 'failed', 'pending'])('reports a %s purchase', async (purchaseStatus) => {
    const billing = createBilling({ purchaseStatus });

    expect(await billing.purchase('yearly')).toEqual({ status: purchaseStatus });
  });

  it('delivers a pending purchase when it is approved', async () => {
    const billing = createBilling({ purchaseStatus: 'pending' });
    const productIds = [];
    billing.subscribe(({ receipt }) => productIds.push(receipt.productId));
    await billing.purchase('yearly');

    billing.approvePendingPurchase();

    expect(productIds).toEqual([YEARLY_PRODUCT_ID]);
  });

  it.each(['entitlements', 'restore'])('lists an earlier purchase in %s', async (methodName) => {
    const billing = createBilling();
    const { purchase } = await billing.purchase('lifetime');

    expect(await billing[methodName]()).toMatchObject([{ receipt: purchase.receipt }]);
  });
});

describe('createStoreBilling', () => {
  it.each([
    [true, 'trial'],
    [false, 'base'],
  ])('with trial eligibility %s buys the %s offer on Play', async (isTrialEligible, offerToken) => {
    await createMockedBilling('android', { isTrialEligible }).purchase('yearly');

    expect(iap.requestPurchase.mock.calls[0][0].request.google).toEqual({
      skus: [YEARLY_PRODUCT_ID],
      subscriptionOffers: [{ sku: YEARLY_PRODUCT_ID, offerToken }],
    });
  });

  it('does not consume the lifetime purchase', async () => {
    const { purchase } = await createMockedBilling('android').purchase('lifetime');

    await purchase.finish();

    expect(iap.finishTransaction.mock.calls).toMatchObject([[{ isConsumable: false }]]);
  });

  it('accepts a purchase that iOS returns without an event', async () => {
    const billing = createMockedBilling('ios');
    iap.requestPurchase.mockResolvedValue({ productId: YEARLY_PRODUCT_ID, purchaseToken: 'jws' });

    expect(await billing.purchase('yearly')).toMatchObject({
      purchase: { receipt: { token: 'jws' } },
    });
  });

  it('reports a store that cannot connect as unavailable', async () => {
    const billing = createMockedBilling('ios');
    iap.initConnection.mockResolvedValue(false);

    expect(await billing.purchase('yearly')).toEqual({ status: 'unavailable' });
  });

  it('resolves to null when the user cancels a restore', async () => {
    const billing = createMockedBilling('ios');
    iap.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

    expect(await billing.restore()).toBeNull();
  });

  it("opens the subscription's page in the store", async () => {
    await createMockedBilling('android').openSubscriptionSettings('monthly');

    expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
      skuAndroid: MONTHLY_PRODUCT_ID,
      packageNameAndroid: 'test.nibnote',
    });
  });
});
