function isFreeTrial(offer) {
  return offer.paymentMode === 'free-trial';
}

function countPhases(offer) {
  return offer.pricingPhasesAndroid.pricingPhaseList.length;
}

/** Play types a trial as promotional, and lists only the offers that the account may use. */
function findTrialOffer({ platform, subscriptionOffers }) {
  const trialOffers = subscriptionOffers?.filter(isFreeTrial) ?? [];
  return platform === 'ios'
    ? trialOffers.find((offer) => offer.type === 'introductory')
    : trialOffers[0];
}

/** Returns the offer that a purchase of a Play subscription uses: the trial, or the base plan. */
export function selectPlayOffer(product) {
  return (
    findTrialOffer(product) ?? product.subscriptionOffers.find((offer) => countPhases(offer) === 1)
  );
}

/** A Play offer shows the price of its first phase, which is zero in a trial. */
function getRecurringPrice(product) {
  if (product.platform === 'ios' || product.type !== 'subs') return product;
  const phase = selectPlayOffer(product).pricingPhasesAndroid.pricingPhaseList.at(-1);
  return { displayPrice: phase.formattedPrice, price: Number(phase.priceAmountMicros) / 1e6 };
}

/** Returns the length of the product's free trial as `{ count, unit }`, or null. */
export function getTrial(product) {
  const offer = findTrialOffer(product);
  if (!offer?.period) return null;
  return { count: offer.period.value * (offer.periodCount ?? 1), unit: offer.period.unit };
}

/** Converts an expo-iap product to a plan of the Billing interface. */
export function toStorePlan(planId, product) {
  const { displayPrice, price } = getRecurringPrice(product);
  return { id: planId, displayPrice, price, trial: getTrial(product) };
}
