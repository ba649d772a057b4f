import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FEATURED_BARS } from '../../../../dev/sampleCatalog/featuredBars.js';
import { SAMPLE_BARCODES } from '../../../../dev/sampleCatalog/sampleBarcodes.js';
import { createTestDevice } from '../../../../dev/testing/createTestDevice.js';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/renderApp.js';

const FEATURED_BAR = FEATURED_BARS.sambirano;
const FEATURED_ROW = FEATURED_BAR.name;
const FEATURED_QUERY = 'alder pod sambriano valley';

const findHeading = (name) => screen.findByRole('heading', { name });
const findButton = (name) => screen.findByRole('button', { name });
const enterQuery = (query) => enterText('Search bars', query);

/** FlashList recycles its cells, so their `index` gives the order on screen and the tree does not. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

function listShownScores() {
  return screen
    .getAllByLabelText(/^Score \d/)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((badge) => Number(/\d+/.exec(badge.props['aria-label'])));
}

function waitForSearch(device, input) {
  return waitFor(() =>
    expect(device.httpFaults.listInputs('searchBars').at(-1)).toMatchObject(input),
  );
}

function scrollToEnd() {
  const nativeEvent = {
    contentOffset: { x: 0, y: 1000 },
    contentSize: { width: 390, height: 3400 },
    layoutMeasurement: { width: 390, height: 2400 },
  };
  fireEvent.scroll(screen.getAllByLabelText(/^Score \d/)[0], { nativeEvent });
}

describe('Search', () => {
  it('acceptance check 12: "hazelnut" with the milk filter, sorted by score', async () => {
    const { device } = await renderApp({ path: 'search' });
    const input = { query: 'hazelnut', type: 'milk', sort: 'score' };
    const { bars, totalCount } = await device.guest.call('searchBars', input);

    await enterQuery('hazelnut');
    await pressControl('Type');
    await pressControl('Milk', 'radio');
    await pressControl('Sort by Relevance');
    await pressControl('Score', 'menuitem');

    const expectedScores = bars.map((bar) => bar.score).sort((first, second) => second - first);
    await waitFor(() => expect(listShownScores().slice(0, bars.length)).toEqual(expectedScores));
    expect(bars.every((bar) => bar.type === 'milk')).toBe(true);
    expect(screen.getByText(`${totalCount} bars`)).toBeOnTheScreen();
    expect(screen.queryByText(/sponsored/i)).toBeNull();
  });

  it('keeps the results while the next query loads, and drops a late response', async () => {
    const { device } = await renderApp({ path: 'search' });
    await enterQuery(FEATURED_QUERY);
    await findButton(FEATURED_ROW);
    const deliverResponses = device.httpFaults.holdResponses('searchBars');
    await enterQuery('hazelnut');
    await waitForSearch(device, { query: 'hazelnut' });
    expect(screen.getByRole('button', { name: FEATURED_ROW })).toBeOnTheScreen();

    device.httpFaults.setFault(null, 'searchBars');
    await enterQuery('qqqqxxxx');
    await findButton('Add this bar');
    await act(deliverResponses);

    expect(screen.getByRole('heading', { name: 'No bars found' })).toBeOnTheScreen();
  });

  it('offers a used query again after a restart', async () => {
    const { restart } = await renderApp({ path: 'search' });
    await enterQuery(FEATURED_QUERY);
    await pressControl(FEATURED_ROW);

    await restart({ path: 'search' });
    await pressControl(FEATURED_QUERY);

    expect(await findButton(FEATURED_ROW)).toBeOnTheScreen();
  });

  it('looks up a typed barcode as a scan', async () => {
    const { device } = await renderApp({ path: 'search' });

    await enterQuery(SAMPLE_BARCODES.sambirano);
    await pressControl(/Look up this barcode/);

    expect(await findHeading(FEATURED_BAR.name)).toBeOnTheScreen();
    expect(device.httpFaults.listInputs('lookupBarcode')).toHaveLength(1);
  });

  it('searches the cached bars offline, says so, and refreshes on reconnect', async () => {
    const { device, restart } = await renderApp();
    await screen.findAllByText(FEATURED_BAR.name);
    await act(() => device.network.setOnline(false));

    await restart({ path: 'search' });
    await enterQuery(FEATURED_QUERY);

    expect(await screen.findByText(/offline. Showing only bars saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: FEATURED_ROW })).toBeOnTheScreen();
    await act(() => device.network.setOnline(true));
    await waitFor(() => expect(screen.queryByText(/only bars saved/)).not.toBeOnTheScreen());
  });

  it('offers Retry, not "Add this bar", when the request fails and nothing is cached', async () => {
    const device = await createTestDevice();
    device.httpFaults.setFault('badGateway');
    await renderApp({ device, path: 'search' });
    await enterQuery(FEATURED_QUERY);
    await findHeading("Couldn't load bars");

    device.httpFaults.setFault(null);
    await pressControl('Retry');

    expect(await findButton(FEATURED_ROW)).toBeOnTheScreen();
  });

  it('filters by a typed cocoa range and a picked maker', async () => {
    const { device } = await renderApp({ path: 'search' });

    await pressControl('Cocoa %');
    await enterText('From', '120');
    await pressControl('Apply');
    await screen.findByText('Enter a whole number from 0 to 100.');
    await enterText('From', '72');
    await pressControl('Apply');
    await pressControl('Maker');
    await enterText('Type to filter', 'alder & pod');
    await pressControl(/^Alder & Pod/, 'checkbox');
    await pressControl('Done');

    await waitForSearch(device, { minCocoaPercent: 72, makerIds: [FEATURED_BAR.makerId] });
    expect(await findButton(FEATURED_ROW)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cocoa %: 72–100%' })).toBeOnTheScreen();
  });

  it('opens the paywall from the locked flavor chip', async () => {
    await renderApp({ path: 'search' });

    await pressControl('Flavor, a Premium filter');

    expect(await findButton(/Restore/)).toBeOnTheScreen();
  });

  it('filters by flavor with Premium', async () => {
    const device = await createTestDevice();
    await device.billing.purchase('lifetime');
    await renderApp({ device, path: 'search' });

    await pressControl('Flavor');
    await pressControl(/^Citrus/, 'checkbox');
    await pressControl('Done');

    await waitForSearch(device, { flavorTags: ['citrus'] });
    expect(await findButton(FEATURED_ROW)).toBeOnTheScreen();
  });
});

describe('Browse', () => {
  it('opens a Maker page from the directory', async () => {
    await renderApp({ path: 'makers' });

    await enterText('Search makers', 'alder & pod');
    await pressControl(/Alder & Pod/);

    expect(await findHeading('Alder & Pod')).toBeOnTheScreen();
    expect(screen.getByText(FEATURED_BAR.makerCountry)).toBeOnTheScreen();
    expect(await findButton(FEATURED_ROW)).toBeOnTheScreen();
  });

  it('widens an Origin page from a region to its country', async () => {
    await renderApp({ path: `origins/${FEATURED_BAR.origins[0].id}` });
    await findHeading('Sambirano');

    await pressControl('All regions');

    expect(await findHeading('Madagascar')).toBeOnTheScreen();
    expect(await findButton(FEATURED_ROW)).toBeOnTheScreen();
  });

  it('switches between Type lists and loads the next page', async () => {
    const { device } = await renderApp({ path: 'search' });
    await pressControl('Dark');
    await pressControl('White', 'tab');
    const { totalCount } = await device.guest.call('searchBars', { type: 'white' });
    await screen.findByText(`${totalCount} bars`);

    scrollToEnd();

    await waitForSearch(device, { type: 'white', pageNumber: 2 });
    await waitFor(() => expect(listShownScores().length).toBeGreaterThan(20));
  });
});

describe('Photo of wrapper', () => {
  async function renderWithRecognition(recognitionState) {
    const device = await createTestDevice();
    Object.assign(device.textRecognition, recognitionState);
    return renderApp({ device, path: 'wrapper-photo' });
  }

  it('lists candidates without using a scan', async () => {
    const { device } = await renderApp({ path: 'wrapper-photo' });

    await pressControl('Take photo');
    await pressControl(FEATURED_ROW);

    expect(await findHeading(FEATURED_BAR.name)).toBeOnTheScreen();
    expect(await device.guest.call('getScanQuota', { utcOffsetMinutes: 0 })).toMatchObject({
      scanCount: 0,
    });
  });

  it('can be closed while reading, and then sends nothing', async () => {
    let finishReading;
    const lines = new Promise((resolve) => {
      finishReading = resolve;
    });
    const { device } = await renderWithRecognition({ lines });
    await pressControl('Take photo');
    await screen.findByText('Reading the wrapper…');

    await pressControl('Close');
    await act(async () => finishReading([FEATURED_QUERY]));

    expect(await findHeading('Nibnote')).toBeOnTheScreen();
    expect(device.httpFaults.listInputs('searchBars')).toEqual([]);
  });

  it.each([
    ["Couldn't read the wrapper", { lines: ['~ |', '7'] }],
    ['No match for this wrapper', { lines: ['qqqq xxxx\n'.repeat(600)] }],
    ["That photo didn't work", { error: new Error('The model is not downloaded') }],
  ])('explains "%s" and offers another photo', async (title, recognitionState) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await renderWithRecognition(recognitionState);
    await pressControl('Take photo');
    await findHeading(title);

    await pressControl('Take another photo');

    expect(await findButton('Take photo')).toBeOnTheScreen();
    warn.mockRestore();
  });

  it('leads to Search on a phone without text recognition', async () => {
    await renderWithRecognition({ isSupported: false });

    await pressControl('Search by name');

    expect(await screen.findByLabelText('Search bars')).toBeOnTheScreen();
  });
});
