import { StackActions } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { ROUTES } from '../constants/routes.js';
import { useAppStore } from '../hooks/useRuntime.js';
import { useViewer } from '../hooks/useViewer.js';

/** The screens that a scan starts from. Anywhere else the scanner would interrupt a task. */
const RESUMABLE_ROUTES = [
  ROUTES.home,
  ROUTES.search,
  ROUTES.myBars,
  ROUTES.profile,
  ROUTES.barDetail,
];

/**
 * Opens the scanner on the PendingScan once the user has Premium and is online. The scanner clears
 * the scan when it has an answer, so a failed attempt runs again at the next launch. Returns the
 * function to call after each navigation.
 */
export function usePendingScanRunner(navigationRef) {
  const { isPremium } = useViewer();
  const pendingScan = useAppStore('scan', (state) => state.pendingScan);
  const isOnline = useAppStore('connectivity', (state) => state.isOnline);
  const startedScanIdRef = useRef(null);

  const runPendingScan = useCallback(() => {
    if (!isPremium || !pendingScan || startedScanIdRef.current === pendingScan.scanId) return;
    if (!isOnline || !navigationRef.isReady()) return;
    if (!RESUMABLE_ROUTES.includes(navigationRef.getCurrentRoute()?.name)) return;
    startedScanIdRef.current = pendingScan.scanId;
    const { scanId, barcode, symbology } = pendingScan;
    navigationRef.dispatch(StackActions.push(ROUTES.scanner, { scanId, barcode, symbology }));
  }, [isOnline, isPremium, navigationRef, pendingScan]);

  useEffect(runPendingScan, [runPendingScan]);
  return runPendingScan;
}
