import { listLiveRecords, getSyncState, groupTastingsByBar } from './journalEntries.js';

/** Stands in for a summary that is unreadable on this device, until the next sync replaces it. */
function createUnknownBar(barId) {
  return {
    id: barId,
    name: 'Unknown bar',
    makerId: null,
    makerName: null,
    originIds: [],
    origins: [],
    cocoaPercent: null,
    type: 'other',
    flavorTags: [],
    score: null,
    scoreSource: null,
    imageUrl: null,
    status: 'published',
    createdAt: new Date(0).toISOString(),
  };
}

export function getJournalBar(journal, barId) {
  return journal.bars.get(barId) ?? createUnknownBar(barId);
}

/**
 * Returns one row of My Bars for each bar in the collection: `{ bar, tastings, latestTasting,
 * date, syncState }`. `date` is that of the latest tasting, or else when the bar was added.
 */
export function buildCollectionRows(journal) {
  const tastingEntriesByBarId = groupTastingsByBar(journal.tastings);
  return listLiveRecords(journal.collectionItems).map(({ barId, addedAt }) => {
    const tastingEntries = tastingEntriesByBarId.get(barId) ?? [];
    const tastings = tastingEntries.map(({ record }) => record);
    return {
      bar: getJournalBar(journal, barId),
      tastings,
      latestTasting: tastings[0] ?? null,
      date: tastings[0]?.createdAt ?? addedAt,
      syncState: getSyncState([journal.collectionItems.get(barId), ...tastingEntries]),
    };
  });
}
