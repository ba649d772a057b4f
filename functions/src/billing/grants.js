import { findPlan } from '../../shared/plans.js';

/**
 * Returns what a purchase entitles to. The document of each holder keeps a copy, so that an
 * entitlement check needs no query.
 */
export function toGrant({ store, userId, transaction, renewal, isReplaced, trialUsed, recheckAt }) {
  const { planId, expiresAt, isTrial, state } = transaction;
  const isValid = state === 'purchased' && !isReplaced;
  const { isSubscription } = findPlan(planId);
  const graceUntil = renewal?.graceUntil ?? null;
  const hasGracePeriod = graceUntil !== null && graceUntil > expiresAt;
  const subscriptionEnd = hasGracePeriod ? graceUntil : expiresAt;
  return {
    store,
    userId,
    planId,
    lifetime: isValid && !isSubscription,
    premiumUntil: isValid && isSubscription ? subscriptionEnd : null,
    isTrial,
    trialUsed,
    willRenew: renewal?.willRenew ?? null,
    hasBillingIssue: renewal?.hasBillingIssue ?? false,
    recheckAt,
  };
}

export function isGrantActive({ lifetime, premiumUntil }, now) {
  return lifetime || (premiumUntil !== null && premiumUntil > now.toISOString());
}

/** Returns the subscription grant that ends last, or null. */
export function findLatestSubscription(grants) {
  const subscriptions = grants.filter((grant) => grant.premiumUntil !== null);
  subscriptions.sort((first, second) => second.premiumUntil.localeCompare(first.premiumUntil));
  return subscriptions[0] ?? null;
}

/** Returns the Premium fields of a User that holds `grants`. */
export function summarizeGrants(grants) {
  return {
    lifetime: grants.some((grant) => grant.lifetime),
    premiumUntil: findLatestSubscription(grants)?.premiumUntil ?? null,
    trialUsed: grants.some((grant) => grant.trialUsed),
  };
}
