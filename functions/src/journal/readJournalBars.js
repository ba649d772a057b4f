import { toBarSummary } from '../../shared/barSummary.js';
import { getBarReference, readBar } from '../catalog/barRepository.js';

/** A sync reads hundreds of bars, and their other fields are most of the data. */
const BAR_FIELD_NAMES = [...Object.keys(toBarSummary({})), 'authorId', 'mergedIntoBarId'];

/** Unlike `isBarVisible`, this excludes curators: only its author can rate a pending bar. */
function isBarRatable(bar, userId) {
  return bar.status === 'published' || bar.authorId === userId;
}

/**
 * Returns a Map from the `barId` of each of `records` to its bar, or to the bar that replaced it
 * in a merge. It omits the bars that do not exist or that `userId` cannot rate.
 */
export async function readJournalBars(firestore, userId, records) {
  const barIds = [...new Set(records.map(({ barId }) => barId).filter(Boolean))];
  if (barIds.length === 0) return new Map();

  const references = barIds.map((barId) => getBarReference(firestore, barId));
  const snapshots = await firestore.getAll(...references, { fieldMask: BAR_FIELD_NAMES });
  const entries = await Promise.all(
    snapshots.map(async (snapshot) => {
      const mergedIntoBarId = snapshot.get('mergedIntoBarId');
      const bar = mergedIntoBarId ? await readBar(firestore, mergedIntoBarId) : snapshot.data();
      return [snapshot.id, bar];
    }),
  );
  return new Map(entries.filter(([, bar]) => bar && isBarRatable(bar, userId)));
}
