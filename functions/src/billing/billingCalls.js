import { syncPurchasesSchema } from '../../shared/schemas/billingSchemas.js';
import { syncPurchases } from './syncPurchases.js';

export const billingCalls = {
  syncPurchases: { access: 'guest', schema: syncPurchasesSchema, handle: syncPurchases },
};
