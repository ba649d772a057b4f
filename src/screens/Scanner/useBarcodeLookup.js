import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { formatGtin, parseBarcode } from '../../../functions/shared/barcode.js';
import { FREE_SCAN_LIMIT } from '../../../functions/shared/limits.js';
import { ROUTES } from '../../constants/routes.js';
import { getBarCacheEntry } from '../../data/cachedResponses.js';
import { cacheResponse, getQueryKey } from '../../hooks/useApiQuery.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';

const SCANNING = { phase: 'scanning' };

/** Returns a function that acts on a `lookupBarcode` response and returns the next state, if any. */
function useResponseHandler() {
  const navigation = useNavigation();
  const { stores, queryClient, responseCache, services } = useRuntime();
  const viewer = useViewer();

  return (scan, { result, bar, submission, scanLimit }) => {
    const { pendingScan, savePendingScan, clearPendingScan } = stores.scan.getState();
    if (result === 'blocked' && scanLimit === FREE_SCAN_LIMIT) {
      savePendingScan(scan);
      navigation.replace(ROUTES.paywall, { reason: 'scanLimit' });
      return null;
    }
    if (pendingScan?.scanId === scan.scanId) clearPendingScan();
    if (result === 'blocked') return { phase: 'limitReached', scanLimit };
    if (result === 'unmatched') {
      const [gtin] = parseBarcode(scan.barcode, scan.symbology).gtins;
      return {
        phase: submission ? 'inReview' : 'unmatched',
        barcode: formatGtin(gtin),
        submission,
      };
    }

    services.haptics.playSuccess();
    queryClient.setQueryData(getQueryKey('getBar', { barId: bar.id }, viewer), { bar });
    cacheResponse(responseCache, getBarCacheEntry(bar.id), { bar });
    navigation.replace(ROUTES.barDetail, { barId: bar.id });
    return null;
  };
}

/** Returns the state that follows reading `scan`. An unreadable code keeps the camera scanning. */
function getStateForScan(scan) {
  const { status } = parseBarcode(scan.barcode ?? '', scan.symbology);
  if (status === 'invalid') return SCANNING;
  return status === 'storeCode' ? { phase: 'storeCode' } : { phase: 'lookingUp', scan };
}

/**
 * Runs one lookup at a time. `state.phase` is scanning, lookingUp, unmatched, inReview, storeCode,
 * limitReached or failed. `initialScan`, a typed or pending scan, is looked up at once.
 */
export function useBarcodeLookup(initialScan = {}) {
  const navigation = useNavigation();
  const { stores, services } = useRuntime();
  const handleResponse = useResponseHandler();
  const createScan = ({ barcode, symbology = null, scanId = services.createUuid() }) => ({
    scanId,
    barcode,
    symbology,
  });
  const [state, setState] = useState(() => getStateForScan(createScan(initialScan)));

  const finishLookup = useEffectEvent((scan, response) => {
    const nextState = handleResponse(scan, response);
    if (nextState) setState(nextState);
  });

  useEffect(() => {
    if (state.phase !== 'lookingUp') return undefined;
    const { scan } = state;
    const controller = new AbortController();
    const { signal } = controller;
    services.haptics.playSelection();
    stores.scan
      .getState()
      .lookupBarcode(scan, { signal })
      .then(
        (response) => !signal.aborted && finishLookup(scan, response),
        (error) => !signal.aborted && setState({ phase: 'failed', error, scan }),
      );
    // The screen stays mounted during its closing animation, so unmounting would cancel too late.
    const removeListener = navigation.addListener('beforeRemove', () => controller.abort());
    return () => {
      removeListener();
      controller.abort();
    };
  }, [navigation, services, state, stores]);

  function submitBarcode({ text, symbology }) {
    const nextState = getStateForScan(createScan({ barcode: text, symbology }));
    // The camera reports a code several times before the next render; only the first one counts.
    setState((currentState) => (currentState === SCANNING ? nextState : currentState));
  }

  return {
    state,
    submitBarcode,
    resumeScanning: () => setState(SCANNING),
    // A retry repeats the scanId, so the server counts the scan once.
    retry: () => setState(getStateForScan(state.scan)),
  };
}
