import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice.js';
import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from '../../../../dev/sampleCatalog/sampleBarcodes.js';
import { createTestDevice } from '../../../../dev/testing/createTestDevice.js';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/renderApp.js';
import { scanBarcode } from '../../../../dev/testing/scanBarcode.js';

const PENDING_SCAN_KEY = 'v1/device/pendingScan';

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

async function getServerScanCount(device) {
  const utcOffsetMinutes = -new Date().getTimezoneOffset();
  return (await device.guest.call('getScanQuota', { utcOffsetMinutes })).scanCount;
}

async function renderWithCameraDenied() {
  const device = await createTestDevice();
  device.camera.isPermissionGranted = false;
  return renderApp({ device, path: 'scan' });
}

describe('Scanner', () => {
  it('acceptance check 1: a guest on a fresh install scans a known barcode', async () => {
    const { device } = await renderApp({ device: createFakeDevice() });
    await pressControl('Start scanning');
    await pressControl('Scan');
    await scanBarcode(device, SAMPLE_BARCODES.sambirano);

    expect(await findHeading('Sambirano Valley')).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Alder & Pod' })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Sambirano, Madagascar' })).toBeOnTheScreen();
    expect(screen.getByText('72%')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Score 90, Outstanding/)).toBeOnTheScreen();
    await pressControl('Back');
    expect(await screen.findByText('1/5 today')).toBeOnTheScreen();
  });

  it('acceptance check 3: closing mid-lookup returns, and no bar opens later', async () => {
    const { device } = await renderApp();
    const deliverResponses = device.httpFaults.holdResponses('lookupBarcode');
    await pressControl('Scan');
    await scanBarcode(device, SAMPLE_BARCODES.sambirano);
    await waitFor(async () => expect(await getServerScanCount(device)).toBe(1));

    await pressControl('Close');
    await act(deliverResponses);

    expect(screen.getByRole('heading', { name: 'Nibnote' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Sambirano Valley' })).toBeNull();
  });

  it('shows a scan that was counted although the scanner closed', async () => {
    const { device } = await renderApp({ path: 'scan' });
    device.httpFaults.holdResponses('lookupBarcode');
    await scanBarcode(device, SAMPLE_BARCODES.sambirano);
    await waitFor(async () => expect(await getServerScanCount(device)).toBe(1));
    await pressControl('Close');
    expect(await screen.findByText('1/5 today')).toBeOnTheScreen();
  });

  it('acceptance check 4: a denied permission shows the explanation and Settings', async () => {
    const { device } = await renderWithCameraDenied();
    expect(await screen.findByText(/uses the camera to read barcodes/)).toBeOnTheScreen();
    await pressControl('Settings');
    expect(device.links.openedUrls).toEqual(['app-settings:']);
  });

  it('scans after the permission is granted in Settings', async () => {
    const { device } = await renderWithCameraDenied();
    await findHeading('Camera access is off');
    device.camera.isPermissionGranted = true;
    act(() => device.lifecycle.returnToForeground());
    await scanBarcode(device, SAMPLE_BARCODES.piura);
    expect(await findHeading('Piura Blanco')).toBeOnTheScreen();
  });

  it('offers typing when the permission request fails', async () => {
    const device = await createTestDevice();
    device.camera.requestPermission = () => Promise.reject(new Error('No current activity'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderApp({ device, path: 'scan' });
    await findHeading('Camera access is off');
    expect(screen.getByRole('button', { name: 'Type it' })).toBeOnTheScreen();
  });

  it('does not spend a scan on the barcode in a link', async () => {
    const { device } = await renderApp({ path: `scan?barcode=${SAMPLE_BARCODES.piura}` });
    expect(await screen.findByText('Point at the barcode')).toBeOnTheScreen();
    expect(device.httpFaults.listInputs('lookupBarcode')).toEqual([]);
  });

  it('counts an unknown barcode once when it stays in view', async () => {
    const { device } = await renderApp({ path: 'scan' });
    await scanBarcode(device, UNKNOWN_BARCODE);
    await pressControl('Scan another');
    await scanBarcode(device, UNKNOWN_BARCODE);
    await waitFor(() => expect(screen.queryByText('Looking it up…')).not.toBeOnTheScreen());
    expect(await getServerScanCount(device)).toBe(1);
  });

  it('sends one request for five camera events in one tick', async () => {
    const { device } = await renderApp({ path: 'scan' });
    await waitFor(() => expect(device.camera.store.getState().isScanning).toBe(true));
    act(() =>
      Array(5)
        .fill(SAMPLE_BARCODES.piura)
        .forEach((barcode) => device.camera.showBarcode(barcode)),
    );
    await findHeading('Piura Blanco');
    expect(device.httpFaults.listInputs('lookupBarcode')).toHaveLength(1);
  });

  it('scans another bar after going back', async () => {
    const { device } = await renderApp({ path: 'scan' });
    await scanBarcode(device, SAMPLE_BARCODES.piura);
    await pressControl('Back');
    await pressControl('Scan');
    await scanBarcode(device, SAMPLE_BARCODES.kokoaKamili);
    expect(await findHeading('Kokoa Kamili')).toBeOnTheScreen();
  });

  it('keeps scanning without a request after unreadable codes', async () => {
    const { device } = await renderApp({ path: 'scan' });
    await scanBarcode(device, '4311501062448');
    await scanBarcode(device, undefined);
    await scanBarcode(device, 'https://example.org/menu', 'qr');
    expect(screen.getByText('Point at the barcode')).toBeOnTheScreen();
    expect(device.httpFaults.listInputs('lookupBarcode')).toEqual([]);
  });

  it('explains an in-store code without a request', async () => {
    const { device } = await renderApp({ path: 'scan' });
    await scanBarcode(device, '2012345001992');
    expect(await findHeading("That's the store's own code")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search by name' })).toBeOnTheScreen();
    expect(device.httpFaults.listInputs('lookupBarcode')).toEqual([]);
  });

  it('shows an inline error for a mistyped barcode', async () => {
    await renderApp({ path: 'scan' });
    await pressControl('Type it');
    await enterText('Barcode', '4311501062448');
    await pressControl('Look up');
    expect(screen.getByRole('alert')).toHaveTextContent(/isn't a valid barcode/);
  });

  it('looks up a typed barcode without camera access', async () => {
    await renderWithCameraDenied();
    await findHeading('Camera access is off');
    await pressControl('Type it');
    await enterText('Barcode', SAMPLE_BARCODES.piura);
    await pressControl('Look up');
    expect(await findHeading('Piura Blanco')).toBeOnTheScreen();
  });

  it('offers to add or search for an unknown barcode', async () => {
    const { device } = await renderApp({ path: 'scan' });
    await scanBarcode(device, UNKNOWN_BARCODE);
    expect(await findHeading('Not in catalog yet')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^(Add this bar|Search by name)$/ })).toHaveLength(
      2,
    );
  });

  it('does not count a scan while offline', async () => {
    const { device } = await renderApp({ path: 'scan' });
    act(() => device.network.setOnline(false));
    await scanBarcode(device, SAMPLE_BARCODES.piura);
    expect(await findHeading("You're offline — try search later")).toBeOnTheScreen();
    expect(await getServerScanCount(device)).toBe(0);
  });

  it('offers Retry when the server never answers', async () => {
    const { device } = await renderApp({ path: 'scan' });
    device.httpFaults.setFault('noAnswer', 'lookupBarcode');
    await scanBarcode(device, SAMPLE_BARCODES.piura);
    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('counts a scan once when its response is lost and the user retries', async () => {
    const { device } = await renderApp({ path: 'scan' });
    device.httpFaults.setFault('lostResponse', 'lookupBarcode');
    await scanBarcode(device, SAMPLE_BARCODES.piura);
    await findHeading("Couldn't look that up");
    device.httpFaults.setFault(null, 'lookupBarcode');
    await pressControl('Retry');
    await findHeading('Piura Blanco');
    expect(await getServerScanCount(device)).toBe(1);
  });
});

describe('a PendingScan', () => {
  async function createDeviceWithPendingScan() {
    const device = await createTestDevice();
    const pendingScan = {
      scanId: device.createUuid(),
      barcode: SAMPLE_BARCODES.piura,
      symbology: 'ean13',
      createdAt: new Date().toISOString(),
    };
    device.keyValueStorage.values.set(PENDING_SCAN_KEY, JSON.stringify(pendingScan));
    return device;
  }

  it('is removed when its barcode is scanned on a later day', async () => {
    const device = await createDeviceWithPendingScan();
    await renderApp({ device, path: 'scan' });
    await scanBarcode(device, SAMPLE_BARCODES.piura);
    await findHeading('Piura Blanco');
    expect(device.keyValueStorage.values.has(PENDING_SCAN_KEY)).toBe(false);
  });

  it('waits for a connection', async () => {
    const device = await createDeviceWithPendingScan();
    await device.billing.purchase('lifetime');
    device.httpFaults.setFault('refused', 'lookupBarcode');
    const { restart } = await renderApp({ device });
    await findHeading("Couldn't look that up");
    device.httpFaults.setFault(null, 'lookupBarcode');
    act(() => device.network.setOnline(false));

    await restart();
    await screen.findByText('0/100 today');
    act(() => device.network.setOnline(true));

    expect(await findHeading('Piura Blanco')).toBeOnTheScreen();
  });
});
