import { isLiveRecord, RECORD_KINDS } from '../../functions/shared/journalRecords.js';
import { memoizeByReference } from '../../functions/shared/memoizeByReference.js';

/*
 * A journal is `{ tastings, collectionItems, bars, sync }`, four Maps by id. `sync` holds the
 * `cursor` and `clockOffsetMs`. `tastings` and `collectionItems` hold entries, `{ record, write }`,
 * where `write` is null once the server has confirmed the record, and otherwise:
 *
 * - `baseUpdatedAt`: the `updatedAt` of the last confirmed version, or null for a new record
 * - `isImported`: whether the times come from a backup instead of this device's clock
 * - `errorCode`: the API error code if the server rejected the record, otherwise null
 *
 * The write queue is the set of entries that have a `write`, so it cannot diverge from the records.
 */

export const EMPTY_JOURNAL = {
  tastings: new Map(),
  collectionItems: new Map(),
  bars: new Map(),
  sync: new Map(),
};

/** Returns a copy of `journal` with `changes`, a list of `{ kind, id, value }`, applied. */
export function applyChanges(journal, changes) {
  const changedJournal = { ...journal };
  for (const { kind, id, value } of changes) {
    if (changedJournal[kind] === journal[kind]) changedJournal[kind] = new Map(journal[kind]);
    changedJournal[kind].set(id, value);
  }
  return changedJournal;
}

export function getCorrectedTimeMs(journal, deviceTimeMs) {
  return deviceTimeMs + (journal.sync.get('clockOffsetMs') ?? 0);
}

/** Returns the later of `nowMs` and 1 ms after `editedUpdatedAt`, so that an edit always wins. */
export function createStamp(nowMs, editedUpdatedAt) {
  const stampMs = editedUpdatedAt ? Math.max(nowMs, Date.parse(editedUpdatedAt) + 1) : nowMs;
  return new Date(stampMs).toISOString();
}

export function createQueuedEntry(record, previousEntry, { isImported = false } = {}) {
  const baseUpdatedAt = previousEntry?.write
    ? previousEntry.write.baseUpdatedAt
    : (previousEntry?.record.updatedAt ?? null);
  return { record, write: { baseUpdatedAt, isImported, errorCode: null } };
}

/** Returns `{ kind, id, entry }` for each entry that the server has not confirmed. */
export function listUnsyncedEntries(journal) {
  const unsyncedEntries = [];
  for (const kind of RECORD_KINDS) {
    journal[kind].forEach((entry, id) => {
      if (entry.write) unsyncedEntries.push({ kind, id, entry });
    });
  }
  return unsyncedEntries;
}

export function listLiveRecords(entriesById) {
  return [...entriesById.values()].map(({ record }) => record).filter(isLiveRecord);
}

/** Returns 'failed', 'pending' or 'synced': the worst state among `entries`. */
export function getSyncState(entries) {
  if (entries.some((entry) => entry?.write?.errorCode)) return 'failed';
  return entries.some((entry) => entry?.write) ? 'pending' : 'synced';
}

function compareNewestFirst({ record: left }, { record: right }) {
  if (left.createdAt === right.createdAt) return left.id < right.id ? -1 : 1;
  return left.createdAt > right.createdAt ? -1 : 1;
}

/** Returns a Map from bar id to the entries of its live tastings, newest first. */
export const groupTastingsByBar = memoizeByReference((tastingEntriesById) => {
  const groups = new Map();
  tastingEntriesById.forEach((entry) => {
    const { barId, deletedAt } = entry.record;
    if (deletedAt) return;
    if (groups.has(barId)) groups.get(barId).push(entry);
    else groups.set(barId, [entry]);
  });
  groups.forEach((entries) => entries.sort(compareNewestFirst));
  return groups;
});
