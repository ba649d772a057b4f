import { MINUTE_MS } from '../../../functions/shared/durations.js';
import { useApiQuery } from './useApiQuery.js';

export function usePendingSubmissions() {
  const options = { refetchInterval: MINUTE_MS, refetchOnWindowFocus: true };
  return useApiQuery('listPendingSubmissions', {}, options);
}
