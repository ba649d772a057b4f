import { z } from 'zod';

import { MINUTE_MS } from '../durations.js';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { createTextSchema, flavorTagsSchema, idSchema, timeSchema } from './fieldSchemas.js';

export const MIN_RATING = 1;
export const MAX_RATING = 5;
export const RATING_STEP = 0.5;
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
export const MAX_BATCH_RECORD_COUNT = 100;

const RATING_ERROR = {
  error: `must be a number from ${MIN_RATING} to ${MAX_RATING} in steps of ${RATING_STEP}`,
};

/** Journal times are compared as strings, which requires a year of four digits in UTC. */
const journalTimeSchema = timeSchema.refine((time) => /^\d/.test(time), {
  error: 'must be in the years 0000 to 9999',
});

/** The fields of a tasting that the user enters. */
export const tastingContentSchema = z.object(
  {
    rating: z
      .number(RATING_ERROR)
      .refine(
        (rating) =>
          rating >= MIN_RATING && rating <= MAX_RATING && Number.isInteger(rating / RATING_STEP),
        RATING_ERROR,
      ),
    flavorTags: flavorTagsSchema.transform((keys) => [...new Set(keys)]).default([]),
    note: createTextSchema(MAX_NOTE_LENGTH).default(''),
    buyAgain: z.boolean({ error: 'must be true, false or null' }).nullable().default(null),
  },
  { error: 'must be an object' },
);

const liveRecordShape = {
  updatedAt: journalTimeSchema,
  deletedAt: z.null({ error: 'must be null' }).default(null),
};
const tombstoneShape = { updatedAt: journalTimeSchema, deletedAt: journalTimeSchema };

export const tastingSchema = tastingContentSchema.extend({
  id: idSchema,
  barId: idSchema,
  createdAt: journalTimeSchema,
  ...liveRecordShape,
});

export const collectionItemSchema = z.object(
  { barId: idSchema, addedAt: journalTimeSchema, ...liveRecordShape },
  { error: 'must be an object' },
);

export const tastingTombstoneSchema = z.object({ id: idSchema, ...tombstoneShape });

export const collectionTombstoneSchema = z.object({ barId: idSchema, ...tombstoneShape });

/** Unlike `z.union`, this reports the issues of the one schema that `deletedAt` selects. */
function createRecordSchema(liveSchema, tombstoneSchema) {
  return z.unknown().transform((record, context) => {
    const schema = record?.deletedAt ? tombstoneSchema : liveSchema;
    const result = schema.safeParse(record, { reportInput: true });
    context.issues.push(...(result.error?.issues ?? []));
    return result.data;
  });
}

function createBatchSchema(recordSchema) {
  return z
    .array(z.unknown(), { error: 'must be an array' })
    .max(MAX_BATCH_RECORD_COUNT, { error: `must have at most ${MAX_BATCH_RECORD_COUNT} items` })
    .pipe(z.array(recordSchema))
    .default([]);
}

export const saveTastingSchema = z.object({ tasting: tastingSchema });

export const deleteTastingSchema = z.object({ tastingId: idSchema, updatedAt: journalTimeSchema });

export const changeCollectionSchema = z.object({ barId: idSchema, updatedAt: journalTimeSchema });

export const saveJournalChangesSchema = z.object({
  tastings: createBatchSchema(createRecordSchema(tastingSchema, tastingTombstoneSchema)),
  collectionItems: createBatchSchema(
    createRecordSchema(collectionItemSchema, collectionTombstoneSchema),
  ),
  sentAt: journalTimeSchema.nullish(),
});

const CURSOR_ERROR = { error: 'must be a cursor that getJournalChanges returned' };

export const getJournalChangesSchema = z.object({
  cursor: z
    .string(CURSOR_ERROR)
    .regex(/^\d{1,15}$/, CURSOR_ERROR)
    .nullish(),
});
