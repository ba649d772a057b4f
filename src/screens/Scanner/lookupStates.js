import { parseBarcode } from '../../../functions/shared/barcode.js';
import { SECOND_MS } from '../../../functions/shared/durations.js';

/** The camera usually still points at the code whose outcome the user has just closed. */
const REPEAT_DELAY_MS = 3 * SECOND_MS;

export const INITIAL_STATE = { phase: 'scanning' };

/** Returns the scanning state that follows the outcome in `state`. */
export function getResumedState(state, timeMs) {
  return { phase: 'scanning', previousScan: state.scan, resumedAtMs: timeMs };
}

/** Returns the state after `scan` is read in `state`; the same object if the scan is ignored. */
export function getStateAfterScan(state, scan, timeMs) {
  // The camera reports a code several times before the next render; only the first one counts.
  if (state.phase !== 'scanning') return state;
  const { status } = parseBarcode(scan.barcode ?? '', scan.symbology);
  if (status === 'invalid') return state;

  const isRepeat = scan.barcode === state.previousScan?.barcode;
  const isFromCamera = scan.symbology !== null;
  if (isRepeat && isFromCamera && timeMs - state.resumedAtMs < REPEAT_DELAY_MS) return state;
  return {
    phase: status === 'storeCode' ? 'storeCode' : 'lookingUp',
    // A repeat keeps its scanId, so the server counts it once.
    scan: isRepeat ? state.previousScan : scan,
  };
}
