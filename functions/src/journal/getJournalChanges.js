import { toBarSummary } from '../../shared/barSummary.js';
import { isLiveRecord, RECORD_KINDS } from '../../shared/journalRecords.js';
import { getHeadReference, getRecordCollection, toRecord } from './journalRepository.js';
import { moveUserEntries } from './moveJournalEntries.js';
import { readJournalBars } from './readJournalBars.js';

export const CHANGE_PAGE_SIZE = 200;

/** The bound `headMs` excludes a commit that only one of the two queries would see. */
async function queryChanges(firestore, userId, afterMs, headMs) {
  if (afterMs === headMs) return [];
  const results = await Promise.all(
    RECORD_KINDS.map((kind) =>
      getRecordCollection(firestore, userId, kind)
        .orderBy('changedAtMs')
        .startAfter(afterMs)
        .endAt(headMs)
        .limit(CHANGE_PAGE_SIZE + 1)
        .get(),
    ),
  );
  return results
    .flatMap(({ docs }) => docs)
    .sort((left, right) => left.get('changedAtMs') - right.get('changedAtMs'));
}

async function readChangePage(firestore, userId, cursorMs) {
  const headMs = (await getHeadReference(firestore, userId).get()).get('changedAtMs') ?? 0;
  // A cursor past the head predates a restore of the database, so the device starts again.
  const afterMs = cursorMs > headMs ? 0 : cursorMs;
  const snapshots = await queryChanges(firestore, userId, afterMs, headMs);

  const page = snapshots.slice(0, CHANGE_PAGE_SIZE);
  const hasMore = snapshots.length > page.length;
  const selectRecords = (kind) => page.filter(({ ref }) => ref.parent.id === kind).map(toRecord);
  return {
    tastings: selectRecords('tastings'),
    collectionItems: selectRecords('collectionItems'),
    cursor: String(hasMore ? page.at(-1).get('changedAtMs') : headMs),
    hasMore,
  };
}

export async function getJournalChanges(services, caller, input) {
  const { firestore, getNow } = services;
  const page = await readChangePage(firestore, caller.userId, Number(input.cursor ?? 0));
  const liveRecords = [...page.tastings, ...page.collectionItems].filter(isLiveRecord);
  const barsById = await readJournalBars(firestore, caller.userId, liveRecords);

  // A write that raced with a merge can commit after `moveJournalEntries` has finished.
  const mergedBars = [...barsById].filter(([barId, bar]) => bar.id !== barId);
  for (const [fromBarId, bar] of mergedBars) {
    await moveUserEntries(services, caller.userId, { fromBarId, toBarId: bar.id });
  }
  if (mergedBars.length > 0) return getJournalChanges(services, caller, input);

  const bars = [...barsById.values()].map(toBarSummary);
  return { ...page, bars, serverTime: getNow().toISOString() };
}
