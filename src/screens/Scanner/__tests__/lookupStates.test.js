import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from '../../../../dev/sampleCatalog/sampleBarcodes.js';
import { getResumedState, getStateAfterScan } from '../lookupStates.js';

const FIRST_SCAN = { scanId: 'first', barcode: UNKNOWN_BARCODE, symbology: 'ean13' };
const REPEATED_SCAN = { ...FIRST_SCAN, scanId: 'second' };
const RESUMED_STATE = getResumedState({ phase: 'unmatched', scan: FIRST_SCAN }, 0);

describe('after an outcome is closed', () => {
  it('ignores the code that is still in view', () => {
    expect(getStateAfterScan(RESUMED_STATE, REPEATED_SCAN, 500)).toBe(RESUMED_STATE);
  });

  it.each([
    ['read again later', REPEATED_SCAN, 3000],
    ['typed', { ...REPEATED_SCAN, symbology: null }, 500],
  ])('reuses the scanId when the same code is %s', (description, scan, timeMs) => {
    expect(getStateAfterScan(RESUMED_STATE, scan, timeMs)).toEqual({
      phase: 'lookingUp',
      scan: FIRST_SCAN,
    });
  });

  it('looks up another code at once', () => {
    const scan = { ...REPEATED_SCAN, barcode: SAMPLE_BARCODES.piura };
    expect(getStateAfterScan(RESUMED_STATE, scan, 500)).toEqual({ phase: 'lookingUp', scan });
  });
});
