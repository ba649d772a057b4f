import { RECORD_KINDS } from '../../../functions/shared/journalRecords.js';
import { MAX_BATCH_RECORD_COUNT } from '../../../functions/shared/schemas/journalSchemas.js';
import { listUnsyncedEntries } from '../../domain/journalEntries.js';
import {
  planConfirmation,
  planPulledPage,
  planRejection,
} from '../../domain/journalSyncChanges.js';
import { planClockCorrection } from '../../domain/planClockCorrection.js';

/** Sending the same record again cannot succeed. Every other failure is retried with backoff. */
const REJECTION_CODES = ['invalid_argument', 'not_found', 'payload_too_large', 'permission_denied'];

function listPendingEntries(journal) {
  return listUnsyncedEntries(journal).filter(({ entry }) => !entry.write.errorCode);
}

/** Returns `[tastings, collectionItems]`. */
function splitByKind(entries) {
  return RECORD_KINDS.map((kind) => entries.filter((entry) => entry.kind === kind));
}

function correctClock({ localJournal }, serverTime) {
  const times = { deviceTimeMs: Date.now(), serverTime };
  return localJournal.update((journal) => planClockCorrection(journal, times));
}

async function sendBatch({ localJournal, callApi }, batch) {
  const [tastings, collectionItems] = splitByKind(batch);
  const response = await callApi('saveJournalChanges', {
    tastings: tastings.map(({ entry }) => entry.record),
    collectionItems: collectionItems.map(({ entry }) => entry.record),
    sentAt: new Date(localJournal.getNowMs()).toISOString(),
  });
  const winningRecords = [...response.tastings, ...response.collectionItems];
  const results = [...tastings, ...collectionItems].map((item, index) => ({
    ...item,
    winningRecord: winningRecords[index],
  }));
  await localJournal.update((journal) => planConfirmation(journal, results));
}

/** Halves a rejected batch until the rejected record is alone, so that it blocks no other. */
async function pushBatch(context, batch) {
  try {
    await sendBatch(context, batch);
  } catch (error) {
    if (error.details?.serverTime || !REJECTION_CODES.includes(error.code)) throw error;
    if (batch.length === 1) {
      await context.localJournal.update((journal) => planRejection(journal, batch[0], error.code));
      return;
    }
    const middleIndex = Math.ceil(batch.length / 2);
    await pushBatch(context, batch.slice(0, middleIndex));
    await pushBatch(context, batch.slice(middleIndex));
  }
}

/** A request carries both kinds, whose records share bars, so the server reads each bar once. */
async function pushPendingEntries(context) {
  const [tastings, items] = splitByKind(listPendingEntries(context.localJournal.getJournal()));
  const recordCount = Math.max(tastings.length, items.length);
  for (let startIndex = 0; startIndex < recordCount; startIndex += MAX_BATCH_RECORD_COUNT) {
    const endIndex = startIndex + MAX_BATCH_RECORD_COUNT;
    const batch = [...tastings.slice(startIndex, endIndex), ...items.slice(startIndex, endIndex)];
    await pushBatch(context, batch);
  }
}

async function pushWithClockCorrection(context) {
  try {
    await pushPendingEntries(context);
  } catch (error) {
    if (!error.details?.serverTime) throw error;
    await correctClock(context, error.details.serverTime);
    await pushPendingEntries(context);
  }
}

async function pullChanges(context) {
  const { localJournal, callApi } = context;
  let page;
  do {
    const cursor = localJournal.getJournal().sync.get('cursor');
    page = await callApi('getJournalChanges', { cursor });
    await correctClock(context, page.serverTime);
    await localJournal.update((journal) => planPulledPage(journal, page));
  } while (page.hasMore);
}

/**
 * Sends the queued writes, then fetches the changes since the cursor, one request at a time.
 * `context` is `{ localJournal, callApi }`. An interrupted sync can be repeated.
 */
export async function syncJournal(context) {
  await pushWithClockCorrection(context);
  await pullChanges(context);
}
