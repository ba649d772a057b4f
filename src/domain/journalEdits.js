import { toBarSummary } from '../../functions/shared/barSummary.js';
import {
  createCollectionItem,
  createTombstone,
  getRecordId,
  isLiveRecord,
  isNewerRecord,
  RECORD_KINDS,
} from '../../functions/shared/journalRecords.js';
import { tastingContentSchema } from '../../functions/shared/schemas/journalSchemas.js';
import {
  createQueuedEntry,
  createStamp,
  groupTastingsByBar,
  listLiveRecords,
  listUnsyncedEntries,
} from './journalEntries.js';

/*
 * Each function returns the changes that one user action makes to `journal`, as a list of
 * `{ kind, id, value }`. `nowMs` is the server-corrected time.
 */

function queueRecord(journal, kind, record, options) {
  const id = getRecordId(kind, record);
  return { kind, id, value: createQueuedEntry(record, journal[kind].get(id), options) };
}

function queueTombstone(journal, kind, id, nowMs) {
  const updatedAt = createStamp(nowMs, journal[kind].get(id)?.record.updatedAt);
  return queueRecord(journal, kind, createTombstone(kind, id, updatedAt));
}

export function planBarSummaries(journal, bars) {
  return bars
    .map((bar) => ({ kind: 'bars', id: bar.id, value: toBarSummary(bar) }))
    .filter(({ id, value }) => JSON.stringify(value) !== JSON.stringify(journal.bars.get(id)));
}

/** A sync brings a summary only with a changed record, so a viewed bar updates its own. */
export function planBarRefresh(journal, bar) {
  return journal.bars.has(bar.id) ? planBarSummaries(journal, [bar]) : [];
}

function planMissingBars(journal, bars) {
  return planBarSummaries(
    journal,
    bars.filter(({ id }) => !journal.bars.has(id)),
  );
}

function queueCollectionItem(journal, nowMs, barId, addedAt) {
  const current = journal.collectionItems.get(barId)?.record;
  const updatedAt = createStamp(nowMs, current?.updatedAt);
  const item = createCollectionItem(barId, updatedAt, current?.addedAt ?? addedAt);
  return queueRecord(journal, 'collectionItems', item);
}

/** `addedAt` is given when a removal is undone, so that the bar returns to its position. */
export function planCollectionAddition(journal, nowMs, { bar, addedAt }) {
  return [...planMissingBars(journal, [bar]), queueCollectionItem(journal, nowMs, bar.id, addedAt)];
}

export function planCollectionRemoval(journal, nowMs, { barId, deletesTastings = false }) {
  const tastingEntries = groupTastingsByBar(journal.tastings).get(barId) ?? [];
  const deletedEntries = deletesTastings ? tastingEntries : [];
  return [
    queueTombstone(journal, 'collectionItems', barId, nowMs),
    ...deletedEntries.map(({ record }) => queueTombstone(journal, 'tastings', record.id, nowMs)),
  ];
}

function getLatestDate(journal, barId) {
  return groupTastingsByBar(journal.tastings).get(barId)?.[0].record.createdAt;
}

export function planTastingSave(journal, nowMs, { bar, tastingId, content }) {
  const current = journal.tastings.get(tastingId)?.record;
  const updatedAt = createStamp(nowMs, current?.updatedAt);
  // A new tasting must sort after the earlier ones, even if the clock has moved backward.
  const createdAt = current?.createdAt ?? createStamp(nowMs, getLatestDate(journal, bar.id));
  const tasting = {
    ...tastingContentSchema.parse(content),
    id: tastingId,
    barId: bar.id,
    createdAt,
    updatedAt,
    deletedAt: null,
  };
  return [
    ...planCollectionAddition(journal, nowMs, { bar }),
    queueRecord(journal, 'tastings', tasting),
  ];
}

export function planTastingDeletion(journal, nowMs, { tastingId }) {
  return [queueTombstone(journal, 'tastings', tastingId, nowMs)];
}

export function planRetry(journal) {
  return listUnsyncedEntries(journal)
    .filter(({ entry }) => entry.write.errorCode)
    .map(({ kind, id, entry: { record, write } }) => ({
      kind,
      id,
      value: { record, write: { ...write, errorCode: null } },
    }));
}

function selectNewerRecords(journal, kind, records) {
  const recordsById = new Map();
  for (const record of records) {
    const id = getRecordId(kind, record);
    const current = recordsById.get(id) ?? journal[kind].get(id)?.record;
    if (isNewerRecord(record, current)) recordsById.set(id, record);
  }
  return [...recordsById.values()];
}

/** Merges a parsed backup by last write wins, keeping the times in the file. */
export function planImport(journal, backup) {
  const recordChanges = RECORD_KINDS.flatMap((kind) =>
    selectNewerRecords(journal, kind, backup[kind]).map((record) =>
      queueRecord(journal, kind, record, { isImported: true }),
    ),
  );
  return [...planMissingBars(journal, backup.bars), ...recordChanges];
}

/**
 * A guest's tastings have their own ids, so they add to the account's and replace none. The
 * exception is a tasting of the account that was open in the rating sheet when the session ended.
 */
function listTransferredTastings(journal, guestJournal) {
  const records = [...guestJournal.tastings.values()].map(({ record }) => record);
  return selectNewerRecords(journal, 'tastings', records).flatMap((record) => {
    const current = journal.tastings.get(record.id)?.record;
    if (!isLiveRecord(record)) return current ? [record] : [];
    return [{ ...record, createdAt: current?.createdAt ?? record.createdAt }];
  });
}

export function planGuestTransfer(journal, nowMs, guestJournal) {
  const tastings = listTransferredTastings(journal, guestJournal);
  const items = listLiveRecords(guestJournal.collectionItems);
  return [
    ...planMissingBars(journal, [...guestJournal.bars.values()]),
    ...items.map(({ barId }) => queueCollectionItem(journal, nowMs, barId)),
    ...tastings.map((tasting) => queueRecord(journal, 'tastings', tasting)),
  ];
}
