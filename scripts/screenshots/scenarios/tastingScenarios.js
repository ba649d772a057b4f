import { generateSampleJournal } from '../../../dev/sampleCatalog/generateSampleJournal.js';
import { createTasting } from '../../../dev/testing/createTasting.js';
import { createTestUser } from '../../../dev/testing/createTestUser.js';

async function listBars({ guest }) {
  return (await guest.call('searchBars', { sort: 'score' })).bars;
}

export const scenarios = [
  {
    name: 'taste-profile',
    async run(preview) {
      const { open, waitForText, scrollTo, capture } = preview;
      const user = await createTestUser();
      const bars = await listBars(preview);
      // A taster who agrees with the catalog's notes gives a profile with recurring flavors.
      const tastings = generateSampleJournal(bars).tastings.map((tasting) => ({
        ...tasting,
        flavorTags: bars.find(({ id }) => id === tasting.barId).flavorTags,
      }));
      await user.call('saveTasting', { tasting: tastings[0] });
      await open('taste-profile', { user });
      await waitForText('Rate 2 more bars');
      await capture('taste-profile-prompt');
      await user.call('saveJournalChanges', { tastings, collectionItems: [] });
      await open('taste-profile');
      await waitForText('Top flavors');
      await capture('taste-profile');
      await scrollTo('Cocoa % you liked');
      await capture('taste-profile-scrolled');
    },
  },
  {
    name: 'share-rating',
    async run(preview) {
      const [bar] = await listBars(preview);
      const user = await createTestUser();
      const tasting = createTasting({
        barId: bar.id,
        rating: 4.5,
        flavorTags: ['raspberry', 'citrus', 'honey'],
      });
      await user.call('saveTasting', { tasting });
      await preview.open(`bars/${bar.id}`, { user });
      await preview.press('Share rating');
      await preview.capture('share-rating');
    },
  },
  {
    name: 'guided-tasting',
    async run(preview) {
      const { open, press, capture } = preview;
      const [bar] = await listBars(preview);
      await open(`bars/${bar.id}`);
      await press('Rate and note');
      await press(/^Guided tasting/);
      await press('Glossy');
      await capture('guided-tasting-look');
      await press('Next');
      await press('Next');
      await press('Raspberry');
      await capture('guided-tasting-smell');
    },
  },
];
