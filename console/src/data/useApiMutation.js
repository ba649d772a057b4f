import { notifications } from '@mantine/notifications';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { SECOND_MS } from '../../../functions/shared/durations.js';
import { useServices } from './useServices.js';

/** The server answers these calls from an index that follows a write within this time. */
const INDEX_DELAY_MS = 5 * SECOND_MS;
const INDEX_CALL_NAMES = ['searchBars', 'listMakers', 'listOrigins'];

/** `describeSuccess(response)` returns the confirmation; the caller shows errors inline. */
export function useApiMutation(callName, { describeSuccess, onSuccess }) {
  const { callApi } = useServices();
  const queryClient = useQueryClient();

  function refetchQueries() {
    queryClient.invalidateQueries();
    const predicate = ({ queryKey }) => INDEX_CALL_NAMES.includes(queryKey[0]);
    setTimeout(() => queryClient.invalidateQueries({ predicate }), INDEX_DELAY_MS);
  }

  const mutation = useMutation({
    mutationFn: (input) => callApi(callName, input),
    onSuccess(response) {
      notifications.show({ color: 'var(--color-success)', message: describeSuccess(response) });
      refetchQueries();
    },
    onError(error) {
      if (error.code === 'conflict') refetchQueries();
    },
  });
  // A callback passed to `mutate` does not run after the curator has left the page.
  return { ...mutation, mutate: (input) => mutation.mutate(input, { onSuccess }) };
}
