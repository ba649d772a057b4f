import { screen } from '@testing-library/react-native';

import { FEATURED_BARS } from '../../../../dev/sampleCatalog/featuredBars.js';
import { SAMPLE_BARCODES } from '../../../../dev/sampleCatalog/sampleBarcodes.js';
import { renderApp } from '../../../../dev/testing/renderApp.js';
import { scanBarcode } from '../../../../dev/testing/scanBarcode.js';

describe('Bar detail', () => {
  it('shows every field of a complete bar', async () => {
    await renderApp({ path: `bars/${FEATURED_BARS.sambirano.id}` });
    expect(await screen.findByText('Cocoa beans, Cane sugar, Cocoa butter')).toBeOnTheScreen();
    for (const text of [
      'Raspberry',
      'May contain: milk, nuts',
      '572',
      'Gold · 2025',
      'Nibnote sample catalog',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('hides the fields that a bar lacks', async () => {
    await renderApp({ path: `bars/${FEATURED_BARS.unscored.id}` });
    expect(await screen.findByText('Not yet scored')).toBeOnTheScreen();
    expect(
      screen.queryByText(/^(Cocoa|Origin|Flavor notes|Ingredients|Nutrition|Awards)$/),
    ).toBeNull();
  });

  it('marks a score that is based on the label', async () => {
    await renderApp({ path: `bars/${FEATURED_BARS.hazelnutMilk.id}` });
    expect(await screen.findByText('Based on the label, not tasted')).toBeOnTheScreen();
  });

  it('shows a scanned bar from the cache before any response', async () => {
    const { device, restart } = await renderApp({ path: 'scan' });
    await scanBarcode(device, SAMPLE_BARCODES.piura);
    await screen.findByRole('heading', { name: 'Piura Blanco' });
    device.httpFaults.holdResponses('getBar');
    await restart({ path: `bars/${FEATURED_BARS.piura.id}` });
    expect(await screen.findByText('Cocoa beans, Cane sugar')).toBeOnTheScreen();
  });
});
