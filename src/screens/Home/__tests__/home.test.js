import { act, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice.js';
import { SAMPLE_BARCODES } from '../../../../dev/sampleCatalog/sampleBarcodes.js';
import { createTestDevice } from '../../../../dev/testing/createTestDevice.js';
import { pressControl, renderApp } from '../../../../dev/testing/renderApp.js';
import { scanBarcode } from '../../../../dev/testing/scanBarcode.js';

describe('Welcome', () => {
  it('is shown only on the first launch', async () => {
    const { restart } = await renderApp({ device: createFakeDevice() });
    await pressControl('Start scanning');
    await restart();
    expect(await screen.findByRole('heading', { name: 'Top scored' })).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('resets the scan count on returning to the foreground on the next day', async () => {
    const device = await createTestDevice();
    const { restart } = await renderApp({ device, path: 'scan' });
    await scanBarcode(device, SAMPLE_BARCODES.piura);
    await screen.findByRole('heading', { name: 'Piura Blanco' });
    await restart();
    await screen.findByText('1/5 today');

    const yesterdaysUsage = { day: '2020-01-01', scanCount: 1 };
    device.keyValueStorage.values.set('v1/guest/scanUsage', JSON.stringify(yesterdaysUsage));
    act(() => device.lifecycle.returnToForeground());

    expect(await screen.findByText('0/5 today')).toBeOnTheScreen();
  });

  it('loads with one request', async () => {
    const { device } = await renderApp();
    await screen.findAllByText('Sambirano Valley');
    expect(device.httpFaults.requests.map(({ callName }) => callName)).toEqual(['getHomeShelves']);
  });

  it('shows cached shelves before any response', async () => {
    const { device, restart } = await renderApp();
    await screen.findAllByText('Sambirano Valley');
    device.httpFaults.holdResponses('getHomeShelves');
    await restart();
    expect(await screen.findAllByText('Sambirano Valley')).not.toHaveLength(0);
  });

  it('marks cached shelves while offline', async () => {
    const { device, restart } = await renderApp();
    await screen.findAllByText('Sambirano Valley');
    device.network.setOnline(false);
    await restart();
    expect(await screen.findByText("You're offline. Showing saved shelves.")).toBeOnTheScreen();
  });

  it('replaces a corrupt cache entry from the network', async () => {
    const device = await createTestDevice();
    device.keyValueStorage.values.set('v1/cache/homeShelves', '{"topScored":[{"id"');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderApp({ device });
    expect(await screen.findAllByText('Sambirano Valley')).not.toHaveLength(0);
  });

  it('recovers from a non-JSON 502 with Retry', async () => {
    const device = await createTestDevice();
    device.httpFaults.setFault('badGateway');
    await renderApp({ device });
    await screen.findByRole('heading', { name: "Couldn't load the catalog" });
    device.httpFaults.setFault(null);
    await pressControl('Retry');
    expect(await screen.findAllByText('Sambirano Valley')).not.toHaveLength(0);
  });
});
