import { findPlanByProductId } from '../../shared/plans.js';
import { ReceiptError } from '../billing/ReceiptError.js';
import { parsePlayProduct, parsePlaySubscription } from './parsePlayPurchase.js';

/** Shorter than the app's request timeout, so that the app receives the receipt's status. */
const REQUEST_TIMEOUT_MS = 6000;
/** The token becomes a path segment, which must not be "." or "..". */
const TOKEN_PATTERN = /^[\w-][\w.-]*$/;
/** Play's answers to a token that is malformed, of another app, unknown or long expired. */
const REJECTED_HTTP_STATUSES = [400, 404, 410];

/** Returns the verifier that asks the Play Developer API at `apiUrl` about a purchase token. */
export function createPlayVerifier({ apiUrl, packageName, getAccessToken, getNow }) {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  async function requestResource(path) {
    const response = await fetch(`${purchasesUrl}/${path}`, {
      headers: { Authorization: `Bearer ${await getAccessToken()}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response.json();
    const status = REJECTED_HTTP_STATUSES.includes(response.status) ? 'rejected' : 'unavailable';
    throw new ReceiptError(status, `Play returned ${response.status}: ${await response.text()}`);
  }

  async function fetchResource(path) {
    try {
      return await requestResource(path);
    } catch (error) {
      if (error instanceof ReceiptError) throw error;
      throw new ReceiptError('unavailable', 'The request to Play failed', { cause: error });
    }
  }

  async function verifyReceipt({ productId, token }) {
    const plan = findPlanByProductId(productId);
    if (!plan) throw new ReceiptError('rejected', `productId ${productId} is not a Premium plan`);
    if (!TOKEN_PATTERN.test(token)) {
      throw new ReceiptError('rejected', `token must match ${TOKEN_PATTERN}`);
    }
    // Taken before the request, so that a slow response cannot override a later one.
    const now = getNow();
    const fields = plan.isSubscription
      ? parsePlaySubscription(await fetchResource(`subscriptionsv2/tokens/${token}`), now)
      : parsePlayProduct(await fetchResource(`products/${productId}/tokens/${token}`), plan, now);
    return { store: 'play', purchaseKey: token, receipt: { productId, token }, ...fields };
  }

  return { verifyReceipt };
}
