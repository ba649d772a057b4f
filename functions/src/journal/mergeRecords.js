import { getRecordId, isLiveRecord, isNewerRecord } from '../../shared/journalRecords.js';
import { ApiError } from '../http/ApiError.js';
import { getRecordCollection, toRecord, updateJournal } from './journalRepository.js';
import { readJournalBars } from './readJournalBars.js';

/** Returns `record` with the id of the bar that replaced its bar. A deletion needs no bar. */
function redirectRecord(record, barsById) {
  const bar = barsById.get(record.barId);
  if (bar) return { ...record, barId: bar.id };
  if (!isLiveRecord(record)) return record;
  throw new ApiError('not_found', `No bar has barId ${record.barId}`);
}

/** Saving a bar that is already in the collection does not change when it was added. */
function keepAddedAt(record, current) {
  return record.addedAt && current?.addedAt ? { ...record, addedAt: current.addedAt } : record;
}

async function planMerge(firestore, userId, writes) {
  const references = writes.map(({ kind, record }) =>
    getRecordCollection(firestore, userId, kind).doc(getRecordId(kind, record)),
  );
  const snapshots = await firestore.getAll(...references);

  // Two writes can address one document, for example after a redirect.
  const changesByPath = new Map();
  const getCurrent = (index) =>
    changesByPath.get(references[index].path)?.record ?? toRecord(snapshots[index]);

  for (const [index, { kind, record, dependsOnPrevious }] of writes.entries()) {
    if (dependsOnPrevious && !changesByPath.has(references[index - 1].path)) continue;
    const current = getCurrent(index);
    if (!isNewerRecord(record, current)) continue;
    changesByPath.set(references[index].path, { kind, record: keepAddedAt(record, current) });
  }
  return {
    changes: [...changesByPath.values()],
    result: writes.map((write, index) => getCurrent(index)),
  };
}

/**
 * Merges `writes` into the journal of `userId` by last write wins, all or none, and returns the
 * winning record of each. A write is `{ kind, record, dependsOnPrevious? }`; the flag skips it
 * unless the write before it won.
 */
export async function mergeRecords(services, userId, writes) {
  if (writes.length === 0) return [];
  const { firestore } = services;
  const records = writes.map(({ record }) => record);
  const barsById = await readJournalBars(firestore, userId, records);
  const redirectedWrites = writes.map((write) => ({
    ...write,
    record: redirectRecord(write.record, barsById),
  }));
  return updateJournal(services, userId, () => planMerge(firestore, userId, redirectedWrites));
}
