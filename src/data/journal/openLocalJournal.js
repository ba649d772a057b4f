import { applyChanges, getCorrectedTimeMs } from '../../domain/journalEntries.js';
import { readJournal, writeJournalChanges } from './journalStorage.js';

/** The device refused a write. Nothing changed in memory, so the write can be repeated. */
export class StorageWriteError extends Error {
  constructor(cause) {
    super(`Device storage refused the journal write: ${cause.message}`, { cause });
    this.name = 'StorageWriteError';
  }
}

async function persistChanges({ storage, freeStorage }, changes) {
  try {
    await writeJournalChanges(storage, changes).catch(async () => {
      await freeStorage();
      await writeJournalChanges(storage, changes);
    });
  } catch (error) {
    throw new StorageWriteError(error);
  }
}

/**
 * Loads the journal in `options.storage`. The other options are `onChange(journal)` and
 * `freeStorage()`, which evicts cached data after a failed write.
 */
export async function openLocalJournal(options) {
  const { journal: storedJournal, unreadableNames } = await readJournal(options.storage);
  let journal = storedJournal;
  let lastUpdate = Promise.resolve();
  let isClosed = false;

  const getNowMs = () => getCorrectedTimeMs(journal, Date.now());

  async function runUpdate(planChanges) {
    const changes = planChanges(journal, getNowMs());
    if (changes.length > 0) {
      await persistChanges(options, changes);
      journal = applyChanges(journal, changes);
      options.onChange(journal);
    }
    return changes;
  }

  /**
   * Stores and then applies the changes that `planChanges(journal, nowMs)` returns, and resolves
   * to them. Updates run one at a time, so each plan sees the result of the previous one.
   */
  async function update(planChanges) {
    if (isClosed) throw new Error('update was called on a closed journal');
    const result = lastUpdate.then(() => runUpdate(planChanges));
    lastUpdate = Promise.allSettled([result]);
    return result;
  }

  /** Refuses further updates, and resolves when those already requested have finished. */
  async function close() {
    isClosed = true;
    await lastUpdate;
  }

  return { getJournal: () => journal, getNowMs, update, close, unreadableNames };
}
