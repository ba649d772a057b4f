import { z } from 'zod';

import { parseBarcode } from '../barcode.js';
import { MAX_INGREDIENTS_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import { splitWords } from '../normalizeText.js';
import { barTypeSchema, createIntegerSchema, createTextSchema, idSchema } from './fieldSchemas.js';

export const MAX_SUBMITTED_ORIGIN_COUNT = 10;
const MAX_BARCODE_LENGTH = 40;
const MAX_PHOTO_URL_LENGTH = 500;

/** A missing value, null and blank text all parse to null. */
function createOptionalSchema(schema) {
  const isBlank = (value) => typeof value === 'string' && value.trim() === '';
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null);
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH)
  .refine((name) => splitWords(name).length > 0, { error: 'must contain a letter or a digit' })
  .transform((name) => name.trim().replace(/\s+/g, ' '));

export const barcodeSchema = createTextSchema(MAX_BARCODE_LENGTH)
  .refine((text) => parseBarcode(text).status !== 'invalid', { error: 'must be a valid GTIN' })
  .refine((text) => parseBarcode(text).status !== 'storeCode', {
    error: 'must not be an in-store code',
  });

function createOriginListSchema(itemSchema) {
  const error = `must have at most ${MAX_SUBMITTED_ORIGIN_COUNT} items`;
  return z
    .array(itemSchema, { error: 'must be an array' })
    .max(MAX_SUBMITTED_ORIGIN_COUNT, { error })
    .nullish()
    .transform((items) => items ?? []);
}

/** The form offers the bundled origin list, so it needs no connection and knows no ids. */
const originSchema = z.object({ country: nameSchema, region: createOptionalSchema(nameSchema) });

/** The label's text, or a list as in `bar.ingredients`; parses to text. */
const ingredientsSchema = z.preprocess(
  (value) => (z.array(z.string()).safeParse(value).success ? value.join(', ') : value),
  createOptionalSchema(createTextSchema(MAX_INGREDIENTS_LENGTH).trim()),
);

export const photoUrlSchema = createTextSchema(MAX_PHOTO_URL_LENGTH);

/** The fields of the Add bar form. The app validates with this schema before it sends them. */
export const barFieldsSchema = z.object({
  name: nameSchema,
  type: barTypeSchema,
  barcode: createOptionalSchema(barcodeSchema),
  makerId: createOptionalSchema(idSchema),
  makerName: createOptionalSchema(nameSchema),
  cocoaPercent: createOptionalSchema(createIntegerSchema(0, 100)),
  originIds: createOriginListSchema(idSchema),
  origins: createOriginListSchema(originSchema),
  ingredients: ingredientsSchema.default(null),
  photoUrl: createOptionalSchema(photoUrlSchema),
});

/** A request with `barId` links a barcode to that bar; any other request proposes a new bar. */
export const submitBarSchema = z.preprocess(
  (body) => ({ ...body, kind: (body.barId ?? null) === null ? 'newBar' : 'barcodeLink' }),
  z.discriminatedUnion('kind', [
    barFieldsSchema.extend({ kind: z.literal('newBar'), submissionId: idSchema }),
    z.object({
      kind: z.literal('barcodeLink'),
      submissionId: idSchema,
      barId: idSchema,
      barcode: barcodeSchema,
    }),
  ]),
);
