import { useQuery } from '@tanstack/react-query';

import { useServices } from './useServices.js';

export function useApiQuery(callName, input = {}, options = {}) {
  const { callApi } = useServices();
  return useQuery({
    queryKey: [callName, input],
    queryFn: ({ signal }) => callApi(callName, input, { signal }),
    ...options,
  });
}
