import { z } from 'zod';

import {
  barTypeSchema,
  createIntegerSchema,
  idSchema,
} from '../../functions/shared/schemas/fieldSchemas.js';
import { FLAVOR_TAG_KEYS } from '../../functions/shared/flavorTags.js';

/** The bar summary that the journal keeps, on the device and in a backup. */
export const journalBarSchema = z.object({
  id: idSchema,
  name: z.string(),
  makerId: z.string().nullable(),
  makerName: z.string().nullable(),
  originIds: z.array(z.string()),
  origins: z.array(
    z.object({ id: z.string(), country: z.string(), region: z.string().nullable() }),
  ),
  cocoaPercent: z.number().nullable(),
  type: barTypeSchema,
  flavorTags: z.array(z.enum(FLAVOR_TAG_KEYS)),
  score: createIntegerSchema(0, 100).nullable(),
  scoreSource: z.object({ kind: z.string() }).nullable(),
  imageUrl: z.string().nullable(),
  status: z.string(),
  createdAt: z.string(),
});
