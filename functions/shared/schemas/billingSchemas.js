import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits.js';
import { createTextSchema } from './fieldSchemas.js';

const MAX_RECEIPT_COUNT = 10;

const STORES = ['appStore', 'play'];
/** An App Store transaction has about 5,000 characters, most of them its certificate chain. */
const MAX_TOKEN_LENGTH = 16_000;

const receiptSchema = z.object({
  store: z.enum(STORES, { error: `must be one of ${STORES.join(', ')}` }),
  productId: createTextSchema(MAX_NAME_LENGTH),
  token: createTextSchema(MAX_TOKEN_LENGTH).min(1, { error: 'must not be empty' }),
});

export const syncPurchasesSchema = z.object({
  receipts: z
    .array(receiptSchema, { error: 'must be an array' })
    .max(MAX_RECEIPT_COUNT, { error: `must have at most ${MAX_RECEIPT_COUNT} items` })
    .default([]),
  isRestore: z.boolean({ error: 'must be a boolean' }).default(false),
});
