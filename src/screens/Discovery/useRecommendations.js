import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { barSummarySchema } from '../../data/barSchemas.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';
import { getSyncedTastingsVersion } from './getSyncedTastingsVersion.js';

const STORAGE_NAME = 'recommendations';

const responseSchema = z.object({
  recommendations: z.array(z.object({ bar: barSummarySchema, reason: z.string() })),
  ratedBarCount: z.int(),
});

/** Recommendations reveal ratings, so they are stored with the account, not in the shared cache. */
function useStoredResponse(freshResponse) {
  const { getAccountStorage } = useRuntime();
  const { userId } = useViewer();

  useEffect(() => {
    if (!freshResponse) return;
    getAccountStorage(userId)
      .write({ [STORAGE_NAME]: freshResponse })
      .catch((error) => console.warn(`The recommendations were not stored: ${error.message}`));
  }, [freshResponse, getAccountStorage, userId]);

  return useQuery({
    queryKey: ['storedRecommendations', userId],
    queryFn: () => getAccountStorage(userId).read(STORAGE_NAME, responseSchema),
    gcTime: 0,
  }).data;
}

/** Loading the journal from the device or closing it changes nothing on the server. */
function haveSyncedTastingsChanged(state, previousState) {
  if (state.status !== 'ready' || previousState.status !== 'ready') return false;
  return (
    getSyncedTastingsVersion(state.journal.tastings) !==
    getSyncedTastingsVersion(previousState.journal.tastings)
  );
}

/** Returns the recommendations of a Premium viewer, and refetches them when a rating has synced. */
export function useRecommendations() {
  const { stores } = useRuntime();
  const { data: freshResponse, error, refetch } = useApiQuery('getRecommendations');
  const storedResponse = useStoredResponse(freshResponse);

  useEffect(
    () =>
      stores.journal.subscribe((state, previousState) => {
        if (haveSyncedTastingsChanged(state, previousState)) refetch();
      }),
    [stores, refetch],
  );

  return { ...(freshResponse ?? storedResponse), error, refetch };
}
