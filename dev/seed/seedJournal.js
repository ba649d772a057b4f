import { DAY_MS } from '../../functions/shared/durations.js';
import { findFlavorTags } from '../../functions/shared/flavorNotes.js';
import { createCollectionItem } from '../../functions/shared/journalRecords.js';
import { createTasting } from '../testing/createTasting.js';

const CANDIDATE_BAR_COUNT = 300;
const UNRATED_BAR_COUNT = 4;
const DAYS_BETWEEN_ENTRIES = 4;
const RATINGS = [4.5, 5, 3.5, 4, 2.5, 4.5, 3, 4, 5, 3.5, 2];
const NOTES = [
  'Bright from the first melt. Best one this winter.',
  '',
  'Better on the second day, at room temperature.',
  'Slow, smooth melt and a long finish. Good with black coffee.',
  'A little too sweet for me.',
  '',
  'Picked up at the airport. Nice snap.',
];

/** Reads from the database, so that the journal also fits an imported catalog. */
async function readBarsWithFlavors(firestore) {
  const { docs } = await firestore.collection('bars').limit(CANDIDATE_BAR_COUNT).get();
  return docs.map((document) => document.data()).filter((bar) => bar.flavorNotes.length > 0);
}

function getEntryTime(entryIndex) {
  return new Date(Date.now() - (entryIndex * DAYS_BETWEEN_ENTRIES + 1) * DAY_MS).toISOString();
}

/** Gives the account of an API `caller` `tastingCount` tastings and a few bars to try. */
export async function seedJournal(firestore, caller, tastingCount) {
  const bars = (await readBarsWithFlavors(firestore)).slice(0, tastingCount + UNRATED_BAR_COUNT);
  const tastings = bars.slice(0, tastingCount).map((bar, index) => {
    const rating = RATINGS[index % RATINGS.length];
    return createTasting({
      barId: bar.id,
      rating,
      flavorTags: findFlavorTags(bar.flavorNotes),
      note: NOTES[index % NOTES.length],
      buyAgain: rating >= 4,
      updatedAt: getEntryTime(index),
    });
  });
  const collectionItems = bars.map((bar, index) =>
    createCollectionItem(bar.id, getEntryTime(index)),
  );
  await caller.call('saveJournalChanges', { tastings, collectionItems });
}
