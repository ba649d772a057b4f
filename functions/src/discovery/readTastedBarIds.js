import { getHeadReference, getRecordCollection } from '../journal/journalRepository.js';

const MAX_READ_TASTING_COUNT = 5000;
const MAX_CACHED_USER_COUNT = 100;

/** Holds `{ changedAtMs, barIds }` by user id, the oldest entry first. */
const cacheEntries = new Map();

async function queryTastedBarIds(firestore, userId) {
  const snapshot = await getRecordCollection(firestore, userId, 'tastings')
    .orderBy('createdAt', 'desc')
    .limit(MAX_READ_TASTING_COUNT)
    .select('barId')
    .get();
  return snapshot.docs.map((document) => document.get('barId'));
}

/**
 * Returns the bar ids of the user's tastings. The query costs one read for each tasting, so its
 * result is cached until the head document shows that the journal changed.
 */
export async function readTastedBarIds(firestore, userId) {
  const changedAtMs = (await getHeadReference(firestore, userId).get()).get('changedAtMs');
  const cacheEntry = cacheEntries.get(userId);
  if (cacheEntry && cacheEntry.changedAtMs === changedAtMs) return cacheEntry.barIds;

  const barIds = await queryTastedBarIds(firestore, userId);
  cacheEntries.set(userId, { changedAtMs, barIds });
  if (cacheEntries.size > MAX_CACHED_USER_COUNT) {
    const [oldestUserId] = cacheEntries.keys();
    cacheEntries.delete(oldestUserId);
  }
  return barIds;
}
