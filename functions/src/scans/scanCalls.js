import { getScanQuotaSchema, lookupBarcodeSchema } from '../../shared/schemas/scanSchemas.js';
import { lookupBarcode } from './lookupBarcode.js';
import { getScanQuota } from './scanQuota.js';

export const scanCalls = {
  lookupBarcode: { access: 'guest', schema: lookupBarcodeSchema, handle: lookupBarcode },
  getScanQuota: { access: 'guest', schema: getScanQuotaSchema, handle: getScanQuota },
};
