import { DAY_MS } from '../../functions/shared/durations.js';
import { createFakeReceipt } from '../billing/fakeReceipts.js';

const TRIAL_DAY_COUNT = 7;
const FAKE_PLANS = [
  {
    id: 'yearly',
    displayPrice: '$19.99',
    price: 19.99,
    trial: { count: TRIAL_DAY_COUNT, unit: 'day' },
  },
  { id: 'monthly', displayPrice: '$2.99', price: 2.99, trial: null },
  { id: 'lifetime', displayPrice: '$49.99', price: 49.99, trial: null },
];

function createPurchaseKey() {
  return `${Date.now()}-${Math.random()}`;
}

function createTrialFields() {
  return {
    isTrial: true,
    expiresAt: new Date(Date.now() + TRIAL_DAY_COUNT * DAY_MS).toISOString(),
  };
}

/**
 * Returns a Billing that stands for one store account, whose receipts the dev backend accepts.
 * `priorPlanId` is a purchase of an earlier installation, which only `restore` finds.
 * `purchaseStatus` is the status of every purchase. `configure` changes the options.
 */
export function createFakeBilling(initialOptions) {
  const options = {
    isAvailable: true,
    isTrialEligible: true,
    purchaseStatus: 'purchased',
    priorPlanId: null,
    ...initialOptions,
  };
  const listeners = new Set();
  const transactions = [];
  let pendingPlanId = null;

  function toStorePurchase(transaction) {
    const finish = async () => {
      transaction.isFinished = true;
    };
    return { receipt: transaction.receipt, finish };
  }

  function addTransaction(planId) {
    const isTrial = options.isTrialEligible && FAKE_PLANS.find(({ id }) => id === planId).trial;
    const fields = {
      purchaseKey: createPurchaseKey(),
      planId,
      ...(isTrial && createTrialFields()),
    };
    if (planId !== 'lifetime') options.isTrialEligible = false;
    transactions.push({ fields, receipt: createFakeReceipt(fields), isFinished: false });
    return transactions.at(-1);
  }

  function deliver(transaction) {
    listeners.forEach((listener) => listener(toStorePurchase(transaction)));
  }

  async function respond(getResult) {
    if (!options.isAvailable) throw new Error('The fake store has isAvailable false');
    return getResult();
  }

  async function purchase(planId) {
    const status = options.isAvailable ? options.purchaseStatus : 'unavailable';
    if (status === 'pending') pendingPlanId = planId;
    if (status !== 'purchased') return { status };
    return { status, purchase: toStorePurchase(addTransaction(planId)) };
  }

  function restore() {
    if (options.priorPlanId) addTransaction(options.priorPlanId);
    options.priorPlanId = null;
    return transactions.map(toStorePurchase);
  }

  function approvePendingPurchase() {
    if (pendingPlanId) deliver(addTransaction(pendingPlanId));
    pendingPlanId = null;
  }

  /** Ends every subscription at `expiresAt`, and reports it as the store reports a renewal. */
  function expireSubscriptions(expiresAt = new Date()) {
    for (const transaction of transactions.filter(({ fields }) => fields.planId !== 'lifetime')) {
      const fields = { ...transaction.fields, expiresAt: expiresAt.toISOString() };
      transaction.receipt = createFakeReceipt(fields);
      deliver(transaction);
    }
  }

  return {
    store: 'appStore',
    getPlans: () => respond(() => FAKE_PLANS),
    getTrialEligibility: () => respond(() => options.isTrialEligible),
    purchase,
    entitlements: () => respond(() => transactions.map(toStorePurchase)),
    restore: () => respond(restore),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openSubscriptionSettings: () => respond(() => {}),

    configure: (changedOptions) => Object.assign(options, changedOptions),
    approvePendingPurchase,
    expireSubscriptions,
    countUnfinishedPurchases: () => transactions.filter(({ isFinished }) => !isFinished).length,
  };
}
