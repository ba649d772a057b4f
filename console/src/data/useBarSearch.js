import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';

import { parseBarcode } from '../../../functions/shared/barcode.js';
import { useApiQuery } from './useApiQuery.js';

const DEBOUNCE_MS = 200;

/** Searches by barcode when `text` is one, and otherwise by words with the other `input`. */
export function useBarSearch(text, input = {}) {
  const [query] = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const [callName, callInput] =
    parseBarcode(query).status === 'valid'
      ? ['searchBarsByBarcode', { barcode: query }]
      : ['searchBars', { ...input, query }];
  return useApiQuery(callName, callInput, { placeholderData: keepPreviousData });
}
