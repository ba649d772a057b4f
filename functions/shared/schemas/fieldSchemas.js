import { z } from 'zod';

import { BAR_TYPES } from '../barTypes.js';
import { FLAVOR_TAG_KEYS } from '../flavorTags.js';
import { MAX_FLAVOR_TAG_COUNT } from '../limits.js';

export const emptySchema = z.object({});
export const idSchema = z.guid({ error: 'must be a UUID' }).toLowerCase();
export const timeSchema = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 time' })
  .transform((time) => new Date(time).toISOString());
export const barTypeSchema = z.enum(BAR_TYPES, { error: `must be one of ${BAR_TYPES.join(', ')}` });
export const flavorTagsSchema = z
  .array(z.enum(FLAVOR_TAG_KEYS, { error: 'must be a flavor tag key' }))
  .max(MAX_FLAVOR_TAG_COUNT, { error: `must have at most ${MAX_FLAVOR_TAG_COUNT} items` });

export function createIntegerSchema(min, max) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.int({ error }).min(min, { error }).max(max, { error });
}

export function createTextSchema(maxLength) {
  return z
    .string({ error: 'must be a string' })
    .max(maxLength, { error: `must have at most ${maxLength} characters` });
}
