import { useQuery } from '@tanstack/react-query';

import { useAppStore } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';

/** Returns the stored submissions, null until the first load, and refreshes them on mount. */
export function useSubmissions() {
  const { userId } = useViewer();
  const submissions = useAppStore('submission', (state) => state.submissions);
  const refreshSubmissions = useAppStore('submission', (state) => state.refreshSubmissions);
  const { error, refetch } = useQuery({
    queryKey: ['listSubmissions', userId],
    queryFn: ({ signal }) => refreshSubmissions({ signal }),
    enabled: userId !== null,
    staleTime: 0,
  });
  return { submissions, error, refresh: async () => userId !== null && refetch() };
}
