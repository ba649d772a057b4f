import { getBarReference, readBar } from '../catalog/barRepository.js';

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
  const entries = await Promise.all(
    (await firestore.getAll(...references)).map(async (snapshot) => {
      const mergedIntoBarId = snapshot.get('mergedIntoBarId');
      const bar = mergedIntoBarId ? await readBar(firestore, mergedIntoBarId) : snapshot.data();
      return [snapshot.id, bar];
    }),
  );
  return new Map(entries.filter(([, bar]) => bar && isBarRatable(bar, userId)));
}
