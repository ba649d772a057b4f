import { act, screen, waitFor, within } from '@testing-library/react-native';

import { FEATURED_BARS } from '../../../../dev/sampleCatalog/featuredBars.js';
import { createTasting } from '../../../../dev/testing/createTasting.js';
import { createTestUser } from '../../../../dev/testing/createTestUser.js';
import { pressControl, renderApp } from '../../../../dev/testing/renderApp.js';
import { setRating } from '../../../../dev/testing/setRating.js';

const { sambirano, piura, kokoaKamili } = FEATURED_BARS;

async function createTaster(...tastings) {
  const user = await createTestUser();
  for (const fields of tastings) await user.call('saveTasting', { tasting: createTasting(fields) });
  return user;
}

describe('Taste profile', () => {
  const twoTastings = [
    { barId: sambirano.id, rating: 5, flavorTags: ['citrus'] },
    { barId: piura.id, rating: 4, flavorTags: ['citrus', 'jasmine'] },
  ];

  it('acceptance check 10: shows the prompt at two tastings and the charts at three', async () => {
    const { device } = await renderApp({
      user: await createTaster(...twoTastings),
      path: 'taste-profile',
    });
    expect(await screen.findByRole('progressbar', { name: '2 of 3 tastings' })).toBeOnTheScreen();

    act(() => device.links.receiveUrl(`nibnote://bars/${kokoaKamili.id}`));
    await pressControl('Rate and note');
    await setRating(3);
    await pressControl('Save');
    await pressControl('Back');

    expect(
      await screen.findByRole('heading', { name: 'You like fruity bars around 72%' }),
    ).toBeOnTheScreen();
    for (const name of [
      'Citrus, 2 tastings',
      'Tanzania, 3.0 stars over 1 tasting',
      '70 to 79% cocoa, 2 tastings',
    ]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it.each([
    ['Jasmine, 1 tasting', piura.name],
    ['Madagascar, 5.0 stars over 1 tasting', sambirano.name],
    ['0 to 49% cocoa, 1 tasting', FEATURED_BARS.hazelnutMilk.name],
  ])('opens My Bars filtered by "%s"', async (chartBarName, barName) => {
    const user = await createTaster(...twoTastings, { barId: FEATURED_BARS.hazelnutMilk.id });
    await renderApp({ user, path: 'taste-profile' });
    await pressControl(chartBarName);
    expect(await screen.findByText('1 bar')).toBeOnTheScreen();
    expect(screen.getByText(barName)).toBeOnTheScreen();
  });
});

describe('Share rating', () => {
  it('acceptance check 8: shares a card with the name, maker, stars and tags, and no note', async () => {
    const user = await createTaster({ rating: 4.5, flavorTags: ['citrus'], note: 'A secret.' });
    const { device } = await renderApp({ user, path: `bars/${sambirano.id}` });
    await pressControl('Share rating');
    await pressControl('Share');
    await waitFor(() => expect(device.sharing.sharedItems).toHaveLength(1));

    const card = within(screen.getByTestId(device.sharing.sharedItems[0].view.props.testID));
    expect(card.getAllByText(/\w/).map(({ props }) => props.children)).toEqual([
      'Alder & Pod',
      'Sambirano Valley',
      'Citrus',
    ]);
    expect(card.getByRole('img', { name: '4.5 stars' })).toBeOnTheScreen();
  });

  it('is not offered for a bar without a rating', async () => {
    await renderApp({ user: await createTaster(), path: `bars/${sambirano.id}` });
    await screen.findByRole('button', { name: 'Rate and note' });
    expect(screen.queryByRole('button', { name: 'Share rating' })).toBeNull();
  });
});

describe('Guided tasting', () => {
  it('ends in the rating sheet with the answers and flavors filled in', async () => {
    await renderApp({ path: `bars/${sambirano.id}` });
    await pressControl('Rate and note');
    for (const name of [
      /^Guided tasting/,
      'Glossy',
      'Next',
      'Sharp',
      'Next',
      'Lemon',
      'Next',
      'Next',
      'Long',
      'Rate this bar',
    ]) {
      await pressControl(name);
    }
    expect(await screen.findByLabelText('Private note')).toHaveDisplayValue(
      'Look: glossy Snap: sharp Finish: long',
    );
    expect(screen.getByRole('button', { name: 'Lemon', selected: true })).toBeOnTheScreen();
  });
});
