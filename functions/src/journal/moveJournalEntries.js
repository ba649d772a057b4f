import { createTombstone, isLiveRecord, RECORD_KINDS } from '../../shared/journalRecords.js';
import { getRecordCollection, toRecord, updateJournal } from './journalRepository.js';

const PARALLEL_USER_COUNT = 20;

function planItemMove(sourceItem, targetItem, toBarId) {
  if (!isLiveRecord(sourceItem)) return [];
  const records = [createTombstone('collectionItems', sourceItem.barId, sourceItem.updatedAt)];
  // A user who removed one of two duplicates still expects the other in the collection.
  if (!isLiveRecord(targetItem)) {
    const isTargetLater = targetItem?.updatedAt > sourceItem.updatedAt;
    const { updatedAt } = isTargetLater ? targetItem : sourceItem;
    records.push({ ...sourceItem, barId: toBarId, updatedAt });
  }
  return records.map((record) => ({ kind: 'collectionItems', record }));
}

/** `updatedAt` is preserved, so an edit that is still queued on a device wins over the move. */
export function moveUserEntries(services, userId, { fromBarId, toBarId }) {
  const tastings = getRecordCollection(services.firestore, userId, 'tastings');
  const items = getRecordCollection(services.firestore, userId, 'collectionItems');

  return updateJournal(services, userId, async () => {
    const [tastingSnapshots, sourceSnapshot, targetSnapshot] = await Promise.all([
      tastings.where('barId', '==', fromBarId).get(),
      items.doc(fromBarId).get(),
      items.doc(toBarId).get(),
    ]);
    const tastingChanges = tastingSnapshots.docs.map((snapshot) => ({
      kind: 'tastings',
      record: { ...toRecord(snapshot), barId: toBarId },
    }));
    const itemChanges = planItemMove(toRecord(sourceSnapshot), toRecord(targetSnapshot), toBarId);
    return { changes: [...tastingChanges, ...itemChanges] };
  });
}

async function findUserIds(firestore, barId) {
  const results = await Promise.all(
    RECORD_KINDS.map((kind) =>
      firestore.collectionGroup(kind).where('barId', '==', barId).select().get(),
    ),
  );
  return [...new Set(results.flatMap(({ docs }) => docs.map(({ ref }) => ref.parent.parent.id)))];
}

/** Moves every user's tastings and collection item to `toBarId` after a merge. Repeatable. */
export async function moveJournalEntries(services, { fromBarId, toBarId }) {
  const userIds = await findUserIds(services.firestore, fromBarId);
  for (let index = 0; index < userIds.length; index += PARALLEL_USER_COUNT) {
    await Promise.all(
      userIds
        .slice(index, index + PARALLEL_USER_COUNT)
        .map((userId) => moveUserEntries(services, userId, { fromBarId, toBarId })),
    );
  }
}
