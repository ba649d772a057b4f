import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { formatGtin, parseBarcode } from '../../../functions/shared/barcode.js';
import { FREE_SCAN_LIMIT } from '../../../functions/shared/limits.js';
import { ROUTES } from '../../constants/routes.js';
import { getBarCacheEntry } from '../../data/cachedResponses.js';
import { cacheResponse, getQueryKey } from '../../hooks/useApiQuery.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useViewer } from '../../hooks/useViewer.js';
import { getResumedState, getStateAfterScan, INITIAL_STATE } from './lookupStates.js';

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
    if (pendingScan?.barcode === scan.barcode) clearPendingScan();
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
  const [state, setState] = useState(() =>
    getStateAfterScan(INITIAL_STATE, createScan(initialScan), Date.now()),
  );

  const finishLookup = useEffectEvent((scan, response) => {
    const nextState = handleResponse(scan, response);
    if (nextState) setState({ ...nextState, scan });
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
    const scan = createScan({ barcode: text, symbology });
    const timeMs = Date.now();
    setState((currentState) => getStateAfterScan(currentState, scan, timeMs));
  }

  return {
    state,
    submitBarcode,
    resumeScanning: () => setState(getResumedState(state, Date.now())),
    // A retry repeats the scanId, so the server counts the scan once.
    retry: () => setState({ phase: 'lookingUp', scan: state.scan }),
  };
}
