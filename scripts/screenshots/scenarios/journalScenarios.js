import { generateSampleJournal } from '../../../dev/sampleCatalog/generateSampleJournal.js';
import { createTasting } from '../../../dev/testing/createTasting.js';
import { createTestUser } from '../../../dev/testing/createTestUser.js';

const NOTE = 'Bright from the first melt. Best one this winter.';

/** Returns a user with tastings of all but one of `bars`, and two of the first. */
async function createTaster({ guest }) {
  const { bars } = await guest.call('searchBars', { sort: 'newest' });
  const { tastings, collectionItems } = generateSampleJournal(bars, { noteLength: 0 });
  const latestTasting = createTasting({
    barId: bars[0].id,
    rating: 4.5,
    flavorTags: ['fruity', 'citrus', 'honey'],
    note: NOTE,
    buyAgain: true,
  });
  const user = await createTestUser();
  await user.call('saveJournalChanges', {
    tastings: [latestTasting, ...tastings.filter((tasting, index) => index !== 3)],
    collectionItems,
  });
  return { user, bars };
}

/** Drags a finger along the middle of `locator`, between two fractions of its width. */
async function dragAcross(page, locator, startRatio, endRatio) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step += 1) {
    const ratio = startRatio + ((endRatio - startRatio) * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * ratio, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export const scenarios = [
  {
    name: 'journal-rating',
    async run(preview) {
      const { page, open, press, enterText, waitForText, scrollTo, capture } = preview;
      const { user, bars } = await createTaster(preview);
      await open(`bars/${bars[0].id}`, { user });
      await scrollTo('Your tastings');
      await capture('journal-history');
      await press('Taste again: Your tastings');
      await capture('journal-rating-empty');

      const stars = page.getByRole('slider', { name: 'Rating' });
      await stars.tap({ position: { x: 120, y: 20 } });
      await page.locator('[aria-valuetext="2.5 stars"]').waitFor();
      await dragAcross(page, stars, 0.3, 0.87);
      await page.locator('[aria-valuetext="4.5 stars"]').waitFor();
      await press('Fruity');
      await press('Citrus');
      await capture('journal-rating-flavors');
      await enterText('Private note', NOTE);
      await press('Would buy again: Yes');
      await capture('journal-rating');
      await press('Close');
      await waitForText('Discard changes?');
      await capture('journal-rating-discard');
    },
  },
  {
    name: 'journal-my-bars',
    async run(preview) {
      const { page, open, press, enterText, waitForText, controlDevice, capture } = preview;
      await open('my-bars');
      await waitForText('Scan or search to start your collection.');
      await capture('journal-my-bars-empty');

      const { user, bars } = await createTaster(preview);
      await open('my-bars', { user });
      await waitForText(bars[0].name);
      await capture('journal-my-bars');
      await press('Filter');
      await press('Origin');
      await capture('journal-my-bars-filter');
      await press('Done');
      await press('Search My Bars');
      await enterText('Search bars and notes', 'winter');
      await capture('journal-my-bars-search');
      await enterText('Search bars and notes', 'durian');
      await capture('journal-my-bars-no-match');
      await press('Show all');

      const row = page.getByRole('button', { name: bars[0].name }).first();
      await dragAcross(page, row, 0.8, 0.2);
      await waitForText('Remove, keep 2 tastings');
      await controlDevice((nibnote) => nibnote.network.setOnline(false));
      await capture('journal-my-bars-remove');
      await press('Remove, keep 2 tastings');
      await press('Undo');
      await waitForText('Waiting to sync');
      await capture('journal-my-bars-offline');
    },
  },
  {
    name: 'journal-backup',
    async run(preview) {
      const { open, press, controlDevice, waitForText, scrollTo, capture } = preview;
      const { user } = await createTaster(preview);
      await open('backup', { user });
      await waitForText('Both files include your private notes.');
      await capture('journal-backup');
      await controlDevice((nibnote) => nibnote.files.offerFile('photo.json', '{}'));
      await press(/^Import backup/);
      await scrollTo(/isn't a Nibnote backup/);
      await capture('journal-backup-error');
    },
  },
];
