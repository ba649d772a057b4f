import { SECOND_MS } from '../../functions/shared/durations.js';
import { isLiveRecord } from '../../functions/shared/journalRecords.js';
import { MAX_CLOCK_SKEW_MS } from '../../functions/shared/schemas/journalSchemas.js';
import { createStamp, getCorrectedTimeMs, listUnsyncedEntries } from './journalEntries.js';

/** A smaller difference from the server's time is network latency, not a wrong clock. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

/** Returns a queued entry with its times moved forward by `lagMs` and limited to `maxTimeMs`. */
function restampEntry({ record, write }, { lagMs, maxTimeMs }) {
  const shiftMs = write.isImported ? 0 : lagMs;
  const correctTime = (time) => Math.min(Date.parse(time) + shiftMs, maxTimeMs);
  const updatedAt = createStamp(correctTime(record.updatedAt), write.baseUpdatedAt);
  if (!isLiveRecord(record)) {
    return { write, record: { ...record, updatedAt, deletedAt: updatedAt } };
  }
  // The server has confirmed an earlier version, so the creation time is already correct.
  if (write.baseUpdatedAt) return { write, record: { ...record, updatedAt } };

  const creationField = record.addedAt ? 'addedAt' : 'createdAt';
  const creationTime = new Date(correctTime(record[creationField])).toISOString();
  return { write, record: { ...record, updatedAt, [creationField]: creationTime } };
}

function getCreationMs({ entry: { record } }) {
  return Date.parse(record.createdAt ?? record.updatedAt);
}

function planRestamps(journal, { lagMs, serverNowMs }) {
  const isInFuture = ({ updatedAt }) => Date.parse(updatedAt) - serverNowMs > MAX_CLOCK_SKEW_MS;
  const affectedEntries = listUnsyncedEntries(journal)
    .filter(({ entry }) => lagMs > 0 || isInFuture(entry.record))
    .sort((left, right) => getCreationMs(left) - getCreationMs(right));

  // Each entry has its own limit, 1 ms apart, so that the tastings of a bar keep their order.
  return affectedEntries.map(({ kind, id, entry }, index) => {
    const maxTimeMs = serverNowMs - affectedEntries.length + index;
    return { kind, id, value: restampEntry(entry, { lagMs, maxTimeMs }) };
  });
}

/** Returns the changes that store the clock offset and restamp the writes of a wrong clock. */
export function planClockCorrection(journal, { deviceTimeMs, serverTime }) {
  const serverNowMs = Date.parse(serverTime);
  const errorMs = serverNowMs - getCorrectedTimeMs(journal, deviceTimeMs);
  const lagMs = errorMs > MAX_CLOCK_SKEW_MS ? errorMs : 0;
  const changes = planRestamps(journal, { lagMs, serverNowMs });
  if (Math.abs(errorMs) > CLOCK_TOLERANCE_MS) {
    changes.push({ kind: 'sync', id: 'clockOffsetMs', value: serverNowMs - deviceTimeMs });
  }
  return changes;
}
