import { UNKNOWN_BARCODE } from '../../../dev/sampleCatalog/sampleBarcodes.js';

const RESULT_COUNT_PATTERN = /^[\d,]+ bars?$/;

async function findTopBar({ guest }) {
  const { bars } = await guest.call('searchBars', { query: 'madagascar', sort: 'score' });
  return bars.find((bar) => bar.origins.length > 0);
}

async function photographLines({ controlDevice, press }, lines) {
  await controlDevice(
    ({ textRecognition }, photoLines) => Object.assign(textRecognition, { lines: photoLines }),
    lines,
  );
  await press('Take photo');
}

export const scenarios = [
  {
    name: 'search-results',
    async run({ page, open, press, enterText, waitForText, controlDevice, capture }) {
      await open('search');
      await waitForText('Browse');
      await capture('search-browse');
      await enterText('Search bars', 'hazelnut');
      await page.keyboard.press('Enter');
      await press('Type');
      await capture('search-type-picker');
      await press('Milk', 'radio');
      await waitForText(RESULT_COUNT_PATTERN);
      await capture('search-results');
      await press('Cocoa %');
      await capture('search-cocoa-picker');
      await press('90–100%');
      await press('All filters');
      await waitForText('No bars match');
      await capture('search-filtered-empty');
      await press('Maker');
      await page.getByRole('checkbox').first().waitFor();
      await capture('search-maker-picker');
      await press('Done');
      await press('Clear all');
      await press('All filters');
      await enterText('Search bars', 'madagascar 11%');
      await waitForText('No exact match');
      await capture('search-partial');
      await enterText('Search bars', 'qqqqxxxx');
      await waitForText('No bars found');
      await capture('search-empty');
      await enterText('Search bars', UNKNOWN_BARCODE);
      await capture('search-barcode');
      await press('Clear search');
      await capture('search-recent');
      await controlDevice((nibnote) => nibnote.httpFaults.setFault('noAnswer'));
      await enterText('Search bars', 'peru');
      await capture('search-loading');
    },
  },
  {
    name: 'search-offline',
    async run({ page, open, enterText, waitForText, capture }) {
      await open('home');
      await page
        .getByRole('img', { name: /^Score/ })
        .first()
        .waitFor();
      await open('search', { beforeLaunch: (nibnote) => nibnote.network.setOnline(false) });
      await enterText('Search bars', '70%');
      await waitForText('only bars saved');
      await capture('search-offline');
      await enterText('Search bars', 'qqqqxxxx');
      await waitForText("Couldn't load bars");
      await capture('search-error');
    },
  },
  {
    name: 'search-link',
    async run({ open, enterText, waitForText, capture }) {
      await open(`search?unmatchedBarcode=${UNKNOWN_BARCODE}`);
      await enterText('Search bars', 'sambirano');
      await waitForText(RESULT_COUNT_PATTERN);
      await capture('search-link-barcode');
    },
  },
  {
    name: 'browse',
    async run(preview) {
      const { page, open, press, waitForText, capture } = preview;
      const bar = await findTopBar(preview);
      const beforeLaunch = (nibnote) => nibnote.httpFaults.setFault('noAnswer');
      for (const [name, linkPath] of [
        ['makers', 'makers'],
        ['maker', `makers/${bar.makerId}`],
      ]) {
        await open(linkPath, { beforeLaunch });
        await page.getByRole('progressbar').last().waitFor();
        await capture(`browse-${name}-loading`);
      }
      for (const [name, linkPath] of [
        ['makers', 'makers'],
        ['origins', 'origins'],
        ['maker', `makers/${bar.makerId}`],
        ['origin', `origins/${bar.origins[0].id}`],
      ]) {
        await open(linkPath);
        await waitForText(/^[\d,]+ (bar|maker|origin)s?$/);
        await capture(`browse-${name}`);
      }
      await open('search');
      await press('Milk');
      await waitForText(RESULT_COUNT_PATTERN);
      await capture('browse-type');
    },
  },
  {
    name: 'wrapper',
    async run(preview) {
      const { open, press, waitForText, capture } = preview;
      const bar = await findTopBar(preview);
      await open('wrapper-photo');
      await waitForText('Point at the front');
      await capture('wrapper-camera');
      await photographLines(preview, [bar.makerName, bar.name, `${bar.cocoaPercent}%`]);
      await waitForText('Is it one of these?');
      await capture('wrapper-candidates');
      await press('Take another photo');
      await photographLines(preview, ['qqqq xxxx']);
      await waitForText('No match');
      await capture('wrapper-no-match');
      await press('Take another photo');
      await photographLines(preview, []);
      await waitForText("Couldn't read");
      await capture('wrapper-unreadable');
    },
  },
];
