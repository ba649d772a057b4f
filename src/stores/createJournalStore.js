import { createStore } from 'zustand/vanilla';

import { RECORD_KINDS } from '../../functions/shared/journalRecords.js';
import { openJournalSession } from '../data/journal/openJournalSession.js';
import {
  planBarRefresh,
  planCollectionAddition,
  planCollectionRemoval,
  planImport,
  planRetry,
  planTastingDeletion,
  planTastingSave,
} from '../domain/journalEdits.js';
import { EMPTY_JOURNAL, listUnsyncedEntries } from '../domain/journalEntries.js';
import { selectUserId } from './createSessionStore.js';
import { subscribeToValue } from './subscribeToValue.js';

/** `status` is 'loading', 'ready', or 'failed' if device storage could not be read. */
const INITIAL_STATE = {
  status: 'loading',
  journal: EMPTY_JOURNAL,
  syncError: null,
  unsyncedCount: 0,
  unreadableCount: 0,
};

/** Adds `unsyncedCount`, the number of bars with changes that the server has not confirmed. */
function addUnsyncedCount(state) {
  if (!state.journal) return state;
  const barIds = listUnsyncedEntries(state.journal).map(
    ({ id, entry }) => entry.record.barId ?? id,
  );
  return { ...state, unsyncedCount: new Set(barIds).size };
}

/** Each write resolves once it is stored on the device, and syncs in the background. */
function createActions(getSession) {
  async function applyEdit(planChanges) {
    const session = await getSession();
    const changes = await session.localJournal.update(planChanges);
    if (changes.some(({ kind }) => RECORD_KINDS.includes(kind))) session.requestSync();
    return changes;
  }
  const createAction = (planChanges) => (input) =>
    applyEdit((journal, nowMs) => planChanges(journal, nowMs, input));

  return {
    saveTasting: createAction(planTastingSave),
    deleteTasting: createAction(planTastingDeletion),
    addToCollection: createAction(planCollectionAddition),
    removeFromCollection: createAction(planCollectionRemoval),
    retryFailedWrites: createAction(planRetry),
    importBackup: (backup) => applyEdit((journal) => planImport(journal, backup)),
    refreshBar: (bar) => applyEdit((journal) => planBarRefresh(journal, bar)),
  };
}

/** Holds the journal of the signed-in user, or of the guest. It loads in the background. */
export async function createJournalStore(runtime) {
  const { stores, onStop } = runtime;
  // Resolves to the open session, or to null if it failed to open.
  let sessionPromise = Promise.resolve(null);
  let generation = 0;

  async function getSession() {
    const session = await sessionPromise;
    if (!session) throw new Error('The journal is not loaded');
    return session;
  }

  async function closeSession() {
    generation += 1;
    await (await sessionPromise)?.close();
  }

  async function replaceSession() {
    const closing = closeSession();
    const ownGeneration = generation;
    // A replaced session must not show its account's journal to the next account.
    function setState(state) {
      if (ownGeneration === generation) store.setState(addUnsyncedCount(state));
    }
    const userId = selectUserId(stores.session.getState());
    setState(INITIAL_STATE);
    await closing;
    try {
      const session = await openJournalSession(runtime, userId, setState);
      const { getJournal, unreadableNames } = session.localJournal;
      setState({ status: 'ready', journal: getJournal(), unreadableCount: unreadableNames.length });
      if (ownGeneration === generation) session.requestSync();
      return session;
    } catch (error) {
      console.warn(`The journal could not be read: ${error.message}`);
      setState({ status: 'failed' });
      return null;
    }
  }

  function reload() {
    sessionPromise = replaceSession();
  }

  /** Resolves after one attempt, whose failure is reported in `syncError`. */
  async function sync() {
    await (await sessionPromise)?.requestSync();
  }

  async function dismissUnreadable() {
    await (await getSession()).removeUnreadableRecords();
    store.setState({ unreadableCount: 0 });
  }

  const store = createStore(() => ({
    ...INITIAL_STATE,
    ...createActions(getSession),
    reload,
    sync,
    dismissUnreadable,
  }));

  reload();
  onStop(closeSession);
  onStop(subscribeToValue(stores.session, selectUserId, reload));
  onStop(subscribeToValue(stores.connectivity, (state) => state.resumeCount, sync));
  return store;
}
