import { Router } from 'express';
import { z } from 'zod';

import { createTextSchema } from '../../shared/schemas/fieldSchemas.js';
import { ApiError } from '../http/ApiError.js';
import { parseInput } from '../http/parseInput.js';
import { ReceiptError } from './ReceiptError.js';
import { recordPurchase } from './recordPurchase.js';

/** A notification nests two signed objects and has about 20,000 characters. */
const MAX_PAYLOAD_LENGTH = 64_000;

const notificationSchema = z.object({ signedPayload: createTextSchema(MAX_PAYLOAD_LENGTH) });

async function verifyNotification({ receiptVerifiers }, signedPayload) {
  try {
    return await receiptVerifiers.appStore.verifyNotification(signedPayload);
  } catch (error) {
    if (!(error instanceof ReceiptError)) throw error;
    const code = error.status === 'rejected' ? 'invalid_argument' : 'unavailable';
    throw new ApiError(code, `signedPayload could not be verified: ${error.message}`);
  }
}

/**
 * Receives App Store Server Notifications V2. Every type carries the purchase's signed state, and
 * storing that is idempotent, so neither the type nor repeated deliveries need handling.
 */
export function createBillingRouter(services) {
  return Router().post('/appStoreNotifications', async (request, response) => {
    const { signedPayload } = parseInput(notificationSchema, request.body ?? {});
    const purchase = await verifyNotification(services, signedPayload);
    if (purchase) await recordPurchase(services, purchase);
    response.json({});
  });
}
