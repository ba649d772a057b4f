import { z } from 'zod';

import { SYMBOLOGIES } from '../barcode.js';
import { MAX_UTC_OFFSET_MINUTES, MIN_UTC_OFFSET_MINUTES } from '../limits.js';
import { createIntegerSchema, createTextSchema, idSchema } from './fieldSchemas.js';

/** A GS1 Digital Link is a URL, so the limit is far above the length of a GTIN. */
const MAX_BARCODE_LENGTH = 2000;

export const getScanQuotaSchema = z.object({
  utcOffsetMinutes: createIntegerSchema(MIN_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES),
});

export const lookupBarcodeSchema = getScanQuotaSchema.extend({
  scanId: idSchema,
  barcode: createTextSchema(MAX_BARCODE_LENGTH),
  symbology: z.enum(SYMBOLOGIES).nullish(),
});
