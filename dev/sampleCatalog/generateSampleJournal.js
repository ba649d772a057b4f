import { toBarSummary } from '../../functions/shared/barSummary.js';
import { HOUR_MS } from '../../functions/shared/durations.js';
import { FLAVOR_TAG_KEYS } from '../../functions/shared/flavorTags.js';
import { createCollectionItem } from '../../functions/shared/journalRecords.js';
import { createCatalogId } from '../../functions/src/catalog/catalogIds.js';
import { createRandom } from './createRandom.js';

const LATEST_TASTING_MS = Date.parse('2026-12-20T18:00:00.000Z');
const TASTING_INTERVAL_MS = 9 * HOUR_MS;
const MAX_TAG_COUNT = 3;
const RATINGS = [2, 2.5, 3, 3.5, 4, 4, 4.5, 5];
const SENTENCES = [
  'Bright from the first melt.',
  'A clean snap and a long finish.',
  'Better with coffee, a little like crème brûlée.',
  'Too sweet for me.',
];

function generateNote(random, noteLength) {
  let note = '';
  while (note.length < noteLength) note += `${random.drawItem(SENTENCES)} `;
  return note.slice(0, noteLength);
}

/** Returns the content of a backup with one tasting of each of `bars`. */
export function generateSampleJournal(bars, { noteLength = 200, seed = 1 } = {}) {
  const random = createRandom(seed);
  const tastings = bars.map((bar, index) => {
    const time = new Date(LATEST_TASTING_MS - index * TASTING_INTERVAL_MS).toISOString();
    return {
      id: createCatalogId(`tasting:${seed}:${index}`),
      barId: bar.id,
      rating: random.drawItem(RATINGS),
      flavorTags: random.drawItems(FLAVOR_TAG_KEYS, MAX_TAG_COUNT),
      note: generateNote(random, noteLength),
      buyAgain: random.drawItem([true, false, null]),
      createdAt: time,
      updatedAt: time,
      deletedAt: null,
    };
  });
  return {
    tastings,
    collectionItems: tastings.map(({ barId, updatedAt }) => createCollectionItem(barId, updatedAt)),
    bars: bars.map(toBarSummary),
  };
}
