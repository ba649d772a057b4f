import { useMutation } from '@tanstack/react-query';

import { isLiveRecord } from '../../functions/shared/journalRecords.js';
import { StorageWriteError } from '../data/journal/openLocalJournal.js';
import { groupTastingsByBar } from '../domain/journalEntries.js';
import { useAppStore } from './useRuntime.js';

/** Returns the journal that journalEntries.js describes. It is empty until it has loaded. */
export function useJournal() {
  return useAppStore('journal', (state) => state.journal);
}

/** Returns whether the bar is in the collection, and its tastings, newest first. */
export function useBarJournal(barId) {
  const journal = useJournal();
  const tastingEntries = groupTastingsByBar(journal.tastings).get(barId) ?? [];
  return {
    isSaved: isLiveRecord(journal.collectionItems.get(barId)?.record),
    tastingEntries,
    latestTasting: tastingEntries[0]?.record ?? null,
  };
}

/** Returns the cause of a failed journal write in the user's words. */
export function getWriteErrorMessage(error) {
  return error instanceof StorageWriteError
    ? "Not saved: your phone's storage is full. Free some space and try again."
    : 'Not saved: something went wrong. Try again.';
}

/** Returns a TanStack mutation of the journal store's action `actionName`, with `errorMessage`. */
export function useJournalMutation(actionName, options) {
  const mutationFn = useAppStore('journal', (state) => state[actionName]);
  const mutation = useMutation({ mutationFn, ...options });
  return { ...mutation, errorMessage: mutation.error && getWriteErrorMessage(mutation.error) };
}
