import { MINUTE_MS } from '../../../functions/shared/durations.js';
import { useApiQuery } from './useApiQuery.js';

const DIRECTORY_OPTIONS = { staleTime: MINUTE_MS };

export function useMakers() {
  return useApiQuery('listMakers', {}, DIRECTORY_OPTIONS);
}

export function useOrigins() {
  return useApiQuery('listOrigins', {}, DIRECTORY_OPTIONS);
}
