import { z } from 'zod';

import { parseBarcode } from '../barcode.js';
import { MAX_FLAVOR_INTENSITY } from '../flavorNotes.js';
import { FLAVOR_TAG_KEYS } from '../flavorTags.js';
import { MAX_FLAVOR_TAG_COUNT, MAX_INGREDIENTS_LENGTH } from '../limits.js';
import {
  barTypeSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  timeSchema,
} from './fieldSchemas.js';
import {
  barcodeSchema,
  MAX_SUBMITTED_ORIGIN_COUNT,
  nameSchema,
  photoUrlSchema,
} from './submissionSchemas.js';

const MAX_REVIEW_NOTE_LENGTH = 500;
const MAX_LIST_LENGTH = 100;
const MAX_REVISION_LENGTH = 40;
const MAX_KCAL_PER_100_GRAMS = 900;

function createListSchema(itemSchema, maxCount = MAX_LIST_LENGTH) {
  return z
    .array(itemSchema, { error: 'must be an array' })
    .max(maxCount, { error: `must have at most ${maxCount} items` });
}

function createNutrientSchema(max) {
  const error = `must be a number from 0 to ${max}`;
  return z.number({ error }).min(0, { error }).max(max, { error }).nullable();
}

function createNonBlankTextSchema(maxLength) {
  return createTextSchema(maxLength).trim().min(1, { error: 'must not be blank' });
}

const labelTextSchema = createNonBlankTextSchema(MAX_INGREDIENTS_LENGTH);

const gtinsSchema = barcodeSchema.transform((text) => parseBarcode(text).gtins);

const nutritionSchema = z.object({
  energyKcal: createNutrientSchema(MAX_KCAL_PER_100_GRAMS),
  fat: createNutrientSchema(100),
  sugars: createNutrientSchema(100),
  protein: createNutrientSchema(100),
});

const awardSchema = z.object({
  name: nameSchema,
  year: createIntegerSchema(1900, 2100),
  level: nameSchema.nullable(),
});

const flavorWheelSchema = createListSchema(
  z.object({
    tag: z.enum(FLAVOR_TAG_KEYS, { error: 'must be a flavor tag key' }),
    intensity: createIntegerSchema(0, MAX_FLAVOR_INTENSITY),
  }),
  MAX_FLAVOR_TAG_COUNT,
).refine((wheel) => new Set(wheel.map(({ tag }) => tag)).size === wheel.length, {
  error: 'must not repeat a tag',
});

/** The edited fields of a bar. An omitted field keeps its value; null clears it. */
export const barChangesSchema = z
  .strictObject({
    name: nameSchema,
    type: barTypeSchema,
    makerName: nameSchema.nullable(),
    cocoaPercent: createIntegerSchema(0, 100).nullable(),
    origins: createListSchema(
      z.object({ country: nameSchema, region: nameSchema.nullish() }),
      MAX_SUBMITTED_ORIGIN_COUNT,
    ),
    barcodes: createListSchema(gtinsSchema).transform((lists) => [...new Set(lists.flat())]),
    ingredients: createListSchema(labelTextSchema).refine(
      (ingredients) => ingredients.join('').length <= MAX_INGREDIENTS_LENGTH,
      { error: `must have at most ${MAX_INGREDIENTS_LENGTH} characters` },
    ),
    allergenStatement: labelTextSchema.nullable(),
    flavorNotes: createListSchema(nameSchema, MAX_FLAVOR_TAG_COUNT),
    nutrition: nutritionSchema.nullable(),
    awards: createListSchema(awardSchema),
    imageUrl: photoUrlSchema
      .pipe(z.url({ protocol: /^https$/, error: 'must be an HTTPS URL' }))
      .nullable(),
    scoreOverride: createIntegerSchema(0, 100).nullable(),
    curatedFlavorWheel: flavorWheelSchema.nullable(),
  })
  .partial();

export const makerFieldsSchema = z.object({ name: nameSchema, country: nameSchema.nullable() });

export const getSubmissionReviewSchema = z.object({ submissionId: idSchema });

/** `submittedAt` identifies the version that the curator saw; its author can replace it. */
const decisionSchema = getSubmissionReviewSchema.extend({ submittedAt: timeSchema });

export const approveSubmissionSchema = decisionSchema.extend({
  changes: barChangesSchema.default({}),
});
export const mergeSubmissionSchema = approveSubmissionSchema.extend({ survivorBarId: idSchema });
export const rejectSubmissionSchema = decisionSchema.extend({
  reviewNote: createNonBlankTextSchema(MAX_REVIEW_NOTE_LENGTH),
});

export const getEditableBarSchema = z.object({ barId: idSchema });
export const updateBarSchema = getEditableBarSchema.extend({
  revision: createTextSchema(MAX_REVISION_LENGTH),
  changes: barChangesSchema,
});
export const searchBarsByBarcodeSchema = z.object({ barcode: gtinsSchema });
export const addBarcodeSchema = getEditableBarSchema.extend({ barcode: gtinsSchema });
export const mergeBarsSchema = getEditableBarSchema.extend({ survivorBarId: idSchema });

export const updateMakerSchema = makerFieldsSchema.extend({ makerId: idSchema });
export const mergeMakersSchema = z.object({ makerId: idSchema, survivorMakerId: idSchema });

export const listAuditEntriesSchema = z.object({ cursor: idSchema.nullish() });
