import { formatCount, formatDate } from '../../domain/formatText.js';

const MONTHS_PER_YEAR = 12;

export const PLAN_NAMES = { yearly: 'Yearly', monthly: 'Monthly', lifetime: 'Lifetime' };
export const STORE_NAMES = { appStore: 'the App Store', play: 'Google Play' };
const PERIOD_NAMES = { yearly: 'year', monthly: 'month' };

function formatTrial({ count, unit }) {
  return `${formatCount(count, unit)} free`;
}

export function describeBilling({ id, trial }) {
  if (id === 'lifetime') return 'Pay once';
  return trial ? `${formatTrial(trial)}, then billed ${id}` : `Billed ${id}`;
}

export function describeTerms({ id, displayPrice, trial }, store) {
  if (id === 'lifetime') return `One payment of ${displayPrice}. Nothing renews.`;
  const price = `${displayPrice} a ${PERIOD_NAMES[id]}`;
  const charge = trial ? `${formatTrial(trial)}, then ${price}` : price;
  return `${charge}. Renews automatically until you cancel in ${STORE_NAMES[store]}.`;
}

export function getPurchaseLabel({ id, trial }) {
  if (trial) return 'Start free trial';
  return id === 'lifetime' ? 'Buy Lifetime' : 'Subscribe';
}

/** Returns what the yearly plan saves over twelve months, rounded down, or null. */
export function getYearlySavingPercent(plans) {
  const getPrice = (planId) => plans.find(({ id }) => id === planId)?.price;
  const priceRatio = getPrice('yearly') / (getPrice('monthly') * MONTHS_PER_YEAR);
  const savingPercent = Math.floor((1 - priceRatio) * 100);
  return savingPercent > 0 ? savingPercent : null;
}

/** Returns the line under an active Premium's title. */
export function describeEntitlement({ lifetime, premiumUntil, subscription }) {
  if (lifetime) return 'Lifetime · Yours to keep';
  const { planId, isTrial, willRenew, hasBillingIssue } = subscription;
  const date = formatDate(premiumUntil);
  if (isTrial && !hasBillingIssue) return `${PLAN_NAMES[planId]} · Free trial until ${date}`;
  if (willRenew === false) return `${PLAN_NAMES[planId]} · Ends ${date}`;
  const status = willRenew && !hasBillingIssue ? 'Renews' : 'Active until';
  return `${PLAN_NAMES[planId]} · ${status} ${date}`;
}
