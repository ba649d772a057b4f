import { z } from 'zod';

import { MAX_QUERY_LENGTH, MAX_WRAPPER_TEXT_LENGTH } from '../limits.js';
import {
  barTypeSchema,
  createIntegerSchema,
  createTextSchema,
  flavorTagsSchema,
  idSchema,
} from './fieldSchemas.js';

const SORTS = ['relevance', 'score', 'newest'];
export const MAX_FILTER_ID_COUNT = 50;
const MAX_PAGE_NUMBER = 100_000;

const filterIdsSchema = z
  .array(idSchema, { error: 'must be an array' })
  .max(MAX_FILTER_ID_COUNT, { error: `must have at most ${MAX_FILTER_ID_COUNT} items` });

export const searchBarsSchema = z
  .object({
    query: createTextSchema(MAX_QUERY_LENGTH).nullish(),
    wrapperText: createTextSchema(MAX_WRAPPER_TEXT_LENGTH).nullish(),
    type: barTypeSchema.nullish(),
    minCocoaPercent: createIntegerSchema(0, 100).nullish(),
    maxCocoaPercent: createIntegerSchema(0, 100).nullish(),
    originIds: filterIdsSchema.nullish(),
    makerIds: filterIdsSchema.nullish(),
    flavorTags: flavorTagsSchema.nullish(),
    sort: z.enum(SORTS, { error: `must be one of ${SORTS.join(', ')}` }).nullish(),
    pageNumber: createIntegerSchema(1, MAX_PAGE_NUMBER).nullish(),
  })
  .superRefine(({ query, wrapperText, minCocoaPercent, maxCocoaPercent }, context) => {
    if (query && wrapperText) {
      const message = 'must be absent when wrapperText is given';
      context.addIssue({ code: 'custom', path: ['query'], input: query, message });
    }
    if (minCocoaPercent > (maxCocoaPercent ?? 100)) {
      const message = `must not exceed maxCocoaPercent ${maxCocoaPercent ?? 100}`;
      const path = ['minCocoaPercent'];
      context.addIssue({ code: 'custom', path, input: minCocoaPercent, message });
    }
  });
