import { createTasting } from '../../../dev/testing/createTasting.js';
import { createTestUser } from '../../../dev/testing/createTestUser.js';
import { grantPremium } from '../../../dev/testing/grantPremium.js';

const WHEEL_FLAVORS = Object.entries({
  raspberry: 5,
  marshmallow: 3,
  jasmine: 2,
  citrus: 4,
  almond: 1,
  cocoa: 3,
  woody: 2,
  tart: 3,
}).map(([tag, intensity]) => ({ tag, intensity }));

function buyPremium(nibnote) {
  return nibnote.billing.purchase('lifetime');
}

async function findBars({ guest }, query) {
  return (await guest.call('searchBars', { query, sort: 'score' })).bars;
}

/** Few bars have exactly `flavorCount` flavors, so the wheel in the response is replaced. */
async function replaceWheel(page, flavorCount) {
  await page.route('**/getBar', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    if (json.bar.premiumDetail)
      json.bar.premiumDetail.flavorWheel = WHEEL_FLAVORS.slice(0, flavorCount);
    await route.fulfill({ response, json });
  });
}

export const scenarios = [
  {
    name: 'discovery-wheel',
    async run(preview) {
      const { page, open, press, waitForText, scrollTo, capture } = preview;
      const [bar] = await findBars(preview, 'Sambirano');
      await open(`bars/${bar.id}`);
      await scrollTo(/^Ingredients$/);
      await capture('discovery-locked');
      await press('Compare with another bar');
      await waitForText('Torn between two bars?');
      await capture('discovery-compare-locked');
      await open(`bars/${bar.id}`, { beforeLaunch: buyPremium });
      await scrollTo(/^Flavor wheel$/);
      await capture('discovery-wheel');
      await waitForText(/^Also /);
      await scrollTo('Similar bars');
      await capture('discovery-similar');
      for (const flavorCount of [1, 2, 5, 8]) {
        await replaceWheel(page, flavorCount);
        await open(`bars/${bar.id}`);
        await page.getByRole('img', { name: /Raspberry 5 of 5/ }).waitFor();
        await page.waitForLoadState('networkidle');
        await scrollTo(/^Flavor wheel$/);
        await capture(`discovery-wheel-${flavorCount}`);
      }
    },
  },
  {
    name: 'discovery-compare',
    async run(preview) {
      const { page, open, press, enterText, waitForText, scrollTo, capture } = preview;
      const [bar] = await findBars(preview, 'Sambirano');
      await open(`bars/${bar.id}`, { beforeLaunch: buyPremium });
      await press('Compare with another bar');
      await waitForText(/^Compare .* with$/);
      await capture('discovery-compare-picker');
      await page
        .getByText(/^Also /)
        .filter({ visible: true })
        .first()
        .click();
      await waitForText('At a glance');
      await capture('discovery-compare');
      await press('Change the second bar');
      const [milkBar] = (await preview.guest.call('searchBars', { query: 'whole hazelnut milk' }))
        .bars;
      await enterText('Search any bar', milkBar.name);
      await page.getByText(milkBar.name).filter({ visible: true }).first().click();
      await waitForText('At a glance');
      await capture('discovery-compare-label-score');
      await scrollTo('Allergies? Always check the wrapper.');
      await capture('discovery-compare-ingredients');
    },
  },
  {
    name: 'discovery-recommendations',
    async run(preview) {
      const { open, press, waitForText, scrollTo, controlDevice, capture } = preview;
      await open('home', { beforeLaunch: buyPremium });
      await waitForText('Rate bars to make it yours');
      await scrollTo('Recommended for you');
      await capture('discovery-recommended-start');

      const user = await createTestUser();
      await grantPremium(user);
      for (const query of ['citrus', 'Peru']) {
        for (const bar of (await findBars(preview, query)).slice(0, 4)) {
          await user.call('saveTasting', {
            tasting: createTasting({ barId: bar.id, rating: 4.5 }),
          });
        }
      }
      await open('home', { user });
      await waitForText(/you rated$/);
      await scrollTo('Recommended for you');
      await capture('discovery-recommended');
      await press('See all: Recommended for you');
      await capture('discovery-recommendations');
      await controlDevice((nibnote) => nibnote.network.setOnline(false));
      await waitForText('your saved picks');
      await capture('discovery-recommendations-offline');
    },
  },
];
