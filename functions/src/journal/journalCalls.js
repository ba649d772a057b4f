import { createCollectionItem, createTombstone } from '../../shared/journalRecords.js';
import {
  changeCollectionSchema,
  deleteTastingSchema,
  getJournalChangesSchema,
  MAX_CLOCK_SKEW_MS,
  saveJournalChangesSchema,
  saveTastingSchema,
} from '../../shared/schemas/journalSchemas.js';
import { ApiError } from '../http/ApiError.js';
import { getJournalChanges } from './getJournalChanges.js';
import { mergeRecords } from './mergeRecords.js';

/** Fits a full batch whose notes consist of JSON escapes, at 6 bytes a character. */
const MAX_BATCH_BODY_BYTES = 1536 * 1024;

function createClockError(field, time, now) {
  const serverTime = now.toISOString();
  const message = `${field} must be within ${MAX_CLOCK_SKEW_MS} ms of serverTime ${serverTime}, received ${time}`;
  return new ApiError('invalid_argument', message, { fields: { [field]: message }, serverTime });
}

/** A record from the future would win over every correct write until its time has passed. */
function saveRecords(services, caller, writes) {
  const now = services.getNow();
  for (const { record } of writes) {
    if (Date.parse(record.updatedAt) - now.getTime() > MAX_CLOCK_SKEW_MS) {
      throw createClockError('updatedAt', record.updatedAt, now);
    }
  }
  return mergeRecords(services, caller.userId, writes);
}

async function saveTasting(services, caller, { tasting }) {
  const item = createCollectionItem(tasting.barId, tasting.updatedAt);
  const [winningTasting] = await saveRecords(services, caller, [
    { kind: 'tastings', record: tasting },
    { kind: 'collectionItems', record: item, dependsOnPrevious: true },
  ]);
  return { tasting: winningTasting };
}

async function deleteTasting(services, caller, { tastingId, updatedAt }) {
  const record = createTombstone('tastings', tastingId, updatedAt);
  await saveRecords(services, caller, [{ kind: 'tastings', record }]);
}

async function saveCollectionRecord(services, caller, record) {
  const [winningItem] = await saveRecords(services, caller, [{ kind: 'collectionItems', record }]);
  return { collectionItem: winningItem };
}

function addToCollection(services, caller, { barId, updatedAt }) {
  return saveCollectionRecord(services, caller, createCollectionItem(barId, updatedAt));
}

function removeFromCollection(services, caller, { barId, updatedAt }) {
  const tombstone = createTombstone('collectionItems', barId, updatedAt);
  return saveCollectionRecord(services, caller, tombstone);
}

async function saveJournalChanges(services, caller, { tastings, collectionItems, sentAt }) {
  // A slow clock is invisible in `updatedAt`, yet it would make a new edit lose to an older one.
  const now = services.getNow();
  if (sentAt && Math.abs(Date.parse(sentAt) - now.getTime()) > MAX_CLOCK_SKEW_MS) {
    throw createClockError('sentAt', sentAt, now);
  }
  const winningRecords = await saveRecords(services, caller, [
    ...tastings.map((record) => ({ kind: 'tastings', record })),
    ...collectionItems.map((record) => ({ kind: 'collectionItems', record })),
  ]);
  return {
    tastings: winningRecords.slice(0, tastings.length),
    collectionItems: winningRecords.slice(tastings.length),
  };
}

export const journalCalls = {
  saveTasting: { access: 'account', schema: saveTastingSchema, handle: saveTasting },
  deleteTasting: { access: 'account', schema: deleteTastingSchema, handle: deleteTasting },
  addToCollection: { access: 'account', schema: changeCollectionSchema, handle: addToCollection },
  removeFromCollection: {
    access: 'account',
    schema: changeCollectionSchema,
    handle: removeFromCollection,
  },
  saveJournalChanges: {
    access: 'account',
    schema: saveJournalChangesSchema,
    handle: saveJournalChanges,
    maxBodyBytes: MAX_BATCH_BODY_BYTES,
  },
  getJournalChanges: {
    access: 'account',
    schema: getJournalChangesSchema,
    handle: getJournalChanges,
  },
};
