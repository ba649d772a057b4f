import { UNKNOWN_BARCODE } from '../../../dev/sampleCatalog/sampleBarcodes.js';

async function showBarcode(preview, barcode) {
  await preview.page.waitForFunction('nibnote.camera.store.getState().isScanning');
  await preview.controlDevice((nibnote, text) => nibnote.camera.showBarcode(text), barcode);
}

/** Finds bars by search, so that the scenarios run on the sample catalog and on a real one. */
async function findBar({ guest }, input, matchesBar = () => true) {
  const { bars } = await guest.call('searchBars', input);
  return bars.find(matchesBar);
}

export const scenarios = [
  {
    name: 'welcome',
    isFirstLaunch: true,
    async run({ open, press, capture }) {
      await open('');
      for (const pageNumber of [1, 2, 3]) {
        await press(`Page ${pageNumber} of 3`, 'tab');
        await capture(`welcome-${pageNumber}`);
      }
    },
  },
  {
    name: 'home',
    async run({ page, open, waitForText, scrollTo, capture }) {
      await open('home', { beforeLaunch: (nibnote) => nibnote.httpFaults.setFault('badGateway') });
      await waitForText("Couldn't load the catalog");
      await capture('home-error');
      await open('home', { beforeLaunch: (nibnote) => nibnote.httpFaults.setFault('noAnswer') });
      await waitForText('Top scored');
      await capture('home-loading');
      await open('home');
      await page
        .getByRole('img', { name: /^Score/ })
        .first()
        .waitFor();
      await capture('home');
      await scrollTo('By origin');
      await capture('home-scrolled');
      await open('home', { beforeLaunch: (nibnote) => nibnote.network.setOnline(false) });
      await waitForText("You're offline");
      await capture('home-offline');
    },
  },
  {
    name: 'scanner',
    async run(preview) {
      const { open, press, enterText, waitForText, controlDevice, capture } = preview;
      await open('scan');
      await waitForText('Point at the barcode');
      await capture('scanner');
      await showBarcode(preview, UNKNOWN_BARCODE);
      await waitForText('Not in catalog yet');
      await capture('scanner-unmatched');
      await press('Scan another');
      await showBarcode(preview, '2012345001992');
      await capture('scanner-store-code');
      await press('Scan another');
      await press('Type it');
      await enterText('Barcode', '4311501062448');
      await press('Look up');
      await capture('scanner-typed');
      await press('Close Type the barcode');
      await controlDevice((nibnote) => nibnote.network.setOnline(false));
      await showBarcode(preview, UNKNOWN_BARCODE);
      await capture('scanner-offline');
      await controlDevice((nibnote) => nibnote.network.setOnline(true));
      await controlDevice((nibnote) => nibnote.httpFaults.setFault('noAnswer'));
      await press('Retry');
      await capture('scanner-looking-up');
      await open('scan', {
        beforeLaunch: ({ camera }) => Object.assign(camera, { isPermissionGranted: false }),
      });
      await waitForText('Camera access is off');
      await capture('scanner-denied');
    },
  },
  {
    name: 'bar',
    async run(preview) {
      const { open, waitForText, scrollTo, capture } = preview;
      const tastedBar = await findBar(preview, { sort: 'score', query: 'Sambirano' });
      await open(`bars/${tastedBar.id}`, {
        beforeLaunch: (nibnote) => nibnote.httpFaults.setFault('noAnswer'),
      });
      await preview.page.getByRole('progressbar').last().waitFor();
      await capture('bar-loading');
      await open(`bars/${tastedBar.id}`);
      await waitForText('Flavor notes');
      await capture('bar');
      await scrollTo(/^Ingredients$/);
      await capture('bar-scrolled');

      const labelScoredBar = await findBar(
        preview,
        { query: 'whole hazelnut milk' },
        (bar) => bar.scoreSource?.kind === 'label',
      );
      await open(`bars/${labelScoredBar.id}`, {
        beforeLaunch: (nibnote) => nibnote.network.setOnline(false),
      });
      await waitForText("Couldn't open this bar");
      await capture('bar-error');
      await open(`bars/${labelScoredBar.id}`);
      await waitForText('Based on the label');
      await capture('bar-label-score');
      await scrollTo(/^Ingredients$/);
      await capture('bar-label-score-scrolled');
    },
  },
];
