import { useQuery } from '@tanstack/react-query';

import { getScanLimit } from '../stores/createScanStore.js';
import { useAppStore } from './useRuntime.js';
import { useViewer } from './useViewer.js';

/** Returns today's stored count. `refreshesFromServer` adds scans made on other devices. */
export function useScanQuota({ refreshesFromServer = false } = {}) {
  const { userId, isPremium } = useViewer();
  const scanCount = useAppStore('scan', (state) => state.scanCount);
  const refreshScanCount = useAppStore('scan', (state) => state.refreshScanCount);

  useQuery({
    queryKey: ['getScanQuota', userId],
    queryFn: ({ signal }) => refreshScanCount({ signal }),
    enabled: refreshesFromServer,
  });
  return { scanCount, scanLimit: getScanLimit(isPremium) };
}
