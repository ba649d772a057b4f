import { act, waitFor } from '@testing-library/react-native';

/** Waits until the scanner reads codes, then holds `barcode` in front of the fake camera. */
export async function scanBarcode({ camera }, barcode, symbology) {
  await waitFor(() => expect(camera.store.getState().isScanning).toBe(true));
  act(() => camera.showBarcode(barcode, symbology));
}
