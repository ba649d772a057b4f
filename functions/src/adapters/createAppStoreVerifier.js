import {
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';

import { findPlanByProductId } from '../../shared/plans.js';
import { ReceiptError } from '../billing/ReceiptError.js';

/** A Sandbox notification has no appAppleId, which Production reports as a wrong app. */
const WRONG_ENVIRONMENT_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

function toIsoTime(epochMs) {
  return epochMs === undefined ? null : new Date(epochMs).toISOString();
}

function toRenewal(renewalInfo) {
  return {
    willRenew: renewalInfo.autoRenewStatus === AutoRenewStatus.ON,
    hasBillingIssue: renewalInfo.isInBillingRetryPeriod === true,
    graceUntil: toIsoTime(renewalInfo.gracePeriodExpiresDate),
    observedAt: toIsoTime(renewalInfo.signedDate),
  };
}

/** Returns null for a product that is not a Premium plan. */
function toVerifiedPurchase(transaction, renewalInfo) {
  const plan = findPlanByProductId(transaction.productId);
  if (!plan) return null;
  return {
    store: 'appStore',
    purchaseKey: `${transaction.environment}:${transaction.originalTransactionId}`,
    transaction: {
      planId: plan.id,
      state: transaction.revocationDate === undefined ? 'purchased' : 'revoked',
      expiresAt: toIsoTime(transaction.expiresDate),
      isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
      purchasedAt: toIsoTime(transaction.purchaseDate),
      observedAt: toIsoTime(transaction.signedDate),
    },
    renewal: renewalInfo && toRenewal(renewalInfo),
  };
}

async function decodeReceipt(verifier, token) {
  const transaction = await verifier.verifyAndDecodeTransaction(token);
  const purchase = toVerifiedPurchase(transaction);
  if (purchase) return purchase;
  throw new ReceiptError('rejected', `productId ${transaction.productId} is not a Premium plan`);
}

async function decodeNotification(verifier, signedPayload) {
  const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
  if (!data?.signedTransactionInfo) return null;
  return toVerifiedPurchase(
    await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo),
    data.signedRenewalInfo && (await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo)),
  );
}

function throwAsReceiptError(error) {
  if (!(error instanceof VerificationException)) throw error;
  const isRetryable = error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  const message = `App Store verification failed with ${VerificationStatus[error.status]}`;
  throw new ReceiptError(isRetryable ? 'unavailable' : 'rejected', message, { cause: error });
}

/**
 * Returns the verifier of App Store transactions and notifications. `verifyNotification` resolves
 * to null for a notification that concerns no Premium purchase.
 */
export function createAppStoreVerifier({ rootCertificates, bundleId, appId, enableOnlineChecks }) {
  // App Review buys in Sandbox with the production build. The other environments are unsigned.
  const [production, sandbox] = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) =>
      new SignedDataVerifier(rootCertificates, enableOnlineChecks, environment, bundleId, appId),
  );

  async function decodeInAnyEnvironment(decode, signedData) {
    try {
      return await decode(production, signedData);
    } catch (error) {
      if (!WRONG_ENVIRONMENT_STATUSES.includes(error.status)) throw error;
      return decode(sandbox, signedData);
    }
  }

  return {
    verifyReceipt: ({ token }) =>
      decodeInAnyEnvironment(decodeReceipt, token).catch(throwAsReceiptError),
    verifyNotification: (signedPayload) =>
      decodeInAnyEnvironment(decodeNotification, signedPayload).catch(throwAsReceiptError),
  };
}
