import { SAMPLE_BARCODES } from '../../../dev/sampleCatalog/sampleBarcodes.js';
import { spendScans } from '../../../dev/testing/spendScans.js';

function configureBilling({ controlDevice }, options) {
  return controlDevice((nibnote, changes) => nibnote.billing.configure(changes), options);
}

export const scenarios = [
  {
    name: 'paywall',
    async run(preview) {
      const { page, guest, open, press, waitForText, controlDevice, scrollTo, capture } = preview;
      await open('premium', {
        beforeLaunch: ({ billing }) =>
          Object.assign(billing, { getPlans: () => new Promise(() => {}) }),
      });
      await waitForText('Loading prices…');
      await capture('paywall-loading');
      await open('premium', {
        beforeLaunch: ({ billing }) => billing.configure({ isAvailable: false }),
      });
      await scrollTo("The store isn't available");
      await capture('paywall-unavailable');

      await spendScans(guest, 5);
      await open('scan');
      await page.waitForFunction('nibnote.camera.store.getState().isScanning');
      await controlDevice(({ camera }, text) => camera.showBarcode(text), SAMPLE_BARCODES.piura);
      await waitForText('Start free trial');
      await capture('paywall');
      await scrollTo('Yearly');
      await capture('paywall-plans');
      await scrollTo('Start free trial');
      await capture('paywall-terms');
      for (const purchaseStatus of ['failed', 'pending']) {
        await configureBilling(preview, { purchaseStatus });
        await press('Start free trial');
        await capture(`paywall-${purchaseStatus}`);
      }
    },
  },
  {
    name: 'premium-card',
    async run({ open, press, waitForText, controlDevice, scrollTo, capture }) {
      await open('profile');
      await scrollTo('Free plan');
      await capture('premium-card-free');
      await press('Upgrade to Premium');
      await press('Start free trial');
      await scrollTo(/Free trial until/);
      await capture('premium-card-trial');
      await controlDevice(({ billing }) => billing.expireSubscriptions());
      await waitForText(/Premium ended/);
      await press('Restore purchases');
      await capture('premium-card-expired');
    },
  },
];
