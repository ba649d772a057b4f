import { REQUEST_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from '../../constants/timeouts.js';
import { planGuestTransfer } from '../../domain/journalEdits.js';
import { createSyncScheduler } from './createSyncScheduler.js';
import { readJournal, removeJournal, removeUnreadableRecords } from './journalStorage.js';
import { openLocalJournal } from './openLocalJournal.js';
import { syncJournal } from './syncJournal.js';

/** The guest's copy is removed only after the account's copy is stored. */
async function transferGuestJournal(localJournal, guestStorage) {
  const { journal: guestJournal } = await readJournal(guestStorage);
  if (guestJournal.tastings.size === 0) return;
  await localJournal.update((journal, nowMs) => planGuestTransfer(journal, nowMs, guestJournal));
  await removeJournal(guestStorage);
}

/**
 * Opens the journal of `userId`, or the guest's, which never syncs, when it is null.
 * `onStateChange` receives `{ journal }` after each change and `{ syncError }` after each sync.
 */
export async function openJournalSession(runtime, userId, onStateChange) {
  const { api, getAccountStorage, responseCache } = runtime;
  const storage = getAccountStorage(userId);
  const localJournal = await openLocalJournal({
    storage,
    freeStorage: responseCache.clear,
    onChange: (journal) => onStateChange({ journal }),
  });
  let isGuestJournalTransferred = false;
  let timeoutMs = REQUEST_TIMEOUT_MS;

  // `userId` fails the call if another account has signed in, so no note reaches that account.
  const callApi = (callName, input) => api.call(callName, input, { userId, timeoutMs });

  async function sync() {
    if (!userId) return;
    if (!isGuestJournalTransferred) {
      await transferGuestJournal(localJournal, getAccountStorage(null));
      isGuestJournalTransferred = true;
    }
    await syncJournal({ localJournal, callApi });
  }

  function handleSettled(syncError) {
    // On a slow connection a full batch would otherwise time out on every attempt.
    timeoutMs = syncError?.code === 'timeout' ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
    onStateChange({ syncError });
  }

  const scheduler = createSyncScheduler({ sync, onSettled: handleSettled });

  return {
    localJournal,
    requestSync: scheduler.requestSync,
    removeUnreadableRecords: () => removeUnreadableRecords(storage, localJournal.unreadableNames),
    close() {
      scheduler.stop();
      return localJournal.close();
    },
  };
}
