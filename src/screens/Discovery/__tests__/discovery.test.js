import { act, screen, waitFor } from '@testing-library/react-native';

import { FEATURED_BARS } from '../../../../dev/sampleCatalog/featuredBars.js';
import { createTasting } from '../../../../dev/testing/createTasting.js';
import { createTestDevice } from '../../../../dev/testing/createTestDevice.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { grantPremium } from '../../../../dev/testing/grantPremium.js';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/renderApp.js';
import { setRating } from '../../../../dev/testing/setRating.js';

const SAMBIRANO_PATH = `bars/${FEATURED_BARS.sambirano.id}`;

async function renderPremiumGuest(path) {
  const device = await createTestDevice();
  await device.billing.purchase('lifetime');
  return renderApp({ device, path });
}

describe('without Premium', () => {
  it('shows no locked section on a bar with nothing to unlock', async () => {
    await renderApp({ path: `bars/${FEATURED_BARS.unscored.id}` });

    expect(await screen.findByText(/Nibnote sample catalog/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Unlock with Premium' })).toBeNull();
  });

  it('offers only the ingredient explanations of a bar without flavor notes', async () => {
    await renderApp({ path: `bars/${FEATURED_BARS.hazelnutMilk.id}` });

    expect(await screen.findByRole('heading', { name: 'Ingredients explained' })).toBeOnTheScreen();
    expect(screen.queryByText(/flavor wheel/i)).toBeNull();
  });

  it('offers Premium in place of a comparison', async () => {
    await renderApp({ path: SAMBIRANO_PATH });
    await pressControl('Compare with another bar');

    expect(await screen.findByRole('button', { name: 'See Premium plans' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search any bar')).toBeNull();
  });
});

describe('with Premium', () => {
  it('shows the estimated wheel, the ingredient notes and similar bars', async () => {
    await renderPremiumGuest(SAMBIRANO_PATH);

    const name = 'Flavor wheel: Raspberry 4 of 5, Citrus 3 of 5, Honey 3 of 5';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
    expect(screen.getByText('Estimated from tasting notes')).toBeOnTheScreen();
    expect(screen.getByText('The only sweetener, about 28% of the bar.')).toBeOnTheScreen();
    expect(await screen.findAllByText(/^Also /)).not.toHaveLength(0);
  });

  it('compares a bar with one found by name', async () => {
    await renderPremiumGuest(SAMBIRANO_PATH);
    await pressControl('Compare with another bar');
    await enterText('Search any bar', 'Bergmatt whole hazelnut milk');
    await pressControl('Bergmatt · 34%');

    for (const label of [
      'Cocoa. Sambirano Valley: 72%. Whole Hazelnut Milk: 34%',
      'Contains. Sambirano Valley: Check the wrapper. Whole Hazelnut Milk: Milk, Soy, Nuts',
      'Raspberry. Sambirano Valley: 4 of 5. Whole Hazelnut Milk: not noted',
      'Whole Hazelnut Milk: Score 40, Fair, based on the label',
    ]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('shows the last recommendations after an offline restart', async () => {
    const { device, restart } = await renderPremiumGuest();
    await screen.findByText(/Rate bars to make it yours/);
    // Offline, Home shows the recommendations only among its cached shelves.
    await waitFor(() =>
      expect(screen.queryAllByLabelText('Loading')[0] ?? null).not.toBeOnTheScreen(),
    );
    act(() => device.network.setOnline(false));
    await restart();

    expect(await screen.findAllByText(/^Scored \d+/)).not.toHaveLength(0);
  });

  it('updates the recommendations once a rating has synced', async () => {
    const user = await createTestUser();
    await grantPremium(user);
    await renderApp({ user, path: SAMBIRANO_PATH });
    await screen.findByText(/Rate bars to make it yours/, { includeHiddenElements: true });
    await pressControl('Rate and note');
    await setRating(5);
    await pressControl('Save');
    await screen.findByRole('button', { name: 'Edit rating' });
    await pressControl('Back');

    expect(await screen.findByText('Based on 1 bar you rated')).toBeOnTheScreen();
  });

  it('updates the recommendations when a rating arrives from another device', async () => {
    const user = await createTestUser();
    await grantPremium(user);
    const { device } = await renderApp({ user });
    await screen.findByText(/Rate bars to make it yours/);
    await user.call('saveTasting', { tasting: createTasting() });

    act(() => device.lifecycle.returnToForeground());

    expect(await screen.findByText('Based on 1 bar you rated')).toBeOnTheScreen();
  });
});
