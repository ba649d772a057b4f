import {
  createTombstone,
  getRecordId,
  RECORD_KINDS,
} from '../../functions/shared/journalRecords.js';
import { planBarSummaries } from './journalEdits.js';

/* Each function returns the changes that one server response makes to `journal`. */

function confirmRecord(kind, record) {
  return { kind, id: getRecordId(kind, record), value: { record, write: null } };
}

/** A queued write is never overwritten; the response to that write brings the winning version. */
function planServerRecords(journal, kind, records) {
  return records
    .filter((record) => {
      const entry = journal[kind].get(getRecordId(kind, record));
      return !entry?.write && JSON.stringify(entry?.record) !== JSON.stringify(record);
    })
    .map((record) => confirmRecord(kind, record));
}

export function planPulledPage(journal, page) {
  const changes = [
    ...planBarSummaries(journal, page.bars),
    ...RECORD_KINDS.flatMap((kind) => planServerRecords(journal, kind, page[kind])),
  ];
  // The cursor is last, so that an interrupted write never stores it without its records.
  if (page.cursor !== journal.sync.get('cursor')) {
    changes.push({ kind: 'sync', id: 'cursor', value: page.cursor });
  }
  return changes;
}

/** An entry that the user edited while the request was in flight stays queued. */
function isUnchanged(journal, { kind, id, entry }) {
  return journal[kind].get(id) === entry;
}

/** `results` are the sent `{ kind, id, entry }`, each with the server's `winningRecord`. */
export function planConfirmation(journal, results) {
  return results
    .filter((result) => isUnchanged(journal, result))
    .flatMap(({ kind, id, entry, winningRecord }) => {
      if (getRecordId(kind, winningRecord) === id) return [confirmRecord(kind, winningRecord)];
      // The bar was merged, and the server stored the collection item under the surviving bar.
      return [
        ...planServerRecords(journal, kind, [winningRecord]),
        confirmRecord(kind, createTombstone(kind, id, entry.record.updatedAt)),
      ];
    });
}

export function planRejection(journal, sentEntry, errorCode) {
  if (!isUnchanged(journal, sentEntry)) return [];
  const { kind, id, entry } = sentEntry;
  return [{ kind, id, value: { ...entry, write: { ...entry.write, errorCode } } }];
}
