import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeBilling } from '../../../../dev/fakes/createFakeBilling.js';
import { FEATURED_BARS } from '../../../../dev/sampleCatalog/featuredBars.js';
import { SAMPLE_BARCODES } from '../../../../dev/sampleCatalog/sampleBarcodes.js';
import { createTestDevice } from '../../../../dev/testing/createTestDevice.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { pressControl, renderApp } from '../../../../dev/testing/renderApp.js';
import { scanBarcode } from '../../../../dev/testing/scanBarcode.js';
import { spendScans } from '../../../../dev/testing/spendScans.js';
import { DAY_MS } from '../../../../functions/shared/durations.js';

const BAR_PATH = `bars/${FEATURED_BARS.sambirano.id}`;
const FLAVOR_WHEEL = { name: /^Flavor wheel/ };

const findHeading = (name) => screen.findByRole('heading', { name });

async function renderWithBilling(path, billingOptions) {
  const device = await createTestDevice({ billing: createFakeBilling(billingOptions) });
  return renderApp({ device, path });
}

async function renderBlockedScan(billingOptions) {
  const app = await renderWithBilling('scan', billingOptions);
  await spendScans(app.device.guest, 5);
  await scanBarcode(app.device, SAMPLE_BARCODES.sambirano);
  await findHeading("That's today's 5 free scans");
  return app;
}

async function renderAsOwner(planId, path) {
  const device = await createTestDevice();
  await device.billing.purchase(planId);
  return renderApp({ device, path });
}

describe('a scan past the free limit', () => {
  it('acceptance check 2: opens its bar after a monthly purchase, exactly once', async () => {
    const { device, restart } = await renderBlockedScan();

    await pressControl(/^Monthly/, 'radio');
    await pressControl('Subscribe');

    expect(await findHeading('Sambirano Valley')).toBeOnTheScreen();
    await restart();
    expect(await screen.findByText('6/100 today')).toBeOnTheScreen();
    expect(device.httpFaults.listInputs('lookupBarcode')).toHaveLength(2);
    expect(device.billing.countUnfinishedPurchases()).toBe(0);
  });

  it('opens its bar at the next launch when the app closed before the server knew', async () => {
    const { device, restart } = await renderBlockedScan();
    device.httpFaults.setFault('refused', 'syncPurchases');
    await pressControl('Start free trial');
    await screen.findByText(/couldn't unlock it yet/);
    device.httpFaults.setFault(null, 'syncPurchases');

    await restart();

    expect(await findHeading('Sambirano Valley')).toBeOnTheScreen();
    expect(device.httpFaults.listInputs('lookupBarcode')).toHaveLength(2);
  });

  it('opens its bar when a pending payment is approved', async () => {
    const { device } = await renderBlockedScan({ purchaseStatus: 'pending' });
    await pressControl('Start free trial');
    await screen.findByText(/waiting for approval/);

    act(() => device.billing.approvePendingPurchase());

    expect(await findHeading('Sambirano Valley')).toBeOnTheScreen();
  });

  it('gets a plain message at the Premium limit', async () => {
    const { device } = await renderAsOwner('lifetime', 'scan');
    await screen.findByText('100 scans left today');
    await spendScans(device.guest, 100);

    await scanBarcode(device, SAMPLE_BARCODES.sambirano);

    expect(await findHeading("That's today's 100 scans")).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('Premium detail', () => {
  it('acceptance check 9: Restore with a prior lifetime purchase unlocks the wheel', async () => {
    await renderWithBilling(BAR_PATH, { priorPlanId: 'lifetime' });
    await screen.findByRole('button', { name: 'Unlock with Premium' });
    expect(screen.queryByRole('img', FLAVOR_WHEEL)).toBeNull();

    await pressControl('Unlock with Premium');
    await pressControl('Restore');

    expect(await screen.findByRole('img', FLAVOR_WHEEL)).toBeOnTheScreen();
  });

  it('relocks in the offline cache after the subscription has expired', async () => {
    const { device, restart } = await renderAsOwner('monthly', BAR_PATH);
    await screen.findByRole('img', FLAVOR_WHEEL);
    device.network.setOnline(false);
    const { restart: restartAgain } = await restart({ path: BAR_PATH });
    await screen.findByRole('img', FLAVOR_WHEEL);

    const realNow = Date.now;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 31 * DAY_MS);
    await restartAgain({ path: BAR_PATH }).finally(() => clock.mockRestore());

    expect(await screen.findByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
    expect(screen.queryByRole('img', FLAVOR_WHEEL)).toBeNull();
  });
});

describe('the paywall', () => {
  it('shows three plans, the trial and its terms to an eligible user', async () => {
    await renderWithBilling('premium');

    const plans = await screen.findAllByRole('radio');

    expect(plans.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Yearly · $19.99 · 7 days free, then billed yearly · Save 44%',
      'Monthly · $2.99 · Billed monthly',
      'Lifetime · $49.99 · Pay once',
    ]);
    expect(screen.getByText(/^7 days free, then \$19.99 a year. Renews/)).toBeOnTheScreen();
  });

  it('links to the terms and the privacy policy', async () => {
    const { device, services } = await renderWithBilling('premium');

    await pressControl('Terms', 'link');
    await pressControl('Privacy', 'link');

    expect(device.links.openedUrls).toEqual([
      `${services.apiUrl}/terms`,
      `${services.apiUrl}/privacy`,
    ]);
  });

  it('mentions no trial to an ineligible user', async () => {
    await renderWithBilling('premium', { isTrialEligible: false });

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/free/i)).toBeNull();
  });

  it('sells the plans without a trial when the eligibility check fails', async () => {
    const getTrialEligibility = () => Promise.reject(new Error('subscriptionGroupIdIOS is null'));
    const billing = { ...createFakeBilling(), getTrialEligibility };
    await renderApp({ device: await createTestDevice({ billing }), path: 'premium' });

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('replaces the notice of a failed purchase with none when the next is cancelled', async () => {
    const { device } = await renderWithBilling('premium', { purchaseStatus: 'failed' });
    await pressControl('Start free trial');
    expect(await screen.findByRole('alert')).toHaveTextContent(/didn't go through/);

    device.billing.configure({ purchaseStatus: 'cancelled' });
    await pressControl('Start free trial');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
    expect(await screen.findAllByRole('radio', { disabled: false })).toHaveLength(3);
  });

  it('recovers from an unavailable store with Retry', async () => {
    const { device } = await renderWithBilling('premium', { isAvailable: false });
    await findHeading("The store isn't available");
    device.billing.configure({ isAvailable: true });

    await pressControl('Retry');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  it('unlocks a payment that the server missed without a second purchase', async () => {
    const { device } = await renderWithBilling('premium');
    device.httpFaults.setFault('refused', 'syncPurchases');
    await pressControl('Start free trial');
    await screen.findByText(/couldn't unlock it yet/);
    expect(device.billing.countUnfinishedPurchases()).toBe(1);
    device.httpFaults.setFault(null, 'syncPurchases');

    await pressControl('Finish unlocking');

    expect(await screen.findByText('0/100 today')).toBeOnTheScreen();
    expect(await device.billing.entitlements()).toHaveLength(1);
  });
});

describe('Profile', () => {
  it('says when there is nothing to restore', async () => {
    await renderWithBilling('profile');

    await pressControl('Restore purchases');

    expect(await screen.findByText(/found no active purchase/)).toBeOnTheScreen();
  });

  it('opens the subscription in the store', async () => {
    const billing = { ...createFakeBilling(), openSubscriptionSettings: jest.fn() };
    await billing.purchase('yearly');
    await renderApp({ device: await createTestDevice({ billing }), path: 'profile' });

    await pressControl('Manage subscription');

    expect(screen.getByText(/^Yearly · Free trial until/)).toBeOnTheScreen();
    await waitFor(() => expect(billing.openSubscriptionSettings).toHaveBeenCalledWith('yearly'));
  });

  it("moves another account's purchase only on Restore", async () => {
    const device = await createTestDevice();
    const [owner, user] = await Promise.all([createTestUser(), createTestUser()]);
    const { purchase } = await device.billing.purchase('lifetime');
    await owner.call('syncPurchases', { receipts: [purchase.receipt] });
    await renderApp({ device, user, path: 'profile' });
    await screen.findByText(/belongs to another Nibnote account/);

    await pressControl('Restore purchases');

    expect(await screen.findByText('Lifetime · Yours to keep')).toBeOnTheScreen();
    expect((await owner.call('syncPurchases')).entitlement.isPremium).toBe(false);
  });
});
