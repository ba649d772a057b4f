import { z } from 'zod';

export const originSchema = z.looseObject({
  id: z.string(),
  country: z.string(),
  region: z.string().nullable(),
});

/** Validates stored bars. Unknown fields pass, so a record of another release still loads. */
export const barSummarySchema = z.looseObject({
  id: z.string(),
  name: z.string(),
  makerName: z.string().nullable(),
  origins: z.array(originSchema),
  cocoaPercent: z.number().nullable(),
  type: z.string(),
  flavorTags: z.array(z.string()),
  score: z.number().nullable(),
});

export const barDetailSchema = barSummarySchema.extend({
  ingredients: z.array(z.string()),
  allergens: z.object({ contains: z.array(z.string()), mayContain: z.array(z.string()) }),
  flavorNotes: z.array(z.string()),
  awards: z.array(z.looseObject({ name: z.string() })),
  sources: z.array(z.looseObject({ name: z.string() })),
});
