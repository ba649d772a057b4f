import { SECOND_MS } from '../../functions/shared/durations.js';
import {
  createTombstone,
  getRecordId,
  RECORD_KINDS,
} from '../../functions/shared/journalRecords.js';
import { MAX_CLOCK_SKEW_MS } from '../../functions/shared/schemas/journalSchemas.js';
import { planBarSummaries } from './journalEdits.js';
import { getCorrectedTimeMs, listUnsyncedEntries, restampEntry } from './journalEntries.js';

/* Each function returns the changes that one server response makes to `journal`. */

/** A smaller difference from the server's time is network latency, not a wrong clock. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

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

/** Stores the clock offset and restamps the queued writes that the wrong clock has stamped. */
export function planClockCorrection(journal, { deviceTimeMs, serverTime }) {
  const serverNowMs = Date.parse(serverTime);
  const errorMs = serverNowMs - getCorrectedTimeMs(journal, deviceTimeMs);
  const lagMs = errorMs > MAX_CLOCK_SKEW_MS ? errorMs : 0;
  const changes = listUnsyncedEntries(journal)
    .filter(
      ({ entry }) =>
        lagMs > 0 || Date.parse(entry.record.updatedAt) - serverNowMs > MAX_CLOCK_SKEW_MS,
    )
    .map(({ kind, id, entry }) => ({
      kind,
      id,
      value: restampEntry(entry, { lagMs, serverNowMs }),
    }));
  if (Math.abs(errorMs) > CLOCK_TOLERANCE_MS) {
    changes.push({ kind: 'sync', id: 'clockOffsetMs', value: serverNowMs - deviceTimeMs });
  }
  return changes;
}
