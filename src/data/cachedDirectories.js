import { z } from 'zod';

import { originSchema } from './barSchemas.js';

const makerSchema = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string().nullable(),
  barCount: z.number(),
});

export const MAKERS_CACHE_ENTRY = {
  name: 'makers',
  schema: z.object({ makers: z.array(makerSchema) }),
};

export const ORIGINS_CACHE_ENTRY = {
  name: 'origins',
  schema: z.object({ origins: z.array(originSchema.extend({ barCount: z.number() })) }),
};
